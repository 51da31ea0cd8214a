import type {
  KindWhere,
  Month,
  Received,
  RecordKind,
  RecordsByKind,
  SyncedRecord,
} from '@monthcast/domain';

/** Where a record stands with the server. Stored, so the numbers are fixed. */
export const Mark = { synced: 0, pending: 1, refused: 2 } as const;
export type Mark = (typeof Mark)[keyof typeof Mark];

/**
 * Consecutive months as parallel arrays, which is how they are stored and how
 * the engine reads them. A stamp of 0 is a gap: an empty cell that nobody
 * typed, which is no record.
 */
export interface MonthColumn {
  start: Month;
  values: (number | null)[];
  stamps: number[];
  marks: Mark[];
}

export interface MonthValue {
  month: Month;
  value: number | null;
}

/** One month of a column. */
export interface MonthRecord extends MonthValue {
  updatedAt: number;
  mark: Mark;
}

/** What this device has changed in a record, until the server has it. */
interface UnsentChanges {
  /** The stamp of the copy that was changed. */
  baseStamp: number;
  /** By field, its earlier values that the server may have. */
  replaced: Record<string, unknown[]>;
}

/** A record of several fields, as a device holds it. */
export type FieldRecord<Fields = SyncedRecord> = Received<Fields> & {
  mark: Mark;
  unsent?: UnsentChanges;
};

export type HeldRecord = MonthRecord | FieldRecord;

export type MonthKind = KindWhere<{ layout: 'months' }>;
type ListKind = KindWhere<{ layout: 'list' }>;

/** The records of these kinds, each in its kind's layout. */
export type RecordsOf<Kinds extends RecordKind> = {
  [Kind in Kinds]: Kind extends MonthKind
    ? MonthColumn
    : Kind extends ListKind
      ? FieldRecord<RecordsByKind[Kind]>[]
      : FieldRecord<RecordsByKind[Kind]>;
};
