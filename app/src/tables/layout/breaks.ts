import { isFigure, isQuantity, isText } from '../cells/amount';
import { cellAt, filledTexts, sameName, textAt, type Row } from '../cells/cell';
import { isDateHeading } from '../cells/headings';
import { readPeriod } from '../cells/period';
import { periodReaderFor } from '../columns/periods';
import type { Header } from './header';
import type { Site } from './locate';
import { readMonthHeadings } from './monthHeadings';

export const isTitle = (row: Row): boolean =>
  !row.cells.some(isQuantity) &&
  (filledTexts(row).length === 1 || !row.cells.some(isFigure)) &&
  !readPeriod(filledTexts(row)[0]);

/** Tables side by side repeat the heading of their dates, or leave a gap. */
export const splitSideBySide = (
  rows: readonly Row[],
  { headerAt, dateColumns }: Site,
): Row[][] => {
  const [first, ...later] = dateColumns
    .map(({ column }) => column)
    .sort((a, b) => a - b);
  const headingAt = (column: number) => textAt(rows[headerAt], column);
  const top = rows[dateColumns[0]?.firstAt];
  const second = later.find(
    column =>
      top.cells.slice(first + 1, column).some(isFigure) &&
      top.cells.slice(column + 1).some(isFigure) &&
      (headingAt(column) === headingAt(first) ||
        !(headingAt(column - 1) || cellAt(top, column - 1))),
  );
  const part = (from: number, to?: number) =>
    rows
      .map(row => ({ ...row, cells: row.cells.slice(from, to) }))
      .filter(row => row.cells.some(Boolean));
  return second === undefined ? [] : [part(0, second), part(second)];
};

export const spellingOf = (row: Row | undefined): string =>
  row ? sameName(row.cells.map((_, at) => textAt(row, at)).join('\n')) : '';

/** Gives the test for a row of headings further down. */
export const headingTestFor = (
  rows: readonly Row[],
  site: Site,
  header: Header,
) => {
  const own = spellingOf(rows[site.headerAt]);
  const read = periodReaderFor(rows[site.headerAt]?.cells ?? []);
  const months = header.headings.find(({ spread }) => spread)?.slots ?? [];
  const dateColumn = site.dateColumns[0]?.column ?? 0;
  // One cell rules out nearly every row.
  const mayHead = (row: Row) => {
    if (site.across) {
      const cell = cellAt(row, months[0].column);
      return isText(cell) || read(cell) !== null;
    }
    const text = textAt(row, dateColumn);
    const isDated = text.length > 4 && text[0] >= '0' && text[0] <= '9';
    return !isDated && !row.cells.some(isQuantity);
  };
  const fewestMonths = site.across ? Math.min(2, months.length) : 3;
  return (at: number): boolean =>
    mayHead(rows[at]) &&
    (spellingOf(rows[at]) === own ||
      readMonthHeadings(rows[at]).length >= fewestMonths ||
      (filledTexts(rows[at]).length > 1 &&
        filledTexts(rows[at]).some(isDateHeading) &&
        rows[at + 1]?.cells.some(isFigure) &&
        filledTexts(rows[at + 1]).some(readPeriod)));
};
