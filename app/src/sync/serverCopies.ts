import { mayWrite, type RecordKind, type Role } from '@monthcast/domain';
import { overKinds, type Doc } from '../records/access';
import { mergeRecords } from '../records/merge';
import { stampAfter } from '../records/write';
import type { Outcome } from '../series/revision';
import { roleOf } from '../series/rights';
import { Mark, type HeldRecord } from '../types/records';
import type { SeriesDoc } from '../types/seriesDoc';
import { withFields } from '../utils/withFields';
import { resolveConflict } from './conflicts';
import { removal, revival } from './notices';

/** Some of one document's records. */
export type RecordLists = Partial<Record<RecordKind, HeldRecord[]>>;

/** Merges records that the server holds. What the role may not write is taken as it is. */
export const mergeServerCopies = <D extends Doc>(
  doc: D,
  copies: RecordLists,
  role: Role = 'owner',
): D =>
  overKinds(doc, (merged, kind) =>
    mergeRecords(merged, kind, copies[kind] ?? [], (local, server) =>
      mayWrite(role, kind) ? resolveConflict(kind, local, server) : server,
    ),
  );

type SeriesRecord = SeriesDoc['series'];

/** Restoring a backup is the later act, whatever its stamps say. */
const outliving = (doc: SeriesDoc, tombstone: SeriesRecord): SeriesDoc => ({
  ...doc,
  series: {
    ...doc.series,
    updatedAt: stampAfter(tombstone, doc.series.updatedAt),
    mark: Mark.pending,
    unsent: undefined,
  },
});

/** Merges the server's copies of a series' records, which may remove it. */
export const mergeSeries = (held: SeriesDoc, copies: RecordLists): Outcome => {
  const stored = copies.series?.[0] as SeriesRecord | undefined;
  const restoring = held.restoredAs !== null && !held.series.deleted;
  const merged = mergeServerCopies(
    stored?.deleted && restoring ? outliving(held, stored) : held,
    copies,
    roleOf(held),
  );
  if (!stored) {
    return { doc: merged };
  }
  if (merged.series.deleted && merged.series.mark === Mark.synced) {
    return removal(held, 'deleted');
  }
  const { ownerId, shareCode } = stored;
  const doc = withFields(merged, {
    series: withFields(merged.series, { ownerId, shareCode }),
    restoredAs: stored.deleted ? merged.restoredAs : null,
  });
  const returned =
    !doc.series.deleted && (stored.deleted || held.series.deleted);
  const onPurpose =
    restoring || (stored.deleted && held.series.unsent?.replaced.deleted);
  return returned && !onPurpose ? revival(doc) : { doc };
};
