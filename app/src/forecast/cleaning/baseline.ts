import { MIN_SEASONAL_ACTUALS, PERIOD, ROUNDING } from '../constants';
import { medianOf } from '../numbers';

/**
 * The history as the baseline may use it. A month that is idle, missing,
 * tagged or already flagged is 0, so sales are judged against other sales.
 */
export type Sales = readonly number[];

/** Whether a season grows with the level or adds a fixed amount to it. */
export type SeasonShape = 'none' | 'proportional' | 'fixed';

/** The same month in other years, nearest first. */
export const YEAR_OFFSETS = [-1, 1, -2, 2, -3, 3].map(years => years * PERIOD);

/** The nearest sale before (−1) or after (+1) a month; −1 if there is none. */
const nextSale = (sales: Sales, month: number, direction: number): number => {
  const count = sales.length;
  let other = month + direction;
  while (other >= 0 && other < count && sales[other] === 0) {
    other += direction;
  }
  return other < count ? other : -1;
};

const medianOfThree = (a: number, b: number, c: number): number => {
  const low = a < b ? a : b;
  const high = a < b ? b : a;
  if (c < low) {
    return low;
  }
  return c > high ? high : c;
};

const medianOfFour = (a: number, b: number, c: number, d: number): number => {
  const lowAB = a < b ? a : b;
  const highAB = a < b ? b : a;
  const lowCD = c < d ? c : d;
  const highCD = c < d ? d : c;
  return (
    ((lowAB > lowCD ? lowAB : lowCD) + (highAB < highCD ? highAB : highCD)) / 2
  );
};

/** Noise can take a fixed shift to zero or below, so it has a floor. */
const floored = (shifted: number, scaled: number) =>
  shifted > scaled / 2 ? shifted : scaled / 2;

/**
 * The estimate when no other year has both the month and its neighbour: the
 * month's sale a year away, adjusted by the neighbour's growth over a year.
 */
const unpairedEstimateFrom = (
  sales: Sales,
  fixed: boolean,
  month: number,
  neighbour: number,
): number => {
  const sale = sales[neighbour];
  const offset = neighbour > month ? PERIOD : -PERIOD;
  const peer = sales[month + offset] ?? 0;
  const beyond = sales[neighbour - offset] ?? 0;
  if (peer === 0 || beyond === 0) {
    return sale;
  }
  const scaled = (peer / sale) * beyond;
  return fixed ? floored(peer - sale + beyond, scaled) : scaled;
};

/**
 * Estimates a month from one neighbour: the neighbour's sale, adjusted by the
 * median of how the two months compared in up to four other years.
 */
const estimateFrom = (
  sales: Sales,
  shape: SeasonShape,
  month: number,
  neighbour: number,
): number => {
  const sale = sales[neighbour];
  if (shape === 'none') {
    return sale;
  }
  const fixed = shape === 'fixed';
  const earliest = month < neighbour ? -month : -neighbour;
  const latest = sales.length - 1 - (month < neighbour ? neighbour : month);
  // The engine's hottest median is kept in variables, to allocate nothing.
  let years = 0;
  let a = 0;
  let b = 0;
  let c = 0;
  const offsets = YEAR_OFFSETS;
  for (let index = 0, count = offsets.length; index < count; index++) {
    const offset = offsets[index];
    if (offset < earliest || offset > latest) {
      continue;
    }
    const from = sales[neighbour + offset];
    const to = sales[month + offset];
    if (from > 0 && to > 0) {
      const scaled = (sale / from) * to;
      const estimate = fixed ? floored(sale - from + to, scaled) : scaled;
      if (years === 3) {
        return medianOfFour(a, b, c, estimate);
      }
      years++;
      c = b;
      b = a;
      a = estimate;
    }
  }
  if (years === 0) {
    return unpairedEstimateFrom(sales, fixed, month, neighbour);
  }
  if (years === 3) {
    return medianOfThree(a, b, c);
  }
  return years === 2 ? (a + b) / 2 : a;
};

/** A month's estimates from the sales on one side of it, nearest first. */
interface Side {
  estimates: number[];
  distances: number[];
}

export const sideOf = (
  sales: Sales,
  shape: SeasonShape,
  month: number,
  direction: number,
  count: number,
): Side => {
  const estimates: number[] = [];
  const distances: number[] = [];
  let other = nextSale(sales, month, direction);
  while (other >= 0 && estimates.length < count) {
    estimates.push(estimateFrom(sales, shape, month, other));
    distances.push(direction * (other - month));
    other = nextSale(sales, other, direction);
  }
  return { estimates, distances };
};

/** A trend is not carried across an idle season or a long gap. */
const TREND_REACH = 3;

/**
 * Extends three or more estimates that all rise, or all fall, from the one at
 * `anchor` to the month itself: once linearly and once exponentially. Empty for
 * any other side. The steepest step is ignored, since it may be a spike.
 */
export const extrapolationsOf = (
  { estimates, distances }: Side,
  anchor: number,
): number[] => {
  const sign = estimates[0] > estimates[1] ? 1 : -1;
  const steps: number[] = [];
  const rates: number[] = [];
  for (let index = 1; index < estimates.length; index++) {
    const months = sign * (distances[index] - distances[index - 1]);
    const rate = Math.log(estimates[index - 1] / estimates[index]) / months;
    if (rate <= ROUNDING) {
      return [];
    }
    rates.push(rate);
    steps.push((estimates[index - 1] - estimates[index]) / months);
  }
  if (steps.length < 2 || distances[anchor] > TREND_REACH) {
    return [];
  }
  const reach = sign * distances[anchor];
  const step = medianOfThree(steps[0], steps[1], steps[2] ?? 0);
  const rate = medianOfThree(rates[0], rates[1], rates[2] ?? 0);
  return [
    estimates[anchor] + reach * step,
    estimates[anchor] * Math.exp(reach * rate),
  ];
};

const END_READINGS = 4;

/** Near an end a median lags behind a trend, so a steady run is continued. */
const baselineNearEnd = (
  sales: Sales,
  shape: SeasonShape,
  month: number,
): number => {
  const before = sideOf(sales, shape, month, -1, END_READINGS);
  const after = sideOf(sales, shape, month, 1, END_READINGS);
  const inner =
    before.estimates.length < after.estimates.length ? after : before;
  const outer = (inner === before ? after : before).estimates;
  const { estimates } = inner;
  const extrapolations = extrapolationsOf(inner, 1);
  if (extrapolations.length === 0) {
    return estimates.length > 0 ? medianOf(estimates.concat(outer)) : 0;
  }
  // The more cautious of the two: linear for a rise, exponential for a fall.
  const continued = medianOfThree(
    estimates[1],
    extrapolations[0],
    extrapolations[1],
  );
  return medianOfThree(estimates[0], continued, outer[0] ?? continued);
};

/** A gentler monthly change may be noise, and a steeper one an outlier. */
const GENTLEST_RAMP = 1.2 + ROUNDING;
const STEEPEST_RAMP = 4 + ROUNDING;

/**
 * The baseline of a shoulder: the month between a steady rise or fall and a
 * spell without sales. It continues the last rate of change, since a median of
 * the busier months beside it would be too high. Null for any other month.
 */
const shoulderAt = (
  sales: Sales,
  shape: SeasonShape,
  month: number,
): number | null => {
  const inward = sales[month + 1] > 0 ? 1 : -1;
  if (sales[month - inward] !== 0 || sales[month - 2 * inward] > 0) {
    return null;
  }
  const { estimates, distances } = sideOf(sales, shape, month, inward, 3);
  const [near, middle, far] = estimates;
  const rate = middle / near;
  const steady = distances[2] === 3 && far / middle > 1 + ROUNDING;
  return steady && rate > GENTLEST_RAMP && rate < STEEPEST_RAMP
    ? near / rate
    : null;
};

/**
 * A month's fitted value, which its own actual has no part in: the median
 * estimate from the two sales on each side. It is 0 only with no other sale.
 */
export const baselineAt = (
  sales: Sales,
  shape: SeasonShape,
  month: number,
): number => {
  const before = nextSale(sales, month, -1);
  const after = nextSale(sales, month, 1);
  // From two years on, the other years show how a season starts and ends.
  const shoulder =
    after - before !== 2 && sales.length < MIN_SEASONAL_ACTUALS
      ? shoulderAt(sales, shape, month)
      : null;
  if (shoulder !== null) {
    return shoulder;
  }
  const earlier = before < 0 ? -1 : nextSale(sales, before, -1);
  const later = after < 0 ? -1 : nextSale(sales, after, 1);
  if (earlier < 0 || later < 0) {
    return baselineNearEnd(sales, shape, month);
  }
  return medianOfFour(
    estimateFrom(sales, shape, month, earlier),
    estimateFrom(sales, shape, month, before),
    estimateFrom(sales, shape, month, after),
    estimateFrom(sales, shape, month, later),
  );
};
