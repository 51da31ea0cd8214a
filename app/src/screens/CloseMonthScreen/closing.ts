import { LIMITS, type Month, type Steps } from '@monthcast/domain';
import { forecastSteps, type Forecast, type PlanRow } from '../../forecast';
import { requestOf } from '../../series/forecastInput';
import { planOf } from '../../series/plan';
import { expectedFromSaved } from '../../series/review/expected';
import { isExplained } from '../../series/review/marks';
import { savedForecastOf } from '../../series/review/saved';
import { surpriseOf } from '../../series/review/surprise';
import { finalValueOf } from '../../series/soFar';
import type { SeriesDoc } from '../../types/seriesDoc';
import { formatRange } from '../../utils/formatColumn';

/** A month that one series had yet to close when the screen opened. */
export interface Closing {
  /** The series before the month was entered, and its forecast if it had one. */
  before: SeriesDoc;
  forecast: Forecast | undefined;
  month: Month;
}

const computed = new WeakMap<Closing, Forecast>();

/** The forecast from before the month was entered, computed at most once. */
export function* earlierForecastSteps(closing: Closing): Steps<Forecast> {
  const forecast =
    closing.forecast ??
    computed.get(closing) ??
    (yield* forecastSteps(requestOf(closing.before)));
  computed.set(closing, forecast);
  return forecast;
}

export const expectedRowOf = (
  { before, month }: Closing,
  forecast: Forecast | undefined,
): PlanRow | undefined =>
  planOf(before, forecast, LIMITS.horizon)?.rows.find(
    row => row.month === month,
  );

/** Where the month's final value is far from what was expected, and not explained yet. */
export const queryOf = (
  doc: SeriesDoc,
  month: Month,
  row: PlanRow | undefined,
) => {
  const saved = savedForecastOf(doc, month);
  const expected = saved ? expectedFromSaved(saved) : row;
  const value = finalValueOf(doc, month);
  const side =
    value !== null &&
    expected &&
    !isExplained(doc, month) &&
    surpriseOf(value, expected);
  if (!side) {
    return null;
  }
  const against = expected.range
    ? `the likely ${formatRange(expected.range)}`
    : 'the forecast';
  return `Saved. That is well ${side} ${saved?.overridden ? 'the plan' : against}.`;
};
