import { hasPattern, setPattern } from '../../series/pattern';
import { hasMonthsForSeason } from '../../series/patternOffer';
import type { Revision } from '../../series/revision';
import { isOwner } from '../../series/rights';
import { Refusal } from '../../utils/refusal';
import type { SliceOptions } from '../../utils/runInSlices';
import { selectActingId } from '../selectors/ownership';
import type { SeriesPattern } from '../slices/importOfferSlice';
import type { AppThunk } from '../types';
import { changeInBulk, type BulkResult } from './bulk';
import { declineOffer } from './offers';
import { stampTime } from './time';

/** Gives all of the series their patterns or, rejecting with a `Refusal`, none. */
export const setPatterns =
  (
    patterns: readonly SeriesPattern[],
    options?: SliceOptions,
  ): AppThunk<Promise<BulkResult>> =>
  async (dispatch, getState) => {
    const now = dispatch(stampTime());
    const revisions = patterns.map(({ seriesId, pattern }): Revision => ({
      seriesId,
      revise: doc => {
        const accountId = selectActingId(getState());
        if (!doc || doc.series.deleted || !isOwner(doc, accountId)) {
          throw new Refusal(
            'A series is no longer yours to change, so nothing was saved.',
          );
        }
        return { doc: setPattern(pattern)(doc, now) };
      },
    }));
    const unsavedMessage =
      'This device couldn’t save that, so nothing was changed. Free some space and try again.';
    const { changes, undo } = await dispatch(
      changeInBulk({ revisions, unsavedMessage }, options),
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
