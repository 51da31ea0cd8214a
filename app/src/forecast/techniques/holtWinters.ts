import { LIMITS } from '@monthcast/domain';
import { PERIOD } from '../constants';
import type { Model } from '../model';
import { meanOf } from '../numbers';
import { emptyTrace, type Trace } from './trace';

export interface Smoothing {
  alpha: number;
  beta: number;
  gamma: number;
}

/** How many months set the first level. A season always has twelve. */
const startingMonthsOf = (count: number): number =>
  Math.min(PERIOD, Math.floor(count / 2));

/** A trace that holds only the initial state, set from the first `seen` months. */
export const startTrace = (
  values: readonly number[],
  seasonal: boolean,
  seen = values.length,
): Trace => {
  const trace = emptyTrace(values.length, seasonal);
  const { levels, trends, seasonals } = trace;
  if (seasonal) {
    // Under two years, the trend comes from the months that both years have.
    const paired = Math.min(PERIOD, seen - PERIOD);
    levels[PERIOD] = meanOf(values, 0, PERIOD);
    trends[PERIOD] =
      (meanOf(values, PERIOD, PERIOD + paired) - meanOf(values, 0, paired)) /
      PERIOD;
    for (let month = 0; month < PERIOD; month++) {
      seasonals[PERIOD + month] = values[month] - levels[PERIOD];
    }
  } else {
    levels[0] = meanOf(values, 0, startingMonthsOf(seen));
  }
  return trace;
};

/**
 * Additive Holt-Winters in its error-correction form, which is the textbook
 * recurrence rearranged. With e = y − (L + T + S):
 * L ← L + T + αe, T ← T + αβe, S ← S + γ(1 − α)e.
 *
 * It leaves the initial state alone, so a search can reuse one trace, and it
 * records levels and trends only from `firstOrigin` on.
 */
export const smooth = (
  values: readonly number[],
  trace: Trace,
  { alpha, beta, gamma }: Smoothing,
  firstOrigin = 0,
): Trace => {
  const { seasonal, levels, trends, seasonals } = trace;
  // Hermes would look an import or a length up again on every turn of the loop.
  const period = PERIOD;
  const count = values.length;
  const trendGain = alpha * beta;
  const seasonGain = seasonal ? gamma * (1 - alpha) : 0;
  let month = seasonal ? period : 0;
  let level = levels[month];
  let trend = trends[month];
  while (month < count) {
    const effect = seasonals[month];
    level += trend;
    const error = values[month] - effect - level;
    level += alpha * error;
    trend += trendGain * error;
    seasonals[month + period] = effect + seasonGain * error;
    month++;
    if (month >= firstOrigin) {
      levels[month] = level;
      trends[month] = trend;
    }
  }
  return trace;
};

/** F = L + hT + S, where past a year the season wraps round. */
const forecastFrom = (
  { levels, trends, seasonals }: Trace,
  origin: number,
  monthsAhead: number,
): number =>
  levels[origin] +
  monthsAhead * trends[origin] +
  seasonals[origin + ((monthsAhead - 1) % PERIOD)];

export const fitHoltWinters = (
  values: readonly number[],
  seasonal: boolean,
  smoothing: Smoothing,
): Model => {
  const count = values.length;
  const trace = smooth(values, startTrace(values, seasonal), smoothing);
  const fitted: number[] = [];
  for (let month = seasonal ? PERIOD : 1; month < count; month++) {
    fitted.push(forecastFrom(trace, month, 1));
  }
  return {
    parameters: {
      technique: 'hw',
      seasonal,
      smaWindow: null,
      alpha: smoothing.alpha,
      beta: smoothing.beta,
      gamma: seasonal ? smoothing.gamma : null,
    },
    generated: Array.from({ length: LIMITS.horizon }, (_, step) =>
      forecastFrom(trace, count, step + 1),
    ),
    fitted,
    level: trace.levels[count],
    trendPerYear: PERIOD * trace.trends[count],
    season: seasonal ? trace.seasonals.slice(count) : null,
  };
};
