import { addMonths, monthsBetween, type Steps } from '@monthcast/domain';
import { isPromotion } from '../events';
import { type History, interpolate } from '../history';
import type { CleanHistory } from '../model';
import { meanOf } from '../numbers';
import { patternReplacementSteps } from '../pattern/clean';
import type { Correction, ForecastEvent, ForecastRequest } from '../types';

/** Positions in the history of the events' months that have an actual. */
const pastMonthsOf = (
  events: readonly ForecastEvent[],
  { start, actuals }: History,
): Set<number> =>
  new Set(
    events
      .map(event => monthsBetween(start, event.month))
      .filter(month => typeof actuals[month] === 'number'),
  );

/** A promotion whose baseline is 0 has no finite lift, and is skipped. */
const averageLiftPct = (
  events: readonly ForecastEvent[],
  history: History,
  baselines: ReadonlyMap<number, number>,
): number | null => {
  const lifts = [...pastMonthsOf(events.filter(isPromotion), history)]
    .map(month => (history.actuals[month] ?? 0) / (baselines.get(month) ?? 0))
    .map(ratio => 100 * (ratio - 1))
    .filter(Number.isFinite);
  return lifts.length > 0 ? meanOf(lifts) : null;
};

/** Gaps are filled last, so that a spike cannot leak into the gap beside it. */
export function* cleanSteps(
  history: History,
  { events, settings, pattern }: ForecastRequest,
): Steps<Omit<CleanHistory, 'factors' | 'selfMade'>> {
  const tagged = pastMonthsOf(events, history);
  yield;
  const found = yield* patternReplacementSteps(
    pattern,
    history,
    tagged,
    settings.outlierCorrection,
  );
  yield;
  const replaced = history.actuals.slice();
  const replace = (fitted: ReadonlyMap<number, number>): Correction[] =>
    [...fitted].map(([month, corrected]) => {
      replaced[month] = corrected;
      return { month: addMonths(history.start, month), corrected };
    });
  const outliers = replace(found.outliers);
  const baselines = replace(found.baselines);
  yield;
  const values = interpolate(replaced);
  yield;
  return {
    ...history,
    values,
    outliers,
    baselines,
    exemptions: [...found.exempt].map(([month, name]) => ({
      month: addMonths(history.start, month),
      name,
    })),
    liftPct: averageLiftPct(events, history, found.baselines),
  };
}
