import { firstStays, type RecordKind } from '@monthcast/domain';
import { isEqual } from 'es-toolkit';
import type { HeldRecord } from '../types/records';
import {
  finderOf,
  keyOf,
  overKinds,
  putRecords,
  recordsOf,
  type Doc,
} from './access';
import { sameContent } from './content';

const isSame = (one: HeldRecord, other: HeldRecord): boolean =>
  one.updatedAt === other.updatedAt &&
  one.mark === other.mark &&
  ('id' in one ? isEqual(one, other) : sameContent(one, other));

/** Takes in records. Where the document has one of them, `resolve` decides. */
export const mergeRecords = <D extends Doc>(
  doc: D,
  kind: RecordKind,
  incoming: readonly HeldRecord[],
  resolve: (ours: HeldRecord, theirs: HeldRecord) => HeldRecord,
): D => {
  const find = finderOf(doc, kind);
  const changed: HeldRecord[] = [];
  for (const theirs of incoming) {
    const ours = find(keyOf(theirs));
    const resolved = ours ? resolve(ours, theirs) : theirs;
    if (!ours || !isSame(ours, resolved)) {
      changed.push(resolved);
    }
  }
  return putRecords(doc, kind, changed);
};

/** Two documents of one device, record by record. On a tie ours stays. */
export const mergeDocs = <D extends Doc>(ours: D, theirs: D): D =>
  overKinds(ours, (merged, kind) =>
    mergeRecords(merged, kind, recordsOf(theirs, kind), (one, other) =>
      other.updatedAt > one.updatedAt && !firstStays(kind, one, other)
        ? other
        : one,
    ),
  );
