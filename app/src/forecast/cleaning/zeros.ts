import { PERIOD } from '../constants';
import { YEAR_OFFSETS } from './baseline';

/** The actuals, less the tagged ones. */
type Untagged = readonly (number | null)[];

const NEIGHBOURS_AND_OTHER_YEARS = [-1, 1, ...YEAR_OFFSETS];
const AROUND = [-2, -1, 1, 2];

/** A zero that lasts two months, or returns in another year, is no outlier. */
export const loneZerosOf = (actuals: Untagged): number[] => {
  const months: number[] = [];
  actuals.forEach((actual, month) => {
    if (
      actual === 0 &&
      NEIGHBOURS_AND_OTHER_YEARS.every(offset => actuals[month + offset] !== 0)
    ) {
      months.push(month);
    }
  });
  return months;
};

const mostlyZero = (actuals: Untagged, month: number, offsets: number[]) => {
  const others = offsets.map(offset => actuals[month + offset] ?? null);
  const zeros = others.filter(other => other === 0).length;
  return 2 * zeros > others.filter(other => other !== null).length;
};

/** Whether both sales and zeros keep to their months from year to year. */
export const hasIdleSeason = (actuals: Untagged): boolean => {
  // Pairs of months a year apart, counted by how many of the two are zeros.
  const pairs = [0, 0, 0];
  for (let month = PERIOD; month < actuals.length; month++) {
    const now = actuals[month];
    const then = actuals[month - PERIOD];
    if (now !== null && then !== null) {
      pairs[Number(now === 0) + Number(then === 0)]++;
    }
  }
  return Math.min(pairs[0], pairs[2]) > 2 * pairs[1];
};

/**
 * Whether a tagged month would have sold nothing without its event. Among
 * scattered zeros a tagged sale is measured against the other sales.
 */
export const wouldBeIdle = (
  actuals: Untagged,
  month: number,
  { idleSeason, sold }: { idleSeason: boolean; sold: boolean },
): boolean =>
  idleSeason
    ? mostlyZero(actuals, month, YEAR_OFFSETS)
    : !sold && mostlyZero(actuals, month, AROUND);
