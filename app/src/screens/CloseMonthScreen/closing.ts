import { LIMITS, type Month, type Steps } from '@monthcast/domain';
import { forecastSteps, type Forecast, type PlanRow } from '../../forecast';
import { liveEventsOf } from '../../series/edits';
import { requestOf } from '../../series/forecastInput';
import { planOf } from '../../series/plan';
import { finalValueOf } from '../../series/soFar';
import type { SeriesDoc } from '../../types/seriesDoc';

/** A month that one series had yet to close when the screen opened. */
export interface Closing {
  /** The series before the month was entered, and its forecast if it had one. */
  before: SeriesDoc;
  forecast: Forecast | undefined;
  month: Month;
}

/** What the user said of a queried value. */
export interface Answer {
  keptValue?: number;
  tagId?: string;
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

/** The tag that was given as an answer, while the series has it. */
export const answeringTagOf = (doc: SeriesDoc, answer: Answer | undefined) =>
  liveEventsOf(doc).find(({ id }) => id === answer?.tagId);

/** The month's final value, unless the user has kept or tagged it. */
export const unansweredValueOf = (
  doc: SeriesDoc,
  month: Month,
  answer: Answer | undefined,
): number | null => {
  const value = finalValueOf(doc, month);
  return value === answer?.keptValue || answeringTagOf(doc, answer)
    ? null
    : value;
};
