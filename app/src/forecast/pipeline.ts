import { addMonths, type ForecastSettings } from '@monthcast/domain';
import { autoSteps } from './auto/auto';
import { cleanSteps } from './cleaning/clean';
import { fitResultOf } from './fit';
import { historyOf } from './history';
import type { CleanHistory, Model } from './model';
import { fitHoltWinters } from './techniques/holtWinters';
import { fitSma } from './techniques/sma';
import type { Forecast, ForecastRequest, Steps } from './types';

function* techniqueSteps(
  history: CleanHistory,
  settings: ForecastSettings,
): Steps<Model> {
  const { values, seasonBar } = history;
  switch (settings.technique) {
    case 'sma':
      return fitSma(values, settings.smaWindow);
    case 'hw':
      return fitHoltWinters(values, seasonBar === null, settings);
    case 'blend':
    case 'auto':
      return yield* autoSteps(history);
  }
}

const clipped = (values: number[]) => values.map(value => Math.max(0, value));

/** Cleans the history and fits its technique; null with too few actuals. */
export function* modelSteps(
  request: ForecastRequest,
): Steps<{ history: CleanHistory; model: Model } | null> {
  const typed = historyOf(request);
  if (typed === null) {
    return null;
  }
  const history = yield* cleanSteps(typed, request);
  yield;
  const model = yield* techniqueSteps(history, request.settings);
  yield;
  return {
    history,
    model: {
      ...model,
      generated: clipped(model.generated),
      fitted: clipped(model.fitted),
    },
  };
}

export function* forecastSteps(request: ForecastRequest): Steps<Forecast> {
  const modelled = yield* modelSteps(request);
  if (modelled === null) {
    return { status: 'tooFewMonths' };
  }
  const { history, model } = modelled;
  return {
    status: 'ready',
    firstMonth: addMonths(history.start, history.values.length),
    generated: model.generated,
    fit: fitResultOf(history, model),
    outliers: history.outliers,
    baselines: history.baselines,
    liftPct: history.liftPct,
    spread: null,
  };
}
