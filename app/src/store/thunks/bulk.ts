import type { SeriesDoc } from '../../types/seriesDoc';
import {
  mapInSteps,
  runInSlices,
  type SliceOptions,
} from '../../utils/runInSlices';
import { seriesPut } from '../slices/seriesSlice';
import { rowOf } from '../table';
import type { AppThunk } from '../types';
import { checkRoomFor, stampTime } from './series';

export interface BulkChange {
  seriesId: string;
  /** `stored` is undefined for a series that the device does not have. */
  apply: (stored: SeriesDoc | undefined, now: number) => SeriesDoc | undefined;
}

/**
 * Works out many changes in slices, then makes them all at once or, on a
 * `Refusal`, none. Gives the ids of the series added and of those updated.
 */
export const changeInBulk =
  (
    changes: readonly BulkChange[],
    options?: SliceOptions,
  ): AppThunk<Promise<{ added: string[]; updated: string[] }>> =>
  async (dispatch, getState) => {
    const now = dispatch(stampTime());
    const storedOf = ({ seriesId }: BulkChange) =>
      rowOf(getState().series, seriesId);
    const workOut = (change: BulkChange) => {
      const before = storedOf(change);
      return { change, before, after: change.apply(before, now) };
    };
    const drafts = await runInSlices(mapInSteps(changes, workOut), options);

    const docs: SeriesDoc[] = [];
    const added: string[] = [];
    const updated: string[] = [];
    for (const draft of drafts) {
      // A sync may have changed the series since its turn.
      const { before, after } =
        storedOf(draft.change) === draft.before ? draft : workOut(draft.change);
      if (after && after !== before) {
        docs.push(after);
        (before && !before.series.deleted ? updated : added).push(
          after.series.id,
        );
      }
    }
    dispatch(checkRoomFor(added.length));
    dispatch(seriesPut(docs));
    return { added, updated };
  };
