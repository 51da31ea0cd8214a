import { addMonths, monthsBetween, type Steps } from '@monthcast/domain';
import { isPromotion } from '../events';
import { interpolate, pastMonthsOf, type History } from '../history';
import type { CleanHistory } from '../model';
import { meanOf } from '../numbers';
import { patternReplacementSteps } from '../pattern/clean';
import type {
  Correction,
  ForecastEvent,
  ForecastRequest,
  LevelChange,
} from '../types';
import { scaleAt } from './levels';
import { yearlyLiftsOf, yearlyMonthsOf } from './yearly';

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
  { events, settings, pattern, asEntered = [] }: ForecastRequest,
  levelChanges: LevelChange[] = [],
): Steps<Omit<CleanHistory, 'factors' | 'selfMade' | 'lastMonthOnSale'>> {
  const yearly = yearlyMonthsOf(events, history);
  const tagged = new Set([...pastMonthsOf(events, history), ...yearly]);
  yield;
  const found = yield* patternReplacementSteps(
    pattern,
    history,
    tagged,
    settings.outlierCorrection,
  );
  yield;
  const replaced = history.actuals.slice();
  const replace = (fitted: Iterable<[number, number]>): Correction[] =>
    [...fitted].map(([at, value]) => {
      replaced[at] = value;
      const month = addMonths(history.start, at);
      return { month, corrected: value / scaleAt(levelChanges, month) };
    });
  const outliers = replace(
    [...found.outliers].filter(
      ([at]) => !asEntered.includes(addMonths(history.start, at)),
    ),
  );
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
    liftPct: averageLiftPct(
      events.filter(
        ({ month }) => !yearly.includes(monthsBetween(history.start, month)),
      ),
      history,
      found.baselines,
    ),
    yearlyLifts: yearlyLiftsOf(events, history, found.baselines),
    levelChanges,
  };
}
