import { monthToIndex, yearOf, type Month } from '@monthcast/domain';
import { formatShortMonthName } from '../../utils/formatDate';
import { formatCompact } from '../../utils/formatNumber';

const ROUND_STEPS = [1, 2, 2.5, 5, 10];
const INTERVALS = 4;
const AS_GOOD_AS_ZERO = 1e-9;

/** Round values that enclose `low` to `high`, and never go below zero. */
export const valueTicks = (low: number, high: number) => {
  // A flat line gets room around it, rather than an axis of rounding error.
  const flat = high - low <= high / 1000;
  const margin = high < AS_GOOD_AS_ZERO ? 1 : flat ? high / 10 : 0;
  const from = Math.max(0, low - margin);
  const to = high + margin;
  const rough = (to - from) / INTERVALS;
  const power = 10 ** Math.floor(Math.log10(rough));
  const step = power * (ROUND_STEPS.find(size => size * power >= rough) ?? 10);
  const first = Math.floor(from / step);
  const count = Math.ceil(to / step - 1e-9) - first + 1;
  return Array.from({ length: count }, (_, at) => {
    const value = (first + at) * step;
    return { value, label: formatCompact(value, 6) };
  });
};

const MONTH_STEPS = [1, 2, 3, 4, 6, 12, 24, 60, 120, 240, 600];

/** At most `most` labels. January is labelled with its year. */
export const monthTicks = (months: readonly Month[], most: number) => {
  const step =
    MONTH_STEPS.find(size => months.length / size <= most) ?? months.length;
  return months.flatMap((month, at) => {
    const index = monthToIndex(month);
    if (index % step !== 0) {
      return [];
    }
    const label =
      index % 12 === 0 ? String(yearOf(month)) : formatShortMonthName(month);
    return [{ at, label }];
  });
};
