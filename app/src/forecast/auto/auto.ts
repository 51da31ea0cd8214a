import { PERIOD } from '../constants';
import type { CleanHistory, Model } from '../model';
import { roundingErrorOf } from '../numbers';
import {
  fitHoltWinters,
  forecastFrom,
  smooth,
  startTrace,
} from '../techniques/holtWinters';
import { fitSma, movingAverageAt } from '../techniques/sma';
import type { Steps } from '../types';
import { chooseFamily } from './choice';

const WINDOWS = [2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];
const STEPS = Array.from({ length: 10 }, (_, step) => (10 * step + 1) / 100);
const gridOf = (gammas: number[]) =>
  STEPS.flatMap(alpha =>
    STEPS.flatMap(beta => gammas.map(gamma => ({ alpha, beta, gamma }))),
  );
const HOLT_GRID = gridOf([0]);
const SEASONAL_GRID = gridOf(STEPS);

interface Trial {
  origin: number;
  ahead: number;
}

function* search<Candidate>(
  values: readonly number[],
  trials: Trial[],
  candidates: Candidate[],
  forecaster: (candidate: Candidate) => (trial: Trial) => number,
): Steps<{ candidate: Candidate; mae: number }> {
  const tolerance = roundingErrorOf(values);
  let best = { candidate: candidates[0], mae: Infinity };
  for (const candidate of candidates) {
    const forecast = forecaster(candidate);
    let sum = 0;
    for (const trial of trials) {
      const actual = values[trial.origin + trial.ahead - 1];
      sum += Math.abs(actual - Math.max(0, forecast(trial)));
    }
    if (sum / trials.length < best.mae - tolerance) {
      best = { candidate, mae: sum / trials.length };
    }
    yield;
  }
  return best;
}

const searchSma = (values: readonly number[], trials: Trial[]) =>
  search(
    values,
    trials,
    WINDOWS,
    window => trial => movingAverageAt(values, trial.origin, window),
  );

const searchSmoothing = (
  values: readonly number[],
  trials: Trial[],
  training: readonly number[],
  seasonal: boolean,
) => {
  const trace = startTrace(training, seasonal);
  return search(
    values,
    trials,
    seasonal ? SEASONAL_GRID : HOLT_GRID,
    smoothing => {
      smooth(training, trace, smoothing);
      return trial => forecastFrom(trace, trial.origin, trial.ahead);
    },
  );
};

/** Picks a family on the held-out months, then refits it on all the data. */
export function* autoSteps(history: CleanHistory): Steps<Model> {
  const { values } = history;
  const count = values.length;
  const heldOutMonths = Math.max(1, Math.min(6, Math.floor(count / 4)));
  const training = values.slice(0, count - heldOutMonths);
  const allowed = history.seasonBar === null;
  const heldOut: Trial[] = [];
  const first = Math.max(allowed ? PERIOD : 1, training.length - 11);
  for (let origin = first; origin <= training.length; origin++) {
    for (let month = training.length; month < count; month++) {
      heldOut.push({ origin, ahead: month - origin + 1 });
    }
  }
  const heldOutMae = {
    sma: (yield* searchSma(values, heldOut)).mae,
    holt: (yield* searchSmoothing(values, heldOut, training, false)).mae,
    seasonal: allowed
      ? (yield* searchSmoothing(values, heldOut, training, true)).mae
      : null,
  };
  const choice = {
    heldOutMonths,
    heldOutMae,
    ...chooseFamily(heldOutMae, history),
  };
  const seasonal = choice.family === 'seasonal';
  const trials: Trial[] = [];
  for (const ahead of [1, 3, 6]) {
    for (
      let origin = seasonal ? PERIOD : 1;
      origin + ahead <= count;
      origin++
    ) {
      trials.push({ origin, ahead });
    }
  }
  if (choice.family === 'sma') {
    const { candidate } = yield* searchSma(values, trials);
    return { ...fitSma(values, candidate), choice };
  }
  const { candidate } = yield* searchSmoothing(
    values,
    trials,
    values,
    seasonal,
  );
  return { ...fitHoltWinters(values, seasonal, candidate), choice };
}
