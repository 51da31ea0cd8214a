import { movementOf } from '../changes';
import { PERIOD } from '../constants';
import { middleOf } from '../numbers';
import { levelShiftOf } from './levelShift';

/** A change of more than this many ordinary changes is a jump. */
const JUMP_CHANGES = 4;

/** The largest change over `lag` months that is not a jump in this series. */
export const jumpLimitOf = (values: readonly number[], lag = 1): number =>
  (JUMP_CHANGES * movementOf(values, lag)) / (values.length - lag);

/** An ordinary change stands. The larger a jump, the less of it is left. */
export const withoutJump = (change: number, limit: number): number =>
  Math.abs(change) > limit ? (limit * limit) / change : change;

/** The values that a line is drawn through, since a step is not a slope. */
export const withoutJumps = (values: readonly number[]): number[] => {
  const limit = jumpLimitOf(values);
  const path = [values[0]];
  for (let month = 1; month < values.length; month++) {
    const change = values[month] - values[month - 1];
    path.push(path[month - 1] + withoutJump(change, limit));
  }
  return path;
};

/**
 * Two years or more of positive values, with their steps to a new level taken
 * out. A month's growth is a jump by what it exceeds the same month's growth in
 * the two nearest years. With only two years, the growth nearer 0 is the norm.
 * A clear level shift is taken out whole, and a doubtful one in part.
 */
export const withoutShifts = (values: readonly number[]): number[] => {
  const growths = values
    .slice(1)
    .map((value, before) => Math.log(value / values[before]));
  const limit = jumpLimitOf(growths, PERIOD);
  const shift = levelShiftOf(values);
  const count = growths.length;
  const levelled = [values[0]];
  let scale = 1;
  for (let month = 0; month < count; month++) {
    const yearsBack = month + PERIOD < count ? 1 : 2;
    const first = Math.max(month % PERIOD, month - yearsBack * PERIOD);
    const certain = month + 1 === shift;
    const excess =
      growths[month] -
      middleOf(
        growths[first],
        growths[first + PERIOD] ?? (certain ? 0 : growths[first]),
        growths[first + 2 * PERIOD] ?? 0,
      );
    if (certain || Math.abs(excess) > limit) {
      scale *= Math.exp((certain ? 0 : withoutJump(excess, limit)) - excess);
    }
    levelled.push(scale * values[month + 1]);
  }
  return levelled;
};
