import {
  addMonths,
  type ForecastSettings,
  type Steps,
} from '@monthcast/domain';
import { autoSteps } from './auto/auto';
import { blendSteps } from './blend/blend';
import { cleanSteps } from './cleaning/clean';
import { ROUNDING } from './constants';
import { fitResultOf } from './fit';
import { historyOf } from './history';
import type { CleanHistory, Model } from './model';
import { meanOf } from './numbers';
import { withoutPattern, withPattern } from './pattern/apply';
import { ownPatternSteps } from './pattern/own';
import { scaledMissesOf } from './range/misses';
import { spreadOf } from './range/spread';
import { fitHoltWinters } from './techniques/holtWinters';
import { fitSma } from './techniques/sma';
import type { Forecast, ForecastRequest, ReadyForecast } from './types';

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

/** The history that every technique is given; null with too few actuals. */
export function* cleanHistorySteps(
  request: ForecastRequest,
): Steps<CleanHistory | null> {
  const typed = historyOf(request);
  const history = typed && (yield* cleanSteps(typed, request));
  if (history === null) {
    return null;
  }
  const { pattern = null } = request;
  const { factors, selfMade } =
    pattern === 'own'
      ? yield* ownPatternSteps(history.start, history.values)
      : { factors: pattern, selfMade: [] };
  return { ...history, factors, selfMade };
}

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
    generated: model.generated.map(clip),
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

export const readyForecastOf = (
  history: CleanHistory,
  model: Model,
): ReadyForecast => {
  const spread = spreadOf(history, model);
  return {
    status: 'ready',
    firstMonth: addMonths(history.start, history.values.length),
    generated: model.generated,
    fit: fitResultOf(history, model),
    outliers: history.outliers,
    baselines: history.baselines,
    liftPct: history.liftPct,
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
