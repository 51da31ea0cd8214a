import { LIMITS } from '@monthcast/domain';
import { refused, refuse } from './halt';
import type { Refused } from './types';
import { spellCount, spellMonth } from './wording';

const MEGABYTE = 1024 * 1024;

export const LARGEST_FILE_BYTES = 20 * MEGABYTE;
export const MOST_COLUMNS = 5000;
export const LONGEST_ROW_CHARACTERS = 250_000;

const overLimit = (limit: string): string =>
  `This import is over the limit of ${limit}. Remove what you don’t need, or import it in smaller parts.`;

/** Call it with the picked files' total size, to refuse without reading them. */
export const checkFileSize = (sizeBytes: number): Refused | null =>
  sizeBytes > LARGEST_FILE_BYTES
    ? refused('fileTooLarge', overLimit(`${LARGEST_FILE_BYTES / MEGABYTE} MB`))
    : null;

/** A limit that is used up bit by bit. Taking more than is left refuses. */
export interface Quota {
  left: () => number;
  take: (amount: number) => void;
}

const quotaOf = (most: number, unit: string, unitSize = 1): Quota => {
  let left = most * unitSize;
  return {
    left: () => left,
    take: amount => {
      left -= amount;
      if (left < 0) {
        throw refuse('fileTooLarge', overLimit(`${spellCount(most)} ${unit}`));
      }
    },
  };
};

/** What the files of one import may hold together. */
export const createQuotas = () => ({
  files: quotaOf(1000, 'files'),
  textBytes: quotaOf(20, 'MB of text, once unpacked', MEGABYTE),
  workbookBytes: quotaOf(60, 'MB of workbooks, once unpacked', MEGABYTE),
  // A spreadsheet may save all of its 1,048,576 rows, though most are empty.
  rows: quotaOf(1_100_000, 'rows'),
  textCells: quotaOf(10_000_000, 'cells'),
  // A workbook's cell takes several times the memory of one in text.
  workbookCells: quotaOf(2_000_000, 'cells in workbooks'),
});

export type Quotas = ReturnType<typeof createQuotas>;

/** `place` names the row, as in "Row 7". */
export const checkRowWidth = (width: number, place: () => string): void => {
  if (width > MOST_COLUMNS) {
    throw refuse(
      'fileTooLarge',
      `${place()} is ${spellCount(width)} columns wide, and the limit is ${spellCount(MOST_COLUMNS)}. Delete any stray cells to the right of the table, or split it.`,
    );
  }
};

export const checkSeriesCount = (count: number): void => {
  if (count > LIMITS.series) {
    throw refuse(
      'tooManySeries',
      `This table holds ${spellCount(count)} series, and the limit is ${spellCount(LIMITS.series)}. Remove the ones you don’t forecast.`,
    );
  }
};

export const checkMonthSpan = (first: number, last: number): void => {
  if (last - first >= LIMITS.monthsPerSeries) {
    throw refuse(
      'tooManyMonths',
      `The dates run from ${spellMonth(first)} to ${spellMonth(last)}, and a series holds at most ${spellCount(LIMITS.monthsPerSeries)} months. Check those two dates, or remove the oldest.`,
    );
  }
};
