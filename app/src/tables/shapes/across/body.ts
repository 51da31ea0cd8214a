import { inBatches, type Steps } from '@monthcast/domain';
import { isFigure, isText } from '../../cells/amount';
import { cellAt, filledTexts, textAt, tidy, type Row } from '../../cells/cell';
import {
  isIdentifierHeading,
  isItemHeading,
  isSubtotalLabel,
  isSummary,
} from '../../cells/headings';
import { findYear } from '../../cells/year';
import { periodReaderFor } from '../../lines/periodReader';
import { countOf, upTo } from '../../lists';
import { quote } from '../../wording';
import { isQuantity } from '../locate';
import { readMonthHeadings } from '../monthHeadings';
import type { AcrossHeader } from './header';

export interface ItemRow {
  row: Row;
  /** The last row above that has a label and no figures. */
  section: string;
}

export interface AcrossBody {
  items: ItemRow[];
  sections: string[];
  /** From the next row of months on, with its titles. */
  rest: Row[];
}

const isTitle = (row: Row): boolean =>
  !row.cells.some(isQuantity) && countOf(row.cells, isFigure) <= 1;

/** Sorts the rows under the months, up to the next row of months. */
export function* readAcrossBody(
  rows: readonly Row[],
  headerAt: number,
  { columns, bodyAt }: AcrossHeader,
): Steps<AcrossBody> {
  const { read } = periodReaderFor(rows[headerAt].cells);
  const isHeader = (row: Row): boolean => {
    const first = cellAt(row, columns[0].column);
    return (
      Boolean(isText(first) || read(first)) &&
      readMonthHeadings(row).length >= Math.min(2, columns.length)
    );
  };
  const nextAt = yield* inBatches(
    rows.length,
    at => at >= bodyAt && isHeader(rows[at]),
  );
  let endAt = nextAt < 0 ? rows.length : nextAt;
  while (nextAt >= 0 && endAt > bodyAt && isTitle(rows[endAt - 1])) {
    endAt--;
  }

  const items: ItemRow[] = [];
  const sections: string[] = [];
  yield* inBatches(endAt - bodyAt, at => {
    const row = rows[bodyAt + at];

    if (
      columns.some(({ column }) => isFigure(cellAt(row, column))) ||
      countOf(columns, ({ column }) => /\d/.test(textAt(row, column))) >
        columns.length / 2
    ) {
      items.push({ row, section: sections[sections.length - 1] ?? '' });
    } else {
      sections.push(tidy(filledTexts(row)[0]));
    }
  });
  return { items, sections, rest: rows.slice(endAt) };
}

const SAMPLE_ROWS = 200;

const sampleOf = (items: readonly ItemRow[], column: number): string[] =>
  items
    .slice(0, SAMPLE_ROWS)
    .map(({ row }) => textAt(row, column))
    .filter(text => text && !isSummary(text));

const otherColumns = (
  { columns, headings }: AcrossHeader,
  items: readonly ItemRow[],
): number[] => {
  const months = new Set(columns.map(({ column }) => column));
  return upTo(headings.length).filter(
    column =>
      !months.has(column) && items.some(({ row }) => cellAt(row, column)),
  );
};

/** The columns that name the rows; those of text come first. */
export const findLabelColumns = (
  header: AcrossHeader,
  items: readonly ItemRow[],
): number[] => {
  const { columns, headings } = header;
  const others = otherColumns(header, items);
  const ofText = others.filter(column => {
    const sample = sampleOf(items, column);
    return countOf(sample, isText) * 2 >= sample.length;
  });
  const ofCodes = others.filter(
    column =>
      !ofText.includes(column) &&
      (isIdentifierHeading(headings[column]) ||
        (column === others[0] &&
          column < columns[0].column &&
          !isSummary(headings[column]))),
  );
  return [...ofText, ...ofCodes];
};

export const findYearColumn = (
  labelColumns: readonly number[],
  { headings }: AcrossHeader,
  items: readonly ItemRow[],
): number | undefined =>
  labelColumns.find(column => {
    const sample = sampleOf(items, column);
    return (
      !isItemHeading(headings[column]) &&
      countOf(sample, findYear) > sample.length * 0.6
    );
  });

/** Names the columns of figures that are neither months nor their subtotals. */
export const noteOtherColumns = (
  labelColumns: readonly number[],
  header: AcrossHeader,
  items: readonly ItemRow[],
): string[] => {
  const names = otherColumns(header, items)
    .filter(column => !labelColumns.includes(column))
    .map(column => header.headings[column])
    .filter(
      heading =>
        heading &&
        !isSubtotalLabel(heading) &&
        !header.columns.some(({ measure }) => measure === heading),
    );
  return names.length > 0
    ? [`Not months, so left out: ${names.map(quote).join(', ')}.`]
    : [];
};
