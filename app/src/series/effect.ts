import { LIMITS, type Steps } from '@monthcast/domain';
import { forecastSteps } from '../forecast';
import type { Plan, PlanRow } from '../forecast/plan/types';
import type { ReadyForecast } from '../forecast/types';
import type { SeriesDoc } from '../types/seriesDoc';
import { inputKeyOf, requestOf } from './forecastInput';
import { planOf } from './plan';

const MONTHS_COMPARED = 12;

/** A series' next year as it stands, and as it would be after an edit. */
export interface ForecastEffect {
  /** The series after the edit. */
  tried: SeriesDoc;
  before: PlanRow[];
  after: Plan;
  /** What `after` was planned from. */
  forecast: ReadyForecast;
}

/** Both plans are of the same months. Null for a series with too few months for a forecast. */
export function* effectSteps(
  doc: SeriesDoc,
  tried: SeriesDoc,
): Steps<ForecastEffect | null> {
  const current = yield* forecastSteps(requestOf(doc));
  const forecast =
    inputKeyOf(tried) === inputKeyOf(doc)
      ? current
      : yield* forecastSteps(requestOf(tried));
  if (current.status !== 'ready' || forecast.status !== 'ready') {
    return null;
  }
  const after = planOf(tried, forecast, MONTHS_COMPARED);
  const before = planOf(doc, current, LIMITS.horizon)?.rows.filter(
    ({ month }) => month >= forecast.firstMonth,
  );
  return after && before
    ? { tried, before: before.slice(0, MONTHS_COMPARED), after, forecast }
    : null;
}
