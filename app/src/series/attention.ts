import { monthsBetween, type Month } from '@monthcast/domain';
import type { PlanRow, Review } from '../forecast';
import { lastActualOf } from '../records/column';
import type { CachedForecast } from '../types/cachedForecast';
import type { SeriesDoc } from '../types/seriesDoc';
import { canEdit } from './rights';
import { earlyActualOf, soFarOf } from './soFar';

export type Side = 'above' | 'below';

export type Reason =
  | { kind: 'missing'; month: Month }
  | { kind: 'outlier'; month: Month }
  | { kind: 'outsideRange'; side: Side }
  | { kind: 'missRun'; side: Side; months: number };

/** By chance alone, one series in eight has a run this long. */
const LONG_RUN = 4;

/** It has values from before the month, none for it, and can be typed in. */
const lacksMonth = (
  doc: SeriesDoc,
  month: Month,
  accountId: string | null,
): boolean => {
  const { start, values } = doc.observations;
  const at = monthsBetween(start, month);
  const firstActualAt = values.findIndex(value => value !== null);
  return (
    (values[at] ?? null) === null &&
    firstActualAt >= 0 &&
    firstActualAt < at &&
    canEdit(doc, accountId)
  );
};

/** Closing the month asks for it: it has no value, or one from before it ended. */
export const needsClosing = (
  doc: SeriesDoc,
  month: Month,
  accountId: string | null,
): boolean =>
  lacksMonth(doc, month, accountId) ||
  (canEdit(doc, accountId) &&
    Boolean(soFarOf(doc, month) ?? earlyActualOf(doc, month)));

/** The review, unless the newest actual has changed since it was made. */
const reviewOf = (doc: SeriesDoc, cached?: CachedForecast): Review | null => {
  const review = cached?.review;
  if (!review) {
    return null;
  }
  const newest = lastActualOf(doc.observations);
  return review.month === newest?.month && review.actual === newest.value
    ? review
    : null;
};

/** How far the newest actual fell from its forecast, as a share of the larger. */
export const missShareOf = (
  doc: SeriesDoc,
  cached?: CachedForecast,
): number | null => {
  const review = reviewOf(doc, cached);
  if (!review) {
    return null;
  }
  const larger = Math.max(review.actual, review.expected);
  return larger === 0 ? 0 : Math.abs(review.actual - review.expected) / larger;
};

export const expectedOf = (
  doc: SeriesDoc,
  cached?: CachedForecast,
): number | null => reviewOf(doc, cached)?.expected ?? null;

const ROUNDING = 1e-9;

const sideOutside = (value: number, low: number, high: number): Side | null => {
  if (value > high * (1 + ROUNDING)) {
    return 'above';
  }
  return value < low * (1 - ROUNDING) ? 'below' : null;
};

/** Why a series needs attention. A month with an event is explained already. */
export const reasonsOf = (
  doc: SeriesDoc,
  cached: CachedForecast | undefined,
  lastMonth: Month,
  accountId: string | null,
): Reason[] => {
  const reasons: Reason[] = lacksMonth(doc, lastMonth, accountId)
    ? [{ kind: 'missing', month: lastMonth }]
    : [];
  const review = reviewOf(doc, cached);
  if (!review || cached?.forecast.status !== 'ready') {
    return reasons;
  }
  const { month, actual, range, missRun } = review;
  const { outliers, baselines } = cached.forecast;
  const side = range && sideOutside(actual, range.low, range.high);
  if (outliers.some(outlier => outlier.month === month)) {
    reasons.push({ kind: 'outlier', month });
  } else if (side && !baselines.some(tagged => tagged.month === month)) {
    reasons.push({ kind: 'outsideRange', side });
  }
  if (Math.abs(missRun) >= LONG_RUN) {
    reasons.push({
      kind: 'missRun',
      side: missRun > 0 ? 'above' : 'below',
      months: Math.abs(missRun),
    });
  }
  return reasons;
};

/**
 * Whether a value is far outside its likely range: by half the range's width,
 * and by a tenth of the forecast. A month with no range takes ±25% as one.
 */
export const surpriseOf = (
  value: number,
  { final, range }: PlanRow,
): Side | null => {
  const { low, high } = range ?? { low: final * 0.75, high: final * 1.25 };
  const margin = Math.max((high - low) / 2, final / 10);
  return sideOutside(value, low - margin, high + margin);
};
