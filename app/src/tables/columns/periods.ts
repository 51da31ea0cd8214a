import { inBatches, type Steps } from '@monthcast/domain';
import { textOf, type Cell } from '../cells/cell';
import { isDateHeading, isMonthHeading } from '../cells/headings';
import { dateOfSerial, dayOf, packDate, yearOfDate } from '../cells/packedDate';
import {
  certainDate,
  numberedMonth,
  readPeriod,
  withoutTime,
  type Period,
  type WrittenDate,
} from '../cells/period';
import { isYear } from '../cells/year';
import type { Column } from '../layout/table';
import { changesIn, countOf } from '../lists';
import { DATE_ORDERS, type DateOrder } from '../mapping';
import { once } from './once';
import { sampleOf } from './sample';

type TextReader = (text: string) => Period | null;

export const isDate = (period: Period | null): period is WrittenDate =>
  period?.kind === 'date';

const NUMBER = /^\d+(?:[.,]\d+)?$/;

const toNumber = (text: string): number => Number(text.replace(',', '.'));

/** 202401, 20240131, 2024.01 and 01.2024. */
const readCompact: TextReader = text => {
  const yearFirst = /^(\d{4})(?:(\d\d)(\d\d)?(?:\.0)?|\.(\d\d))$/.exec(text);
  if (yearFirst) {
    const [, year, month, day = '0', dotted] = yearFirst;
    return certainDate(
      packDate(Number(year), Number(month ?? dotted), Number(day)),
    );
  }
  const [, month, year] = /^(\d\d?)\.(\d{4})$/.exec(text) ?? [];
  return certainDate(packDate(Number(year), Number(month)));
};

const UNIX_TIME = /^1\d{9}(?:\d{3})?$/;
const SERIAL_OF_1970 = 25_569;

/**
 * A spreadsheet's count of days from 1954 to 2064, which leaves most amounts
 * outside, or Unix time.
 */
const readSerial: TextReader = text => {
  const serial = UNIX_TIME.test(text)
    ? Number(text.slice(0, 10)) / 86_400 + SERIAL_OF_1970
    : toNumber(text);
  return serial >= 20_000 && serial <= 60_000
    ? certainDate(dateOfSerial(serial))
    : null;
};

const readMonthNumber: TextReader = text => numberedMonth(toNumber(text));

const isMonthEdge = (text: string): boolean =>
  [0, 1].some(days => dayOf(dateOfSerial(toNumber(text) + days)) === 1);

const countsOneToTwelve = (numbers: string[]): boolean =>
  numbers.length >= 12 &&
  numbers.slice(0, 12).every((text, at) => toNumber(text) === at + 1);

/** A number is a date only if its whole line agrees, or its heading says so. */
const numberReaderFor = (texts: string[], heading: string) => {
  const numbers = texts.filter(text => NUMBER.test(text) && !isYear(text));
  const fits = (reader: TextReader) =>
    numbers.length > 0 && countOf(numbers, reader) >= 0.9 * numbers.length;
  const several = numbers.length >= 3;

  if (fits(readCompact) && (several || isDateHeading(heading))) {
    return readCompact;
  }
  if (
    fits(readSerial) &&
    (isDateHeading(heading) || (several && numbers.every(isMonthEdge)))
  ) {
    return readSerial;
  }
  return fits(readMonthNumber) &&
    (isMonthHeading(heading) || countsOneToTwelve(numbers))
    ? readMonthNumber
    : null;
};

/** Reads the dates of the row or column that `sample` comes from. */
export const periodReaderFor = (sample: readonly Cell[], heading = '') => {
  const readNumber = numberReaderFor(sample.map(textOf), heading);
  // A year of sales has few different dates, however many rows it has.
  const known = new Map<string, Period | null>();
  let text = '';
  let dayStart: string | null = null;
  return (cell: Cell): Period | null => {
    // Most rows have the day of the row above, and differ only in their time.
    const written = textOf(cell);
    if (dayStart === null || !written.startsWith(dayStart)) {
      text = withoutTime(written);
      dayStart = text === written ? null : written.slice(0, text.length + 1);
    }
    let period = known.get(text);
    if (period === undefined) {
      period = NUMBER.test(text)
        ? (readNumber?.(text) ?? null)
        : readPeriod(text);
      known.set(text, period);
    }
    return period;
  };
};

/** The 24 of 24-01-31 is a year only if it is recent, and seldom changes. */
const mayStartWithYear = (dates: readonly WrittenDate[]): boolean => {
  const years = dates.map(date => yearOfDate(date.yearFirst));
  return (
    years.length > 2 &&
    years.every(year => year > 2012) &&
    changesIn(years) <= years.length / 4
  );
};

export interface Periods {
  ofCell: (Period | null)[];
  /** The different whole dates, in order of first appearance. */
  dates: WrittenDate[];
  /** The orders of day, month and year that fit them all. */
  orders: DateOrder[];
}

export const describePeriods = (ofCell: (Period | null)[]): Periods => {
  const dates = [...new Set(ofCell)].filter(isDate);
  const orders = DATE_ORDERS.filter(
    order =>
      dates.every(date => date[order] > 0) &&
      (order !== 'yearFirst' || mayStartWithYear(dates)),
  );
  return { ofCell, dates, orders };
};

/** Reads a column that is known to hold dates, so its numbers are dates too. */
export const periodsOf = once(function* (column: Column): Steps<Periods> {
  const read = periodReaderFor(sampleOf(column), 'Month');
  const ofCell: (Period | null)[] = [];
  yield* inBatches(column.cellCount, at =>
    ofCell.push(read(column.cellAt(at))),
  );
  return describePeriods(ofCell);
});
