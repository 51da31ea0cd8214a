import { MESSAGES } from '../../../services/api/wording';
import { cutOff } from '../../../sync/link';
import {
  isDeparture,
  type Departure,
  type Revised,
  type Revision,
} from '../../../sync/revision';
import type { SeriesDoc } from '../../../types/seriesDoc';
import { Refusal } from '../../../utils/refusal';
import { runInSlices } from '../../../utils/runInSlices';
import { seriesPut, seriesRemoved } from '../../slices/seriesSlice';
import { cloudChosen, seriesDeparted } from '../../slices/syncSlice';
import { rowOf } from '../../table';
import type { AppThunk } from '../../types';
import { saveNow } from '../storage';

const commit =
  (results: ReadonlyMap<string, Revised>): AppThunk =>
  dispatch => {
    const docs: SeriesDoc[] = [];
    const departures = new Map<string, Departure>();
    results.forEach((revised, seriesId) => {
      if (isDeparture(revised)) {
        departures.set(seriesId, revised);
      } else if (revised) {
        docs.push(revised);
      }
    });
    if (docs.length > 0) {
      dispatch(seriesPut(docs));
    }
    if (departures.size > 0) {
      dispatch(seriesRemoved([...departures.keys()]));
      dispatch(seriesDeparted([...departures.values()]));
    }
  };

/**
 * Works the revisions out in slices, and applies them in one step. One whose
 * series the user changed meanwhile is worked out again, so no edit is undone.
 */
export const applyRevisions =
  (
    revisions: readonly Revision[],
    signal?: AbortSignal,
  ): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const heldNow = (id: string) => rowOf(getState().series, id);
    function* steps(): Generator<void, void, void> {
      const drafts = [];
      for (const revision of revisions) {
        const basis = heldNow(revision.seriesId);
        drafts.push({ ...revision, basis, draft: revision.revise(basis) });
        yield;
      }
      const results = new Map<string, Revised>();
      for (const { seriesId, revise, basis, draft } of drafts) {
        const held = heldNow(seriesId);
        const revised = held === basis ? draft : revise(held);
        if (revised !== held) {
          results.set(seriesId, revised);
        }
      }
      dispatch(commit(results));
    }
    if (revisions.length > 0) {
      await runInSlices(steps(), { signal });
    }
  };

/** Applies a change that is quick, or leaves nearly every series as it is. */
export const changeAll =
  (change: (doc: SeriesDoc) => SeriesDoc): AppThunk =>
  (dispatch, getState) => {
    const { rows } = getState().series;
    const changed = rows.map(change).filter((doc, at) => doc !== rows[at]);
    if (changed.length > 0) {
      dispatch(seriesPut(changed));
    }
  };

/** Stops sync for the account and keeps everything, joined series read-only. */
export const forgetCloud =
  (accountId: string): AppThunk =>
  dispatch => {
    dispatch(cloudChosen({ id: accountId, cloudId: null }));
    dispatch(
      changeAll(doc => (doc.link?.accountId === accountId ? cutOff(doc) : doc)),
    );
  };

/** Sync goes no further than what a restart would find. */
export const saveOrStop = (): AppThunk<Promise<void>> => async dispatch => {
  if (!(await dispatch(saveNow()))) {
    throw new Refusal(MESSAGES.notStored);
  }
};
