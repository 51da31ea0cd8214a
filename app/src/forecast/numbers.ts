import { ROUNDING } from './constants';

/** The mean of `values[from]` up to, but not including, `values[to]`. */
export const meanOf = (
  values: readonly number[],
  from = 0,
  to = values.length,
): number => {
  let sum = 0;
  for (let index = from; index < to; index++) {
    sum += values[index];
  }
  return sum / (to - from);
};

/** The median of the first `count` values, which are in order. */
export const middleOf = (sorted: ArrayLike<number>, count: number): number =>
  count % 2 === 1
    ? sorted[(count - 1) / 2]
    : (sorted[count / 2 - 1] + sorted[count / 2]) / 2;

export const medianOf = (values: readonly number[]): number =>
  middleOf(new Float64Array(values).sort(), values.length);

/** The largest difference between such values that is only rounding error. */
export const roundingErrorOf = (values: readonly number[]): number =>
  ROUNDING * meanOf(values);
