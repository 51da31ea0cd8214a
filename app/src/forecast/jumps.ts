import { PERIOD } from './constants';

/** A change of more than this many ordinary changes is a jump. */
const JUMP_CHANGES = 4;

/** The largest change over `lag` months that is not a jump in this series. */
export const jumpLimitOf = (values: readonly number[], lag = 1): number => {
  let sum = 0;
  for (let month = lag; month < values.length; month++) {
    sum += Math.abs(values[month] - values[month - lag]);
  }
  return (JUMP_CHANGES * sum) / (values.length - lag);
};

/** An ordinary change stands. The larger a jump, the less of it is left. */
export const withoutJump = (change: number, limit: number): number =>
  Math.abs(change) > limit ? (limit * limit) / change : change;

const middleOfThree = (one: number, two: number, three: number) =>
  Math.max(Math.min(one, two), Math.min(Math.max(one, two), three));

/**
 * Two years or more of positive values, with their steps to a new level taken
 * out. A month's growth is a jump by what it exceeds the same month's growth in
 * the two nearest years. With only two years, the growth nearer 0 is the norm.
 */
export const withoutShifts = (values: readonly number[]): number[] => {
  const growths = values
    .slice(1)
    .map((value, before) => Math.log(value / values[before]));
  const limit = jumpLimitOf(growths, PERIOD);
  const count = growths.length;
  const levelled = [values[0]];
  let scale = 1;
  for (let month = 0; month < count; month++) {
    const yearsBack = month + PERIOD < count ? 1 : 2;
    const first = Math.max(month % PERIOD, month - yearsBack * PERIOD);
    const excess =
      growths[month] -
      middleOfThree(
        growths[first],
        growths[first + PERIOD] ?? growths[first],
        growths[first + 2 * PERIOD] ?? 0,
      );
    if (Math.abs(excess) > limit) {
      scale *= Math.exp(withoutJump(excess, limit) - excess);
    }
    levelled.push(scale * values[month + 1]);
  }
  return levelled;
};
