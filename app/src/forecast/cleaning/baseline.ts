import { medianOf, middleOf } from '../numbers';
import {
  neighboursOf,
  otherYearsOf,
  type Values,
  YEAR_OFFSETS,
} from './neighbours';
import { trendAt } from './trend';

/** A month's fitted value, which its own actual has no part in. */
export type Baseline = (values: Values, month: number) => number;

const medianSaleOf = (values: number[]): number | null => {
  const sales = values.filter(value => value > 0);
  return sales.length > 0 ? medianOf(sales) : null;
};

/** Null unless all four are sales. Sorting would be too slow for every month. */
const medianOfFour = (a: number, b: number, c: number, d: number) =>
  a > 0 && b > 0 && c > 0 && d > 0
    ? (Math.max(a < b ? a : b, c < d ? c : d) +
        Math.min(a < b ? b : a, c < d ? d : c)) /
      2
    : null;

/**
 * Estimates a month from one neighbour: its sale, times the median ratio of the
 * two months in the three nearest other years. 0 if no year has both sales.
 */
export const seasonalEstimateOf = (
  values: Values,
  month: number,
  neighbour: number,
): number => {
  const earliest = month < neighbour ? -month : -neighbour;
  const latest = values.length - 1 - (month < neighbour ? neighbour : month);
  let first = 0;
  let second = 0;
  // An import would be looked up again on every turn of the loop.
  const offsets = YEAR_OFFSETS;
  for (let at = 0, count = offsets.length; at < count; at++) {
    const offset = offsets[at];
    if (offset < earliest || offset > latest) {
      continue;
    }
    const to = values[month + offset];
    const from = values[neighbour + offset];
    if (to > 0 && from > 0) {
      if (second > 0) {
        return values[neighbour] * middleOf(first, second, to / from);
      }
      second = first;
      first = to / from;
    }
  }
  return values[neighbour] * (second > 0 ? (first + second) / 2 : first);
};

/**
 * The running median of the two sales on each side. Where one is lacking, three
 * a side are taken, so that one side alone can outvote a spike.
 */
export const plainBaseline: Baseline = (values, month) =>
  medianOfFour(
    values[month - 2],
    values[month - 1],
    values[month + 1],
    values[month + 2],
  ) ??
  trendAt(values, month) ??
  medianSaleOf(neighboursOf(values, month, 3).map(at => values[at])) ??
  0;

/** The running median of seasonal estimates, whose ratios carry the trend. */
export const seasonalBaseline: Baseline = (values, month) =>
  medianOfFour(
    seasonalEstimateOf(values, month, month - 2),
    seasonalEstimateOf(values, month, month - 1),
    seasonalEstimateOf(values, month, month + 1),
    seasonalEstimateOf(values, month, month + 2),
  ) ??
  medianSaleOf(
    neighboursOf(values, month, 2).map(at =>
      seasonalEstimateOf(values, month, at),
    ),
  ) ??
  plainBaseline(values, month);

/**
 * No fitted value is over twice both the plain baseline and the month's sales
 * in other years. A ratio to a near-zero could make it thousands of times.
 */
export const ceilingAt: Baseline = (values, month) =>
  2 *
  Math.max(
    plainBaseline(values, month),
    ...otherYearsOf(values, month).map(other => values[other]),
  );
