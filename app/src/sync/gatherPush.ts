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

export const sizeOf = (batch: RecordBatch): number =>
  RECORD_KINDS.reduce((size, kind) => size + batch[kind].length, 0);

// A place is one record's share of the byte limit, 524 bytes. A month takes
// about 190. A series or an event with the longest text needs a second place.
const isFull = (batch: RecordBatch): boolean =>
  sizeOf(batch) + batch.series.length + batch.events.length >=
  SYNC_LIMITS.pushRecords;

/** Adds the records that are not yet taken. False if some did not fit. */
const fill = (
  batch: RecordBatch,
  doc: SeriesDoc | undefined,
  takenIds: Set<string>,
): boolean => {
  const records = doc ? pendingRecordsOf(doc) : emptyBatch();
  for (const kind of RECORD_KINDS) {
    for (const record of records[kind].filter(({ id }) => !takenIds.has(id))) {
      if (isFull(batch)) {
        return false;
      }
      add(batch, kind, record);
      takenIds.add(record.id);
    }
  }
  return true;
};

/**
 * The series' pending records, in pushes that fit the server's limits. Each
 * push reads its series anew, or it could send one that was deleted meanwhile.
 */
export function* gatherPushes(
  seriesIds: readonly string[],
  read: (seriesId: string) => SeriesDoc | undefined,
): Generator<RecordBatch, void> {
  let batch = emptyBatch();
  for (const seriesId of seriesIds) {
    const takenIds = new Set<string>();
    while (!fill(batch, read(seriesId), takenIds)) {
      yield batch;
      batch = emptyBatch();
    }
  }
  if (sizeOf(batch) > 0) {
    yield batch;
  }
}
