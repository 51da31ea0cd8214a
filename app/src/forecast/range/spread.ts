import { PERIOD, ROUNDING } from '../constants';
import type { CleanHistory, Model } from '../model';
import type { Spread } from '../types';
import { evidenceOf } from './evidence';

/** With fewer actuals there are too few misses to measure a range from. */
export const MIN_RANGE_ACTUALS = 6;

/**
 * Null with too little history.
 *
 * The weights are empirical: one set for every technique, fitted so that 80% of
 * the benchmark's months and totals fall inside their range. Check the coverage
 * with `npm run bench:accuracy` after changing them, a technique or the cleaning.
 */
export const spreadOf = (
  history: CleanHistory,
  model: Model,
): Spread | null => {
  const count = history.actuals.filter(actual => actual !== null).length;
  if (count < MIN_RANGE_ACTUALS) {
    return null;
  }
  const { miss, level, move, trend, wander, quietBelow, quietFactor } =
    evidenceOf(history, model);
  // Months that also had to show the yearly pattern count for less.
  const years = count / PERIOD / (history.selfMade.length > 0 ? 1.5 : 1);
  const noise = miss > ROUNDING * level ? (2 + 1.2 / years) * miss ** 2 : 0;
  // A move that the trend does not explain, as when SMA holds December's peak.
  const leap = Math.max(0, Math.abs(move) - Math.abs(trend));
  const shift =
    0.25 * miss ** 2 + 0.5 * leap ** 2 + (0.03 * miss * level) / years;
  const walk = (0.04 * wander * level + (1.4 * move ** 2) / years) / PERIOD;
  const slope = (0.8 * trend ** 2 + 2.2 * wander ** 2) / PERIOD ** 2;
  // A one-month miss holds the whole shift and a month of the other parts, so
  // it bounds them all. That also leaves an exact pattern with no range.
  const width = Math.sqrt(noise);
  return {
    noise: width,
    shift: Math.min(Math.sqrt(shift), width),
    walk: Math.min(Math.sqrt(walk), 2 * width),
    slope: Math.min(Math.sqrt(slope), 2 * width),
    quietBelow,
    quietFactor,
  };
};
