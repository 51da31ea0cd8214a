import { PERIOD, ROUNDING } from '../constants';
import type { CleanHistory, Model } from '../model';
import { evidenceOf } from './evidence';

/** With fewer actuals there are too few misses to measure a range from. */
export const MIN_RANGE_ACTUALS = 6;

/** The six numbers that `rangeOf` reads; null with too little history. */
export const spreadOf = (
  history: CleanHistory,
  model: Model,
): number[] | null => {
  const count = history.actuals.filter(actual => actual !== null).length;
  if (count < MIN_RANGE_ACTUALS) {
    return null;
  }
  const { miss, level, move, trend, wander, quietBelow, quietFactor } =
    evidenceOf(history, model);
  if (miss <= ROUNDING * level) {
    return [0, 0, 0, 0, 0, 1];
  }
  const years = count / PERIOD;
  const noise = (2 + 1.6 / years) * miss ** 2;
  const shift = 0.017 * miss * level;
  const walk = (0.048 * miss * level + (2.4 * move ** 2) / years) / PERIOD;
  const slope = (0.6 * trend ** 2 + 2.8 * wander ** 2) / PERIOD ** 2;
  // The misses of one month ahead hold all four parts, so they bound each.
  const widths = [noise, shift, walk, slope].map(part =>
    Math.sqrt(Math.min(part, noise)),
  );
  return [...widths, quietBelow, quietFactor];
};
