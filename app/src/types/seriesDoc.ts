import type { Month, Role, Series, SeriesEvent } from '@monthcast/domain';

/** Where a record stands with the server. Stored, so the numbers are fixed. */
export const Mark = { synced: 0, pending: 1, refused: 2 } as const;
export type Mark = (typeof Mark)[keyof typeof Mark];

/**
 * Consecutive months as parallel arrays, which is how they are stored and how
 * the engine reads them. A stamp of 0 is a gap: an empty cell that nobody
 * typed, which is never sent and loses to any real record.
 */
export interface MonthColumn {
  start: Month;
  values: (number | null)[];
  stamps: number[];
  marks: Mark[];
}

/** One month of a column. */
export interface Cell {
  month: Month;
  value: number | null;
  updatedAt: number;
  mark: Mark;
}

export interface MarkedEvent extends SeriesEvent {
  mark: Mark;
}

/** What ties a series to the cloud, from its first push or pull. */
export interface CloudLink {
  accountId: string;
  role: Role;
  /** Someone else is a member. */
  shared: boolean;
  /** A joined copy that the server no longer serves. */
  readOnly: boolean;
}

/** Everything that the device holds of one series. */
export interface SeriesDoc {
  series: Series;
  seriesMark: Mark;
  observations: MonthColumn;
  overrides: MonthColumn;
  /** Deleted events stay, as tombstones. */
  events: MarkedEvent[];
  link: CloudLink | null;
}
