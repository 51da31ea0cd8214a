import { type Month, monthToIndex } from '@monthcast/domain';
import { PERIOD } from '../constants';
import type { CleanHistory, Model } from '../model';
import { meanOf } from '../numbers';
import { withoutSeason } from '../withoutSeason';
import type { Factors } from './types';

/** The plain mean's weight, which decides only where every month is idle. */
const MEAN_WEIGHT = 0.01;

/** One factor for each of `count` months from `start`. */
export const factorsFrom = (
  start: Month,
  count: number,
  factors: Factors,
): number[] => {
  const first = monthToIndex(start);
  return Array.from(
    { length: count },
    (_, at) => factors[(first + at) % PERIOD],
  );
};

/** The level that, times the factors, lies nearest to the values. */
export const levelOf = (
  values: readonly number[],
  factors: readonly number[],
): number => {
  let products = 0;
  let squares = 0;
  for (let month = 0; month < values.length; month++) {
    products += factors[month] * values[month];
    squares += factors[month] * factors[month];
  }
  const missing = Math.max(0, MEAN_WEIGHT - squares);
  return (products + missing * meanOf(values)) / (squares + missing);
};

/** The history that a technique is given: divided by its pattern, if any. */
export const withoutPattern = (history: CleanHistory): CleanHistory => {
  const { start, values } = history;
  if (history.factors === null) {
    return history;
  }
  const factors = factorsFrom(start, values.length, history.factors);
  const levelAt = (month: number) => {
    const span = [Math.max(0, month - PERIOD / 2), month + PERIOD / 2 + 1];
    return levelOf(values.slice(...span), factors.slice(...span));
  };
  return { ...history, values: withoutSeason(values, factors, levelAt) };
};

/** Multiplies the history's pattern, if any, back into a technique's model. */
export const withPattern = (history: CleanHistory, model: Model): Model => {
  const { start, values, selfMade } = history;
  const { generated, fitted, level } = model;
  if (history.factors === null) {
    return model;
  }
  const count = values.length;
  const factors = factorsFrom(start, count + generated.length, history.factors);
  return {
    ...model,
    generated: generated.map((value, step) => value * factors[count + step]),
    // No month may help to forecast itself, or the errors would flatter it.
    fitted: fitted.map((value, at) => {
      const age = fitted.length - at;
      const own = selfMade[selfMade.length - age] ?? 0;
      return (value * factors[count - age]) / Math.exp(own);
    }),
    season: factors.slice(count, count + PERIOD).map(one => level * (one - 1)),
  };
};
