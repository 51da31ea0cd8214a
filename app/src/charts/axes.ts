import { monthToIndex, yearOf, type Month } from '@monthcast/domain';
import { formatShortMonthName } from '../utils/formatDate';
import { formatCompact } from '../utils/formatNumber';

const ROUND_STEPS = [1, 1.5, 2, 2.5, 5, 10];
const INTERVALS = 4;
const AS_GOOD_AS_ZERO = 1e-9;

/** Round values that enclose `low` to `high`, and go below zero only with them. */
export const valueTicks = (low: number, high: number) => {
  // A flat line gets room around it, rather than an axis of rounding error.
  const size = Math.max(high, -low);
  const flat = high - low <= size / 1000;
  const margin = size < AS_GOOD_AS_ZERO ? 1 : flat ? size / 10 : 0;
  const from = low < 0 ? low - margin : Math.max(0, low - margin);
  const to = high + margin;
  const rough = (to - from) / INTERVALS;
  const power = 10 ** Math.floor(Math.log10(rough));
  const step =
    power * (ROUND_STEPS.find(round => round * power >= rough) ?? 10);
  const first = Math.floor(from / step);
  const count = Math.ceil(to / step - 1e-9) - first + 1;
  return Array.from({ length: count }, (_, at) => {
    const value = (first + at) * step;
    return { value, label: formatCompact(value, 6) };
  });
};

export interface MonthTick {
  at: number;
  label: string;
}

const MONTH_STEPS = [1, 2, 3, 4, 6, 12, 24, 60, 120, 240, 600];

/** From this many months on, years alone are enough to read the axis by. */
const MONTHS_FOR_YEARS = 30;

/** At most `most` labels: all of them years, or all months with their year. */
export const monthTicks = (
  months: readonly Month[],
  most: number,
): MonthTick[] => {
  const least = months.length >= MONTHS_FOR_YEARS ? 12 : 1;
  const step =
    MONTH_STEPS.find(size => size >= least && months.length / size <= most) ??
    months.length;
  return months.flatMap((month, at) => {
    const year = String(yearOf(month));
    const label =
      step >= 12 ? year : `${formatShortMonthName(month)} ’${year.slice(2)}`;
    return monthToIndex(month) % step === 0 ? { at, label } : [];
  });
};
