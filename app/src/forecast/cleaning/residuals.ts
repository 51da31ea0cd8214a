import { PERIOD, ROUNDING } from '../constants';
import { meanOf, medianOf } from '../numbers';
import { inSlices } from '../steps';
import type { Steps } from '../types';
import { baselineAt, type Sales, type SeasonShape } from './baseline';

const MADS = 3;
/** These make each deviation estimate a normal standard deviation. */
const MEDIAN_FACTOR = 1.4826;
const MEAN_FACTOR = 1.2533;
/** Where most orders are for one unit, an order for four is still ordinary. */
const LUMPY_LIMIT = Math.log(4);
/** People round what they type, so a smaller residual is rounding error. */
const TYPED_ROUNDING = 0.01;
const MONTHS_PER_SLICE = 150;

/**
 * actual − fitted, in proportion to the level. It is taken between logarithms,
 * so that a tenth is as far off as tenfold. A zero is off by the whole level.
 */
export const residualOf = (actual: number, fitted: number): number =>
  actual > 0 ? Math.log(actual / fitted) : -1;

export interface BaselineFit {
  shape: SeasonShape;
  /** The months that have a sale. */
  months: number[];
  /** One for each of `months`. */
  residuals: number[];
  /** The same, from the baseline without a season. */
  plainResiduals: number[];
}

/** Stops early, with the total so far, once that passes `ceiling`. */
function* residualSteps(
  sales: Sales,
  months: readonly number[],
  shape: SeasonShape,
  ceiling: number,
): Steps<{ residuals: number[]; total: number }> {
  const residuals: number[] = [];
  let total = 0;
  yield* inSlices(months.length, MONTHS_PER_SLICE, (from, to) => {
    for (let index = from; index < to && total <= ceiling; index++) {
      const month = months[index];
      const residual = residualOf(
        sales[month],
        baselineAt(sales, shape, month),
      );
      residuals.push(residual);
      total += residual < 0 ? -residual : residual;
    }
  });
  return { residuals, total };
}

/** Fits the baseline with the shape of season that leaves the least over. */
export function* baselineFitSteps(sales: Sales): Steps<BaselineFit> {
  const months = sales
    .map((_, month) => month)
    .filter(month => sales[month] > 0);
  const plain = yield* residualSteps(sales, months, 'none', Infinity);
  const seasons: SeasonShape[] =
    sales.length > PERIOD ? ['proportional', 'fixed'] : [];
  let shape: SeasonShape = 'none';
  let best = plain;
  for (const season of seasons) {
    const ceiling = best.total - ROUNDING;
    const fit = yield* residualSteps(sales, months, season, ceiling);
    if (fit.total < ceiling) {
      shape = season;
      best = fit;
    }
  }
  return {
    shape,
    months,
    residuals: best.residuals,
    plainResiduals: plain.residuals,
  };
}

/**
 * 3 × MAD. When most residuals are alike, MAD is 0 and would flag every month
 * that differs at all, so the mean deviation stands in for the median one.
 */
export const limitOf = (
  residuals: readonly number[],
  intermittent: boolean,
): number => {
  const centre = medianOf(residuals);
  const deviations = residuals.map(residual => Math.abs(residual - centre));
  const mad = MEDIAN_FACTOR * medianOf(deviations);
  if (mad <= ROUNDING && intermittent) {
    return LUMPY_LIMIT + ROUNDING;
  }
  const deviation = mad > ROUNDING ? mad : MEAN_FACTOR * meanOf(deviations);
  return Math.max(MADS * deviation, TYPED_ROUNDING);
};
