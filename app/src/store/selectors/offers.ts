import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { compact, mapValues } from 'es-toolkit';
import { shallowEqual } from 'react-redux';
import { groupLenderOf, type GroupLender } from '../../series/group/lending';
import { patternOf } from '../../series/pattern';
import type { PatternTrial } from '../../series/patternEffect';
import { hasMonthsForSeason, isOpenToPattern } from '../../series/patternOffer';
import { isOwner } from '../../series/rights';
import type { SeriesDoc } from '../../types/seriesDoc';
import type { OfferName } from '../slices/declinedOffersSlice';
import { rowOf } from '../table';
import type { RootState } from '../types';
import { selectGroup, selectGroupTree, selectMemberFinder } from './groups';
import { selectActingId, selectOwnDocs } from './ownership';

const selectDeclinedIds = createSelector(
  [(state: RootState) => state.declinedOffers],
  declined => mapValues(declined, ids => new Set(ids)),
);

/** Gives the test of whether a series is the user's, and the offer not declined. */
export const selectMayOffer = createSelector(
  [selectDeclinedIds, selectActingId],
  (declinedIds, accountId) =>
    (offer: OfferName, doc: SeriesDoc): boolean =>
      isOwner(doc, accountId) && !declinedIds[offer].has(doc.series.id),
);

/** The series that have a season of their own, which others may be offered. */
export const selectSeasonalDocs = createSelector(
  [selectOwnDocs, (state: RootState) => state.forecasts],
  (docs, forecasts) =>
    docs.filter(doc => {
      const forecast = rowOf(forecasts, doc.series.id)?.forecast;
      const seasonal = forecast?.status === 'ready' && forecast.fit.seasonal;
      return (seasonal || patternOf(doc) === 'own') && hasMonthsForSeason(doc);
    }),
  {
    memoize: lruMemoize,
    memoizeOptions: { resultEqualityCheck: shallowEqual },
  },
);

/** The patterns found after an import that the user has yet to answer. */
export const selectImportOffers = createSelector(
  [
    (state: RootState) => state.importOffer.found,
    (state: RootState) => state.series,
    selectMayOffer,
  ],
  (found, series, mayOffer): PatternTrial[] =>
    found.flatMap(({ seriesId, pattern }) => {
      const doc = rowOf(series, seriesId);
      return doc?.series.deleted === false &&
        isOpenToPattern(doc) &&
        mayOffer('pattern', doc)
        ? { doc, pattern }
        : [];
    }),
);

const selectGroupLender = createSelector(
  [selectGroup, selectGroupTree, selectMemberFinder],
  (group, tree, docOf) =>
    group && groupLenderOf(group, tree.leavesOf(group.id), docOf),
);

/** The groups of these series that have a pattern to lend, the nearest first. */
export const selectGroupLenders = (
  state: RootState,
  seriesIds: readonly string[],
): GroupLender[] =>
  compact(
    selectGroupTree(state)
      .groupsHolding(seriesIds)
      .map(({ id }) => selectGroupLender(state, id)),
  );
