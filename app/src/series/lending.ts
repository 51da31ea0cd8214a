import type { BorrowedPattern, Steps } from '@monthcast/domain';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { clamp, memoize, round, union } from 'es-toolkit';
import { lentFactorSteps, MIN_LENDER_ACTUALS } from '../forecast';
import type { ForecastRequest } from '../forecast';
import type { SeriesDoc } from '../types/seriesDoc';
import { actualCountOf, requestOf } from './forecastInput';
import { sortedByName, sortKeyOf } from './names';

const FACTOR_DECIMALS = 4;
const MOST_LENDERS_TRIED = 20;

export const canLend = (doc: SeriesDoc): boolean =>
  actualCountOf(doc) >= MIN_LENDER_ACTUALS;

export function* borrowSteps(
  sourceName: string,
  request: ForecastRequest,
): Steps<BorrowedPattern | null> {
  const factors = yield* lentFactorSteps(request);
  return (
    factors && {
      sourceName,
      factors: factors.map(factor => round(factor, FACTOR_DECIMALS)),
    }
  );
}

const lentPatterns = new WeakMap<SeriesDoc, BorrowedPattern | null>();

/** What another series would borrow from this one; null if it cannot lend. */
export function* lentPatternSteps(
  doc: SeriesDoc,
): Steps<BorrowedPattern | null> {
  let pattern = lentPatterns.get(doc);
  if (pattern === undefined) {
    pattern = yield* borrowSteps(doc.series.name, requestOf(doc));
    lentPatterns.set(doc, pattern);
  }
  return pattern;
}

const indexOf = weakMapMemoize((docs: readonly SeriesDoc[]) => {
  const all = sortedByName(docs);
  const inUnit = memoize((unit: string) =>
    all.filter(doc => doc.series.unit === unit),
  );
  return { all, inUnit };
});

const neighboursOf = (doc: SeriesDoc, byName: SeriesDoc[]): SeriesDoc[] => {
  const key = sortKeyOf(doc.series);
  const next = byName.findIndex(other => sortKeyOf(other.series) > key);
  const first = clamp(
    (next < 0 ? byName.length : next) - MOST_LENDERS_TRIED / 2,
    0,
    Math.max(0, byName.length - MOST_LENDERS_TRIED),
  );
  return byName.slice(first, first + MOST_LENDERS_TRIED);
};

/**
 * The few candidates most likely to be the series' relatives: its neighbours in
 * name order, and first those that have its unit.
 */
export const likelyLendersOf = (
  doc: SeriesDoc,
  candidates: readonly SeriesDoc[],
): SeriesDoc[] => {
  const { all, inUnit } = indexOf(candidates);
  return union(
    neighboursOf(doc, inUnit(doc.series.unit)),
    neighboursOf(doc, all),
  ).slice(0, MOST_LENDERS_TRIED);
};
