import type { Month } from '@monthcast/domain';
import { createSelector, lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';
import { partition } from 'es-toolkit';
import { lastActualOf } from '../../records/column';
import { tallyOf } from '../../records/marks';
import { missShareOf, needsClosing, reasonsOf } from '../../series/attention';
import { canLend } from '../../series/lending';
import { matchesSearch, sortedByName } from '../../series/names';
import { isOfOtherAccount } from '../../series/rights';
import { finalValueOf } from '../../series/soFar';
import type { CachedForecast } from '../../types/cachedForecast';
import type { SeriesDoc } from '../../types/seriesDoc';
import { listFormatOf } from '../../utils/formatColumn';
import { sortedBy } from '../../utils/sortedBy';
import type { SortOrder } from '../slices/preferencesSlice';
import { rowOf } from '../table';
import type { RootState } from '../types';
import { selectWithin } from './groups';
import { selectActingId } from './ownership';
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

/** Each series remembers its last verdict, so a new forecast redoes only one. */
const needsAttention = weakMapMemoize((doc: SeriesDoc) =>
  lruMemoize(
    (
      cached: CachedForecast | undefined,
      lastMonth: Month,
      accountId: string | null,
    ) => reasonsOf(doc, cached, lastMonth, accountId).length > 0,
  ),
);

const selectNeedingAttention = createSelector(
  [selectDocs, selectForecasts, selectMonth, selectActingId],
  (docs, forecasts, lastMonth, accountId) =>
    new Set(
      docs.filter(doc =>
        needsAttention(doc)(
          rowOf(forecasts, doc.series.id),
          lastMonth,
          accountId,
        ),
      ),
    ),
);

const SELECT_SORTED: Record<SortOrder, (state: RootState) => SeriesDoc[]> = {
  name: selectDocsByName,
  recent: createSelector([selectDocsByName], docs =>
    sortedBy(docs, doc => -tallyOf(doc).latestStamp),
  ),
  miss: createSelector([selectDocsByName, selectForecasts], (docs, forecasts) =>
    sortedBy(
      docs,
      doc => -(missShareOf(doc, rowOf(forecasts, doc.series.id)) ?? -1),
    ),
  ),
};

/** How many series there are to list, and how many of them need attention. */
export const selectListCounts = (
  state: RootState,
  { lastMonth, groupId }: ListQuery,
): [number, number] => {
  const needing = selectNeedingAttention(state, lastMonth);
  const docs = selectWithin(state, selectDocs(state), groupId);
  return [
    docs.length,
    groupId ? docs.filter(doc => needing.has(doc)).length : needing.size,
  ];
};

/** How many series a search finds that Needs attention keeps off the list. */
export const selectHiddenMatchCount = (
  state: RootState,
  { search, onlyNeedingAttention, lastMonth, groupId }: ListQuery,
): number => {
  if (!onlyNeedingAttention || search.trim() === '') {
    return 0;
  }
  const wanted = selectNeedingAttention(state, lastMonth);
  return selectWithin(state, selectDocs(state), groupId)
    .filter(doc => !wanted.has(doc))
    .filter(matchesSearch(search)).length;
};

export const selectListedIds = (
  state: RootState,
  query: ListQuery,
): string[] => {
  const isFound = matchesSearch(query.search);
  const wanted = query.onlyNeedingAttention
    ? selectNeedingAttention(state, query.lastMonth)
    : null;
  return selectWithin(
    state,
    SELECT_SORTED[query.sortOrder](state),
    query.groupId,
  )
    .filter(doc => (!wanted || wanted.has(doc)) && isFound(doc))
    .map(doc => doc.series.id);
};
