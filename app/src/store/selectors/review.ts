import type { Month } from '@monthcast/domain';
import { createSelector, lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';
import { valueAt } from '../../records/column';
import { queueOf, weigherFor } from '../../series/review/queue';
import { resultOf, type MonthResult } from '../../series/review/result';
import type { CachedForecast } from '../../types/cachedForecast';
import type { SeriesDoc } from '../../types/seriesDoc';
import { rowOf } from '../table';
import type { RootState } from '../types';
import { selectIdsWithin } from './groups';
import { selectActingId, selectOwnDocs } from './ownership';

const selectMonth = (_state: RootState, month: Month) => month;

/** Each series remembers its last few results, so a new forecast redoes only one. */
const resultFinderOf = weakMapMemoize((doc: SeriesDoc) =>
  lruMemoize(
    (cached: CachedForecast | undefined, month: Month) =>
      resultOf(doc, cached, month),
    { maxSize: 3 },
  ),
);

export const selectResult = (
  state: Pick<RootState, 'forecasts'>,
  doc: SeriesDoc,
  month: Month,
): MonthResult =>
  resultFinderOf(doc)(rowOf(state.forecasts, doc.series.id), month);

/** Misses are weighed among all series, so that a group only narrows the queue. */
const selectWholeReview = createSelector(
  [
    selectOwnDocs,
    (state: RootState) => state.forecasts,
    selectMonth,
    selectActingId,
  ],
  (docs, forecasts, month, accountId) => {
    const results = docs.map(doc => selectResult({ forecasts }, doc, month));
    const weightOf = weigherFor(results);
    return { results, weightOf, queue: queueOf(results, accountId, weightOf) };
  },
);

/** `selectReview(state, month, groupId)`: every series' result, and those to look at. */
export const selectReview = createSelector(
  [
    selectWholeReview,
    (state: RootState, _month: Month, groupId: string | undefined) =>
      selectIdsWithin(state, groupId),
  ],
  (whole, ids) => {
    const within = (results: MonthResult[]) =>
      results.filter(({ doc }) => ids?.has(doc.series.id));
    return ids
      ? { ...whole, results: within(whole.results), queue: within(whole.queue) }
      : whole;
  },
);

export type MonthReview = ReturnType<typeof selectReview>;

const closedMonthsOf = weakMapMemoize((doc: SeriesDoc): Month[] =>
  doc.savedForecasts.flatMap(({ month, deleted }) =>
    deleted || valueAt(doc.observations, month) === null ? [] : month,
  ),
);

/** The months up to this one that have a saved forecast and its actual, the latest first. */
export const selectReviewMonths = createSelector(
  [selectOwnDocs, selectMonth],
  (docs, lastMonth) => {
    const months = new Set<Month>();
    docs.forEach(doc =>
      closedMonthsOf(doc).forEach(month => months.add(month)),
    );
    return [...months]
      .filter(month => month <= lastMonth)
      .sort()
      .reverse();
  },
);
