import { PERIOD, ROUNDING } from '../constants';

/** A new level counts once it has lasted this many months. */
export const LASTING_MONTHS = 3;

/** The two levels must be this many ordinary monthly changes apart. */
const CLEAR_GAP = 6 + ROUNDING;

/** The distance between two sets of months; 0 or less if they overlap. */
export const gapBetween = (
  ones: readonly number[],
  others: readonly number[],
) =>
  Math.max(
    Math.min(...others) - Math.max(...ones),
    Math.min(...ones) - Math.max(...others),
  );

/**
 * The first month of the latest level shift, or 0 if there is none. In a level
 * shift, every month of the following year lies clear of every month of the
 * year before. A season fails that test, since it comes back within the year.
 */
export const levelShiftOf = (values: readonly number[]): number => {
  const count = values.length;
  const travelled = [0];
  for (let month = 1; month < count; month++) {
    const change = values[month] - values[month - 1];
    travelled.push(travelled[month - 1] + (change < 0 ? -change : change));
  }
  for (let month = count - 2; month >= LASTING_MONTHS; month--) {
    const from = month > PERIOD ? month - PERIOD : 0;
    const to = month + PERIOD < count ? month + PERIOD : count;
    const step = travelled[month] - travelled[month - 1];
    const others = travelled[to - 1] - travelled[from] - step;
    const rounding = ROUNDING * (values[month] + step);
    const needed = (CLEAR_GAP * others) / (to - from - 2) + rounding;
    if (
      step > needed &&
      // An amount that is otherwise fixed needs only a second month.
      (count - month >= LASTING_MONTHS || others <= rounding) &&
      gapBetween(values.slice(from, month), values.slice(month, to)) > needed
    ) {
      return month;
    }
  }
  return 0;
};
