import type { Steps } from '@monthcast/domain';
import { isFigure, isQuantity, isText } from '../cells/amount';
import {
  cellAt,
  filledTexts,
  textAt,
  textOf,
  widthOf,
  type Cell,
  type Row,
} from '../cells/cell';
import { isDateHeading, isSummary } from '../cells/headings';
import { readPeriod, type Period } from '../cells/period';
import { isDate, periodReaderFor } from '../columns/periods';
import { bestOf, countOf, upTo } from '../lists';
import type { Placement } from '../mapping';
import { figureColumnsOf, isUnitRow } from './downHeader';
import { readMonthHeadings } from './monthHeadings';

interface DateColumn {
  column: number;
  /** Where the first row with a date and a figure is. */
  firstAt: number;
  periods: Period[];
}

/** Where a table stands among some rows. */
export interface Site {
  across: boolean;
  /** -1 for a table without headings. */
  headerAt: number;
  /** The fullest first. */
  dateColumns: DateColumn[];
}

// A table is recognised by its top left corner, and its last few columns.
const WINDOW_ROWS = 80;
const SEARCHED_ROWS = 640;
const LEFT_COLUMNS = 100;
const RIGHT_COLUMNS = 10;
const NEAR_ROWS = 12;
/** So many full rows above the dates are facts under a row of names. */
const FACT_ROWS = 4;

const startsWithDate = (row: Row): boolean =>
  isDate(readPeriod(filledTexts(row)[0]));

/** How many different months of a row have figures beneath, and not dates. */
const monthsOverFigures = (rows: readonly Row[], at: number): number => {
  const next = rows.slice(at + 1, at + 1 + NEAR_ROWS);
  // A date alone over the rows' labels is their section. Over rows that start
  // with a date, April, May and June are people.
  if (
    next.length === 0 ||
    (filledTexts(rows[at]).length === 1 &&
      cellAt(rows[at], next[0].cells.findIndex(Boolean)) !== '') ||
    countOf(next.slice(-3), startsWithDate) > Math.min(1, next.length - 1)
  ) {
    return 0;
  }
  const cells = rows[at].cells.slice(0, LEFT_COLUMNS);
  const headings = readMonthHeadings({ ...rows[at], cells });
  const months = headings.map(({ period }) =>
    isDate(period) ? period.dayFirst || period.monthFirst : period.monthNumber,
  );
  return next.some(row =>
    headings.some(({ column }) => isFigure(cellAt(row, column))),
  )
    ? new Set(months).size
    : 0;
};

function* findDateColumns(
  rows: readonly Row[],
  from: number,
  to = from + WINDOW_ROWS,
): Steps<DateColumn[]> {
  const top = rows.slice(from, to);
  const width = widthOf(top);
  const found: DateColumn[] = [];
  for (const column of upTo(width)) {
    if (column >= LEFT_COLUMNS && column < width - RIGHT_COLUMNS) {
      continue;
    }
    const cells = top.map(row => cellAt(row, column));
    const above = cells.slice(0, Math.max(0, cells.findIndex(isQuantity)));
    const read = periodReaderFor(
      cells,
      textOf(above.filter(Boolean).pop() ?? ''),
    );
    const dated = upTo(top.length).filter(
      at =>
        read(cells[at]) &&
        top[at].cells.some((cell, other) => other !== column && isFigure(cell)),
    );
    // A few names such as "April" or "Set 12" do not make a column one of dates.
    const filled = countOf(cells.slice(dated[0]), Boolean);
    if (dated.length > 0 && countOf(cells, read) * 4 >= filled) {
      const periods = dated.flatMap(at => read(cells[at]) ?? []);
      found.push({ column, firstAt: from + dated[0], periods });
    }
    yield 0;
  }
  return found.sort(
    (a, b) => b.periods.length - a.periods.length || a.column - b.column,
  );
}

/** Finds the headings among the titles, units and facts above the dates. */
const headerAbove = (rows: readonly Row[], dates: DateColumn): number => {
  const dateTextAt = (at: number) => textAt(rows[at], dates.column);
  const columns = figureColumnsOf(rows, dates.firstAt, dates.column);
  const countAmongFigures = (at: number, test: (cell: Cell) => unknown) =>
    countOf(columns, column => test(cellAt(rows[at], column)));

  // Years, quarters, months that are still empty and a mistyped date belong to
  // the body.
  const isBodyRow = (at: number) =>
    countAmongFigures(at, isText) === 0 &&
    (/\d/.test(dateTextAt(at)) || readPeriod(dateTextAt(at)));
  let firstAt = dates.firstAt;
  while (firstAt > 0 && isBodyRow(firstAt - 1)) {
    firstAt--;
  }
  // Numbers can be headings too, where items go by their codes.
  const mayHead = (at: number) =>
    countAmongFigures(at, Boolean) > 0 &&
    (countAmongFigures(at, isQuantity) * 2 < columns.length ||
      (isDateHeading(dateTextAt(at)) &&
        !isSummary(dateTextAt(at)) &&
        new Set(filledTexts(rows[at])).size > columns.length));
  const candidates = upTo(firstAt).slice(-NEAR_ROWS).filter(mayHead);
  const headsDates = (at: number) =>
    isDateHeading(dateTextAt(at)) &&
    firstAt - at < FACT_ROWS &&
    countAmongFigures(at, cell => isDate(readPeriod(textOf(cell)))) === 0;
  const startsFacts = (at: number) =>
    firstAt - at >= FACT_ROWS &&
    rows[firstAt].number - rows[at].number === firstAt - at &&
    countOf(candidates, other => other >= at) >= FACT_ROWS;
  return (
    bestOf(candidates, at => [
      !isUnitRow(rows[at], columns),
      countAmongFigures(at, Boolean),
      headsDates(at),
      startsFacts(at) ? firstAt - at : 0,
      at,
    ]) ?? -1
  );
};

/** The table whose dates begin in the window of rows that starts at `from`. */
function* locateFrom(rows: readonly Row[], from: number): Steps<Site | null> {
  let to = Math.min(rows.length, from + WINDOW_ROWS);
  let months = { at: -1, count: 1 };
  for (let at = from; at < to; at++) {
    const count = monthsOverFigures(rows, at);
    months = count >= months.count ? { at, count } : months;
    // The months may be written again in another language, on the next row.
    const isLast = count >= 3 && monthsOverFigures(rows, at + 1) < count;
    to = isLast ? at : to;
    yield 0;
  }
  const dateColumns = yield* findDateColumns(rows, from, to);
  const [dates] = dateColumns;
  // Above a row of months, a dated line or two is a report's preamble.
  if (dates && dates.periods.length >= Math.min(3, months.count)) {
    return { across: false, headerAt: headerAbove(rows, dates), dateColumns };
  }
  return months.at < 0
    ? null
    : { across: true, headerAt: months.at, dateColumns: [] };
}

/** Finds the first table. Without any dates, its fullest early row heads it. */
export function* locate(rows: readonly Row[], given?: Placement): Steps<Site> {
  if (given) {
    const headerAt = rows.findIndex(row => row.number === given.headerRow);
    const across =
      given.across &&
      headerAt >= 0 &&
      readMonthHeadings(rows[headerAt]).length > 0;
    const dateColumns = yield* findDateColumns(rows, Math.max(0, headerAt));
    return { across, headerAt, dateColumns };
  }
  const searched = Math.min(rows.length, SEARCHED_ROWS);
  let weak: Site | null = null;
  for (let from = 0; from < searched; from += WINDOW_ROWS) {
    const site = yield* locateFrom(rows, from);
    // One date over figures may be a release date, with the table far below.
    if (
      site &&
      !(site.across && readMonthHeadings(rows[site.headerAt]).length === 1)
    ) {
      return site;
    }
    weak ??= site;
  }
  const fullest = bestOf(upTo(Math.min(rows.length, NEAR_ROWS)), at => [
    filledTexts(rows[at]).length,
  ]);
  return weak ?? { across: false, headerAt: fullest ?? -1, dateColumns: [] };
}
