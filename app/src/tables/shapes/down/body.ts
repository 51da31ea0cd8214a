import { inBatches, type Steps } from '@monthcast/domain';
import { isFigure, roughValue } from '../../cells/amount';
import {
  cellAt,
  filledTexts,
  placeAt,
  sameName,
  textAt,
  type Row,
} from '../../cells/cell';
import { isDateHeading, isSubtotalLabel } from '../../cells/headings';
import type { Period } from '../../cells/period';
import { findYear, isYear, type YearLabel } from '../../cells/year';
import { refuse } from '../../halt';
import { refuseBadDate } from '../../lines/dates';
import { isQuantity, type DateColumn } from '../locate';
import { readMonthHeadings } from '../monthHeadings';
import type { DownHeader } from './header';

export interface DownBody {
  /** The rows that have a date. */
  rows: Row[];
  periods: Period[];
  /** For each of them, the last year that stood on a row of its own. */
  sectionYears: (YearLabel | null)[];
  undated: Row[];
  /** From the next table's titles on. */
  rest: Row[];
}

const headingsOf = (row: Row | undefined): string =>
  row ? sameName(filledTexts(row).join('\n')) : '';

/** Sorts the rows under the headings, up to where another table starts. */
export function* readDownBody(
  rows: readonly Row[],
  { column, read }: DateColumn,
  header: DownHeader,
): Steps<DownBody> {
  const body: DownBody = {
    rows: [],
    periods: [],
    sectionYears: [],
    undated: [],
    rest: [],
  };
  const ownHeadings = headingsOf(header.row);
  let sectionYear: YearLabel | null = null;
  let lastDatedAt = -1;

  const startsTable = (at: number): boolean => {
    const row = rows[at];
    if (row.cells.some(isQuantity) || filledTexts(row).length < 2) {
      return false;
    }
    if (headingsOf(row) === ownHeadings) {
      // Joined files repeat their headings; a titled block starts over.
      const nextDate = textAt(rows[at + 1], column);
      return lastDatedAt < at - 1 && nextDate === textAt(body.rows[0], column);
    }
    return (
      Boolean(rows[at + 1]?.cells.some(isFigure)) &&
      (filledTexts(row).some(isDateHeading) ||
        readMonthHeadings(row).length >= 3)
    );
  };

  yield* inBatches(rows.length - header.bodyAt, offset => {
    const at = header.bodyAt + offset;
    const row = rows[at];
    const period = read(cellAt(row, column));
    if (period) {
      body.rows.push(row);
      body.periods.push(period);
      body.sectionYears.push(sectionYear);
      lastDatedAt = at;
    } else if (lastDatedAt >= 0 && startsTable(at)) {
      body.rest = rows.slice(lastDatedAt + 1);
    } else {
      const [label, ...others] = filledTexts(row);
      if (others.length === 0 || isYear(label)) {
        sectionYear = findYear(label) ?? sectionYear;
      }
      body.undated.push(row);
    }
    return body.rest.length > 0;
  });
  return body;
}

/** Whether a row's figure is the sum of the unbroken run of rows above it. */
const totalsRowsAbove = (
  row: Row,
  column: number,
  dated: ReadonlyMap<number, Row>,
): boolean => {
  let rest = roughValue(cellAt(row, column));
  for (let number = row.number - 1; dated.has(number); number--) {
    rest -= roughValue(cellAt(dated.get(number), column));
  }
  return Math.abs(rest) < 0.005;
};

/**
 * Totals and headings may lack a date. Any other row of figures refuses the
 * table, unless it is a footer, which gets a note.
 */
export const checkUndatedRows = (
  { rows, undated }: DownBody,
  dateColumn: number,
  figureColumns: readonly number[],
): string[] => {
  let dated: Map<number, Row> | undefined;
  return undated.flatMap(row => {
    const date = placeAt(row, dateColumn);
    const texts = filledTexts(row);
    const words = texts.filter(text => !isFigure(text));
    const column = figureColumns.find(
      one => roughValue(cellAt(row, one)) !== 0,
    );
    if (
      column === undefined ||
      words.some(isSubtotalLabel) ||
      isYear(texts[0])
    ) {
      return [];
    }
    const isFooter = row.number > rows[rows.length - 1].number;
    if (isFooter ? /\d/.test(date.text) : date.text) {
      throw refuseBadDate(date);
    }
    dated ??= new Map(rows.map(one => [one.number, one]));
    if (words.length === 0 && totalsRowsAbove(row, column, dated)) {
      return [];
    }
    if (isFooter) {
      return `Row ${row.number} has no date, so it is left out.`;
    }
    throw refuse(
      'badDate',
      `Row ${row.number} has figures but no date. Fill in its date, label it Total, or delete it.`,
    );
  });
};
