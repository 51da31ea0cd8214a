import { ROUNDING } from '../constants';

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
 * short history must be very straight for its slope to count.
 */
export const lineOf = (values: readonly number[]): Line => {
  const count = values.length;
  const middle = (count - 1) / 2;
  let sum = 0;
  let squares = 0;
  let products = 0;
  for (let month = 1; month < count; month++) {
    const height = values[month] - values[0];
    sum += height;
    squares += height * height;
    products += height * (month - middle);
  }
  const variation = squares - (sum * sum) / count;
  if (variation <= (ROUNDING * values[0]) ** 2) {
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
