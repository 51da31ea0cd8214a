import type { Steps, YearlyPattern } from '@monthcast/domain';
import { forecastSteps, type Plan, type ReadyForecast } from '../forecast';
import type { SeriesDoc } from '../types/seriesDoc';
import { requestOf } from './forecastInput';
import { setPattern } from './pattern';
import { planOf } from './plan';

const MONTHS_COMPARED = 12;

export interface PatternTrial {
  doc: SeriesDoc;
  pattern: YearlyPattern;
}

/** A series' next year as it stands, and as it would be with another pattern. */
export interface PatternEffect extends PatternTrial {
  before: Plan;
  after: Plan;
  /** What `after` was planned from. */
  forecast: ReadyForecast;
}

/** Null for a series with too few months for a forecast. */
export function* patternEffectSteps({
  doc,
  pattern,
}: PatternTrial): Steps<PatternEffect | null> {
  const tried = setPattern(pattern)(doc, 0);
  const current = yield* forecastSteps(requestOf(doc));
  const forecast =
    tried === doc ? current : yield* forecastSteps(requestOf(tried));
  const before = planOf(doc, current, MONTHS_COMPARED);
  const after = planOf(doc, forecast, MONTHS_COMPARED);
  return before && after && forecast.status === 'ready'
    ? { doc, pattern, before, after, forecast }
    : null;
}
