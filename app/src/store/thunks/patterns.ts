import { hasPattern, setPattern } from '../../series/pattern';
import { hasMonthsForSeason } from '../../series/patternOffer';
import { isOwner } from '../../series/rights';
import type { SliceOptions } from '../../utils/runInSlices';
import type { SeriesPattern } from '../slices/importOfferSlice';
import type { AppThunk } from '../types';
import type { BulkResult } from './bulk';
import { editEach } from './many';
import { declineOffer } from './offers';

/** Gives all of the series their patterns or, rejecting with a `Refusal`, none. */
export const setPatterns =
  (
    patterns: readonly SeriesPattern[],
    options?: SliceOptions,
  ): AppThunk<Promise<BulkResult>> =>
  async dispatch => {
    const { changes, undo } = await dispatch(
      editEach(
        patterns.map(({ seriesId, pattern }) => [
          seriesId,
          setPattern(pattern),
        ]),
        options,
        isOwner,
      ),
    );
    // Whoever sets a pattern in place of a season is not asked to drop it.
    const decidedIds = changes
      .filter(({ doc }) => doc && hasPattern(doc) && hasMonthsForSeason(doc))
      .map(({ seriesId }) => seriesId);
    const askAgain = dispatch(declineOffer('ownSeason', decidedIds));
    return {
      changes,
      undo: () => dispatch(undo).then(() => dispatch(askAgain)),
    };
  };
