import {
  KIND_RULES,
  type RecordBatch,
  type RecordKind,
} from '@monthcast/domain';
import {
  isSeriesDoc,
  keyOf,
  kindsOf,
  recordsOf,
  type Doc,
} from '../records/access';
import { tallyOf } from '../records/marks';
import { Mark, type HeldRecord } from '../types/records';
import type { SeriesDoc } from '../types/seriesDoc';
import { toWire } from './wire';

/** The records of one kind that a push carries for one document. */
export interface PushPart {
  /** A series' id, or the account's. */
  docId: string;
  kind: RecordKind;
  records: HeldRecord[];
}

/** How many records of the series a sync would send. */
export const queuedCountOf = (doc: SeriesDoc): number =>
  doc.series.deleted
    ? Number(doc.series.mark === Mark.pending)
    : tallyOf(doc).pending;

/**
 * A deleted series sends only its tombstone. One that comes back from deletion
 * sends the rest after a pull, since a tombstone is pulled without children.
 */
const goesAlone = ({ deleted, mark, unsent }: SeriesDoc['series']): boolean =>
  deleted || (mark === Mark.pending && unsent?.replaced.deleted !== undefined);

const kindsToSend = (doc: Doc): readonly RecordKind[] =>
  isSeriesDoc(doc) && goesAlone(doc.series) ? ['series'] : kindsOf(doc);

// A place is one record's share of the byte limit, 524 bytes. A month takes
// about 190. Any other record, with the longest text, needs a second place.
const placesFor = (kind: RecordKind): number =>
  KIND_RULES[kind].layout === 'months' ? 1 : 2;

/**
 * The documents' pending records, in pushes of up to `places()` places. Each
 * push reads its documents anew, or it could send one that was deleted meanwhile.
 */
export function* gatherPushes(
  docIds: readonly string[],
  read: (docId: string) => Doc | undefined,
  places: () => number,
): Generator<PushPart[], void> {
  let parts: PushPart[] = [];
  let room = places();

  /** Adds the records that are not yet taken. False if some did not fit. */
  const fill = (docId: string, taken: Set<string>): boolean => {
    const doc = read(docId);
    return (
      !doc ||
      kindsToSend(doc).every(kind => {
        const waiting = recordsOf(doc, kind).filter(
          record =>
            record.mark === Mark.pending && !taken.has(kind + keyOf(record)),
        );
        const records = waiting.slice(0, Math.floor(room / placesFor(kind)));
        if (records.length > 0) {
          parts.push({ docId, kind, records });
          room -= records.length * placesFor(kind);
          records.forEach(record => taken.add(kind + keyOf(record)));
        }
        return records.length === waiting.length;
      })
    );
  };

  for (const docId of docIds) {
    const taken = new Set<string>();
    while (!fill(docId, taken)) {
      yield parts;
      parts = [];
      room = places();
    }
  }
  if (parts.length > 0) {
    yield parts;
  }
}

/** The lists of a push's body. A kind with nothing to send has none. */
export const listsOf = (parts: readonly PushPart[]): Partial<RecordBatch> => {
  const lists: Partial<Record<RecordKind, object[]>> = {};
  for (const { docId, kind, records } of parts) {
    (lists[kind] ??= []).push(
      ...records.map(record => toWire(kind, record, docId)),
    );
  }
  return lists as Partial<RecordBatch>;
};
