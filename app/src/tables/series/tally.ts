import { inBatches, type Steps } from '@monthcast/domain';
import { dayOf, monthOf } from '../cells/stamp';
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

/** Removes the binary dust of a long sum: 0.1 + 0.2 − 0.3 must be 0. */
const dusted = (sum: number): number => {
  const cents = Math.round(sum * 100) / 100;
  return Math.abs(sum - cents) < 1e-9 + Math.abs(sum) * 1e-12
    ? cents
    : Number(sum.toPrecision(12));
};

const spanOf = ({ stamps, figures, until = -Infinity }: Line) => {
  let first = Infinity;
  let last = until;
  for (let at = 0; at < stamps.length; at++) {
    if (!Number.isNaN(figures.values[at])) {
      first = stamps[at] < first ? stamps[at] : first;
      last = stamps[at] > last ? stamps[at] : last;
    }
  }
  return [monthOf(first), monthOf(last)];
};

function* tallyRows(
  { stamps, figures, quantities }: Line,
  firstMonth: number,
  filled: (value: number) => number[],
): Steps<Tally> {
  const sums = filled(0);
  const counts = filled(0);
  const outgoings = filled(0);
  const products = filled(0);
  const lasts = filled(NaN);
  const lastStamps = filled(0);
  // Of one day's rows, the latest stands first in a list that runs backwards.
  const laterRowWins = stamps[0] <= stamps[stamps.length - 1];
  const daily = new Set(
    stamps.every(dayOf) ? [] : stamps.filter(dayOf).map(monthOf),
  );

  yield* inBatches(stamps.length, at => {
    const value = figures.values[at];
    const stamp = stamps[at];
    const month = monthOf(stamp) - firstMonth;
    // "March 2024" among the days of March is their subtotal.
    const isSubtotal =
      daily.size > 0 && !dayOf(stamp) && daily.has(monthOf(stamp));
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
      stamp > lastStamps[month] ||
      (stamp === lastStamps[month] && laterRowWins)
    ) {
      lastStamps[month] = stamp;
      lasts[month] = value;
    }
  });

  const others: Tally['others'] = {
    last: lasts,
    average: sums.map((sum, at) => dusted(sum / counts[at])),
  };
  if (quantities) {
    others.timesQuantity = products.map(dusted);
  }
  if (outgoings.some(Boolean)) {
    others.positives = sums.map((sum, at) => dusted(sum + outgoings[at]));
    others.negatives = outgoings.map(dusted);
  }
  return { firstMonth, plain: sums.map(dusted), others };
}

function* tallyMonths(
  { stamps, figures, quantities }: Line,
  firstMonth: number,
  filled: (value: number) => number[],
): Steps<Tally> {
  const plain = filled(NaN);
  const others: Tally['others'] = quantities
    ? { timesQuantity: filled(NaN) }
    : {};
  const products = others.timesQuantity;
  yield* inBatches(stamps.length, at => {
    const value = figures.values[at];
    if (!Number.isNaN(value)) {
      const month = monthOf(stamps[at]) - firstMonth;
      plain[month] = value;
      if (products && quantities) {
        products[month] = dusted(value * quantities.values[at]);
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
