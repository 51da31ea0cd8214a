import { inBatches, type Steps } from '@monthcast/domain';
import { roughValue } from '../cells/amount';
import { placeAt } from '../cells/cell';
import {
  dayOf,
  monthOf,
  wholeMonth,
  type PackedDate,
} from '../cells/packedDate';
import type { YearLabel } from '../cells/year';
import { columnsAs, type Mapped } from '../columns/mapped';
import { describePeriods, periodsOf, type Periods } from '../columns/periods';
import { placeOf, type Column, type Table } from '../layout/table';
import { fillForward, upTo } from '../lists';
import type { Mapping } from '../mapping';
import { dateLine, lacksYears } from './dateLine';
import { yearsOfRows } from './years';

const MID_MONTH = 15;

function* datesDown(
  table: Table,
  mapping: Mapping,
  headingYear: YearLabel | null,
): Steps<PackedDate[]> {
  const [[dating], [days], [ends]]: (Mapped | undefined)[][] = (
    ['date', 'day', 'endDate'] as const
  ).map(role => columnsAs(table, mapping, role));
  function* read({ column, carried }: Mapped): Steps<PackedDate[]> {
    const periods = yield* periodsOf(column);
    const years = lacksYears(periods) ? yield* yearsOfRows(table, mapping) : [];
    const dates = dateLine(
      periods,
      at => headingYear ?? years[at],
      at => placeOf(table, column, at),
      mapping,
    );
    const above = carried ? fillForward(dates) : null;
    return (
      above?.map((date, at) => (column.cellAt(at) ? dates[at] : date)) ?? dates
    );
  }
  const dates = dating ? yield* read(dating) : table.rows.map(() => NaN);
  if (ends) {
    // A period of about a month counts in the month that holds most of it.
    const endDates = yield* read(ends);
    return dates.map((date, at) => {
      const isLate =
        dayOf(date) > MID_MONTH && monthOf(endDates[at]) > monthOf(date);
      return wholeMonth(monthOf(date) + Number(isLate));
    });
  }
  return days
    ? dates.map((date, at) => {
        const day = Math.floor(roughValue(days.column.cellAt(at)));
        return dayOf(date) === 0 && day > 0 && day <= 31 ? date + day : date;
      })
    : dates;
}

/** The date of each cell of a column of figures. NaN stands for none. */
export function* datesOf(
  table: Table,
  mapping: Mapping,
  { spread }: Pick<Column, 'spread'>,
): Steps<Float64Array> {
  if (!spread) {
    return new Float64Array(yield* datesDown(table, mapping, null));
  }
  const dates = new Float64Array(spread.starts[table.rows.length]);
  if (!table.across) {
    const byYear = new Map<YearLabel | null, PackedDate[]>();
    for (const row of upTo(table.rows.length)) {
      for (const [place, { year }] of spread.slotsOf(row).entries()) {
        const line =
          byYear.get(year) ?? (yield* datesDown(table, mapping, year));
        dates[spread.starts[row] + place] = line[row];
        byYear.set(year, line);
      }
    }
    return dates;
  }

  const [yearColumn] = columnsAs(table, mapping, 'year');
  const years = lacksYears(headingPeriodsOf(table))
    ? yield* yearsOfRows(table, mapping)
    : null;
  const lines = new Map<string, Float64Array>();
  const lineOf = (row: number): PackedDate[] => {
    const slots = spread.slotsOf(row);
    const [header] = table.blocks[table.blockOf[row]].headerRows;
    return yearColumn && years && !years[row]
      ? slots.map(() => NaN)
      : dateLine(
          describePeriods(slots.map(({ period }) => period)),
          at => slots[at].year ?? years?.[row] ?? null,
          at => placeAt(header, slots[at].column),
          mapping,
        );
  };
  yield* inBatches(
    table.rows.length,
    row => {
      const key = `${table.blockOf[row]} ${years?.[row]?.year}`;
      const line = lines.get(key) ?? new Float64Array(lineOf(row));
      lines.set(key, line);
      dates.set(line, spread.starts[row]);
    },
    table.rowsPerBatch,
  );
  return dates;
}

/** The months or days that head a table's columns. */
export const headingPeriodsOf = ({ blocks }: Table): Periods =>
  describePeriods(
    blocks
      .flatMap(({ headings }) => headings)
      .flatMap(({ slots }) => slots.flatMap(({ period }) => period ?? [])),
  );
