import { LIMITS } from '@monthcast/domain';
import { refused, refuse } from './halt';
import type { Refused } from './types';
import { spellCount, spellMonth } from './wording';

const MEGABYTE = 1024 * 1024;
const FILE_MEGABYTES = 20;
const UNPACKED_MEGABYTES = 60;

export const LARGEST_FILE_BYTES = FILE_MEGABYTES * MEGABYTE;

const sizeCheck =
  (megabytes: number, subject: string) =>
  (sizeBytes: number): Refused | null =>
    sizeBytes > megabytes * MEGABYTE
      ? refused(
          'fileTooLarge',
          `${subject} is over the limit of ${megabytes} MB. Remove the columns you don’t need, or split it into smaller files.`,
        )
      : null;

/** Call it with a picked file's size, to refuse without reading the file. */
export const checkFileSize = sizeCheck(FILE_MEGABYTES, 'This table');

export const checkUnpackedSize = sizeCheck(
  UNPACKED_MEGABYTES,
  'Unpacked, this table',
);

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
