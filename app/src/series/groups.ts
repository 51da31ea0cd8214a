import {
  KIND_RULES,
  type AccountKind,
  type RecordsByKind,
  type SyncedRecord,
} from '@monthcast/domain';
import { v4 as uuid } from 'uuid';
import { writeRecords } from '../records/write';
import type { AccountDoc } from '../types/accountDoc';
import { inTurn, type Edit } from './edits';
import { accountSettingsOf, changeAccountSettings } from './planning';

type AccountFields<Kind extends AccountKind> = Omit<
  RecordsByKind[Kind],
  keyof SyncedRecord
> & { id?: string; deleted?: boolean };

/** Adds, changes, deletes or brings back records of an account. */
export const putAccountRecords =
  <Kind extends AccountKind>(
    kind: Kind,
    records: readonly AccountFields<Kind>[],
  ): Edit<AccountDoc> =>
  (doc, now) =>
    writeRecords(
      doc,
      kind,
      records.map(fields => ({
        deleted: false,
        ...fields,
        id: KIND_RULES[kind].idOf?.(fields) ?? fields.id ?? uuid(),
      })),
      now,
    );

/** Keeps series pinned, and in their groups, when they get new ids. */
export const followNewIds =
  (newIds: ReadonlyMap<string, string>): Edit<AccountDoc> =>
  (doc, now) => {
    const { pinnedId } = accountSettingsOf(doc);
    const members = doc.groupMembers.flatMap(
      ({ groupId, memberId, factor, deleted }) => {
        const newId = newIds.get(memberId);
        return deleted || !newId
          ? []
          : [
              { groupId, memberId, factor, deleted: true },
              { groupId, memberId: newId, factor },
            ];
      },
    );
    return inTurn([
      putAccountRecords('groupMembers', members),
      changeAccountSettings({
        pinnedId: newIds.get(pinnedId ?? '') ?? pinnedId,
      }),
    ])(doc, now);
  };
