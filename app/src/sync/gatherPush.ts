import {
  SYNC_LIMITS,
  observationId,
  overrideId,
  type RecordBatch,
  type RecordKind,
  type RecordsByKind,
} from '@monthcast/domain';
import { cellsOf } from '../series/column';
import { pendingCountOf } from '../series/marks';
import { Mark, type SeriesDoc } from '../types/seriesDoc';
import { isSendable } from './link';

/** In the order of sending: a series must arrive before its months. */
export const RECORD_KINDS: readonly RecordKind[] = [
  'series',
  'observations',
  'overrides',
  'events',
];

// A place is one record's share of the byte limit, 524 bytes. A month takes
// about 190; the longest text brings a series or an event to under 800.
const PLACES: Record<RecordKind, number> = {
  series: 2,
  observations: 1,
  overrides: 1,
  events: 2,
};

export const emptyBatch = (): RecordBatch => ({
  series: [],
  observations: [],
  overrides: [],
  events: [],
});

export const seriesIdOf = (record: RecordsByKind[RecordKind]): string =>
  'seriesId' in record ? record.seriesId : record.id;

/** How many records of the series a sync under this account would send. */
export const queuedCountOf = (
  doc: SeriesDoc,
  accountId: string | null,
): number => {
  if (!isSendable(doc, accountId)) {
    return 0;
  }
  return doc.series.deleted
    ? Number(doc.seriesMark === Mark.pending)
    : pendingCountOf(doc);
};

const isPending = ({ mark }: { mark: Mark }): boolean => mark === Mark.pending;

/** A deleted series sends only its tombstone. */
const pendingRecordsOf = (doc: SeriesDoc): RecordBatch => {
  const seriesId = doc.series.id;
  const series = doc.seriesMark === Mark.pending ? [doc.series] : [];
  if (doc.series.deleted) {
    return { ...emptyBatch(), series };
  }
  return {
    series,
    observations: cellsOf(doc.observations)
      .filter(isPending)
      .map(({ month, value, updatedAt }) => {
        const id = observationId(seriesId, month);
        return { id, seriesId, month, value, updatedAt, deleted: false };
      }),
    overrides: cellsOf(doc.overrides)
      .filter(isPending)
      .map(({ month, value: override, updatedAt }) => {
        const id = overrideId(seriesId, month);
        return { id, seriesId, month, override, updatedAt, deleted: false };
      }),
    events: doc.events.flatMap(({ mark, ...event }) =>
      isPending({ mark }) ? event : [],
    ),
  };
};

const add = <Kind extends RecordKind>(
  batch: RecordBatch,
  kind: Kind,
  record: RecordsByKind[Kind],
): void => {
  batch[kind].push(record);
};

/**
 * The pending records, in pushes that fit the server's limits. It reads each
 * series only when its turn comes, so a long upload sends what is current.
 */
export function* gatherPushes(
  docs: Iterable<SeriesDoc>,
): Generator<RecordBatch, void> {
  let batch = emptyBatch();
  let places = 0;
  for (const doc of docs) {
    const records = pendingRecordsOf(doc);
    for (const kind of RECORD_KINDS) {
      for (const record of records[kind]) {
        if (places + PLACES[kind] > SYNC_LIMITS.pushRecords) {
          yield batch;
          batch = emptyBatch();
          places = 0;
        }
        add(batch, kind, record);
        places += PLACES[kind];
      }
    }
  }
  if (places > 0) {
    yield batch;
  }
}
