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

export const medianOf = (values: readonly number[]): number => {
  const sorted = new Float64Array(values).sort();
  const count = sorted.length;
  return count % 2 === 1
    ? sorted[(count - 1) / 2]
    : (sorted[count / 2 - 1] + sorted[count / 2]) / 2;
};

/** The median of three, without the cost of sorting. */
export const middleOf = (one: number, two: number, three: number): number => {
  const low = one < two ? one : two;
  const high = one < two ? two : one;
  return three < low ? low : three > high ? high : three;
};

/** The largest difference between such values that is only rounding error. */
export const roundingErrorOf = (values: readonly number[]): number =>
  ROUNDING * meanOf(values);
