import { FIRST_MONTH, LAST_MONTH, yearOf } from '@monthcast/domain';

/**
 * A date as written, packed so that later dates are larger: the month's index
 * times 32, plus the day. Day 0 is a whole month, and NaN is no date.
 */
export type PackedDate = number;

const FIRST_YEAR = yearOf(FIRST_MONTH);
const LAST_YEAR = yearOf(LAST_MONTH);
const DAYS = [31, 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];

const isLeapYear = (year: number): boolean =>
  year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0);

const daysIn = (year: number, monthNumber: number): number =>
  monthNumber === 2 && isLeapYear(year) ? 29 : DAYS[monthNumber - 1];

export const packDate = (
  year: number,
  monthNumber: number,
  day = 0,
): PackedDate =>
  year >= FIRST_YEAR && year <= LAST_YEAR && day <= daysIn(year, monthNumber)
    ? (year * 12 + monthNumber - 1) * 32 + day
    : NaN;

export const monthOf = (date: PackedDate): number => Math.floor(date / 32);

export const wholeMonth = (month: number): PackedDate => month * 32;

export const dayOf = (date: PackedDate): number => date % 32;

export const yearOfDate = (date: PackedDate): number =>
  Math.floor(monthOf(date) / 12);

const DAY_MS = 86_400_000;

const timeOf = (date: PackedDate): number =>
  Date.UTC(yearOfDate(date), monthOf(date) % 12, dayOf(date));

export const daysBetween = (from: PackedDate, to: PackedDate): number =>
  (timeOf(to) - timeOf(from)) / DAY_MS;

/** A spreadsheet's count of days, read in UTC so that no zone moves it. */
export const dateOfSerial = (serial: number): PackedDate => {
  const date = new Date(Date.UTC(1899, 11, 30) + Math.floor(serial) * DAY_MS);
  return packDate(
    date.getUTCFullYear(),
    date.getUTCMonth() + 1,
    date.getUTCDate(),
  );
};

/** Two digits mean 1940 to 2039. */
export const fullYear = (digits: string): number => {
  const year = Number(digits);
  if (digits.length !== 2) {
    return year;
  }
  return year + (year < 40 ? 2000 : 1900);
};
