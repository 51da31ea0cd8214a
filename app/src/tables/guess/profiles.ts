import type { Steps } from '@monthcast/domain';
import { sum } from 'd3-array';
import { datesOf } from '../apply/dating';
import { isFigure, readAmount, roughValue } from '../cells/amount';
import { textOf, type Cell } from '../cells/cell';
import {
  isIdentifierHeading,
  isQuantityHeading,
  isStatusHeading,
  isSummary,
  mayHeadEither,
} from '../cells/headings';
import { dayOf, monthOf, type PackedDate } from '../cells/packedDate';
import { sampleOf } from '../columns/sample';
import { problemOf } from '../halt';
import type { Column, Table } from '../layout/table';
import { countOf, upTo } from '../lists';
import type { Mapping } from '../mapping';
import { dateColumnsOf, writtenDatesOf } from './dates';

/** What a column's own cells say about it. */
export interface Profile {
  column: Column;
  id: string;
  heading: string;
  kind: 'figures' | 'codes' | 'text';
  sample: Cell[];
  /** Its cells in the first rows, and roughly their values. NaN is no figure. */
  run: Cell[];
  values: number[];
}

/** A table's rows and columns, once it is known what dates them. */
export interface Survey {
  /** The rows that have a date. */
  rows: number[];
  /** Each row's date, or that of its first month. */
  dates: PackedDate[];
  /** All the different dates, in order. */
  different: PackedDate[];
  /** They are days, and do not stand for whole months. */
  ofDays: boolean;
  /** Without the empty columns, and those of dates. */
  profiles: Profile[];
}

export const sizeOf = ({ values }: Profile): number => sum(values, Math.abs);

export const differentIn = ({ sample }: Profile): string[] => [
  ...new Set(sample.map(textOf)),
];

const RUN_ROWS = 200;

// Not read, but meant as figures: their column must be reported, not ignored.
const SCALED = /^\W*\d+[.,]\d+ ?(?:k|m|mn|bn|mio)\W*$|^\W*\d+ ?k\W*$/i;

/** Codes have no decimals and no currency, whatever their heading says. */
export const isWhole = (cell: Cell): boolean => {
  const amount = readAmount(cell);
  return (
    typeof amount === 'string' ||
    (Number.isInteger(amount.value) &&
      !amount.unit &&
      !/[.,]\d\d$/.test(textOf(cell)))
  );
};

/** The letters of "R12" may be a currency's, or the start of a code. */
const mayBeCode = (cell: Cell): boolean =>
  isWhole(cell) || /^[A-Z]+-?\d+$/.test(textOf(cell));

const holdsCodes = (
  { heading, sample, values }: Profile,
  isList: boolean,
): boolean => {
  const texts = sample.map(textOf);
  if (
    texts.some(text => /^['="]*0\d+"?$/.test(text)) ||
    /\bversion/i.test(heading)
  ) {
    return true;
  }
  const different = new Set(texts);
  const steps = countOf(
    values,
    (value, at) => Math.abs(value - values[at - 1]) === 1,
  );
  const counts =
    steps * 2 > values.length - 1 && different.size * 2 > texts.length;
  if (!sample.every(mayBeCode) || isQuantityHeading(heading)) {
    return false;
  }
  if (isIdentifierHeading(heading) || isStatusHeading(heading)) {
    return (
      !mayHeadEither(heading) ||
      isList ||
      (texts.length > 2 && (counts || different.size === 1))
    );
  }
  const numbersRows =
    values[0] <= 1 &&
    counts &&
    values.every((value, at) => !(value <= values[at - 1]));
  // Timestamps and barcodes are long, of one length, and not round.
  const areStamps =
    texts.every(
      text => /^\d{8,}$/.test(text) && text.length === texts[0].length,
    ) && !texts.every(text => text.endsWith('00'));
  return isList
    ? (numbersRows && values.length > 9) || areStamps
    : numbersRows && /^(index|unnamed.*)?$/i.test(heading);
};

/** The first or last (working) day of each month, or always the same day. */
const standForMonths = (dates: readonly PackedDate[]): boolean => {
  const days = dates.map(dayOf);
  return (
    new Set(dates.map(monthOf)).size === dates.length &&
    (days.every(day => day <= 1 || day >= 28) ||
      (days.length >= 3 &&
        (days.every(day => day <= 4) ||
          days.every(day => day >= 26) ||
          days.every(day => day === days[0]))))
  );
};

/** The dates under any answer to what is still open, or none if they are faulty. */
function* roughDatesOf(
  table: Table,
  mapping: Mapping,
  spread: Column['spread'],
) {
  const { orders } = yield* writtenDatesOf(table, mapping);
  const hasYears = table.blocks.every(({ year }) => year);
  try {
    const answered: Mapping = {
      ...mapping,
      dateOrder: mapping.dateOrder ?? orders[0],
      fiscalYear: 'starts',
      year: mapping.year ?? (hasYears ? null : 2000),
    };
    return yield* datesOf(table, answered, { spread });
  } catch (error) {
    problemOf(error);
    return [];
  }
}

export function* surveyOf(table: Table, mapping: Mapping): Steps<Survey> {
  const spread = table.columns.find(column => column.spread)?.spread ?? null;
  const cellDates = yield* roughDatesOf(table, mapping, spread);
  const dates = table.rows.map((_, at) => cellDates[spread?.starts[at] ?? at]);
  const all = upTo(table.rows.length);
  const dated = all.filter(at => dates[at] > 0);
  const rows = dated.length > 0 ? dated : all;
  // With months across, the first row has the dates that the others have.
  const telling = table.across
    ? cellDates.slice(0, spread?.starts[rows[0] + 1])
    : dates;
  const different = [...new Set(telling)].filter(Boolean).sort((a, b) => a - b);
  const ofDays = !standForMonths(different);
  const isList = !spread && (ofDays || different.length < rows.length);
  const dateColumns = (yield* dateColumnsOf(table)).map(({ column }) => column);

  const profiles: Profile[] = [];
  for (const [at, column] of table.columns.entries()) {
    const { id, heading, position } = column;
    const isDating = ['date', 'year', 'day'].includes(mapping.columns[at].role);
    const sample =
      position < 0 || isDating || dateColumns.includes(column)
        ? []
        : sampleOf(column, column.spread ? undefined : rows);
    if (sample.length > 0 || column.spread) {
      const picks = column.spread
        ? upTo(Math.min(column.cellCount, RUN_ROWS))
        : rows.slice(0, RUN_ROWS);
      const run = picks.map(column.cellAt);
      const areFigures =
        countOf(sample, cell => isFigure(cell) || SCALED.test(textOf(cell))) *
          2 >=
        sample.length;
      const values = run.map(cell =>
        areFigures && isFigure(cell) ? roughValue(cell) : NaN,
      );
      const profile: Profile = {
        column,
        id,
        heading,
        kind: 'figures',
        sample,
        run,
        values,
      };
      // Beside months, the first column names the rows even if it holds numbers.
      const namesRows =
        table.across &&
        profiles.length === 0 &&
        position <= 1 &&
        !isSummary(heading);
      if (column.spread) {
        profiles.push(profile);
      } else if (
        !areFigures ||
        namesRows ||
        holdsCodes(profile, isList || table.across)
      ) {
        profiles.push({ ...profile, kind: areFigures ? 'codes' : 'text' });
      } else if (!spread) {
        profiles.push(profile);
      }
    }
    yield 0;
  }
  // A table's only numbers are its figures, however much they look like a count.
  const [only, ...others] = profiles.filter(({ kind }) => kind !== 'text');
  if (only && others.length === 0 && !isIdentifierHeading(only.heading)) {
    only.kind = 'figures';
  }
  return { rows, dates, different, ofDays, profiles };
}
