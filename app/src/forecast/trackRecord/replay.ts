import {
  addMonths,
  monthsBetween,
  type ForecastSettings,
  type Steps,
} from '@monthcast/domain';
import { MIN_SEASONAL_ACTUALS, PERIOD } from '../constants';
import { historyOf } from '../history';
import type { CleanHistory, Model } from '../model';
import { cleanHistorySteps, fitSteps } from '../pipeline';
import { withoutEvents } from '../range/misses';
import type { Correction, ForecastRequest } from '../types';
import { requestBefore } from './earlier';
import { isScored } from './score';
import type { NoTrackRecord, ReplayedMonth, TrackMonth } from './types';

/** The past is forecast a quarter at a time. */
export const MONTHS_AHEAD = 3;
export const MIN_SCORED = 3;

const MIN_REPLAYED = 2 * MONTHS_AHEAD;
const MIN_TRAINING = 6;

/** With fewer actuals, the replay starts before a season is allowed. */
export const MIN_SEASONAL_RECORD_ACTUALS = MIN_SEASONAL_ACTUALS + MIN_REPLAYED;

interface Target extends ReplayedMonth {
  /** Months after the first month that the round forecasts. */
  step: number;
}

/** A position in the history, and the actuals that are forecast from there. */
interface Cut {
  origin: number;
  targets: Target[];
}

/** A history as it once stood, and the actuals that came next. */
interface Round {
  history: CleanHistory;
  targets: Target[];
}

/** Its histories have Seasonal on, so that no switch changes its months. */
export interface Replay {
  status: 'ready';
  rounds: Round[];
  /** The history as it stands today. */
  whole: CleanHistory;
  /** A season is allowed today, but was not yet in the first round. */
  beforeSeason: boolean;
}

/** No technique is meant to foresee a promotion or a freak month. */
const setAsideAt = (whole: CleanHistory, position: number) => {
  const isThisMonth = ({ month }: Correction) =>
    monthsBetween(whole.start, month) === position;
  const outlier = whole.outliers.some(isThisMonth) ? 'outlier' : null;
  return whole.baselines.some(isThisMonth) ? 'event' : outlier;
};

const targetsOf = (whole: CleanHistory, origin: number): Target[] =>
  whole.actuals.slice(origin, origin + MONTHS_AHEAD).flatMap((actual, step) => {
    const month = addMonths(whole.start, origin + step);
    const setAside = setAsideAt(whole, origin + step);
    return actual === null ? [] : [{ step, month, actual, setAside }];
  });

/** Each cut falls just after an actual, as a forecast in the app starts. */
const cutsAfter = (whole: CleanHistory, positions: number[]): Cut[] => {
  const cuts: Cut[] = [];
  let next = 0;
  for (const last of positions) {
    const origin = last + 1;
    const targets = origin < next ? [] : targetsOf(whole, origin);
    if (targets.length > 0) {
      cuts.push({ origin, targets });
      next = origin + targets[targets.length - 1].step + 1;
    }
  }
  return cuts;
};

const tooFewMonthsFor = (training: number): NoTrackRecord => ({
  status: 'tooFewMonths',
  needed: training + MIN_REPLAYED,
});

/** Cuts up to a year of actuals, in quarters, and leaves `training` before. */
const cutsOf = (
  whole: CleanHistory,
  training: number,
): Cut[] | NoTrackRecord => {
  const positions = whole.actuals.flatMap((actual, position) =>
    actual === null ? [] : position,
  );
  const spare = positions.length - training;
  if (spare < MIN_REPLAYED) {
    return tooFewMonthsFor(training);
  }
  const recentCount = Math.min(PERIOD, spare - (spare % MONTHS_AHEAD));
  const cuts = cutsAfter(whole, positions.slice(-1 - recentCount));
  const scored = cuts.flatMap(({ targets }) => targets.filter(isScored));
  const countOf = (reason: Target['setAside']) =>
    positions
      .slice(-recentCount)
      .filter(position => setAsideAt(whole, position) === reason).length;
  return scored.length >= MIN_SCORED
    ? cuts
    : {
        status: 'tooFewScored',
        recentCount,
        eventCount: countOf('event'),
        outlierCount: countOf('outlier'),
        afterGapCount: countOf(null) - scored.length,
      };
};

/** Where it can be helped, no cut falls before the season was allowed. */
const bestCutsOf = (whole: CleanHistory, training: number) => {
  const inSeason =
    whole.noSeasonReason === null && cutsOf(whole, MIN_SEASONAL_ACTUALS);
  return Array.isArray(inSeason) ? inSeason : cutsOf(whole, training);
};

/** Cleans each round's history once, for every technique to share. */
export function* replaySteps({
  settings,
  ...series
}: ForecastRequest): Steps<Replay | NoTrackRecord> {
  const request = { ...series, settings: { ...settings, seasonal: true } };
  // A series' own pattern is unknown until every calendar month has been seen.
  const training = request.pattern === 'own' ? PERIOD : MIN_TRAINING;
  const whole = yield* cleanHistorySteps(request);
  if (whole === null) {
    return tooFewMonthsFor(training);
  }
  // Each round is scored on its months as they were typed, at their own level.
  const cuts = bestCutsOf({ ...whole, ...historyOf(request) }, training);
  if (!Array.isArray(cuts)) {
    return cuts;
  }
  const rounds: Round[] = [];
  for (const { origin, targets } of cuts) {
    const before = requestBefore(request, addMonths(whole.start, origin));
    const history = yield* cleanHistorySteps(before);
    if (history !== null) {
      rounds.push({ history, targets });
    }
  }
  const beforeSeason =
    whole.noSeasonReason === null && rounds[0].history.noSeasonReason !== null;
  return { status: 'ready', rounds, whole, beforeSeason };
}

/** Fits one of a replay's histories, with Seasonal as the settings have it. */
export const replayedFitSteps = (
  history: CleanHistory,
  settings: ForecastSettings,
): Steps<Model> =>
  fitSteps(
    settings.seasonal || history.noSeasonReason
      ? history
      : { ...history, noSeasonReason: 'turnedOff' },
    settings,
  );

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
    const { generated } = yield* replayedFitSteps(history, settings);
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
