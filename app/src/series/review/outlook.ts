import { monthsFrom, type Month } from '@monthcast/domain';
import { sumBy } from 'es-toolkit';
import { partTimelineOf } from '../group/timeline';
import type { Part } from '../group/total';
import type { Timeline } from '../year/timeline';
import { totalOf, type Total } from '../year/totals';
import { yearHolding } from '../year/year';
import type { WeightedDoc } from './record';
import { savedForecastOf } from './saved';

/** What a review leads with: a series, or a group. */
export interface Subject {
  name: string;
  unit: string;
  members: readonly WeightedDoc[];
  /** Undefined while it is being worked out. */
  timeline: Timeline | undefined;
  /** A group's members as it adds them. */
  parts?: readonly Part[];
}

export interface OutlookMove {
  first: Month;
  /** Before the month had its actuals. */
  before: number;
  today: Total;
}

/**
 * How the year that holds the month has moved since. A member that saved no
 * outlook for such a year counts as it does today. Null if none saved one.
 */
export const outlookMoveOf = (
  { members, timeline, parts = [] }: Subject,
  month: Month,
  yearStart: number,
): OutlookMove | null => {
  const first = yearHolding(month, yearStart);
  const months = monthsFrom(first, 12);
  const today = timeline && totalOf(timeline, months);
  if (!today) {
    return null;
  }
  const counted = new Set<string>();
  let before = 0;
  for (const { doc, factor } of members) {
    const outlook = savedForecastOf(doc, month)?.outlook;
    if (outlook?.first === first && outlook.rule === timeline.totalRule) {
      counted.add(doc.series.id);
      before += factor * outlook.value;
    }
  }
  if (counted.size === 0) {
    return null;
  }
  const rest = sumBy(
    parts.filter(({ id }) => !counted.has(id)),
    part =>
      part.factor *
      (totalOf(partTimelineOf(part, timeline), months)?.value ?? 0),
  );
  return { first, before: before + rest, today };
};
