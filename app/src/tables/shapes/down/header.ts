import { isFigure, isText } from '../../cells/amount';
import {
  cellAt,
  textAt,
  tidy,
  widthOf,
  type Cell,
  type Row,
} from '../../cells/cell';
import { isDateHeading, isSummary } from '../../cells/headings';
import { isUnit, unitInHeading } from '../../cells/units';
import { bestOf, countOf, fillForward, upTo } from '../../lists';
import { joinParts } from '../../wording';
import { isQuantity, type DateColumn } from '../locate';

export interface DownHeader {
  /** Undefined for pasted cells that have none. */
  row: Row | undefined;
  headings: string[];
  units: string[];
  titles: Row[];
  bodyAt: number;
}

const ROWS_ABOVE = 8;
const SAMPLE_ROWS = 20;
/** Enough for the longest monthly table, whose last column may start late. */
const WIDTH_ROWS = 1300;

const withoutBrackets = (text: string): string =>
  text.replace(/^[([]\s*|\s*[)\]]$/g, '');

const isUnitRow = (row: Row, columns: readonly number[]): boolean => {
  const texts = columns.map(column => textAt(row, column)).filter(Boolean);
  return (
    texts.length > 0 &&
    countOf(texts, text => isUnit(text) || /^[([].*[)\]]$/.test(text)) * 2 >
      texts.length
  );
};

/** Finds the headings among the titles, units and sections above the dates. */
export const readDownHeader = (
  rows: readonly Row[],
  dates: DateColumn,
): DownHeader => {
  const dateTextAt = (at: number) => textAt(rows[at], dates.column);
  const sample = rows.slice(dates.firstAt, dates.firstAt + SAMPLE_ROWS);
  const figureColumns = upTo(widthOf(sample)).filter(
    column =>
      column !== dates.column &&
      sample.some(row => isFigure(cellAt(row, column))),
  );
  const hasAmongFigures = (at: number, test: (cell: Cell) => boolean) =>
    figureColumns.some(column => test(cellAt(rows[at], column)));

  // Months that are still empty belong to the body, and so does a mistyped
  // date, to be refused there.
  const isBodyRow = (at: number) =>
    hasAmongFigures(at, isQuantity)
      ? /\d/.test(dateTextAt(at))
      : dates.read(dateTextAt(at)) && !hasAmongFigures(at, isText);
  let firstAt = dates.firstAt;
  while (firstAt > 0 && isBodyRow(firstAt - 1)) {
    firstAt--;
  }

  const headedIn = (at: number) =>
    countOf(figureColumns, column => cellAt(rows[at], column));
  // Numbers can be headings too, where items go by their codes.
  const mayHead = (at: number) =>
    headedIn(at) > 0 &&
    (!hasAmongFigures(at, isQuantity) ||
      (isDateHeading(dateTextAt(at)) && !isSummary(dateTextAt(at))));
  const headerAt = bestOf(
    upTo(firstAt).slice(-ROWS_ABOVE).filter(mayHead),
    at => [
      !isUnitRow(rows[at], figureColumns),
      headedIn(at),
      isDateHeading(dateTextAt(at)),
      at,
    ],
  );

  const everyColumn = upTo(widthOf(rows.slice(0, WIDTH_ROWS)));
  if (headerAt === undefined) {
    const blank = everyColumn.map(() => '');
    const titles = rows.slice(0, firstAt);
    return {
      row: undefined,
      headings: blank,
      units: blank,
      titles,
      bodyAt: firstAt,
    };
  }

  const [above, row, below] = [-1, 0, 1].map(step => rows[headerAt + step]);
  const textsOf = (line: Row | undefined) =>
    everyColumn.map(column => tidy(textAt(line, column)));
  const own = textsOf(row);
  const bands = fillForward(textsOf(above));
  // A band above, such as a shop or a year, is needed where headings repeat.
  const different = (texts: string[]) =>
    new Set(figureColumns.map(column => texts[column])).size;
  const banded = different(own) < figureColumns.length && different(bands) > 1;
  const hasUnits = headerAt + 1 < firstAt && isUnitRow(below, figureColumns);
  return {
    row,
    headings: own.map((heading, column) =>
      banded && figureColumns.includes(column)
        ? joinParts([bands[column], heading])
        : heading,
    ),
    units: hasUnits
      ? textsOf(below).map(withoutBrackets)
      : own.map(unitInHeading),
    titles: rows.slice(0, headerAt),
    bodyAt: headerAt + 1,
  };
};
