import { SETTINGS_ID, type RecordKind } from '@monthcast/domain';
import { Mark } from '../types/records';
import { isLive, putRecords, recordsOf, type Doc } from './access';
import { changedNames, type Fields } from './content';
import { writeRecords } from './write';

/**
 * Changes a kind that has at most one record, for which `defaults` stand while
 * there is none. The first edit changes a record of defaults, and so notes its
 * fields like any other. It can then be merged with one that another device made.
 */
export const writeSettings = <D extends Doc>(
  doc: D,
  kind: RecordKind,
  { defaults, changes }: Record<'defaults' | 'changes', Fields>,
  now: number,
): D => {
  const records = recordsOf(doc, kind);
  const live = records.find(isLive);
  if (changedNames({ ...defaults, ...live }, changes).length === 0) {
    return doc;
  }
  const own = { id: SETTINGS_ID, deleted: false };
  const blank = { ...defaults, ...own, updatedAt: 0, mark: Mark.synced };
  return writeRecords(
    records.length > 0 ? doc : putRecords(doc, kind, [blank]),
    kind,
    // A deleted record comes back without what it held.
    [{ ...(!live && defaults), ...changes, ...own }],
    now,
  );
};
