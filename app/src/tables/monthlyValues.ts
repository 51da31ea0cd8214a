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

export const withoutMonths = (
  { start, values }: MonthlyValues,
  months: readonly Month[],
): MonthlyValues | null => {
  const places = months.map(month => monthsBetween(start, month));
  return trimmed({
    start,
    values: values.map((value, at) => (places.includes(at) ? null : value)),
  });
};
