import {
  KIND_RULES,
  type AccountKind,
  type Month,
  type RecordsByKind,
  type SyncedRecord,
} from '@monthcast/domain';
import { v4 as uuid } from 'uuid';
import { writeRecords } from '../../records/write';
import type { AccountDoc } from '../../types/accountDoc';
import type { MonthValue } from '../../types/records';
import { Refusal } from '../../utils/refusal';
import { inTurn, type Edit } from '../edits';
import { accountSettingsOf, changeAccountSettings } from '../planning';
import type { Group } from './tree';

type AccountFields<Kind extends AccountKind> = Omit<
  RecordsByKind[Kind],
  keyof SyncedRecord
> & { id?: string; deleted?: boolean };

export type GroupFields = Pick<Group, 'name' | 'unit' | 'totalRule'>;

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

/** A group's targets, by month. */
export const groupTargetsOf = (
  targets: AccountDoc['groupTargets'],
  groupId: string,
): Map<Month, number> =>
  new Map(
    targets
      .filter(target => target.groupId === groupId && !target.deleted)
      .map(({ month, value }) => [month, value]),
  );

/** Null removes a month's target. */
export const setGroupTargets =
  (groupId: string, entries: readonly MonthValue[]): Edit<AccountDoc> =>
  (doc, now) => {
    const held = groupTargetsOf(doc.groupTargets, groupId);
    const records = entries.flatMap(({ month, value }) => {
      const kept = value ?? held.get(month);
      return kept === undefined
        ? []
        : { groupId, month, value: kept, deleted: value === null };
    });
    return putAccountRecords('groupTargets', records)(doc, now);
  };

/** Changes only these fields. */
export const changeGroup =
  (id: string, changes: Partial<GroupFields>): Edit<AccountDoc> =>
  (doc, now) => {
    if (!doc.groups.some(group => group.id === id && !group.deleted)) {
      throw new Refusal('That group is no longer here, so nothing was saved.');
    }
    return writeRecords(doc, 'groups', [{ ...changes, id }], now);
  };

const deleteWhere =
  <Kind extends AccountKind>(
    kind: Kind,
    isMeant: (record: AccountDoc[Kind][number]) => boolean,
  ): Edit<AccountDoc> =>
  (doc, now) => {
    const records: readonly AccountDoc[Kind][number][] = doc[kind];
    const deletions = records
      .filter(isMeant)
      .map(({ id }) => ({ id, deleted: true }));
    return writeRecords(doc, kind, deletions, now);
  };

export const removeMembers = (
  groupIds: ReadonlySet<string>,
  memberIds: ReadonlySet<string>,
): Edit<AccountDoc> =>
  deleteWhere(
    'groupMembers',
    ({ groupId, memberId }) => groupIds.has(groupId) && memberIds.has(memberId),
  );

/** No series goes with them. A group that holds one of them will say that it is gone. */
export const deleteGroups = (ids: readonly string[]): Edit<AccountDoc> =>
  inTurn([
    deleteWhere('groups', ({ id }) => ids.includes(id)),
    deleteWhere('groupMembers', ({ groupId }) => ids.includes(groupId)),
    deleteWhere('groupTargets', ({ groupId }) => ids.includes(groupId)),
  ]);
