import { addMonths, type Month } from '@monthcast/domain';
import { MIN_ACTUALS, PERIOD, ROUNDING } from '../constants';
import type { CleanHistory, Model } from '../model';
import { meanOf } from '../numbers';
import { withoutPattern } from '../pattern/apply';
import {
  type Miss,
  RECENT_MONTHS,
  recentMissesOf,
  rootMiss,
  withoutEvents,
} from './misses';

/** A miss's weight, relative to the miss of the month after it. */
const RECENCY = 0.95;

/** Outliers will come again, but none counts for more than this many misses. */
const OUTLIER_MISSES = 5;

/** A month is quiet when it is forecast at clearly under a fifth of the mean. */
const QUIET_SHARE = 0.2 - ROUNDING;

/** Quiet months are given at most this many times the others' miss. */
const MAX_QUIET_FACTOR = 4;

/** The measures that a range's width is worked out from, on the scale of square roots. */
export interface Evidence {
  /** The typical one-month-ahead miss, outside the quiet months. */
  miss: number;
  /** A forecast below this, in the series' own unit, is of a quiet month. */
  quietBelow: number;
  /** The quiet months' typical miss, as a multiple of `miss`. */
  quietFactor: number;
  /** The mean of the last twelve months. */
  level: number;
  /** How far the forecast's first year lies from that. */
  move: number;
  /** How far its second year lies from its first. */
  trend: number;
  /** How far year-on-year changes have strayed from that trend, and lasted. */
  wander: number;
}

const typicalSizeOf = (newestFirst: readonly number[]): number => {
  let sum = 0;
  let weights = 0;
  for (let age = newestFirst.length - 1; age >= 0; age--) {
    sum = sum * RECENCY + Math.abs(newestFirst[age]);
    weights = weights * RECENCY + 1;
  }
  return sum / weights;
};

/**
 * An idle season is measured apart. Pooled, its sure zeros would narrow the
 * busy months' range, and the busy months would give it a range of its own.
 */
const typicalMissesOf = (history: CleanHistory, model: Model) => {
  const typedAt = withoutEvents(history);
  const typicalOf = (some: readonly Miss[]) => {
    const limit = OUTLIER_MISSES * typicalSizeOf(some.map(({ size }) => size));
    return typicalSizeOf(
      some.map(({ month, forecast }) =>
        Math.min(limit, Math.abs(rootMiss(typedAt(month), forecast))),
      ),
    );
  };
  const misses = recentMissesOf(history, model);
  const quietBelow = QUIET_SHARE * meanOf(history.values.slice(-RECENT_MONTHS));
  const quiet = misses.filter(({ forecast }) => forecast < quietBelow);
  const busy = misses.filter(({ forecast }) => forecast >= quietBelow);
  if (quiet.length < MIN_ACTUALS || busy.length === 0) {
    return { miss: typicalOf(misses), quietBelow: 0, quietFactor: 1 };
  }
  const quietMiss = typicalOf(quiet);
  const miss = Math.max(typicalOf(busy), quietMiss / MAX_QUIET_FACTOR);
  return { miss, quietBelow, quietFactor: miss > 0 ? quietMiss / miss : 1 };
};

/** A history under two years is compared across half of its length. */
const wanderOf = (newestFirst: readonly number[], trend: number): number => {
  const lag = Math.min(PERIOD, Math.floor(newestFirst.length / 2));
  const strays = newestFirst
    .slice(lag)
    .map((earlier, age) => newestFirst[age] - earlier - (trend * lag) / PERIOD);
  const stray = typicalSizeOf(strays);
  const jitter = typicalSizeOf(
    strays.slice(1).map((earlier, age) => strays[age] - earlier),
  );
  return stray > 0 ? stray / (1 + (jitter / stray) ** 2) : 0;
};

export const evidenceOf = (history: CleanHistory, model: Model): Evidence => {
  // In a history under two years, a yearly pattern would pass for wandering.
  const rootsOf = (start: Month, values: readonly number[]) =>
    withoutPattern({ ...history, start, values })
      .values.slice(-RECENT_MONTHS)
      .map(Math.sqrt);
  const next = addMonths(history.start, history.values.length);
  const past = rootsOf(history.start, history.values).reverse();
  const ahead = rootsOf(next, model.generated);
  const level = meanOf(past.slice(0, PERIOD));
  const firstYear = meanOf(ahead, 0, PERIOD);
  const trend = meanOf(ahead, PERIOD) - firstYear;
  return {
    ...typicalMissesOf(history, model),
    level,
    move: firstYear - level,
    trend,
    wander: wanderOf(past, trend),
  };
};
