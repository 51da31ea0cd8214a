import {
  addMonths,
  monthNumberOf,
  monthsBetween,
  monthsFrom,
  type ForecastSettings,
  type Month,
  type Steps,
} from '@monthcast/domain';
import { autoSteps } from './auto/auto';
import { blendSteps } from './blend/blend';
import { cleanSteps } from './cleaning/clean';
import { levelChangeSteps, scaledTo } from './cleaning/levels';
import { ROUNDING } from './constants';
import { fitResultOf } from './fit';
import { historyOf, type History } from './history';
import type { CleanHistory, Model } from './model';
import { meanOf } from './numbers';
import { withoutPattern, withPattern } from './pattern/apply';
import { ownPatternSteps } from './pattern/own';
import { scaledMissesOf } from './range/misses';
import { spreadOf } from './range/spread';
import { statisticsOf } from './statistics';
import { fitHoltWinters } from './techniques/holtWinters';
import { fitSma } from './techniques/sma';
import type {
  Forecast,
  ForecastRequest,
  LevelChange,
  ReadyForecast,
} from './types';

const nextMonthOf = ({ start, actuals }: History): Month =>
  addMonths(start, actuals.length);

function* techniqueSteps(
  history: CleanHistory,
  settings: ForecastSettings,
): Steps<Model> {
  const { values, noSeasonReason } = history;
  switch (settings.technique) {
    case 'sma':
      return fitSma(values, settings.smaWindow);
    case 'hw':
      return fitHoltWinters(values, noSeasonReason === null, settings);
    case 'blend':
      return yield* blendSteps(history);
    case 'auto':
      return yield* autoSteps(history);
  }
}

/** A decline only nears 0, so under this share of the smallest sale it is 0. */
const NEGLIGIBLE_SHARE = 0.001 - ROUNDING;

const clipperFor = ({ values }: CleanHistory) => {
  const smallest = Math.min(meanOf(values), ...values.filter(one => one > 0));
  const least = NEGLIGIBLE_SHARE * smallest;
  return (forecast: number) => (forecast < least ? 0 : forecast);
};

function* cleanAtLevelSteps(
  typed: History,
  request: ForecastRequest,
  levelChanges: LevelChange[],
): Steps<CleanHistory> {
  const history = yield* cleanSteps(
    scaledTo(levelChanges, typed),
    request,
    levelChanges,
  );
  const { pattern = null, lastMonthOnSale = null } = request;
  const { factors, selfMade } =
    pattern === 'own'
      ? yield* ownPatternSteps(history.start, history.values)
      : { factors: pattern, selfMade: [] };
  return { ...history, factors, selfMade, lastMonthOnSale };
}

/** By Blend whatever the technique, so that tuning moves no level. NaN where it cannot say. */
function* expectSteps(
  request: ForecastRequest,
  levelChanges: LevelChange[],
): Steps<(month: Month) => number> {
  const typed = historyOf(request);
  if (typed === null) {
    const mean = statisticsOf(request.values).mean ?? NaN;
    return () => mean;
  }
  const history = yield* cleanAtLevelSteps(typed, request, levelChanges);
  const { generated } = yield* fitSteps(history, {
    ...request.settings,
    technique: 'blend',
  });
  return month => generated[monthsBetween(nextMonthOf(history), month)] ?? NaN;
}

/** The history that every technique is given; null with too few actuals. */
export function* cleanHistorySteps(
  request: ForecastRequest,
): Steps<CleanHistory | null> {
  const typed = historyOf(request);
  return (
    typed &&
    (yield* cleanAtLevelSteps(
      typed,
      request,
      yield* levelChangeSteps(request, typed, expectSteps),
    ))
  );
}

/** Puts the yearly events back in, and ends what is discontinued. */
const withKnownMonths = (
  history: CleanHistory,
  generated: number[],
): number[] => {
  const { yearlyLifts, lastMonthOnSale } = history;
  if (yearlyLifts.length === 0 && lastMonthOnSale === null) {
    return generated;
  }
  return monthsFrom(nextMonthOf(history), generated.length).map(
    (month, step) => {
      const { factor = 1, extra = 0 } =
        yearlyLifts.find(lift => lift.monthNumber === monthNumberOf(month)) ??
        {};
      return lastMonthOnSale !== null && month > lastMonthOnSale
        ? 0
        : generated[step] * factor + extra;
    },
  );
};

export function* fitSteps(
  history: CleanHistory,
  settings: ForecastSettings,
): Steps<Model> {
  yield;
  const model = withPattern(
    history,
    yield* techniqueSteps(withoutPattern(history), settings),
  );
  yield;
  const clip = clipperFor(history);
  return {
    ...model,
    generated: withKnownMonths(history, model.generated.map(clip)),
    fitted: model.fitted.map(clip),
  };
}

/** Cleans the history and fits its technique; null with too few actuals. */
export function* modelSteps(
  request: ForecastRequest,
): Steps<{ history: CleanHistory; model: Model } | null> {
  const history = yield* cleanHistorySteps(request);
  return (
    history && { history, model: yield* fitSteps(history, request.settings) }
  );
}

const readyForecastOf = (
  history: CleanHistory,
  model: Model,
): ReadyForecast => {
  const firstMonth = nextMonthOf(history);
  const hasEnded = (history.lastMonthOnSale ?? firstMonth) < firstMonth;
  const spread = hasEnded ? null : spreadOf(history, model);
  return {
    status: 'ready',
    firstMonth,
    generated: model.generated,
    fit: fitResultOf(history, model),
    outliers: history.outliers,
    baselines: history.baselines,
    liftPct: history.liftPct,
    yearlyLifts: history.yearlyLifts,
    levelChanges: history.levelChanges,
    factors: history.factors,
    spread,
    misses: spread?.noise ? scaledMissesOf(history, model) : [],
  };
};

export function* forecastSteps(request: ForecastRequest): Steps<Forecast> {
  const modelled = yield* modelSteps(request);
  return modelled === null
    ? { status: 'tooFewMonths' }
    : readyForecastOf(modelled.history, modelled.model);
}
