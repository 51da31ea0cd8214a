import { LIMITS } from '@monthcast/domain';
import type { PlanRow } from '../../forecast';
import { monthsOfStretch, type Stretch } from '../../series/stretch';
import type { MonthValue } from '../../types/records';
import { countOf, roundEstimate } from '../../utils/formatNumber';

const overrideFor = (row: PlanRow, stretch: Stretch): number | null => {
  switch (stretch.mode) {
    case 'percent':
      return Math.min(
        LIMITS.value,
        roundEstimate(row.final * (1 + stretch.percent / 100)),
      );
    case 'value':
      return stretch.value;
    case 'clear':
      return null;
  }
};

/** A percentage applies to the final values, so it adds to uplifts and overrides. */
export const overridesOf = (
  rows: readonly PlanRow[],
  stretch: Stretch,
): MonthValue[] => {
  const months = monthsOfStretch(stretch);
  return rows
    .filter(({ month }) => months.includes(month))
    .filter(row => overrideFor(row, stretch) !== row.override)
    .map(row => ({ month: row.month, value: overrideFor(row, stretch) }));
};

/** What a stretch did, given how many months it changed. */
export const outcomeOf = ({ mode }: Stretch, count: number): string => {
  if (mode === 'clear') {
    return count === 0
      ? 'There were no overrides to clear'
      : `${countOf(count, 'override')} cleared`;
  }
  return count === 0
    ? 'Nothing changed'
    : `${countOf(count, 'month')} adjusted`;
};
