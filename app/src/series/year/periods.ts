import type { Month } from '@monthcast/domain';
import { briefFormatOf } from '../../utils/formatColumn';
import { formatYear } from '../../utils/formatDate';
import type { NumberFormat } from '../../utils/formatNumber';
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

export const figuresInPeriods = (periods: readonly PeriodFigures[]): number[] =>
  periods
    .flatMap(({ total, lastYear, target }) => [
      total?.value ?? null,
      lastYear,
      target,
    ])
    .filter(value => value !== null);

/** One format for all of a table's figures. */
export const periodFormatOf = (
  periods: readonly PeriodFigures[],
): NumberFormat => briefFormatOf(figuresInPeriods(periods));

/** Last year and the target, where any of the periods has one. */
export const comparedColumnsOf = (
  periods: readonly PeriodFigures[],
  year: Month,
) =>
  [
    { heading: formatYear(yearBefore(year)), name: 'lastYear' as const },
    { heading: 'Target', name: 'target' as const },
  ].filter(({ name }) => periods.some(period => period[name] !== null));
