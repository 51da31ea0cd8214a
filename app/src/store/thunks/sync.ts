import { isOwner } from '../../series/rights';
import { ApiFailure, failedWith } from '../../services/api/failure';
import { queueAll } from '../../sync/remark';
import type { Revision } from '../../sync/revision';
import { dropOldTombstones } from '../../sync/stamps';
import { Cancelled } from '../../utils/runInSlices';
import {
  selectAccount,
  selectCloudReset,
  selectSubscription,
} from '../selectors/sync';
import {
  appStarted,
  cloudChosen,
  syncEnded,
  syncProgressed,
  syncSucceeded,
} from '../slices/syncSlice';
import type { AppThunk, RootState } from '../types';
import {
  absorbFailure,
  clearToken,
  connect,
  requireAccount,
  type Connection,
} from './cloud/connection';
import { refreshAccount } from './cloud/entitlement';
import { exchangeChanges } from './cloud/exchange';
import { applyRevisions, changeAll, forgetCloud } from './cloud/revise';
import { stampTime } from './series';
import { saveNow } from './storage';

/**
 * `offer`: show the subscription offer. `cloudReset`: ask, then dispatch
 * `uploadAgain`. Each `message` is worded for the user.
 */
export type SyncOutcome =
  | { status: 'done' }
  | { status: 'offer' | 'cloudReset' | 'failed'; message: string };

/** Queues all that the account owns for the cloud copy that it has now. */
const adoptNewCloud =
  ({ signal }: Connection): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const account = requireAccount(getState());
    const revisions = getState()
      .series.rows.filter(
        doc => doc.link?.accountId === account.id && isOwner(doc),
      )
      .map(({ series }): Revision => ({
        seriesId: series.id,
        revise: doc => doc && queueAll(doc),
      }));
    await dispatch(applyRevisions(revisions, signal));
    dispatch(forgetCloud(account.id));
    dispatch(cloudChosen(account));
  };

const attemptSync =
  (connection: Connection, mayUploadAgain: boolean): AppThunk<Promise<void>> =>
  async (dispatch, getState, { services }) => {
    if (connection.signal.aborted) {
      throw new Cancelled();
    }
    dispatch(syncProgressed({ phase: 'pull', seriesCount: 0 }));
    await dispatch(refreshAccount(connection.api));
    const account = requireAccount(getState());
    if (!account.subscriptionActive) {
      throw new ApiFailure('SUBSCRIPTION_REQUIRED');
    }
    if (selectCloudReset(getState())) {
      if (!mayUploadAgain) {
        throw new ApiFailure('CLOUD_RESET');
      }
      await dispatch(adoptNewCloud(connection));
    }
    await dispatch(exchangeChanges({ ...connection, account }));
    dispatch(syncSucceeded({ now: services.clock.now() }));
  };

/** Someone who has paid, and waits for the server to hear, gets no offer. */
const needsOffer = (state: RootState): boolean => {
  const { account, buyerIds } = state.sync.saved;
  return (
    account !== null &&
    !selectSubscription(state).active &&
    !buyerIds.includes(account.id)
  );
};

const outcomeOfFailure =
  (error: unknown): AppThunk<Promise<SyncOutcome>> =>
  async (dispatch, getState) => {
    const reset = failedWith(error, 'CLOUD_RESET');
    if (reset) {
      dispatch(forgetCloud(requireAccount(getState()).id));
    }
    const message = await dispatch(absorbFailure(error));
    if (reset) {
      return { status: 'cloudReset', message };
    }
    return { status: needsOffer(getState()) ? 'offer' : 'failed', message };
  };

const syncInTurn =
  (mayUploadAgain: boolean): AppThunk<Promise<SyncOutcome>> =>
  (dispatch, _getState, { line }) => {
    const connection = dispatch(connect());
    return line.inTurn(async () => {
      const outcome = await dispatch(
        attemptSync(connection, mayUploadAgain),
      ).then(
        (): SyncOutcome => ({ status: 'done' }),
        error => dispatch(outcomeOfFailure(error)),
      );
      const failed = outcome.status === 'failed' && !connection.signal.aborted;
      await dispatch(saveNow());
      dispatch(syncEnded({ failure: failed ? outcome.message : null }));
      return outcome;
    });
  };

/** Sync Now. It follows any sync under way, and never rejects. */
export const syncNow = (): AppThunk<Promise<SyncOutcome>> => syncInTurn(false);

/** The user's yes after a `cloudReset` outcome. */
export const uploadAgain = (): AppThunk<Promise<SyncOutcome>> =>
  syncInTurn(true);

/**
 * For the app's start, once storage is open, and each return to the
 * foreground. It syncs if someone is signed in, and never rejects.
 */
export const appBecameActive =
  (): AppThunk<Promise<void>> => async (dispatch, getState) => {
    const { storage, sync } = getState();
    if (storage.status !== 'ready') {
      return;
    }
    if (!sync.started) {
      dispatch(appStarted({ unreadableCount: storage.unreadable.length }));
    }
    const now = dispatch(stampTime());
    dispatch(changeAll(doc => dropOldTombstones(doc, now)));
    if (selectAccount(getState())) {
      await dispatch(syncNow());
    } else if (!sync.started) {
      // The keychain outlives an uninstall, so a fresh install finds a token.
      await dispatch(clearToken());
    }
  };
