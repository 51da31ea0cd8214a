import { textOf, type Cell } from '../cells/cell';
import { isDateHeading, isMonthHeading } from '../cells/headings';
import {
  certainDate,
  numberedMonth,
  readPeriod,
  withoutTime,
  type Period,
} from '../cells/period';
import { dayOf, packDate, dateOfSerial } from '../cells/packedDate';
import { isYear } from '../cells/year';
import { countOf } from '../lists';

type TextReader = (text: string) => Period | null;

export interface PeriodReader {
  read: (cell: Cell) => Period | null;
  /** The line's dates are plain numbers, so a spelled-out one is surer. */
  numeric: boolean;
}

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

/** From 1954 to 2064, which leaves most amounts and counts outside. */
const readSerial: TextReader = text => {
  const serial = toNumber(text);
  return serial >= 20_000 && serial <= 60_000
    ? certainDate(dateOfSerial(serial))
    : null;
};

const readMonthNumber: TextReader = text => numberedMonth(toNumber(text));

const isMonthEdge = (text: string): boolean =>
  [0, 1].some(days => dayOf(dateOfSerial(toNumber(text) + days)) === 1);

const countsOneToTwelve = (numbers: string[]): boolean =>
  numbers.length >= 12 &&
  numbers.every((text, at) => toNumber(text) === (at % 12) + 1);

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
export const periodReaderFor = (
  sample: readonly Cell[],
  heading = '',
): PeriodReader => {
  const readNumber = numberReaderFor(sample.map(textOf), heading);
  // A year of sales has few different dates, however many rows it has.
  const known = new Map<string, Period | null>();
  const read = (cell: Cell): Period | null => {
    const text = withoutTime(textOf(cell));
    let period = known.get(text);
    if (period === undefined) {
      period = NUMBER.test(text)
        ? (readNumber?.(text) ?? null)
        : readPeriod(text);
      known.set(text, period);
    }
    return period;
  };
  return { read, numeric: readNumber !== null };
};
