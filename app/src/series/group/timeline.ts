import { indexToMonth, monthToIndex, type Month } from '@monthcast/domain';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { compact, memoize } from 'es-toolkit';
import {
  groupRangeOf,
  memberValueAt,
  type GroupMonth,
  type GroupSum,
} from '../../forecast';
import type { MonthFigure, Timeline } from '../year/timeline';
import type { GroupTotal, Part } from './total';
import type { Group } from './tree';

/** Undefined for a month in which no member has a figure. */
const monthIn = (
  sum: GroupSum | null,
  month: Month,
): GroupMonth | undefined => {
  const found = sum?.months[monthToIndex(month) - sum.first];
  return found && found.actualCount + found.expectedCount > 0
    ? found
    : undefined;
};

/** A group that holds no series stands at `thisMonth`. */
export const groupTimelineOf = (
  group: Group,
  { sum, totalRule, hasForecast }: GroupTotal,
  targets: ReadonlyMap<Month, number>,
  thisMonth: Month,
): Timeline => {
  const rangeOfMonths = (months: readonly Month[]) =>
    sum && groupRangeOf(sum, compact(months.map(month => monthIn(sum, month))));

  const figureAt = memoize((month: Month): MonthFigure | undefined => {
    const found = monthIn(sum, month);
    const expected = hasForecast ? 'forecast' : 'plan';
    return (
      found && {
        month,
        value: found.value,
        source: found.expectedCount > 0 ? expected : 'actual',
        range: rangeOfMonths([month]),
        ...(found.actualCount > 0 &&
          found.expectedCount > 0 && { actualPart: found.actualPart }),
        ...(found.unknownCount > 0 && { incomplete: true }),
      }
    );
  });

  return {
    totalRule: group.totalRule ?? totalRule,
    signed: sum?.signed ?? false,
    firstMonth: sum ? indexToMonth(sum.first) : thisMonth,
    nextMonth: sum ? indexToMonth(sum.next) : thisMonth,
    figureAt,
    targetAt: month => targets.get(month) ?? null,
    rangeOfSum: figures => rangeOfMonths(figures.map(({ month }) => month)),
  };
};

/** A series as its group adds it: under the group's rule, and with no range. */
export const partTimelineOf = (
  { member }: Part,
  group: Timeline,
): Timeline => ({
  ...group,
  figureAt: month => {
    const index = monthToIndex(month);
    const value = memberValueAt(member, index);
    return typeof value === 'number'
      ? {
          month,
          value,
          source: index < member.next ? 'actual' : 'forecast',
          range: null,
        }
      : undefined;
  },
  rangeOfSum: () => null,
});

/** For a sparkline. */
export const pastValuesOf = weakMapMemoize(({ sum }: GroupTotal): number[] =>
  sum
    ? sum.months.slice(0, sum.next - sum.first).map(({ value }) => value)
    : [],
);
