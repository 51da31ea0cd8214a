import { addMonths, type Month } from '@monthcast/domain';
import { valueAt } from '../records/column';
import type { SeriesDoc } from '../types/seriesDoc';

export interface YearChange {
  pct: number;
  /** The months of the year before. */
  first: Month;
  last: Month;
}

/**
 * How a total for consecutive months compares with the same months a year
 * earlier. Null unless each of those has an actual and they sum to over 0.
 */
export const changeOnLastYear = (
  doc: SeriesDoc,
  months: readonly Month[],
  total: number,
): YearChange | null => {
  const earlier = months.map(month => addMonths(month, -12));
  let before = 0;
  for (const month of earlier) {
    const actual = valueAt(doc.observations, month);
    if (actual === null) {
      return null;
    }
    before += actual;
  }
  return before > 0
    ? {
        pct: (total / before - 1) * 100,
        first: earlier[0],
        last: earlier[earlier.length - 1],
      }
    : null;
};
