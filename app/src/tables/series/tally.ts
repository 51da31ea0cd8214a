import { inBatches, type Steps } from '@monthcast/domain';
import { dayOf, monthOf } from '../cells/packedDate';
import { checkMonthSpan } from '../limits';
import type { Method } from '../types';
import type { Line } from './line';

/** A line by month, in each way that it can be taken. NaN is an empty month. */
export interface Tally {
  firstMonth: number;
  /** The figure as written, or the sum of the month's rows. */
  plain: number[];
  others: Partial<Record<Method, number[]>>;
}

/** Removes the floating-point error of a long sum: 0.1 + 0.2 − 0.3 must be 0. */
const withoutFloatError = (sum: number): number => {
  const cents = Math.round(sum * 100) / 100;
  return Math.abs(sum - cents) < 1e-9 + Math.abs(sum) * 1e-12
    ? cents
    : Number(sum.toPrecision(12));
};

const spanOf = ({ dates, figures, until = -Infinity }: Line) => {
  let first = Infinity;
  let last = until;
  for (let at = 0; at < dates.length; at++) {
    if (!Number.isNaN(figures.values[at])) {
      first = dates[at] < first ? dates[at] : first;
      last = dates[at] > last ? dates[at] : last;
    }
  }
  return [monthOf(first), monthOf(last)];
};

function* tallyRows(
  { dates, figures, quantities }: Line,
  firstMonth: number,
  filled: (value: number) => number[],
): Steps<Tally> {
  const sums = filled(0);
  const counts = filled(0);
  const outgoings = filled(0);
  const products = filled(0);
  const lasts = filled(NaN);
  const lastDates = filled(0);
  // Of one day's rows, the latest stands first in a list that runs backwards.
  const laterRowWins = dates[0] <= dates[dates.length - 1];
  const daily = new Set(
    dates.every(dayOf) ? [] : dates.filter(dayOf).map(monthOf),
  );

  yield* inBatches(dates.length, at => {
    const value = figures.values[at];
    const date = dates[at];
    const month = monthOf(date) - firstMonth;
    // "March 2024" among the days of March is their subtotal.
    const isSubtotal =
      daily.size > 0 && !dayOf(date) && daily.has(monthOf(date));
    if (Number.isNaN(value) || isSubtotal) {
      return;
    }
    sums[month] += value;
    counts[month]++;
    if (value < 0) {
      outgoings[month] -= value;
    }
    if (quantities) {
      products[month] += value * (quantities.values[at] || 0);
    }
    if (
      date > lastDates[month] ||
      (date === lastDates[month] && laterRowWins)
    ) {
      lastDates[month] = date;
      lasts[month] = value;
    }
  });

  const others: Tally['others'] = {
    last: lasts,
    average: sums.map((sum, at) => withoutFloatError(sum / counts[at])),
  };
  if (quantities) {
    others.timesQuantity = products.map(withoutFloatError);
  }
  if (outgoings.some(Boolean)) {
    others.positives = sums.map((sum, at) =>
      withoutFloatError(sum + outgoings[at]),
    );
    others.negatives = outgoings.map(withoutFloatError);
  }
  return { firstMonth, plain: sums.map(withoutFloatError), others };
}

function* tallyMonths(
  { dates, figures, quantities }: Line,
  firstMonth: number,
  filled: (value: number) => number[],
): Steps<Tally> {
  const plain = filled(NaN);
  const others: Tally['others'] = quantities
    ? { timesQuantity: filled(NaN) }
    : {};
  const products = others.timesQuantity;
  yield* inBatches(dates.length, at => {
    const value = figures.values[at];
    if (!Number.isNaN(value)) {
      const month = monthOf(dates[at]) - firstMonth;
      plain[month] = value;
      if (products && quantities) {
        products[month] = withoutFloatError(value * quantities.values[at]);
      }
    }
  });
  if (!plain.some(value => value > 0) && plain.some(Boolean)) {
    others.negatives = plain.map(Math.abs);
  }
  return { firstMonth, plain, others };
}

/** Null for a line without a single figure. */
export function* tally(line: Line): Steps<Tally | null> {
  const [firstMonth, lastMonth] = spanOf(line);
  if (firstMonth > lastMonth) {
    return null;
  }
  checkMonthSpan(firstMonth, lastMonth);
  const filled = (value: number) =>
    new Array<number>(lastMonth - firstMonth + 1).fill(value);
  return yield* (line.summed ? tallyRows : tallyMonths)(
    line,
    firstMonth,
    filled,
  );
}
