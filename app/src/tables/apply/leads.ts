import { inBatches, type Steps } from '@monthcast/domain';
import { filledTexts } from '../cells/cell';
import { UNREADABLE } from '../columns/figures';
import type { Table } from '../layout/table';
import type { Measure } from './measures';

/**
 * Each row's first figure other than 0, or else any cell that it has filled,
 * and that cell's date. Both are NaN if it has none.
 */
export interface Leads {
  values: Float64Array;
  dates: Float64Array;
  /** What every row has in the column of this row's lead. */
  columnOf(row: number): Float64Array;
}

export function* leadsOf(
  table: Table,
  measures: readonly Measure[],
): Steps<Leads> {
  const takenFirst = [...measures].sort(
    (a, b) => Number(b.taken) - Number(a.taken),
  );
  const leads: Leads = {
    values: new Float64Array(table.rows.length).fill(NaN),
    dates: new Float64Array(table.rows.length).fill(NaN),
    columnOf: row =>
      takenFirst.find(
        ({ column, values }) =>
          !column.spread && values[row] === leads.values[row],
      )?.values ?? leads.values,
  };
  yield* inBatches(table.rows.length, row => {
    for (let turn = 0; turn < takenFirst.length; turn++) {
      const { column, values, dates } = takenFirst[turn];
      const starts = column.spread?.starts;
      const to = starts ? starts[row + 1] : row + 1;
      for (let at = starts ? starts[row] : row; at < to; at++) {
        const value = values[at];
        if (!Number.isNaN(value)) {
          leads.values[row] = value;
          leads.dates[row] = dates[at];
          if (value !== 0 && value !== UNREADABLE) {
            return;
          }
        }
      }
    }
    // Words under the months head the rows below.
    if (
      table.across &&
      leads.values[row] === UNREADABLE &&
      !/\d/.test(filledTexts(table.rows[row]).slice(1).join())
    ) {
      leads.dates[row] = NaN;
    }
  });
  return leads;
}
