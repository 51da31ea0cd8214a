import { addMonths, LIMITS, type Month, type Steps } from '@monthcast/domain';
import { historyOf } from '../history';
import { forecastSteps } from '../pipeline';
import { planForecast } from '../plan/plan';
import type { PlanRow } from '../plan/types';
import type { ForecastRequest, Review } from '../types';
import { requestBefore } from './earlier';

/** What the months before `first` point to for it and those after; empty if too few. */
export function* replayedRowsSteps(
  request: ForecastRequest,
  first: Month,
): Steps<PlanRow[]> {
  const forecast = yield* forecastSteps(requestBefore(request, first));
  return forecast.status === 'ready'
    ? planForecast(forecast, {
        horizon: LIMITS.horizon,
        events: request.events,
        overrideFor: () => null,
      }).rows.filter(({ month }) => month >= first)
    : [];
}

/**
 * The newest actual against what the months before it point to; null when they
 * give no forecast for it.
 */
export function* reviewSteps(request: ForecastRequest): Steps<Review | null> {
  const typed = historyOf(request);
  const actual = typed?.actuals[typed.actuals.length - 1] ?? null;
  if (typed === null || actual === null) {
    return null;
  }
  const month = addMonths(typed.start, typed.actuals.length - 1);
  const [row] = yield* replayedRowsSteps(request, month);
  return row ? { month, actual, expected: row.final, range: row.range } : null;
}
