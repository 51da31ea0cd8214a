import { LIMITS, type Steps } from '@monthcast/domain';
import { MIN_ACTUALS, PERIOD } from '../constants';
import { middleOf } from '../numbers';
import { easeDecline } from './members';
import { outlookOf } from './outlook';
import type { Adjusted, Projection } from './smoothing';

/**
 * The projection from under two years of months, or as few since a level shift.
 * Its fitted values cover the last year.
 */
export function* youngSteps(
  { values, unseen }: Adjusted,
  typed: number,
): Steps<Projection> {
  const count = values.length;
  const fitted: number[] = [];
  const first = middleOf(count - PERIOD, MIN_ACTUALS, count - 1);
  for (let origin = first; origin < unseen.length; origin++) {
    const before = outlookOf(
      unseen.slice(Math.max(0, origin - 2 * PERIOD), origin),
      typed,
    );
    fitted.push(before.level + before.drift);
  }
  yield;
  const { level, drift, damping } = outlookOf(values, typed);
  const ahead = [level + drift];
  for (let step = 1; step < LIMITS.horizon; step++) {
    ahead.push(ahead[step - 1] + drift * damping ** step);
  }
  const projection = { level, ahead, fitted };
  return damping < 1 ? easeDecline(projection) : projection;
}
