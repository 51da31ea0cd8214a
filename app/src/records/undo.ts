import type { HeldRecord } from '../types/records';
import {
  dropRecords,
  finderOf,
  heldOf,
  keyOf,
  overKinds,
  putRecords,
  recordsOf,
  type Doc,
} from './access';
import { contentOf, sameContent, type Content } from './content';
import { writeRecords } from './write';

interface UndoOptions<D> {
  before: D;
  after: D;
  /** Sync has handled the document since, so the server may have the change. */
  synced: boolean;
  now: number;
}

export const removalOf = (record: HeldRecord): Content =>
  'id' in record
    ? { id: record.id, deleted: true }
    : { month: record.month, value: null };

/**
 * Takes back each record that is still as a change left it. Unless the change
 * has synced, the old stamps return too, so that neither it nor its undoing
 * beats an edit made elsewhere in the meantime.
 */
export const undoChange = <D extends Doc>(
  doc: D,
  { before, after, synced, now }: UndoOptions<D>,
): D => {
  if (doc === after && !synced) {
    return before;
  }
  return overKinds(doc, (undone, kind) => {
    if (heldOf(before, kind) === heldOf(after, kind)) {
      return undone;
    }
    const findOld = finderOf(before, kind);
    const findHeld = finderOf(doc, kind);
    const replaced: HeldRecord[] = [];
    const added: HeldRecord[] = [];
    for (const record of recordsOf(after, kind)) {
      const old = findOld(keyOf(record));
      const held = findHeld(keyOf(record));
      if (!held || !sameContent(held, record)) {
        continue;
      }
      if (!old) {
        added.push(record);
      } else if (!sameContent(old, record)) {
        replaced.push(old);
      }
    }
    return synced
      ? writeRecords(
          undone,
          kind,
          [...replaced.map(contentOf), ...added.map(removalOf)],
          now,
        )
      : dropRecords(putRecords(undone, kind, replaced), kind, added);
  });
};
