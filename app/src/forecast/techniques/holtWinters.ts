import { LIMITS } from '@monthcast/domain';
import { PERIOD } from '../constants';
import type { Model } from '../model';
import { meanOf } from '../numbers';

export interface Smoothing {
  alpha: number;
  beta: number;
  gamma: number;
}

/**
 * The model's state at each origin: `levels[t]` and `trends[t]` have seen the
 * months before `t`, and `seasonals[t]` is the effect expected in month `t`.
 * A search reuses one trace, as `smooth` never writes over the initial state.
 */
export interface Trace {
  seasonal: boolean;
  firstOrigin: number;
  levels: number[];
  trends: number[];
  seasonals: number[];
}

const zeros = (count: number) => new Array<number>(count).fill(0);

/** A trace that holds only the initial state. */
export const startTrace = (
  values: readonly number[],
  seasonal: boolean,
): Trace => {
  const count = values.length;
  const levels = zeros(count + 1);
  const trends = zeros(count + 1);
  const seasonals = zeros(count + PERIOD);
  if (seasonal) {
    // Under two years, the trend comes from the months that both years have.
    const paired = Math.min(PERIOD, count - PERIOD);
    levels[PERIOD] = meanOf(values, 0, PERIOD);
    trends[PERIOD] =
      (meanOf(values, PERIOD, PERIOD + paired) - meanOf(values, 0, paired)) /
      PERIOD;
    for (let month = 0; month < PERIOD; month++) {
      seasonals[PERIOD + month] = values[month] - levels[PERIOD];
    }
  } else {
    levels[0] = meanOf(values, 0, Math.min(PERIOD, Math.floor(count / 2)));
  }
  const firstOrigin = seasonal ? PERIOD : 0;
  return { seasonal, firstOrigin, levels, trends, seasonals };
};

/**
 * Additive Holt-Winters in its error-correction form, which is the textbook
 * recurrence rearranged. With e = y − (L + T + S):
 * L ← L + T + αe, T ← T + αβe, S ← S + γ(1 − α)e.
 */
export const smooth = (
  values: readonly number[],
  { seasonal, firstOrigin, levels, trends, seasonals }: Trace,
  { alpha, beta, gamma }: Smoothing,
): void => {
  const trendGain = alpha * beta;
  const seasonGain = seasonal ? gamma * (1 - alpha) : 0;
  let level = levels[firstOrigin];
  let trend = trends[firstOrigin];
  for (let month = firstOrigin; month < values.length; month++) {
    const effect = seasonals[month];
    const error = values[month] - effect - level - trend;
    level += trend + alpha * error;
    trend += trendGain * error;
    levels[month + 1] = level;
    trends[month + 1] = trend;
    seasonals[month + PERIOD] = effect + seasonGain * error;
  }
};

/** F = L + hT + S, where past a year the season wraps round. */
export const forecastFrom = (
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
  const trace = startTrace(values, seasonal);
  smooth(values, trace, smoothing);
  const fitted: number[] = [];
  for (let month = Math.max(1, trace.firstOrigin); month < count; month++) {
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
