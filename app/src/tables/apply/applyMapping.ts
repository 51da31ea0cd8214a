import { inBatches, indexToMonth, type Steps } from '@monthcast/domain';
import { isFigure } from '../cells/amount';
import { cadenceOfHeading, isSubtotalLabel } from '../cells/headings';
import { dayOf, monthOf, type PackedDate } from '../cells/packedDate';
import { columnsAs } from '../columns/mapped';
import { sampleOf } from '../columns/sample';
import { refuse, type Halt } from '../halt';
import type { Table } from '../layout/table';
import { FIGURE_ROLES, idsOf, type Mapping } from '../mapping';
import type { Line } from '../series/line';
import { settleTotals } from '../series/totals';
import type { Account } from '../types';
import { quote } from '../wording';
import { checkNotCoarse, refuseCadence, refuseUndated } from './cadence';
import { coverageOf } from './coverage';
import { readItems } from './items';
import { readLines } from './lines';
import { readMeasures, type Measure } from './measures';
import { sortRows } from './rows';

const refuseWithoutFigures = (): Halt =>
  refuse(
    'noFigures',
    'The table has dates, but no figures to go with them. Choose their column under Amount, or write them as plain numbers, such as 1200 or 1,200.50.',
  );

/** The different dates on which these rows have a figure, in order. */
function* filledDatesOf(
  table: Table,
  rows: readonly number[],
  measures: readonly Measure[],
): Steps<PackedDate[]> {
  const filled = new Set<PackedDate>();
  const [plain] = measures.filter(({ column }) => !column.spread);
  if (plain) {
    yield* inBatches(rows.length, at => filled.add(plain.dates[rows[at]]));
  }
  for (const { column, values, dates } of measures) {
    const starts = column.spread?.starts ?? [];
    // By its place in the row, the date that a cell last added.
    const added: PackedDate[] = [];
    yield* inBatches(
      column.spread ? rows.length : 0,
      place => {
        const from = starts[rows[place]];
        for (let at = from; at < starts[rows[place] + 1]; at++) {
          if (added[at - from] !== dates[at] && !Number.isNaN(values[at])) {
            filled.add((added[at - from] = dates[at]));
          }
        }
      },
      table.rowsPerBatch,
    );
  }
  return [...filled].sort((a, b) => a - b);
}

/** Names the columns of figures that stand among the months and are none. */
const noteOtherColumns = ({ columns }: Table): string[] => {
  const first = columns.find(({ spread }) => spread)?.position ?? Infinity;
  const headings = columns
    .filter(column => column.position > first && !column.spread)
    .filter(column => sampleOf(column).some(isFigure))
    .map(({ heading }) => heading)
    .filter(
      text =>
        !isSubtotalLabel(text) &&
        !columns.some(one => one.spread && one.heading === text),
    );
  const names = [...new Set(headings.filter(Boolean))].map(quote);
  return names.length > 0
    ? [`Not months, so left out: ${names.join(', ')}.`]
    : [];
};

/** Reads a table as the mapping says. What that leaves open stops it with a `Halt`. */
export function* applyMapping(
  table: Table,
  mapping: Mapping,
): Steps<Account & { lines: Line[] }> {
  const [dating] = columnsAs(table, mapping, 'date');
  if (!dating && !table.across) {
    throw refuseUndated(table);
  }
  const measures = yield* readMeasures(
    table,
    mapping,
    columnsAs(table, mapping, ...FIGURE_ROLES),
  );
  const rows = yield* sortRows(table, mapping, measures);
  if (rows.dated.length === 0) {
    throw refuseWithoutFigures();
  }

  const dates = yield* filledDatesOf(table, rows.dated, measures);
  const months = [...new Set(dates.map(monthOf))];
  // Under "Week" or "Quarter", 2024-03 is not March.
  const heading = dating?.column.heading ?? '';
  const cadence = !dates.some(dayOf) && cadenceOfHeading(heading);
  if (cadence) {
    throw refuseCadence(cadence, `its dates are headed ${quote(heading)}`);
  }
  if (!mapping.literal) {
    checkNotCoarse(months, mapping.grain === 'days');
  }
  const coverage = coverageOf(dates, mapping.grain === 'days', rows.fileSpans);

  const items =
    rows.kept.length > 0
      ? yield* readItems(table, mapping, rows.kept, measures[0])
      : [];
  const lines = yield* readLines({
    table,
    mapping,
    measures,
    quantity: measures.find(({ role }) => role === 'quantity'),
    main: measures.find(
      ({ role, taken, column }) => role === 'amount' && taken && !column.spread,
    ),
    orders: columnsAs(table, mapping, 'order')[0],
    currencies: columnsAs(table, mapping, 'currency'),
    keyIds: idsOf(mapping, 'key'),
    items,
    subtracted: rows.subtracted,
    coverage,
  });
  yield* settleTotals(lines);
  return {
    lines,
    span: {
      first: indexToMonth(coverage.first),
      last: indexToMonth(coverage.last),
    },
    listMonths: coverage.listMonths,
    partMonths: coverage.partMonths,
    startsLate: coverage.startsLate,
    gaps: coverage.gaps.map(indexToMonth),
    leftOut: rows.leftOut,
    notes: [...coverage.notes, ...noteOtherColumns(table)],
  };
}
