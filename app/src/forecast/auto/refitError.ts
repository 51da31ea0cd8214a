import { MIN_SEASONAL_ACTUALS, PERIOD } from '../constants';
import { startingMonthsOf } from '../techniques/holtWinters';
import type { Trace } from '../techniques/trace';

const MONTHS_AHEAD = [1, 3, 6];
/** An error counts half as much once it is two years old. */
const MONTHLY_DISCOUNT = 0.97;

/** The MAE of forecasts from every origin past the model's starting months. */
const forecastError = (
  values: readonly number[],
  { levels, trends, seasonals }: Trace,
): number => {
  const firstOrigin = startingMonthsOf(values.length);
  let total = 0;
  let weights = 0;
  for (const ahead of MONTHS_AHEAD) {
    let weight = 1;
    let month = values.length - 1;
    for (let origin = month + 1 - ahead; origin >= firstOrigin; origin--) {
      const forecast =
        levels[origin] + ahead * trends[origin] + seasonals[month];
      const error = forecast > 0 ? values[month] - forecast : values[month];
      total += weight * (error < 0 ? -error : error);
      weights += weight;
      weight *= MONTHLY_DISCOUNT;
      month--;
    }
  }
  return total / weights;
};

/** The MAE of the final level, trend and season, run back over two years. */
const backcastError = (
  values: readonly number[],
  { levels, trends, seasonals }: Trace,
): number => {
  const count = values.length;
  let total = 0;
  for (let back = 0; back < MIN_SEASONAL_ACTUALS; back++) {
    const effect = seasonals[count + PERIOD - 1 - (back % PERIOD)];
    const backcast = levels[count] - back * trends[count] + effect;
    total += Math.abs(values[count - 1 - back] - backcast);
  }
  return total / MIN_SEASONAL_ACTUALS;
};

/**
 * How badly a model fits the whole history. No forecast inside the history uses
 * the season that its last year leaves, though the real forecast uses nothing
 * else. A backcast tests that season, and matters less with each further year.
 */
export const refitError = (values: readonly number[], trace: Trace): number => {
  const yearsSmoothed = values.length / PERIOD - 1;
  return (
    forecastError(values, trace) +
    (trace.seasonal ? backcastError(values, trace) / yearsSmoothed : 0)
  );
};
