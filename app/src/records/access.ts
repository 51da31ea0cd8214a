import {
  ACCOUNT_KINDS,
  byKind,
  CHILD_KINDS,
  KIND_RULES,
  SERIES_KINDS,
  type ChildKind,
  type Month,
  type RecordKind,
} from '@monthcast/domain';
import type { AccountDoc } from '../types/accountDoc';
import type { HeldRecord, RecordsOf } from '../types/records';
import type { SeriesDoc } from '../types/seriesDoc';
import { emptyColumn } from './column';
import { LAYOUTS } from './layouts';

/** The records of one series, or of one account. */
export type Doc = SeriesDoc | AccountDoc;

export const isSeriesDoc = (doc: Doc): doc is SeriesDoc => 'series' in doc;

export const kindsOf = (doc: Doc): readonly RecordKind[] =>
  isSeriesDoc(doc) ? SERIES_KINDS : ACCOUNT_KINDS;

export const emptySeriesDoc = (series: SeriesDoc['series']): SeriesDoc => ({
  series,
  ...(byKind(CHILD_KINDS, kind =>
    KIND_RULES[kind].layout === 'months' ? emptyColumn(series.startMonth) : [],
  ) as RecordsOf<ChildKind>),
  link: null,
  restoredAs: null,
  otherCopies: [],
});

export const emptyAccountDoc = (accountId: string | null): AccountDoc => ({
  accountId,
  ...byKind(ACCOUNT_KINDS, () => []),
});

/** Tells a record from the others of its kind in one document. */
export const keyOf = (record: { id: string } | { month: Month }): string =>
  'id' in record ? record.id : record.month;

/** Neither deleted nor cleared. */
export const isLive = (record: HeldRecord): boolean =>
  'id' in record ? !record.deleted : record.value !== null;

export const layoutOf = (kind: RecordKind) => LAYOUTS[KIND_RULES[kind].layout];

/** A kind's records, as its layout has them. */
export const heldOf = (
  doc: Partial<Record<RecordKind, unknown>>,
  kind: RecordKind,
): unknown => doc[kind];

export const recordsOf = (doc: Doc, kind: RecordKind): readonly HeldRecord[] =>
  layoutOf(kind).records(heldOf(doc, kind));

/** Gives the function that finds a record by its key. */
export const finderOf = (doc: Doc, kind: RecordKind) =>
  layoutOf(kind).finder(heldOf(doc, kind));

// With no records, each of these gives the same document: one that keeps its
// identity is not saved, drawn or forecast again.

export const putRecords = <D extends Doc>(
  doc: D,
  kind: RecordKind,
  records: readonly HeldRecord[],
): D =>
  records.length === 0
    ? doc
    : { ...doc, [kind]: layoutOf(kind).put(heldOf(doc, kind), records) };

/** Leaves no tombstone. */
export const dropRecords = <D extends Doc>(
  doc: D,
  kind: RecordKind,
  records: readonly HeldRecord[],
): D =>
  records.length === 0
    ? doc
    : {
        ...doc,
        [kind]: layoutOf(kind).drop(heldOf(doc, kind), records.map(keyOf)),
      };

/** Applies a change to each of the document's kinds in turn. */
export const overKinds = <D extends Doc>(
  doc: D,
  change: (changed: D, kind: RecordKind) => D,
): D => kindsOf(doc).reduce(change, doc);
