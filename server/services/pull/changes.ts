import {
  ACCOUNT_KINDS,
  byKind,
  CHILD_KINDS,
  type PulledAccount,
  type PulledSeries,
  type RecordBatch,
} from '@monthcast/domain';
import { groupBy, mapValues } from 'es-toolkit';
import { byKindInTurn, type NestedKind } from '../nestedKinds';
import type { ChangeRange, Store } from '../repository';
import type { AccountRow } from '../rows';
import { toSeriesRecord, visibleShareCode } from '../seriesView';
import { loadAuthors } from './authors';
import type { FeedItem } from './page';

/** Reads each kind's ranges, and returns lookups of one parent's records. */
const loadLists = async <Kind extends NestedKind>(
  store: Store,
  kinds: Kind[],
  rangesOf: (kind: Kind) => ChangeRange[],
) => {
  const changed = await byKindInTurn(kinds, async kind =>
    groupBy(
      await store.records[kind].findChanged(rangesOf(kind)),
      ({ parentId }) => parentId,
    ),
  );
  const storedOf = (parentId: string) =>
    byKind(kinds, kind => changed[kind][parentId] ?? []);
  const listsOf = (parentId: string) =>
    mapValues(storedOf(parentId), stored =>
      stored.map(({ record }) => record),
    ) as Pick<RecordBatch, Kind>;
  return { storedOf, listsOf };
};

export const loadSeriesChanges = async (
  store: Store,
  items: FeedItem[],
  { since, now }: { since: number; now: number },
): Promise<PulledSeries[]> => {
  const { storedOf, listsOf } = await loadLists(store, CHILD_KINDS, kind =>
    items
      .filter(({ counts }) => counts && counts[kind] > 0)
      .map(({ range }) => range),
  );
  const authors = await loadAuthors(store, items, storedOf);
  return items.flatMap(({ membership, row, whole }, at) => {
    if (!row) {
      return [];
    }
    const { role, revivedVersion } = membership;
    return {
      series: toSeriesRecord(row, role, now),
      role,
      shared: row.shared,
      shareCodeExpiresAt: visibleShareCode(row, role, now).shareCodeExpiresAt,
      whole,
      revived: since > 0 && revivedVersion > since && !row.deleted,
      purgedThrough: row.purgedThrough,
      authors: authors[at],
      ...listsOf(row.id),
    };
  });
};

/** Undefined when the device already has them all. */
export const loadAccountChanges = async (
  store: Store,
  { id, recordsVersion, wholeVersion, purgedThrough }: AccountRow,
  since: number,
): Promise<PulledAccount | undefined> => {
  const whole = since === 0 || wholeVersion > since;
  if (!whole && recordsVersion <= since) {
    return undefined;
  }
  const { listsOf } = await loadLists(store, ACCOUNT_KINDS, () => [
    { parentId: id, after: whole ? 0 : since },
  ]);
  return { whole, purgedThrough, ...listsOf(id) };
};
