import { addMonths, monthsBetween, type Month } from '@monthcast/domain';
import type { MonthlyValues } from './types';

/** From the first value to the last; null when there is none. */
export const trimmed = ({
  start,
  values,
}: MonthlyValues): MonthlyValues | null => {
  const from = values.findIndex(value => value !== null);
  let to = values.length;
  while (to > 0 && values[to - 1] === null) {
    to--;
  }
  return from < 0
    ? null
    : { start: addMonths(start, from), values: values.slice(from, to) };
};

/** Whether it is worth offering to include the current month. */
export const hasUnfinishedMonths = (
  { start, values }: MonthlyValues,
  currentMonth: Month,
): boolean => values.length > monthsBetween(start, currentMonth);

/**
 * The values to store, or null if none is left. Half a month's sales would
 * look like a slump, and later months are plans, so both stay out unless the
 * user asks for them.
 */
export const valuesToImport = (
  { start, values }: MonthlyValues,
  currentMonth: Month,
  includeUnfinished = false,
): MonthlyValues | null => {
  const finished = Math.max(0, monthsBetween(start, currentMonth));
  return trimmed({
    start,
    values: includeUnfinished ? values : values.slice(0, finished),
  });
};
