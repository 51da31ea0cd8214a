import {
  addMonths,
  monthsBetween,
  monthsFrom,
  type Month,
} from '@monthcast/domain';
import { mean } from 'es-toolkit';
import { valueAt } from '../../records/column';
import type { CachedForecast } from '../../types/cachedForecast';
import type { SeriesDoc } from '../../types/seriesDoc';
import { lacksMonth } from '../closing';
import { isDiscontinued } from '../planning';
import {
  correctionOf,
  expectedFromSaved,
  expectedOf,
  type Expected,
} from './expected';
import { isExplained, isReviewed } from './marks';
import { savedForecastOf } from './saved';
import { sideOutside, surpriseOf, type Side } from './surprise';

export type Reason =
  { kind: 'missing' | 'outlier' } | { kind: 'far' | 'run'; side: Side };

/** How one series' month turned out. */
export interface MonthResult {
  doc: SeriesDoc;
  month: Month;
  actual: number | null;
  expected: Expected | null;
  /** The actual less what was expected; 0 without either. */
  miss: number;
  /** Why it is odd, whatever its size; null if it is not, or has been explained. */
  reason: Reason | null;
  reviewed: boolean;
  /** Its mean over the year before the month. */
  size: number;
}

/** So many months in a row outside their range, on one side, are no chance. */
export const RUN_MONTHS = 3;

const runSideOf = (doc: SeriesDoc, month: Month): Side | null => {
  const sideIn = (one: Month) => {
    const saved = savedForecastOf(doc, one);
    const range = saved && expectedFromSaved(saved).range;
    const actual = valueAt(doc.observations, one);
    return range && actual !== null && !isExplained(doc, one)
      ? sideOutside(actual, range)
      : null;
  };
  const side = sideIn(month);
  return side &&
    monthsFrom(addMonths(month, 1 - RUN_MONTHS), RUN_MONTHS - 1).every(
      one => sideIn(one) === side,
    )
    ? side
    : null;
};

const sizeBefore = (
  { observations: { start, values } }: SeriesDoc,
  month: Month,
): number => {
  const at = Math.max(0, monthsBetween(start, month));
  return (
    mean(
      values.slice(Math.max(0, at - 12), at).filter(value => value !== null),
    ) || 0
  );
};

export const resultOf = (
  doc: SeriesDoc,
  cached: CachedForecast | undefined,
  month: Month,
): MonthResult => {
  const actual = valueAt(doc.observations, month);
  const expected = actual === null ? null : expectedOf(doc, cached, month);

  const reasonOf = (): Reason | null => {
    if (actual === null || !expected) {
      return lacksMonth(doc, month) ? { kind: 'missing' } : null;
    }
    if (correctionOf(doc, cached, month) !== null) {
      return { kind: 'outlier' };
    }
    const far = surpriseOf(actual, expected);
    const side = far ?? runSideOf(doc, month);
    return side && { kind: far ? 'far' : 'run', side };
  };

  const reason = isDiscontinued(doc) ? null : reasonOf();
  return {
    doc,
    month,
    actual,
    expected,
    miss: actual !== null && expected ? actual - expected.final : 0,
    reason: reason && !isExplained(doc, month) ? reason : null,
    reviewed: isReviewed(doc, month),
    size: sizeBefore(doc, month),
  };
};
