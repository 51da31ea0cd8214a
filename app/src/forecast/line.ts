import { jumpLimitOf, withoutJump } from './jumps';

/** At this length a line's credibility equals its R². */
const CREDIBLE_MONTHS = 180;

export interface Line {
  /** Per month. */
  slope: number;
  rSquared: number;
  /** The share of the slope that can be counted on, from 0 to 1. */
  credibility: number;
}

/**
 * The least-squares line. Its credibility is R² to the power 180 / months, so a
 * short history must be very straight for its slope to count. Jumps are taken
 * out first, since a step to a new level is not a slope.
 */
export const lineOf = (values: readonly number[]): Line => {
  const count = values.length;
  const limit = jumpLimitOf(values);
  const middle = (count - 1) / 2;
  let height = 0;
  let sum = 0;
  let squares = 0;
  let products = 0;
  for (let month = 1; month < count; month++) {
    height += withoutJump(values[month] - values[month - 1], limit);
    sum += height;
    squares += height * height;
    products += height * (month - middle);
  }
  const variation = squares - (sum * sum) / count;
  if (variation <= 0) {
    return { slope: 0, rSquared: 0, credibility: 0 };
  }
  const slope = (12 * products) / (count * (count * count - 1));
  const rSquared = Math.min(1, (slope * products) / variation);
  return {
    slope,
    rSquared,
    credibility: rSquared ** (CREDIBLE_MONTHS / count),
  };
};

/** The monthly growth that can be counted on. */
export const driftOf = ({ slope, credibility }: Line): number =>
  slope * credibility;
