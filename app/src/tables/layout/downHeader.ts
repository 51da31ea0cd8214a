import { isFigure } from '../cells/amount';
import { cellAt, textAt, tidy, widthOf, type Row } from '../cells/cell';
import { isYearHeading } from '../cells/headings';
import { isUnit, unitInHeading } from '../cells/units';
import { findYear } from '../cells/year';
import { isDate } from '../columns/periods';
import { countOf, fillForward, groupBy, upTo } from '../lists';
import { joinParts } from '../wording';
import { plainHeading, type Header, type Heading } from './header';
import type { Site } from './locate';

const SAMPLE_ROWS = 20;
/** Enough for the longest monthly table, whose last column may start late. */
const WIDTH_ROWS = 1300;

export const figureColumnsOf = (
  rows: readonly Row[],
  firstAt: number,
  dateColumn?: number,
): number[] => {
  const sample = rows.slice(firstAt, firstAt + SAMPLE_ROWS);
  return upTo(widthOf(sample)).filter(
    column =>
      column !== dateColumn &&
      sample.some(row => isFigure(cellAt(row, column))),
  );
};

export const isUnitRow = (
  row: Row | undefined,
  columns: readonly number[],
): boolean => {
  const texts = columns.map(column => textAt(row, column)).filter(Boolean);
  const isBracketed = (text: string) =>
    /^[([].*[)\]]$/.test(text) && !isFigure(text);
  return (
    countOf(texts, text => isUnit(text) || isBracketed(text)) * 2 > texts.length
  );
};

/** "Sales 2023" and "Sales 2024" are one measure, where the rows lack years. */
const spreadOverYears = (
  headings: readonly Heading[],
  dateColumn: number,
): Heading[] => {
  const slots = headings.flatMap(({ text }, column) => {
    const year = column === dateColumn ? null : findYear(text);
    return year ? { column, period: null, year } : [];
  });
  return [
    ...headings.filter((_, at) => !slots.some(({ column }) => column === at)),
    ...groupBy(slots, ({ year }) => year.rest.toLowerCase()).map(years => ({
      text: years[0].year.rest,
      unit: headings[years[0].column].unit,
      spread: true,
      slots: years,
    })),
  ];
};

/** Reads a row of headings, with a band above it and units below. */
export const readDownHeader = (
  rows: readonly Row[],
  { headerAt, dateColumns: [dates] }: Site,
): Header => {
  const figureColumns = figureColumnsOf(
    rows,
    Math.max(headerAt + 1, dates?.firstAt ?? 0),
    dates?.column,
  );
  const everyColumn = upTo(widthOf(rows.slice(0, WIDTH_ROWS)));
  const [above, own, below] = [-1, 0, 1].map(step =>
    everyColumn.map(column =>
      headerAt < 0 ? '' : tidy(textAt(rows[headerAt + step], column)),
    ),
  );
  const bands = fillForward(above);
  // A band, such as a shop or a year, is needed where headings repeat.
  const different = (texts: string[]) =>
    new Set(figureColumns.map(column => texts[column])).size;
  const banded = different(own) < figureColumns.length && different(bands) > 1;
  const hasUnits = isUnitRow(rows[headerAt + 1], figureColumns);
  const headings = own.map((text, column) =>
    plainHeading(
      column,
      banded && figureColumns.includes(column)
        ? joinParts([bands[column], text])
        : text,
      hasUnits
        ? below[column].replace(/^[([]\s*|\s*[)\]]$/g, '')
        : unitInHeading(text),
    ),
  );
  const lacksYears =
    dates && !dates.periods.some(isDate) && !own.some(isYearHeading);
  return {
    headings: lacksYears ? spreadOverYears(headings, dates.column) : headings,
    bodyAt: headerAt + 1,
    lostMonth: null,
  };
};
