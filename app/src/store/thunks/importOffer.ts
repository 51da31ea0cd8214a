import type { Steps } from '@monthcast/domain';
import {
  isOpenToPattern,
  offeredPatternSteps,
} from '../../series/patternOffer';
import type { SliceOptions } from '../../utils/runInSlices';
import {
  selectGroupLenders,
  selectMayOffer,
  selectSeasonalDocs,
} from '../selectors/offers';
import { selectDoc } from '../selectors/series';
import {
  candidatesAdded,
  patternsFound,
  type SeriesPattern,
} from '../slices/importOfferSlice';
import type { AppThunk } from '../types';
import type { BulkResult } from './bulk';
import { reportError } from './errors';
import { declineOffer } from './offers';
import { setPatterns } from './patterns';

/** Searches the imported series for patterns. It reads the cached forecasts. */
export const importOfferSteps = (): AppThunk<Steps<void>> =>
  function* (dispatch, getState) {
    const state = getState();
    const { candidateIds } = state.importOffer;
    if (candidateIds.length === 0) {
      return;
    }
    const mayOffer = selectMayOffer(state);
    const seasonalDocs = selectSeasonalDocs(state);
    const found: SeriesPattern[] = [];
    for (const seriesId of candidateIds) {
      const doc = selectDoc(state, seriesId);
      if (doc && isOpenToPattern(doc) && mayOffer('pattern', doc)) {
        try {
          const groups = selectGroupLenders(state, [seriesId]);
          const pattern = yield* offeredPatternSteps({
            doc,
            seasonalDocs,
            groups,
          });
          if (pattern) {
            found.push({ seriesId, pattern });
          }
        } catch (error) {
          dispatch(reportError(error));
        }
      }
      yield;
    }
    dispatch(patternsFound(found));
  };

/** Sets the accepted patterns, and remembers that the rest were declined. */
export const answerImportOffer =
  (
    accepted: readonly SeriesPattern[],
    declinedIds: readonly string[],
    options?: SliceOptions,
  ): AppThunk<Promise<BulkResult>> =>
  async dispatch => {
    const { changes, undo } = await dispatch(setPatterns(accepted, options));
    const offerAgain = dispatch(declineImportOffer(declinedIds));
    return {
      changes,
      undo: async () => {
        await dispatch(undo);
        dispatch(offerAgain);
        dispatch(candidatesAdded(accepted.map(({ seriesId }) => seriesId)));
      },
    };
  };

/** Returns the thunk that undoes it. */
export const declineImportOffer =
  (ids: readonly string[]): AppThunk<AppThunk> =>
  dispatch => {
    const undo = dispatch(declineOffer('pattern', ids));
    return () => {
      dispatch(undo);
      dispatch(candidatesAdded([...ids]));
    };
  };
