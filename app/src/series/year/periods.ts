import type { Month } from '@monthcast/domain';
import { targetOf } from './targets';
import type { Timeline } from './timeline';
import { monthsIn, totalOf, yearBefore, type Total } from './totals';

/** A month or a quarter, beside what it compares with over the same months. */
export interface PeriodFigures {
  months: Month[];
  total: Total | null;
  /** Null unless last year has each of the months that count. */
  lastYear: number | null;
  /** Null unless each of the months that count has one. */
  target: number | null;
}

export const periodFiguresOf = (
  timeline: Timeline,
  months: Month[],
): PeriodFigures => {
  const total = totalOf(timeline, months);
  const counted = (total ? monthsIn(total) : months).slice(
    timeline.totalRule === 'last' ? -1 : 0,
  );
  const lastYear = totalOf(timeline, counted.map(yearBefore));
  const target = targetOf(timeline, counted);
  return {
    months,
    total,
    lastYear:
      lastYear?.figures.length === counted.length ? lastYear.value : null,
    target: target?.months.length === counted.length ? target.value : null,
  };
};
