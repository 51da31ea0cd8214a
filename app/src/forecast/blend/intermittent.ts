import { LIMITS } from '@monthcast/domain';
import { PERIOD, ROUNDING } from '../constants';
import { meanOf } from '../numbers';
import type { Adjusted, Projection } from './smoothing';

const SLOW_ALPHAS = [0.1, 0.2];

/** A month under this share of the mean is as good as idle. */
const NEGLIGIBLE_SHARE = 0.05 + ROUNDING;

const smoothRate = (values: readonly number[], alpha: number) => {
  const fitted: number[] = [];
  let level = meanOf(values, 0, Math.min(PERIOD, values.length));
  let squares = 0;
  values.forEach(value => {
    const error = value - level;
    fitted.push(level);
    squares += error * error;
    level += alpha * error;
  });
  return { level, squares, fitted: fitted.slice(1) };
};

/** Last month was a far better guide to the next than a slow mean was. */
const comesInRuns = (values: readonly number[]) =>
  smoothRate(values, SLOW_ALPHAS[0]).squares >=
  (2 - ROUNDING) * smoothRate(values, 1).squares;

/** 1 for a month with a sale, and 0 for one with nothing or next to nothing. */
const salesOf = (values: readonly number[]): number[] => {
  const negligible = NEGLIGIBLE_SHARE * meanOf(values);
  return values.map(value => (value > negligible ? 1 : 0));
};

export const idleShareOf = (values: readonly number[]): number =>
  1 - meanOf(salesOf(values));

/**
 * Whether sales come scattered among idle months. A product that has died has as
 * many, but its amounts, or at least its months with a sale, come in one run.
 */
export const isScattered = (values: readonly number[]): boolean =>
  !comesInRuns(values) && !comesInRuns(salesOf(values));

/**
 * Slow smoothers of the rate of sale. Such items tend to go out of use, so a
 * rate that has fallen below its long-run mean falls by as much again each year.
 */
export const slowMembersOf = ({ values, unseen }: Adjusted): Projection[] =>
  SLOW_ALPHAS.map(alpha => {
    const { level } = smoothRate(values, alpha);
    const longRun = meanOf(values);
    // The level alone dips in every ordinary wait between two sales.
    const recent = Math.max(level, meanOf(values.slice(-PERIOD)));
    const fade = recent < longRun ? recent / longRun : 1;
    return {
      level,
      ahead: Array.from(
        { length: LIMITS.horizon },
        (_, step) => level * fade ** ((step + 1) / PERIOD),
      ),
      fitted: smoothRate(unseen, alpha).fitted,
    };
  });
