import type { Steps } from '@monthcast/domain';
import { isFigure } from '../../cells/amount';
import { cellAt, type Row, type Sheet } from '../../cells/cell';
import { findYear } from '../../cells/year';
import { cadenceOf } from '../../lines/cadence';
import { refuseWithoutFigures } from '../../series/build';
import type { Table } from '../../series/line';
import type { Answers } from '../../types';
import type { DownLayout } from '../locate';
import { checkRowWidths } from '../rowWidth';
import { checkUndatedRows, readDownBody } from './body';
import { cautionOfMeasure, quantityColumnOf, sortColumns } from './columns';
import { findDating } from './dating';
import { groupRows, readLabelColumns, rowsByKey, splitsOf } from './groups';
import { readDownHeader, type DownHeader } from './header';
import { readDownLines } from './lines';
import { noteCodes, noteDateColumn, noteVoidRows, noteYearless } from './notes';
import { findDatedTotals } from './subtotals';
import { holdsUnits, unitColumnOf } from './units';

/** Tables side by side repeat the heading of their dates, or leave a gap. */
const splitSideBySide = (
  rows: readonly Row[],
  { dates, otherDates }: DownLayout,
  { headings }: DownHeader,
): Row[][] | null => {
  const [first, ...later] = [dates, ...otherDates]
    .map(({ column }) => column)
    .sort((a, b) => a - b);
  const top = rows[dates.firstAt];
  const second = later.find(
    column =>
      top.cells.slice(first + 1, column).some(isFigure) &&
      top.cells.slice(column + 1).some(isFigure) &&
      (headings[column] === headings[first] ||
        !(headings[column - 1] || cellAt(top, column - 1))),
  );
  const part = (from: number, to?: number) =>
    rows
      .map(row => ({ ...row, cells: row.cells.slice(from, to) }))
      .filter(row => row.cells.some(Boolean));
  return second === undefined ? null : [part(0, second), part(second)];
};

/** A row for each month, day or sale, and a column for each measure. */
export function* readDown(
  sheet: Sheet,
  layout: DownLayout,
  answers: Answers,
): Steps<Table> {
  const dateColumn = layout.dates.column;
  const header = readDownHeader(sheet.rows, layout.dates);
  const { titles, headings } = header;
  const passingOn = (rest: Row[][]): Table => ({
    lines: [],
    titles,
    notes: [],
    splits: [],
    rest,
  });
  const halves = splitSideBySide(sheet.rows, layout, header);
  if (halves) {
    return passingOn(halves);
  }

  const body = yield* readDownBody(sheet.rows, layout.dates, header);
  const { rows } = body;
  // One dated line above another table's headings is its print date.
  if (!header.row && rows.length === 1 && body.rest.length > 0) {
    return passingOn([body.rest]);
  }
  if (sheet.commaSeparated) {
    checkRowWidths(
      rows,
      header.row?.cells.length ??
        rows.reduce(
          (least, row) => Math.min(least, row.cells.length),
          Infinity,
        ),
    );
  }
  const dating = findDating(body, header, layout, {
    sheetName: sheet.name,
    answers,
  });
  const yearOf = (heading: string) =>
    dating.yearsAcross ? findYear(heading) : null;
  const dates = dating.datesFor(headings.map(yearOf).find(Boolean) ?? null);
  yield 0;
  const cadence = cadenceOf(dates, headings[dateColumn]);
  const columns = yield* sortColumns(
    rows,
    headings,
    dating.columns,
    cadence.datesRepeat,
  );
  const measures = columns.measures.filter(
    ({ heading }) => !dating.yearsAcross || yearOf(heading),
  );
  if (measures.length === 0) {
    throw refuseWithoutFigures();
  }
  const footerNotes = checkUndatedRows(
    body,
    dateColumn,
    measures.map(({ column }) => column),
  );
  const { labels } = columns;
  const dated = { rows, dates, dateColumn, labels, measures };
  const grouping = yield* groupRows(dated, cadence.monthly, answers.splitBy);
  const { key, summed } = grouping;
  const totals = summed ? yield* findDatedTotals(dated) : new Set();
  const unitColumns = yield* readLabelColumns(rows, labels.filter(holdsUnits));
  const quantity = quantityColumnOf(measures);

  const lines = yield* readDownLines({
    ...grouping,
    rows,
    quantity,
    groups: rowsByKey(
      key,
      rows.map(() => 0),
    )
      .map(group => group.filter(at => !totals.has(at)))
      .filter(group => group.length > 0),
    measures: measures.map(measure => {
      const year = yearOf(measure.heading);
      return {
        ...measure,
        name: year?.rest ?? measure.heading,
        unit: header.units[measure.column],
        units: unitColumnOf(measure, measures.length, unitColumns),
        caution: cautionOfMeasure(rows, measure, quantity, summed),
        dates: year ? dating.datesFor(year) : dates,
      };
    }),
  });
  const notes = [
    ...footerNotes,
    ...cadence.notes,
    ...noteDateColumn(layout, headings),
    ...noteCodes(labels, key),
    ...noteYearless(
      columns.measures.filter(
        one => dating.yearsAcross && !yearOf(one.heading),
      ),
    ),
    ...(summed ? yield* noteVoidRows(dated, key) : []),
  ];
  const splits = summed ? splitsOf(labels) : [];
  return { lines, titles, notes, splits, rest: [body.rest] };
}
