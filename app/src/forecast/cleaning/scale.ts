import { ROUNDING } from '../constants';
import { meanOf, medianOf } from '../numbers';

const MADS = 3;
/** These make each deviation estimate a normal standard deviation. */
const MEDIAN_FACTOR = 1.4826;
const MEAN_FACTOR = 1.2533;

// Deviations of a given ratio. Exactly that ratio is within them, in any unit.
const TEN_PERCENT = Math.log(1.1) + ROUNDING;
export const HALF_AGAIN = Math.log(1.5) + ROUNDING;
export const TWOFOLD = Math.log(2) + ROUNDING;
export const FOURFOLD = Math.log(4) + ROUNDING;
export const FIVEFOLD = Math.log(5) + ROUNDING;

/**
 * |actual − fitted| between logarithms, so that it is in proportion to the
 * level and a tenth is as far off as tenfold. A zero is off by the whole level.
 */
export const deviationOf = (actual: number, fitted: number): number =>
  actual === 0
    ? 1
    : Math.log(actual > fitted ? actual / fitted : fitted / actual);

/**
 * 3 × MAD, where the mean deviation stands in for a MAD of 0. It is bounded,
 * since a few percent is no outlier however regular the series, and over
 * fivefold is one however noisy or short.
 */
export const limitOf = (deviations: readonly number[]): number => {
  const mad = MEDIAN_FACTOR * medianOf(deviations);
  const scale = mad > ROUNDING ? mad : MEAN_FACTOR * meanOf(deviations);
  return Math.min(Math.max(MADS * scale, TEN_PERCENT), FIVEFOLD);
};
