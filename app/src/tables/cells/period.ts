import { DATE_ORDERS, type DateOrder } from '../mapping';
import { fold } from './cell';
import { partsOfDate, withoutFillers } from './dateParts';
import { withWesternSpelling } from './dateScripts';
import { monthNumberOfName } from './monthNames';
import { dayOf, fullYear, packDate, type PackedDate } from './packedDate';
import { besideWeekday } from './weekdays';

/** A date under each order of its parts; NaN where that order cannot be. */
export interface WrittenDate extends Record<DateOrder, PackedDate> {
  kind: 'date';
  /** The 24 of "Jan 24", taken as a year though it could be a day. */
  shortYear: number | null;
}

/** A month whose year stands somewhere else. */
export interface BareMonth {
  kind: 'bareMonth';
  monthNumber: number;
  /** Written as a number, which in a financial year need not be the month's. */
  numbered: boolean;
}

export type Period = WrittenDate | BareMonth;

const dateOf = (
  dayFirst: PackedDate,
  monthFirst: PackedDate,
  yearFirst: PackedDate,
  shortYear: number | null = null,
): WrittenDate | null =>
  dayFirst || monthFirst || yearFirst
    ? { kind: 'date', dayFirst, monthFirst, yearFirst, shortYear }
    : null;

export const certainDate = (date: PackedDate): WrittenDate | null =>
  dateOf(date, date, date);

export const numberedMonth = (monthNumber: number): BareMonth | null =>
  Number.isInteger(monthNumber) && monthNumber >= 1 && monthNumber <= 12
    ? { kind: 'bareMonth', monthNumber, numbered: true }
    : null;

const monthAndYear = (monthNumber: number, year: string) => {
  const isShort = year.length <= 2;
  const date = packDate(fullYear(year.padStart(2, '0')), monthNumber);
  return dateOf(date, date, date, isShort ? Number(year) : null);
};

const THREE_NUMBERS =
  /^(\d{1,4})([-/._ ]) ?(\d{1,2})\2 ?(\d{1,4})(?: ?[гр])?[.z]?$/;
// Without its Cyrillic mark for "year", 03.2024 could be a figure.
const MONTH_DOT_YEAR = /^(\d\d?)\.(\d{4}) ?[гр]\.?$/;
// A space counts only beside a full year: "29 001" is a figure.
const TWO_NUMBERS =
  /^(\d\d?|\d{4})(?: ?[-/_] ?|[ -]?m| (?=\d{4}))(\d\d?|\d{4})$/;

const readNumbers = (text: string): Period | null => {
  const three = THREE_NUMBERS.exec(text);
  if (three) {
    const [, first, , middle, last] = three;
    const yearFirst = packDate(fullYear(first), Number(middle), Number(last));
    return first.length === 4
      ? certainDate(yearFirst)
      : dateOf(
          packDate(fullYear(last), Number(middle), Number(first)),
          packDate(fullYear(last), Number(first), Number(middle)),
          yearFirst,
        );
  }
  const two =
    TWO_NUMBERS.exec(text.replace(/^(\d{4}) (?=\d)/, '$1-')) ??
    MONTH_DOT_YEAR.exec(text);
  if (two) {
    const [, first, last] = two;
    if (Number(first) > 12) {
      return monthAndYear(Number(last), first);
    }
    return last.length > 1 ? monthAndYear(Number(first), last) : null;
  }
  return /^m\d\d$/.test(text) ? numberedMonth(Number(text.slice(1))) : null;
};

const readWords = (text: string): Period | null => {
  const parts = withoutFillers(partsOfDate(text));
  const numbers = parts.filter(part => /^\d/.test(part));
  const nameAt = parts.findIndex(part => !numbers.includes(part));
  // A name may be several words in a row, and no other word may be left.
  const name = parts.slice(nameAt, nameAt + parts.length - numbers.length);
  const monthNumber = monthNumberOfName(name.join(' '));
  if (!monthNumber || numbers.length > 2) {
    return null;
  }
  const [first, second] = numbers;
  if (second === undefined) {
    // "03 - Mar" is numbered to make it sort.
    const isNumbered =
      Number(first) === monthNumber && /^\d+(?: -|\.) /.test(text);
    return first === undefined || isNumbered
      ? { kind: 'bareMonth', monthNumber, numbered: false }
      : monthAndYear(monthNumber, first);
  }
  const startsWithYear = first.length === 4 && nameAt === 1;
  const [year, day] = startsWithYear ? [first, second] : [second, first];
  return certainDate(packDate(fullYear(year), monthNumber, Number(day)));
};

const readSingle = (text: string): Period | null =>
  readNumbers(text) ?? readWords(text);

const ifWholeDate = (period: Period | null): Period | null =>
  period?.kind === 'date' && dayOf(period.dayFirst || period.monthFirst) > 0
    ? period
    : null;

const readWithWeekday = (text: string): Period | null => {
  const date = besideWeekday(text);
  return date ? ifWholeDate(readSingle(date)) : null;
};

/** "Jan 1-12, 2026", or two dates within a month of each other: the first. */
const readRange = (text: string): Period | null => {
  const ends = text.split(/ (?:[-–]|to|bis|au) /).map(readSingle);
  const [from, to] = ends;
  if (ends.length === 2 && from?.kind === 'date' && to?.kind === 'date') {
    const [dayFirst, monthFirst, yearFirst] = DATE_ORDERS.map(order => {
      const length = to[order] - from[order];
      return length >= 0 && length < 32 ? from[order] : NaN;
    });
    if (from.shortYear === null) {
      return dateOf(dayFirst, monthFirst, yearFirst);
    }
  }
  const start = text
    .replace(/^([a-z]+)(\.? \d\d?) ?[-–] ?(?:\1\.? )?\d\d?\b/, '$1$2')
    .replace(/^(\d\d?)\.? ?[-–] ?\d\d?\b/, '$1');
  return ifWholeDate(readWords(start));
};

const TIME = /\d(?:t|,?\s+(?:[^\d\s]{1,3}\s+)?)\d\d?[:.h]\d\d(?:\D|$)/i;

/** A date counts as written, so its time and zone say nothing. */
export const withoutTime = (text: string): string => {
  const at = text.length > 10 ? text.search(TIME) : -1;
  return at < 0 ? text : text.slice(0, at + 1);
};

/**
 * A footnote's mark, or a flag for a provisional, revised or estimated figure.
 * Other words in brackets, such as "(units)" or "(F)", name a measure.
 */
const FLAG =
  /\s*(?:[*†‡¹²³⁰-⁹ᵖʳ]+|[([](?:[pre]|prov(?:isional)?|prelim(?:inary)?|rev(?:ised)?|(?:foot)?notes? [\d, ]+)\.?[)\]])$/i;
/** A bare letter or number is a flag only beside a full year: not in "Set (2)". */
const SHORT_FLAG =
  /(\d{4}.*?)\s*(?:\s[pr]|[([]\d\d?[)\]])$|(\d{4}\S*\d|\d{4})[pr]$/i;
/** Spares most cells the two patterns above. */
const FLAG_END = /(?:[^\w.]|[\d\s][pr])$/i;

const withoutFlags = (text: string): string => {
  const rest = FLAG_END.test(text.slice(-2))
    ? text.replace(FLAG, '').replace(SHORT_FLAG, '$1$2')
    : text;
  return rest === text ? text : withoutFlags(rest);
};

const LONGEST = 64;
const HAS_TWO_NUMBERS = /\d\D+\d/;

/** A date or month, in any spelling that could not just as well be a number. */
export const readPeriod = (written: string): Period | null => {
  if (written.length > LONGEST) {
    return null;
  }
  const text = fold(withoutTime(withWesternSpelling(withoutFlags(written))))
    .replace(/^['="]+|["*:]+$/g, '')
    .replace(/\s+/g, ' ');
  return (
    readSingle(text) ??
    (HAS_TWO_NUMBERS.test(text)
      ? (readWithWeekday(text) ?? readRange(text))
      : null)
  );
};
