import {
  addMonths,
  monthNumberOf,
  monthsBetween,
  monthsFrom,
  type Month,
} from '@monthcast/domain';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { partition } from 'es-toolkit';
import { targetStandingOf, type TargetStanding } from './targets';
import type { Timeline } from './timeline';
import {
  changeOnLastYear,
  combine,
  isActual,
  isPartlyActual,
  totalOf,
  type Total,
  type YearChange,
} from './totals';

// A year is known by its first month.

/** `yearStart` is the number of the month that years start in. */
export const yearHolding = (month: Month, yearStart: number): Month =>
  addMonths(month, -((monthNumberOf(month) - yearStart + 12) % 12));

export interface Year {
  first: Month;
  months: Month[];
  /** Null if nothing is known of the year. */
  total: Total | null;
  /** What its actuals come to. */
  toDate: Total | null;
  change: YearChange | null;
  target: TargetStanding | null;
  /** The months that the total leaves out, by their place in the history. */
  unknown: Record<'before' | 'missing' | 'after', Month[]>;
}

const toDateOf = ({ totalRule }: Timeline, total: Total): Total | null => {
  const figures = total.figures.filter(
    figure =>
      isActual(figure) || (totalRule === 'sum' && isPartlyActual(figure)),
  );
  const values = figures.map(({ value, actualPart }) => actualPart ?? value);
  return figures.length > 0
    ? { value: combine(totalRule, values), range: null, figures }
    : null;
};

export const yearIn = (timeline: Timeline, first: Month): Year => {
  const months = monthsFrom(first, 12);
  const total = totalOf(timeline, months);

  const unknown = months.filter(month => !timeline.figureAt(month));
  const [before, later] = partition(
    unknown,
    month => month < timeline.firstMonth,
  );
  const [missing, after] = partition(
    later,
    month => month < timeline.nextMonth,
  );
  return {
    first,
    months,
    total,
    toDate: total && toDateOf(timeline, total),
    change: total && changeOnLastYear(timeline, total),
    target: targetStandingOf(timeline, months),
    unknown: { before, missing, after },
  };
};

/** Every past year with a history, this one and the next, the latest first. */
export const yearsOffered = (
  { firstMonth, nextMonth }: Timeline,
  thisYear: Month,
): Month[] => {
  const yearStart = monthNumberOf(thisYear);
  const [first, ...later] = [
    thisYear,
    addMonths(thisYear, 12),
    firstMonth,
    nextMonth,
  ]
    .map(month => yearHolding(month, yearStart))
    .sort();
  const count = monthsBetween(first, later[later.length - 1]) / 12 + 1;
  return Array.from({ length: count }, (_, at) =>
    addMonths(first, 12 * at),
  ).reverse();
};

/** This year or, if nothing is known of it, the latest year of which anything is. */
export const leadingYearOf = (timeline: Timeline, thisYear: Month): Month => {
  const isKnown = (first: Month) =>
    monthsFrom(first, 12).some(month => timeline.figureAt(month));
  const candidates = [
    thisYear,
    addMonths(thisYear, 12),
    yearHolding(addMonths(timeline.nextMonth, -1), monthNumberOf(thisYear)),
  ];
  return candidates.find(isKnown) ?? thisYear;
};

export const leadingYearIn = weakMapMemoize(
  (timeline: Timeline, thisYear: Month): Year =>
    yearIn(timeline, leadingYearOf(timeline, thisYear)),
);
