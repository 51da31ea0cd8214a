import { ROUNDING } from '../constants';
import {
  baselineAt,
  continuationsOf,
  type Sales,
  type SeasonShape,
  sideOf,
  YEAR_OFFSETS,
} from './baseline';
import { residualOf } from './residuals';

const WITNESS_YEARS = 2;
const STEEPEST_FALL = 0.25 + ROUNDING;

/** The same month of other years, where it has a sale. Nearest first. */
export const peersOf = (sales: Sales, month: number): number[] =>
  YEAR_OFFSETS.map(offset => month + offset).filter(peer => sales[peer] > 0);

/**
 * A median smooths away things that are real: a new level, the tip of a trend,
 * a yearly peak. This is the residual that is left against the most favourable
 * witness: each side alone, its trend, or the same month in the nearest years.
 * It is 0 for an actual that lies among them.
 */
export const unexplainedOf = (
  sales: Sales,
  shape: SeasonShape,
  month: number,
  actual: number,
  edgeWitnesses: readonly number[],
): number => {
  const fitted = baselineAt(sales, shape, month);
  const level = baselineAt(sales, 'none', month);
  const witnesses = [
    fitted,
    ...edgeWitnesses,
    ...[-1, 1].flatMap(direction => {
      const side = sideOf(sales, shape, month, direction, 3);
      // A decline that runs out speaks for a zero, not for every small sale.
      const leads = continuationsOf(side, 0).filter(
        lead => actual === 0 || lead > side.readings[0] * STEEPEST_FALL,
      );
      return side.readings.slice(0, 1).concat(leads);
    }),
    ...peersOf(sales, month)
      .slice(0, WITNESS_YEARS)
      .map(peer => level * (sales[peer] / baselineAt(sales, 'none', peer))),
  ];
  const lowest = Math.min(...witnesses);
  const nearest = Math.min(Math.max(actual, lowest), Math.max(...witnesses));
  return actual > 0 ? residualOf(actual, nearest) : -nearest / fitted;
};
