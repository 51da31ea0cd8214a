import {
  addMonths,
  type ForecastSettings,
  type Steps,
} from '@monthcast/domain';
import { MIN_SEASONAL_ACTUALS, PERIOD } from '../constants';
import type { CleanHistory } from '../model';
import { cleanHistorySteps, fitSteps } from '../pipeline';
import { withoutEvents } from '../range/misses';
import type { ForecastRequest } from '../types';
import { requestBefore } from './earlier';
import { isScored } from './score';
import type { TrackMonth } from './types';

/** The past is forecast a quarter at a time. */
export const MONTHS_AHEAD = 3;

const MIN_REPLAYED = 2 * MONTHS_AHEAD;
const MIN_TRAINING = 6;
const MIN_SCORED = 3;

export const MIN_TRACK_RECORD_ACTUALS = MIN_TRAINING + MIN_REPLAYED;

interface Target extends Omit<TrackMonth, 'forecast'> {
  /** Months after the first month that the round forecasts. */
  step: number;
}

/** A history as it once stood, and the actuals that came next. */
interface Round {
  history: CleanHistory;
  targets: Target[];
}

/**
 * Up to a year is replayed. Where it can be helped, no round goes back to
 * before the season was allowed, as it would test another model than today's.
 */
const replayedCount = (
  actualCount: number,
  { noSeasonReason }: CleanHistory,
) => {
  const spare =
    actualCount -
    (noSeasonReason === null ? MIN_SEASONAL_ACTUALS : MIN_TRAINING);
  const whole = spare - (spare % MONTHS_AHEAD);
  return Math.max(MIN_REPLAYED, Math.min(PERIOD, whole));
};

/** No technique is meant to foresee a promotion or a freak month. */
const targetsOf = (whole: CleanHistory, origin: number): Target[] =>
  whole.actuals.slice(origin, origin + MONTHS_AHEAD).flatMap((actual, step) => {
    const month = addMonths(whole.start, origin + step);
    const isThisMonth = (other: { month: string }) => other.month === month;
    const outlier = whole.outliers.some(isThisMonth) ? 'outlier' : null;
    const setAside = whole.baselines.some(isThisMonth) ? 'event' : outlier;
    return actual === null ? [] : [{ step, month, actual, setAside }];
  });

export interface Replay {
  rounds: Round[];
  /** The history as it stands today. */
  whole: CleanHistory;
}

/** Cleans each round's history once, for every technique to share. */
export function* replaySteps(request: ForecastRequest): Steps<Replay | null> {
  const whole = yield* cleanHistorySteps(request);
  const positions = (whole?.actuals ?? []).flatMap((actual, position) =>
    actual === null ? [] : position,
  );
  if (whole === null || positions.length < MIN_TRACK_RECORD_ACTUALS) {
    return null;
  }
  const rounds: Round[] = [];
  let next = 0;
  // Each round starts just after an actual, as a forecast in the app does.
  for (const last of positions.slice(
    -1 - replayedCount(positions.length, whole),
  )) {
    const origin = last + 1;
    const targets = origin < next ? [] : targetsOf(whole, origin);
    if (targets.length > 0) {
      const before = requestBefore(request, addMonths(whole.start, origin));
      const history = yield* cleanHistorySteps(before);
      if (history !== null) {
        rounds.push({ history, targets });
      }
      next = origin + targets[targets.length - 1].step + 1;
    }
  }
  const scored = rounds.flatMap(({ targets }) => targets.filter(isScored));
  return scored.length < MIN_SCORED ? null : { rounds, whole };
}

const withForecasts = (
  targets: readonly Target[],
  forecastAt: (step: number) => number,
): TrackMonth[] =>
  targets.map(({ step, ...target }) => ({
    ...target,
    forecast: forecastAt(step),
  }));

export function* techniqueMonthsSteps(
  { rounds }: Replay,
  settings: ForecastSettings,
): Steps<TrackMonth[]> {
  const months: TrackMonth[] = [];
  for (const { history, targets } of rounds) {
    const { generated } = yield* fitSteps(history, settings);
    months.push(...withForecasts(targets, step => generated[step]));
  }
  return months;
}

/** Last year's promotions are not copied, as no other technique repeats them. */
const lastYearAt = (history: CleanHistory, step: number) =>
  withoutEvents(history)(history.values.length + step - PERIOD);

export const lastYearMonthsOf = ({ rounds }: Replay): TrackMonth[] | null =>
  rounds[0].history.values.length < PERIOD
    ? null
    : rounds.flatMap(({ history, targets }) =>
        withForecasts(targets, step => lastYearAt(history, step)),
      );
