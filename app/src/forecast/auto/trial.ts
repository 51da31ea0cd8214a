import { inBatches, type Steps } from '@monthcast/domain';
import { PERIOD } from '../constants';
import type { CleanHistory } from '../model';
import { smooth, type Smoothing, startTrace } from '../techniques/holtWinters';
import { SMA_WINDOWS, smaTrace } from '../techniques/sma';
import type { Trace } from '../techniques/trace';
import type { AutoChoice } from './types';

const MAX_HELD_OUT = 6;
const ORIGINS = 12;
/** Older months say nothing about which family suits the series today. */
const TRAINING_MONTHS = 6 * PERIOD;
const CANDIDATES_PER_BATCH = 50;

/** Step 0.1 from the slider's minimum: from 0.1, a trend cannot hold still. */
const GRID = Array.from({ length: 10 }, (_, step) => (10 * step + 1) / 100);

// Low betas go first. They usually win, and a low score to beat cuts the
// scoring of the rest short.
const candidatesWith = (gammas: number[]): Smoothing[] =>
  GRID.flatMap(beta =>
    GRID.flatMap(alpha => gammas.map(gamma => ({ alpha, beta, gamma }))),
  );
const HOLT_CANDIDATES = candidatesWith([0]);
const SEASONAL_CANDIDATES = candidatesWith(GRID);

interface Trial {
  /** The training months, then the held-out ones. */
  values: readonly number[];
  /** All that a candidate ever sees. */
  training: readonly number[];
  firstOrigin: number;
}

/**
 * Sums the absolute errors of a forecast from each origin through to the last
 * held-out month, stopping at `ceiling`. The months on the way count too: the
 * held-out ones span half a year at most, which may be a season's quiet half.
 */
const totalError = (
  { values, training, firstOrigin }: Trial,
  { levels, trends, seasonals }: Trace,
  ceiling: number,
): number => {
  const end = values.length;
  const lastOrigin = training.length;
  const period = PERIOD;
  let total = 0;
  for (let origin = firstOrigin; origin <= lastOrigin; origin++) {
    const trend = trends[origin];
    const yearEnd = origin + period;
    let level = levels[origin];
    for (let month = origin; month < end; month++) {
      level += trend;
      const forecast =
        level + seasonals[month < yearEnd ? month : month - period];
      const error = forecast > 0 ? values[month] - forecast : values[month];
      total += error < 0 ? -error : error;
    }
    if (total >= ceiling) {
      return ceiling;
    }
  }
  return total;
};

/**
 * The standard start takes the first year's trend for season, and needs the
 * second year to unlearn it. A real forecast comes after that year, but a short
 * history's trial falls inside it. So where a season is on trial, both families
 * start from the same trend line, and differ only in having a season about it.
 */
const trendLineStart = (training: readonly number[], seasonal: boolean) => {
  const trace = startTrace(training, true);
  const { levels, trends, seasonals } = trace;
  const midYear = (PERIOD - 1) / 2;
  levels[PERIOD] += midYear * trends[PERIOD];
  for (let month = 0; month < PERIOD; month++) {
    const effect =
      seasonals[PERIOD + month] - (month - midYear) * trends[PERIOD];
    seasonals[PERIOD + month] = seasonal ? effect : 0;
  }
  return trace;
};

function* lowestSmoothingError(
  trial: Trial,
  trace: Trace,
  candidates: readonly Smoothing[],
): Steps<number> {
  const { training, firstOrigin } = trial;
  let lowest = Infinity;
  yield* inBatches(
    candidates.length,
    at => {
      smooth(training, trace, candidates[at], firstOrigin);
      lowest = totalError(trial, trace, lowest);
    },
    CANDIDATES_PER_BATCH,
  );
  return lowest;
}

const lowestSmaError = (trial: Trial): number =>
  SMA_WINDOWS.reduce(
    (lowest, window) =>
      totalError(
        trial,
        smaTrace(trial.training, window, trial.firstOrigin),
        lowest,
      ),
    Infinity,
  );

/** Holds out the newest months and finds each family's lowest MAE. */
export function* trialSteps(
  history: CleanHistory,
): Steps<Pick<AutoChoice, 'heldOutMonths' | 'heldOutMae'>> {
  const quarter = Math.floor(history.values.length / 4);
  const heldOutMonths = Math.max(1, Math.min(MAX_HELD_OUT, quarter));
  const values = history.values.slice(-(TRAINING_MONTHS + heldOutMonths));
  const training = values.slice(0, -heldOutMonths);
  const seasonAllowed = history.noSeasonReason === null;
  // Every family is tried from the same origins.
  const origins = Math.min(
    ORIGINS,
    training.length + 1 - (seasonAllowed ? PERIOD : 1),
  );
  const trial = {
    values,
    training,
    firstOrigin: training.length + 1 - origins,
  };
  const forecasts = origins * (heldOutMonths + (origins - 1) / 2);

  const sma = lowestSmaError(trial) / forecasts;
  yield;
  const holtStart = seasonAllowed
    ? trendLineStart(training, false)
    : startTrace(training, false);
  const holt =
    (yield* lowestSmoothingError(trial, holtStart, HOLT_CANDIDATES)) /
    forecasts;
  const seasonal = seasonAllowed
    ? (yield* lowestSmoothingError(
        trial,
        trendLineStart(training, true),
        SEASONAL_CANDIDATES,
      )) / forecasts
    : null;
  return { heldOutMonths, heldOutMae: { sma, holt, seasonal } };
}
