import {
  addMonths,
  LIMITS,
  monthsBetween,
  type Steps,
} from '@monthcast/domain';
import { historyOf } from '../history';
import type { CleanHistory, Model } from '../model';
import { medianOf, roundingErrorOf } from '../numbers';
import { modelSteps, readyForecastOf } from '../pipeline';
import { planForecast } from '../plan/plan';
import { recentMissesOf, rootMiss } from '../range/misses';
import type { ForecastRequest, Review } from '../types';
import { requestBefore } from './earlier';

/** Between square roots, this share is a miss of half a percent. */
const NEGLIGIBLE_SHARE = 0.0025;

/**
 * Counts back from the newest miss. The run ends at a miss on the other side,
 * at one that is within the series' noise, and at an intermittent series' zero,
 * which lies below any forecast and is no news.
 */
const missRunOf = (
  history: CleanHistory,
  model: Model,
  actual: number,
  expected: number,
): number => {
  const earlier = recentMissesOf(history, model);
  // Measured round the median miss, or a steady bias would pass for noise.
  const bias = medianOf(earlier.map(({ size }) => size));
  const noise = medianOf(earlier.map(({ size }) => Math.abs(size - bias)));
  const rounding = Math.sqrt(roundingErrorOf(history.values));
  const sideOf = (value: number, size: number) => {
    const trivial = Math.max(noise, NEGLIGIBLE_SHARE * Math.sqrt(value));
    const ordinaryZero = history.intermittent && value === 0;
    return ordinaryZero || Math.abs(size) <= trivial + rounding
      ? 0
      : Math.sign(size);
  };
  const side = sideOf(actual, rootMiss(actual, expected));
  const end = earlier.findIndex(
    ({ month, size }) => sideOf(history.values[month], size) !== side,
  );
  return side * (1 + (end < 0 ? earlier.length : end));
};

/**
 * The newest actual against what the app forecast for its month before it was
 * typed; null when there was no such forecast.
 */
export function* reviewSteps(request: ForecastRequest): Steps<Review | null> {
  const typed = historyOf(request);
  const actual = typed?.actuals[typed.actuals.length - 1] ?? null;
  if (typed === null || actual === null) {
    return null;
  }
  const month = addMonths(typed.start, typed.actuals.length - 1);
  const modelled = yield* modelSteps(requestBefore(request, month));
  if (modelled === null) {
    return null;
  }
  const { history, model } = modelled;
  const forecast = readyForecastOf(history, model);
  const horizon = monthsBetween(forecast.firstMonth, month) + 1;
  if (horizon > LIMITS.horizon) {
    return null;
  }
  const { final: expected, range } = planForecast(forecast, {
    horizon,
    events: request.events,
    overrideFor: () => null,
  }).rows[horizon - 1];
  const missRun = missRunOf(history, model, actual, expected);
  return { month, actual, expected, range, missRun };
}
