import { LIMITS, type Steps } from '@monthcast/domain';
import { MONTH_WEIGHT } from './recency';

const ALPHAS = [0.05, 0.12, 0.22, 0.35, 0.5, 0.7, 0.95];
const BETAS = [0.03, 0.2];

/** What is left of a trend after a month. */
const DAMPING = 0.97;

/** A smoother's weight falls with this power of its error. */
const SHARPNESS = 30;

interface Smoother {
  alpha: number;
  beta: number;
  /** Its weight before any error is seen. */
  prior: number;
}

/** The prior favours low alpha and beta, so high ones need a lower error. */
const smootherOf = (alpha: number, beta: number): Smoother => ({
  alpha,
  beta,
  prior: Math.exp(-6 * alpha - 10 * beta),
});

export const LEVEL_SMOOTHERS = ALPHAS.map(alpha => smootherOf(alpha, 0));

export const TREND_SMOOTHERS = ALPHAS.flatMap(alpha =>
  BETAS.map(beta => smootherOf(alpha, beta)),
);

/** What one of Blend's models makes of the history without its season. */
export interface Projection {
  level: number;
  /** The next `LIMITS.horizon` months. */
  ahead: number[];
  /** Each month's forecast from the month before. The first month has none. */
  fitted: number[];
}

/** A history without its season, in the two forms that `Season` describes. */
export interface Adjusted {
  values: readonly number[];
  /** Empty when no fitted values are wanted. */
  unseen: readonly number[];
}

/**
 * Damped-trend smoothing with a fixed drift, which adds `weight` times each
 * one-month-ahead forecast to `fitted`. The level starts as a running mean, so
 * that a slow smoother is not tied to the first month.
 */
const smooth = (
  values: readonly number[],
  { alpha, beta }: Smoother,
  drift: number,
  fitted: number[],
  weight: number,
) => {
  const count = values.length;
  const trendGain = alpha * beta;
  // Hermes reads a local much faster than a module's constant.
  const damping = DAMPING;
  const monthWeight = MONTH_WEIGHT;
  let level = values[0];
  let trend = 0;
  let loss = 0;
  for (let month = 1; month < count; month++) {
    trend *= damping;
    level += trend + drift;
    if (weight > 0) {
      fitted[month - 1] += weight * level;
    }
    const error = values[month] - level;
    const startGain = 1 / (month + 1);
    loss = loss * monthWeight + (error < 0 ? -error : error);
    level += (alpha > startGain ? alpha : startGain) * error;
    trend += trendGain * error;
  }
  return { level, trend, loss };
};

/**
 * The mean of the smoothers, weighted by their recent one-month-ahead errors.
 * Picking the best one would let a little noise swing the whole forecast.
 */
export function* smoothingSteps(
  { values, unseen }: Adjusted,
  smoothers: readonly Smoother[],
  drift: number,
): Steps<Projection> {
  const fitted = unseen.slice(1).fill(0);
  const ends: ReturnType<typeof smooth>[] = [];
  for (const smoother of smoothers) {
    ends.push(smooth(values, smoother, drift, fitted, 0));
    yield;
  }
  const least = Math.min(...ends.map(end => end.loss));
  const weights = ends.map(
    ({ loss }, index) =>
      smoothers[index].prior * (loss > least ? (least / loss) ** SHARPNESS : 1),
  );
  const total = weights.reduce((sum, weight) => sum + weight);
  let level = 0;
  let trend = 0;
  for (let index = 0; index < smoothers.length; index++) {
    const weight = weights[index] / total;
    level += weight * ends[index].level;
    trend += weight * ends[index].trend;
    smooth(unseen, smoothers[index], drift, fitted, weight);
    yield;
  }
  const ahead: number[] = [];
  for (let value = level; ahead.length < LIMITS.horizon; ahead.push(value)) {
    trend *= DAMPING;
    value += trend + drift;
  }
  return { level, ahead, fitted };
}
