import type { CleanHistory, Model } from '../model';
import { meanOf } from '../numbers';
import { statisticsOf } from '../statistics';
import { recentMissesOf } from './misses';

/** With fewer actuals there are too few misses to measure a range from. */
export const MIN_RANGE_ACTUALS = 6;

/** The four half-widths that `rangeOf` reads; null with too little history. */
export const spreadOf = (
  history: CleanHistory,
  model: Model,
): number[] | null => {
  if (statisticsOf(history.actuals).actualCount < MIN_RANGE_ACTUALS) {
    return null;
  }
  const miss = meanOf(
    recentMissesOf(history, model).map(({ size }) => Math.abs(size)),
  );
  return [1.5 * miss, 0.4 * miss, 0.4 * miss, 0.05 * miss];
};
