import { queueAll } from '../../records/marks';
import { bindTo, cutOff, unbind } from '../../series/link';
import type { SeriesDoc } from '../../types/seriesDoc';
import { selectAccountDoc } from '../selectors/ownership';
import { selectAccountId } from '../selectors/sync';
import { cloudChosen } from '../slices/syncSlice';
import type { AppThunk } from '../types';
import { moveAccountDoc, putAccountDoc } from './accountDoc';
import { changeAll, commitChanges, revise } from './revisions';

/** Gives the signed-in account all that has no account yet. */
export const claimUnbound = (): AppThunk => (dispatch, getState) => {
  const accountId = selectAccountId(getState());
  dispatch(changeAll(doc => bindTo(doc, accountId)));
  dispatch(moveAccountDoc(null, accountId));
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

const changeOwned =
  (
    accountId: string,
    change: (doc: SeriesDoc) => SeriesDoc,
    signal?: AbortSignal,
  ): AppThunk<Promise<void>> =>
  (dispatch, getState) => {
    const revisions = getState().series.rows.map(({ series }) => ({
      seriesId: series.id,
      revise: (doc?: SeriesDoc) => ({
        doc:
          doc?.link?.accountId === accountId && doc.link.role === 'owner'
            ? change(doc)
            : doc,
      }),
    }));
    return dispatch(revise(revisions, commitChanges, { signal }));
  };

/** Queues all that the account owns, for a cloud copy that lacks it. */
export const queueOwned =
  (accountId: string, signal: AbortSignal): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    await dispatch(changeOwned(accountId, queueAll, signal));
    dispatch(putAccountDoc(queueAll(selectAccountDoc(getState()))));
  };

/** Gives the device all that a deleted account owned, for another to claim. */
export const releaseOwned =
  (accountId: string): AppThunk<Promise<void>> =>
  async dispatch => {
    await dispatch(changeOwned(accountId, unbind));
    dispatch(moveAccountDoc(accountId, null));
  };
