import { inBatches, type Steps } from '@monthcast/domain';
import { monthOf } from '../cells/packedDate';
import { checkMonthSpan } from '../limits';
import { addsUp, type Method } from '../mapping';
import type { Line } from '../series/line';
import type { Coverage } from './coverage';

/** Removes the floating-point error of a long sum: 0.1 + 0.2 − 0.3 must be 0. */
export const withoutFloatError = (sum: number): number => {
  const cents = Math.round(sum * 100) / 100;
  return Math.abs(sum - cents) < 1e-9 + Math.abs(sum) * 1e-12
    ? cents
    : Number(sum.toPrecision(12));
};

/** One or more filled cells of a column. */
export interface Cells {
  picks: readonly number[];
  values: Float64Array;
  dates: Float64Array;
}

type Tally = Pick<Line, 'start' | 'months'>;

const emptyTally = ({ picks, dates }: Cells, until = -Infinity): Tally => {
  let first = Infinity;
  let last = -Infinity;
  for (let place = 0; place < picks.length; place++) {
    const date = dates[picks[place]];
    first = date < first ? date : first;
    last = date > last ? date : last;
  }
  const [start, end] = [monthOf(first), Math.max(monthOf(last), until)];
  checkMonthSpan(start, end);
  return { start, months: new Array<number>(end - start + 1).fill(NaN) };
};

/** Takes each month's one figure. */
export const tallyMonths = (
  cells: Cells,
  onRepeat: (first: number, again: number) => void,
): Tally => {
  const { picks, values, dates } = cells;
  const { start, months } = emptyTally(cells);
  for (let place = 0; place < picks.length; place++) {
    const at = picks[place];
    const month = monthOf(dates[at]);
    if (!Number.isNaN(months[month - start])) {
      onRepeat(picks.find(other => monthOf(dates[other]) === month) ?? at, at);
    }
    months[month - start] = values[at];
  }
  return { start, months };
};

/**
 * Works each month out from its rows. Within the coverage, a month without any
 * adds up to 0. With `toEnd` that goes on after the last row.
 */
export function* tallyRows(
  cells: Cells,
  method: Method,
  { first, last, gaps }: Coverage,
  toEnd: boolean,
): Steps<Tally> {
  const { picks, values, dates } = cells;
  const { start, months } = emptyTally(
    cells,
    toEnd && addsUp(method) ? last : undefined,
  );
  const [totals, counts, lastDates] = [0, 0, 0].map(zero =>
    months.map(() => zero),
  );
  // Of one day's rows, the latest stands first in a list that runs backwards.
  const laterRowWins = dates[picks[0]] <= dates[picks[picks.length - 1]];
  const takesLast = method === 'last';
  yield* inBatches(picks.length, place => {
    const date = dates[picks[place]];
    const at = monthOf(date) - start;
    counts[at]++;
    if (!takesLast) {
      totals[at] += values[picks[place]];
    } else if (
      date > lastDates[at] ||
      (date === lastDates[at] && laterRowWins)
    ) {
      lastDates[at] = date;
      totals[at] = values[picks[place]];
    }
  });
  totals.forEach((total, at) => {
    const isCovered =
      addsUp(method) &&
      start + at >= first &&
      start + at <= last &&
      !gaps.includes(start + at);
    if (counts[at] > 0 || isCovered) {
      months[at] = withoutFloatError(
        method === 'average' ? total / counts[at] : total,
      );
    }
  });
  return { start, months };
}
