import { addMonths, type Month, type TotalRule } from '@monthcast/domain';
import { mean, sum } from 'es-toolkit';
import type { Range } from '../../forecast';
import type { MonthFigure, Timeline } from './timeline';

/** Values are in the order of their months, and there is at least one. */
export const combine = (rule: TotalRule, values: readonly number[]): number =>
  rule === 'last'
    ? values[values.length - 1]
    : (rule === 'sum' ? sum : mean)(values);

/** What some months come to. */
export interface Total {
  value: number;
  range: Range | null;
  /** Only these count. A month of which nothing is known is no 0. */
  figures: MonthFigure[];
}

export const monthsIn = ({ figures }: Total): Month[] =>
  figures.map(({ month }) => month);

export const isActual = ({ source }: MonthFigure): boolean =>
  source === 'actual';

export const isPartlyActual = ({ actualPart }: MonthFigure): boolean =>
  actualPart !== undefined;

export const isIncomplete = ({ figures }: Total): boolean =>
  figures.some(figure => figure.incomplete);

/** No forecast or plan is part of it. */
export const isSettled = ({ figures }: Total): boolean =>
  figures.every(isActual);

const rangeOfTotal = (timeline: Timeline, figures: MonthFigure[]) => {
  if (timeline.totalRule === 'last') {
    return figures[figures.length - 1].range;
  }
  const range = timeline.rangeOfSum(figures);
  const count = timeline.totalRule === 'average' ? figures.length : 1;
  return range && { low: range.low / count, high: range.high / count };
};

/** Null if nothing is known of any of the months. */
export const totalOf = (
  timeline: Timeline,
  months: readonly Month[],
): Total | null => {
  const figures = months.flatMap(month => timeline.figureAt(month) ?? []);
  if (figures.length === 0) {
    return null;
  }
  const values = figures.map(({ value }) => value);
  return {
    value: combine(timeline.totalRule, values),
    range: rangeOfTotal(timeline, figures),
    figures,
  };
};

export const yearBefore = (month: Month): Month => addMonths(month, -12);

/**
 * The months of a total that can be compared with something else. A last value
 * is its last month alone.
 */
export const comparableMonthsOf = (
  { totalRule }: Timeline,
  total: Total,
): Month[] => monthsIn(total).slice(totalRule === 'last' ? -1 : 0);

export interface YearChange {
  pct: number;
  /** The months of the year before that it is compared with. */
  before: Total;
}

/**
 * Compares with a year earlier, over the months that both years have. Null if
 * there are none, or they came to 0 or less.
 */
export const changeOnLastYear = (
  timeline: Timeline,
  total: Total,
): YearChange | null => {
  const shared = comparableMonthsOf(timeline, total).filter(month =>
    timeline.figureAt(yearBefore(month)),
  );
  const after = totalOf(timeline, shared);
  const before = totalOf(timeline, shared.map(yearBefore));
  return after && before && before.value > 0
    ? { pct: (after.value / before.value - 1) * 100, before }
    : null;
};

/** The same, but only against actuals for every one of its months. */
export const changeOnActuals = (
  timeline: Timeline,
  total: Total,
): YearChange | null =>
  comparableMonthsOf(timeline, total).every(
    month => timeline.figureAt(yearBefore(month))?.source === 'actual',
  )
    ? changeOnLastYear(timeline, total)
    : null;
