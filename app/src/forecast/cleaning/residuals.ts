import { inBatches, type Steps } from '@monthcast/domain';
import { PERIOD, ROUNDING } from '../constants';
import { meanOf, medianOf } from '../numbers';
import { baselineAt, type Sales, type SeasonShape } from './baseline';

const MADS = 3;
/** These make each deviation estimate a normal standard deviation. */
const MEDIAN_FACTOR = 1.4826;
const MEAN_FACTOR = 1.2533;
/** People round what they type, so a smaller residual is rounding error. */
const TYPED_ROUNDING = 0.01;
const SEASONS = ['proportional', 'fixed'] as const;
const SHAPE_SALES = 5 * PERIOD;
const MONTHS_PER_BATCH = 150;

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
  /** Those of the recent months, from the baseline without a season. */
  plainResiduals: number[];
}

const residualsOf = (
  sales: Sales,
  shape: SeasonShape,
  months: readonly number[],
): number[] =>
  months.map(month =>
    residualOf(sales[month], baselineAt(sales, shape, month)),
  );

const meanSizeOf = (residuals: readonly number[]) =>
  meanOf(residuals.map(Math.abs));

/** Fits the baseline with the shape of season that suits the recent sales. */
export function* baselineFitSteps(sales: Sales): Steps<BaselineFit> {
  const months = sales
    .map((_, month) => month)
    .filter(month => sales[month] > 0);
  const recent = months.slice(-SHAPE_SALES);
  const plainResiduals = residualsOf(sales, 'none', recent);
  let shape: SeasonShape = 'none';
  let best = plainResiduals;
  for (const season of sales.length > PERIOD ? SEASONS : []) {
    yield;
    const residuals = residualsOf(sales, season, recent);
    if (meanSizeOf(residuals) < meanSizeOf(best) - ROUNDING) {
      shape = season;
      best = residuals;
    }
  }
  const older: number[] = [];
  yield* inBatches(
    months.length - recent.length,
    at => {
      const month = months[at];
      older.push(residualOf(sales[month], baselineAt(sales, shape, month)));
    },
    MONTHS_PER_BATCH,
  );
  return { shape, months, residuals: older.concat(best), plainResiduals };
}

/**
 * 3 × MAD. It is taken about 0: about their median, the residuals of sales that
 * go up and down by turns would seem to have none. A MAD of 0 would flag every
 * month that differs at all, so the mean deviation then stands in for it.
 */
export const limitOf = (residuals: readonly number[]): number => {
  const deviations = residuals.map(Math.abs);
  const mad = MEDIAN_FACTOR * medianOf(deviations);
  const deviation = mad > ROUNDING ? mad : MEAN_FACTOR * meanOf(deviations);
  return Math.max(MADS * deviation, TYPED_ROUNDING);
};

/**
 * What replaces a month that was taken out of `sales`. Taking out a yearly peak
 * can make the series seem to have no season, so the seasonal baseline is still
 * used where it differs clearly from the plain one.
 */
export const replacementAt = (
  sales: Sales,
  { shape, plainResiduals }: BaselineFit,
  month: number,
): number => {
  const fitted = baselineAt(sales, shape, month);
  if (shape !== 'none' || plainResiduals.length <= PERIOD) {
    return fitted;
  }
  const seasonal = baselineAt(sales, 'proportional', month);
  const differs =
    Math.abs(residualOf(seasonal, fitted)) > limitOf(plainResiduals);
  return differs ? seasonal : fitted;
};
