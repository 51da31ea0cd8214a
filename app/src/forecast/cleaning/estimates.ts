import { ROUNDING } from '../constants';
import {
  baselineAt,
  extrapolationsOf,
  type Sales,
  type SeasonShape,
  sideOf,
  YEAR_OFFSETS,
} from './baseline';
import { residualOf } from './residuals';

const YEARS_COMPARED = 2;
const STEEPEST_FALL = 0.25 + ROUNDING;

/** The same month of other years, where it has a sale. Nearest first. */
export const peersOf = (sales: Sales, month: number): number[] =>
  YEAR_OFFSETS.map(offset => month + offset).filter(peer => sales[peer] > 0);

/**
 * The baseline is a median, which smooths away things that are real: a new
 * level, the tip of a trend, a yearly peak. So a month is also estimated from
 * each side alone, from each side's trend, and from the same month in the
 * nearest years. This is the actual's residual from the range of all these
 * estimates, and 0 for an actual inside it.
 */
export const unexplainedOf = (
  sales: Sales,
  shape: SeasonShape,
  month: number,
  actual: number,
  edgeEstimates: readonly number[],
): number => {
  const fitted = baselineAt(sales, shape, month);
  const level = baselineAt(sales, 'none', month);
  const estimates = [
    fitted,
    ...edgeEstimates,
    ...[-1, 1].flatMap(direction => {
      const side = sideOf(sales, shape, month, direction, 3);
      // Extending a decline can explain a 0, but not a small sale.
      const extrapolations = extrapolationsOf(side, 0).filter(
        value => actual === 0 || value > side.estimates[0] * STEEPEST_FALL,
      );
      return side.estimates.slice(0, 1).concat(extrapolations);
    }),
    ...peersOf(sales, month)
      .slice(0, YEARS_COMPARED)
      .map(peer => level * (sales[peer] / baselineAt(sales, 'none', peer))),
  ];
  const lowest = Math.min(...estimates);
  const nearest = Math.min(Math.max(actual, lowest), Math.max(...estimates));
  return actual > 0 ? residualOf(actual, nearest) : -nearest / fitted;
};
