import {
  addMonths,
  LIMITS,
  type Month,
  type TotalRule,
} from '@monthcast/domain';
import { max } from 'd3-array';
import { clamp, mean, sum } from 'es-toolkit';
import type { MonthValue } from '../../types/records';
import { decimalsFor, fineDecimalsFor } from '../../utils/formatColumn';
import type { Timeline } from './timeline';
import { combine, monthsIn, totalOf, type Total } from './totals';

/** What the targets of some months come to, and which months have one. */
export interface Target {
  value: number;
  months: Month[];
}

/** Null if none of the months has a target. */
export const targetOf = (
  timeline: Timeline,
  months: readonly Month[],
): Target | null => {
  const values = months.flatMap(month => timeline.targetAt(month) ?? []);
  return values.length === 0
    ? null
    : {
        value: combine(timeline.totalRule, values),
        months: months.filter(month => timeline.targetAt(month) !== null),
      };
};

export type Verdict = 'likely' | 'eitherWay' | 'unlikely';

/** A total against its target, over the months that have both. */
export interface Comparison {
  total: Total;
  target: number;
  /** The total less the target. */
  gap: number;
  /** Whether the target will be reached; null without a range. */
  verdict: Verdict | null;
}

export interface TargetStanding extends Target {
  comparison: Comparison | null;
}

const verdictOf = ({ range }: Total, target: number): Verdict | null => {
  if (!range || isSame(range.low, range.high)) {
    return null;
  }
  if (target > range.high) {
    return 'unlikely';
  }
  return target <= range.low ? 'likely' : 'eitherWay';
};

const isSame = (one: number, other: number): boolean =>
  Math.abs(one - other) <= 1e-9 * Math.abs(one);

export const targetStandingOf = (
  timeline: Timeline,
  months: readonly Month[],
): TargetStanding | null => {
  const whole = targetOf(timeline, months);
  if (!whole) {
    return null;
  }
  const total = totalOf(timeline, whole.months);
  const target = total && targetOf(timeline, monthsIn(total))?.value;
  if (!total || typeof target !== 'number') {
    return { ...whole, comparison: null };
  }
  const gap = isSame(target, total.value) ? 0 : total.value - target;
  return {
    ...whole,
    comparison: { total, target, gap, verdict: verdictOf(total, target) },
  };
};

/** The ways to set a year's target. */
export type TargetChoice =
  | { mode: 'figure'; figure: number }
  | { mode: 'lastYear'; percent: number }
  | { mode: 'forecast' };

const roundedTo = (decimals: number) => (value: number) =>
  Number(value.toFixed(decimals)) + 0;

/**
 * Each month's share of the year. Months before the series began get
 * none, and any other that is not known gets the average.
 */
const shapeOf = (timeline: Timeline, months: readonly Month[]) => {
  const values = months.map(month => timeline.figureAt(month)?.value ?? null);
  const known = values.filter(value => value !== null);
  const from = Math.max(
    0,
    months.findIndex(month => month >= timeline.firstMonth),
  );
  return values.slice(from).map(value => value ?? (mean(known) || 0));
};

/** In proportion where the shape allows, and through losses by an equal amount. */
const fitted = (rule: TotalRule, shape: number[], figure: number): number[] => {
  const whole = combine(rule, shape);
  if (whole > 0 && figure >= 0 && shape.every(value => value >= 0)) {
    return shape.map(share => (share * figure) / whole);
  }
  const base =
    shape.some(value => value < 0) || figure < 0 ? shape : shape.map(() => 0);
  const rise =
    (figure - combine(rule, base)) / (rule === 'sum' ? base.length : 1);
  return base.map(value => value + rise);
};

/** Round figures, of which the largest takes what rounding leaves over. */
const spread = (
  timeline: Timeline,
  months: readonly Month[],
  figure: number,
): number[] => {
  const rule = timeline.totalRule;
  const exact = fitted(rule, shapeOf(timeline, months), figure);
  const values = exact.map(roundedTo(decimalsFor(exact)));
  if (rule === 'last') {
    return [...values.slice(0, -1), figure];
  }
  const largestAt = values.indexOf(max(values) ?? 0);
  const wanted = rule === 'sum' ? figure : figure * values.length;
  const rest = sum(values.filter((_, at) => at !== largestAt));
  values[largestAt] = Number((wanted - rest).toPrecision(15));
  return values;
};

/** A target, or none, for each of the year's months. */
export const monthlyTargetsOf = (
  timeline: Timeline,
  months: readonly Month[],
  choice: TargetChoice,
): MonthValue[] => {
  const storable = (value: number) =>
    clamp(value, timeline.signed ? -LIMITS.value : 0, LIMITS.value);
  if (choice.mode === 'figure') {
    const values = spread(timeline, months, choice.figure);
    const from = months.length - values.length;
    return months.map((month, at) => ({
      month,
      value: at < from ? null : storable(values[at - from]),
    }));
  }
  const [lag, factor] =
    choice.mode === 'lastYear' ? [12, 1 + choice.percent / 100] : [0, 1];
  const values = months.map(month => {
    const figure = timeline.figureAt(addMonths(month, -lag));
    return figure ? storable(figure.value * factor) : null;
  });
  const round = roundedTo(fineDecimalsFor(values));
  return months.map((month, at) => {
    const value = values[at];
    return { month, value: value === null ? null : round(value) };
  });
};
