/** A change of more than this many ordinary changes is a jump. */
const JUMP_CHANGES = 4;

/** At this length a line is believed in proportion to its R². */
const CREDIBLE_MONTHS = 120;

/** The largest month-on-month change that is not a jump in this series. */
export const jumpLimitOf = (values: readonly number[]): number => {
  let sum = 0;
  for (let month = 1; month < values.length; month++) {
    sum += Math.abs(values[month] - values[month - 1]);
  }
  return (JUMP_CHANGES * sum) / (values.length - 1);
};

/** An ordinary change stands. The larger a jump, the less of it is left. */
export const withoutJump = (change: number, limit: number): number =>
  Math.abs(change) > limit ? (limit * limit) / change : change;

/**
 * The monthly growth that can be counted on: the least-squares slope × R² to
 * the power 120 / months. A short history must be very straight to be believed.
 * Jumps are taken out first, since a step to a new level is not a slope.
 */
export const driftOf = (values: readonly number[]): number => {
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
    return 0;
  }
  const slope = (12 * products) / (count * (count * count - 1));
  const straightness = Math.min(1, (slope * products) / variation);
  return slope * straightness ** (CREDIBLE_MONTHS / count);
};
