import { clamp, sumBy } from 'es-toolkit';
import type { Range } from '../types';
import type { GroupMonth, GroupSum } from './types';

/** With more than this share of it unmeasured, a range would mislead. */
const MOST_UNRANGED = 0.2;

/**
 * The 80% range of the sum of some of a group's months. Null if none of them has
 * one, or too much of them comes from members that have none.
 */
export const groupRangeOf = (
  { together, signed }: GroupSum,
  months: readonly GroupMonth[],
): Range | null => {
  const total = (field: Exclude<keyof GroupMonth, 'hasWidth'>) =>
    sumBy(months, month => month[field]);
  if (
    !months.some(({ hasWidth }) => hasWidth) ||
    total('unrangedSize') > MOST_UNRANGED * total('expectedSize')
  ) {
    return null;
  }
  const half = Math.hypot(
    together.noise * Math.hypot(...months.map(month => month.noise)),
    together.lasting * total('lasting'),
  );
  const value = total('value');
  const middle =
    value + clamp(together.lasting ** 2 * total('skew'), -half, half);
  const low = Math.min(value, middle - half);
  return {
    low: signed ? low : Math.max(0, low),
    high: Math.max(value, middle + half),
  };
};
