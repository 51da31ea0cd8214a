import { medianOf } from './numbers';

/** Each month less the one before it. */
export const changesOf = (values: readonly number[]): number[] =>
  values.slice(1).map((value, before) => value - values[before]);

/** The median size of a monthly change. */
export const usualChangeOf = (values: readonly number[]): number =>
  medianOf(changesOf(values).map(Math.abs));

/** The summed sizes of all changes over `lag` months. */
export const movementOf = (values: readonly number[], lag = 1): number => {
  let sum = 0;
  for (let month = lag; month < values.length; month++) {
    const change = values[month] - values[month - lag];
    sum += change < 0 ? -change : change;
  }
  return sum;
};
