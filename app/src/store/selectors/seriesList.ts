import type { Month } from '@monthcast/domain';
import { createSelector } from '@reduxjs/toolkit';
import { difference, partition } from 'es-toolkit';
import { lastActualOf } from '../../records/column';
import { tallyOf } from '../../records/marks';
import { needsClosing } from '../../series/closing';
import { newestMonthOf } from '../../series/eventTiming';
import { canLend } from '../../series/lending';
import { matchesSearch, sortedByName } from '../../series/names';
import { weigherFor } from '../../series/review/queue';
import { isOfOtherAccount } from '../../series/rights';
import { finalValueOf } from '../../series/soFar';
import type { SeriesDoc } from '../../types/seriesDoc';
import { listFormatOf } from '../../utils/formatColumn';
import { sortedBy } from '../../utils/sortedBy';
import type { SortOrder } from '../slices/preferencesSlice';
import { rowOf } from '../table';
import type { RootState } from '../types';
import { selectWithin } from './groups';
import { selectActingId } from './ownership';
import { selectResult, selectReview } from './review';
import { selectDocs } from './series';

export interface ListQuery {
  search: string;
  onlyNeedingAttention: boolean;
  sortOrder: SortOrder;
  lastMonth: Month;
  /** Only this group's series are listed. */
  groupId?: string;
}

export const selectDocsByName = createSelector([selectDocs], sortedByName);

/** Every series but other accounts'. Those that can lend a pattern come first. */
export const selectDocsLendersFirst = createSelector(
  [selectDocsByName, selectActingId],
  (docs, accountId) =>
    partition(
      docs.filter(doc => !isOfOtherAccount(doc, accountId)),
      canLend,
    ).flat(),
);

/** The format of the list's column of last actuals. */
export const selectListFormat = createSelector([selectDocs], docs =>
  listFormatOf(docs.map(doc => lastActualOf(doc.observations)?.value)),
);

const selectMonth = (_state: RootState, month: Month) => month;
const selectForecasts = (state: RootState) => state.forecasts;

export const selectDocsToClose = createSelector(
  [selectDocsByName, selectMonth, selectActingId],
  (docs, month, accountId) =>
    docs.filter(doc => needsClosing(doc, month, accountId)),
);

/** How many of these series have the month's final value. */
export const selectFilledCount = createSelector(
  [
    (state: RootState) => state.series,
    (_state: RootState, ids: readonly string[]) => ids,
    (_state: RootState, _ids: readonly string[], month: Month) => month,
  ],
  (series, ids, month) =>
    ids.filter(id => {
      const doc = rowOf(series, id);
      return doc && finalValueOf(doc, month) !== null;
    }).length,
);

const selectNeedingAttention = (
  state: RootState,
  { lastMonth, groupId }: ListQuery,
): SeriesDoc[] =>
  selectReview(state, lastMonth, groupId).queue.map(({ doc }) => doc);

const SELECT_SORTED: Record<SortOrder, (state: RootState) => SeriesDoc[]> = {
  name: selectDocsByName,
  recent: createSelector([selectDocsByName], docs =>
    sortedBy(docs, doc => -tallyOf(doc).latestStamp),
  ),
  miss: createSelector(
    [selectDocsByName, selectForecasts],
    (docs, forecasts) => {
      const results = docs.map(doc =>
        selectResult({ forecasts }, doc, newestMonthOf(doc)),
      );
      const weightOf = weigherFor(results);
      return sortedBy(results, result => -weightOf(result)).map(
        ({ doc }) => doc,
      );
    },
  ),
};

/** How many series there are to list, and how many of them need attention. */
export const selectListCounts = (
  state: RootState,
  query: ListQuery,
): [number, number] => [
  selectWithin(state, selectDocs(state), query.groupId).length,
  selectReview(state, query.lastMonth, query.groupId).queue.length,
];

/** How many series a search finds that Needs attention keeps off the list. */
export const selectHiddenMatchCount = (
  state: RootState,
  query: ListQuery,
): number =>
  query.onlyNeedingAttention && query.search.trim() !== ''
    ? difference(
        selectWithin(state, selectDocs(state), query.groupId),
        selectNeedingAttention(state, query),
      ).filter(matchesSearch(query.search)).length
    : 0;

/** Needs attention keeps the order of the queue. */
export const selectListedIds = (state: RootState, query: ListQuery): string[] =>
  (query.onlyNeedingAttention
    ? selectNeedingAttention(state, query)
    : selectWithin(state, SELECT_SORTED[query.sortOrder](state), query.groupId)
  )
    .filter(matchesSearch(query.search))
    .map(doc => doc.series.id);
