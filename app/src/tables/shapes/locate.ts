import type { Steps } from '@monthcast/domain';
import { isFigure } from '../cells/amount';
import {
  cellAt,
  filledTexts,
  textAt,
  textOf,
  widthOf,
  type Cell,
  type Row,
} from '../cells/cell';
import {
  cadenceOfHeading,
  isDateHeading,
  isSideDateHeading,
  wordsOf,
} from '../cells/headings';
import { readPeriod, type Period } from '../cells/period';
import { isYear } from '../cells/year';
import { refuse, type Halt } from '../halt';
import { refuseCadence } from '../lines/cadence';
import { isDate } from '../lines/dates';
import { periodReaderFor, type PeriodReader } from '../lines/periodReader';
import { bestOf, countOf, upTo } from '../lists';
import { refuseWithoutFigures } from '../series/build';
import { notANumber } from '../series/judge';
import { quote } from '../wording';
import { readMonthHeadings } from './monthHeadings';

export interface DateColumn extends PeriodReader {
  column: number;
  heading: string;
  /** Where the first row with a date and a figure is. */
  firstAt: number;
  /** Its dates in the top rows. */
  sample: Period[];
}

export interface DownLayout {
  shape: 'down';
  dates: DateColumn;
  otherDates: DateColumn[];
}

type Layout = DownLayout | { shape: 'across'; headerAt: number };

// A table is recognised by its top left corner, and its last few columns.
const TOP_ROWS = 80;
const LEFT_COLUMNS = 100;
const RIGHT_COLUMNS = 10;
const ROWS_BENEATH = 12;

/** A figure, as opposed to the year in a heading. */
export const isQuantity = (cell: Cell): boolean =>
  isFigure(cell) && !isYear(textOf(cell));

const differentIn = (periods: readonly Period[]): number =>
  new Set(
    periods.map(period =>
      isDate(period)
        ? period.dayFirst || period.monthFirst
        : period.monthNumber,
    ),
  ).size;

const startsWithDate = (row: Row): boolean => {
  const [first] = filledTexts(row);
  return isDate(readPeriod(first)) && !isYear(first);
};

/** How many different months of a row have figures beneath, and not dates. */
const monthsOverFigures = (rows: readonly Row[], at: number): number => {
  const cells = rows[at].cells.slice(0, LEFT_COLUMNS);
  const headings = readMonthHeadings({ ...rows[at], cells });
  const next = rows.slice(at + 1, at + 1 + ROWS_BENEATH);
  // Over rows that start with a date, April, May and June are people.
  if (
    !headings.some(({ period }) => isDate(period)) &&
    next.slice(0, 2).every(startsWithDate)
  ) {
    return 0;
  }
  const beneath = next.flatMap(row =>
    headings.map(({ column }) => cellAt(row, column)),
  );
  return beneath.some(isFigure)
    ? differentIn(headings.map(({ period }) => period))
    : 0;
};

const dateColumnAt = (top: readonly Row[], column: number): DateColumn[] => {
  const cells = top.map(row => cellAt(row, column));
  const firstFigure = cells.findIndex(isQuantity);
  const reader = periodReaderFor(
    cells,
    textOf(
      cells.slice(0, Math.max(0, firstFigure)).filter(Boolean).pop() ?? '',
    ),
  );
  const dated = top.flatMap((row, at) => {
    const period = reader.read(cells[at]);
    return period &&
      row.cells.some((cell, other) => other !== column && isFigure(cell))
      ? { period, at }
      : [];
  });
  if (dated.length === 0) {
    return [];
  }
  const firstAt = dated[0].at;
  const sample = dated.map(({ period }) => period);
  const heading = textAt(top[firstAt - 1], column);
  // A few names such as "April" or "Set 12" do not make a column one of dates.
  const filled = countOf(cells.slice(firstAt), Boolean);
  return countOf(cells, reader.read) * 4 < filled
    ? []
    : [{ ...reader, column, heading, firstAt, sample }];
};

const chooseDates = (columns: readonly DateColumn[]) => {
  const most = Math.max(...columns.map(({ sample }) => sample.length));
  return bestOf(columns, ({ sample, numeric, heading }) => [
    sample.length >= most * 0.8,
    differentIn(sample) > 1,
    !isSideDateHeading(heading),
    sample.some(isDate),
    !numeric,
    sample.length,
    isDateHeading(heading),
    !wordsOf(heading).includes(' '),
  ]);
};

/** Says what the table has in place of months. */
const refuseUndated = (top: readonly Row[]): Halt => {
  const lines = top.map(row => filledTexts(row).slice(0, LEFT_COLUMNS));
  const texts = lines.flat();
  for (const text of texts) {
    const cadence = cadenceOfHeading(text);
    if (cadence) {
      return refuseCadence(cadence, `it has ${quote(text)} and no months`);
    }
  }
  const years = [...lines, lines.map(line => line[0])]
    .map(line => line.filter(isYear))
    .find(
      line => Math.abs(parseInt(line[1], 10) - parseInt(line[0], 10)) === 1,
    );
  if (years) {
    return refuseCadence('yearly', `it has ${quote(years[0])} and no months`);
  }
  const { read } = periodReaderFor([]);
  if (countOf(texts, read) > 1) {
    const at = lines.findIndex(line => line.length > 1 && line.some(read));
    const text = lines[at]?.find(one => /\d/.test(one) && !read(one));
    return text && !isFigure(text)
      ? refuse('notANumber', notANumber({ row: top[at].number, text }))
      : refuseWithoutFigures();
  }
  return refuse(
    'noDates',
    `No dates were found in the table that starts with ${quote(lines[0].join(', '))}. It needs a column or a heading row of months or days, such as Jan 2025 or 2025-01-31, with figures beside them.`,
  );
};

/** Finds the first table in `rows`, and which way its dates run. */
export function* locate(rows: readonly Row[]): Steps<Layout> {
  const top = rows.slice(0, TOP_ROWS);
  const monthCounts: number[] = [];
  for (let at = 0; at < top.length; at++) {
    monthCounts.push(monthsOverFigures(rows, at));
    if (monthCounts[at] >= 3) {
      top.length = at;
    }
    yield 0;
  }
  const headerAt =
    bestOf(upTo(monthCounts.length), at => [monthCounts[at], at]) ?? 0;

  const width = widthOf(top);
  const columns: DateColumn[] = [];
  for (let column = 0; column < width; column++) {
    if (column < LEFT_COLUMNS || column >= width - RIGHT_COLUMNS) {
      columns.push(...dateColumnAt(top, column));
      yield 0;
    }
  }
  // Above a row of months, a dated line or two is a report's preamble.
  const dates = chooseDates(columns);
  if (dates && dates.sample.length >= Math.min(3, monthCounts[headerAt])) {
    const otherDates = columns.filter(other => other !== dates);
    return { shape: 'down', dates, otherDates };
  }
  if (monthCounts[headerAt] === 0) {
    throw refuseUndated(top);
  }
  return { shape: 'across', headerAt };
}
