import { PERIOD } from '../constants';
import { roundingErrorOf } from '../numbers';
import { fitSma } from '../techniques/sma';
import { driftOf, lineOf } from '../line';
import type { Projection } from './smoothing';

const MIN_REPEATED_CHANGES = 3;

/** Unrelated changes differ by about 0.7 of their summed sizes. */
const REPEAT_SHARE = 0.35;

/**
 * Whether each month rose or fell much as it did the year before, in a year that
 * came back round rather than moving to a new level.
 */
export const repeatsYearly = (values: readonly number[]): boolean => {
  const count = values.length;
  if (count <= PERIOD + MIN_REPEATED_CHANGES) {
    return false;
  }
  const year = values.slice(-1 - PERIOD);
  const growth = year[PERIOD] - year[0];
  const swing = Math.max(...year) - Math.min(...year);
  const rounding = roundingErrorOf(year);
  if (2 * Math.abs(growth) + rounding >= swing) {
    return false;
  }
  const slope = growth / PERIOD;
  let differences = 0;
  let sizes = 0;
  for (let month = PERIOD + 1; month < count; month++) {
    const change = values[month] - values[month - 1] - slope;
    const earlier = values[month - PERIOD] - values[month - PERIOD - 1] - slope;
    differences += Math.abs(change - earlier);
    sizes += Math.abs(change) + Math.abs(earlier);
  }
  return differences + rounding < REPEAT_SHARE * sizes;
};

/**
 * For a season that shows but may not be modelled. Smoothing would hold the
 * latest peak or trough all year; a whole year's mean gets the total right.
 */
export const yearMeanOf = (values: readonly number[]): Projection => {
  const { level, generated, fitted } = fitSma(values, PERIOD);
  const drift = driftOf(lineOf([...fitted, level]));
  // A year's mean belongs to the middle of that year.
  const lag = (drift * (PERIOD - 1)) / 2;
  return {
    level: level + lag,
    ahead: generated.map((mean, step) => mean + lag + drift * (step + 1)),
    fitted: fitted.map(mean => mean + lag + drift),
  };
};
