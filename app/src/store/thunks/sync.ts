import { describeRecords } from '@monthcast/domain';
import { once } from 'es-toolkit';
import { ApiFailure, failedWith } from '../../services/api/failure';
import { exchangeChanges } from '../../sync/exchange';
import { dropOldTombstones } from '../../sync/stamps';
import { fingerprint } from '../../utils/fingerprint';
import { Cancelled } from '../../utils/runInSlices';
import { selectAccountDoc, selectMustAskToClaim } from '../selectors/ownership';
import {
  selectAccount,
  selectCloudReset,
  selectOnline,
  selectPendingCount,
  selectSubscription,
  selectSyncOn,
} from '../selectors/sync';
import {
  appStarted,
  cloudChosen,
  readerIdentified,
  syncEnded,
  syncProgressed,
  syncSucceeded,
} from '../slices/syncSlice';
import type { AppThunk, RootState } from '../types';
import { putAccountDoc } from './accountDoc';
import {
  absorbFailure,
  clearToken,
  connect,
  requireAccount,
  type Connection,
} from './connection';
import { refreshAccount } from './entitlement';
import { claimUnbound, forgetCloud, queueOwned } from './ownership';
import { openReplica } from './replica';
import { changeAll } from './revisions';
import { saveNow } from './storage';
import { stampTime } from './time';

/**
 * `offer`: show the subscription offer. `cloudReset`: ask, then dispatch
 * `uploadAgain`. Each `message` is worded for the user.
 */
export type SyncOutcome =
  | { status: 'done' }
  | { status: 'offer' | 'cloudReset' | 'failed'; message: string };

const readerFingerprint = once(() => fingerprint(describeRecords()));

/** A pull passes over what the app cannot read, and series that are unclaimed. */
const readerOf = ({ series }: RootState): string => {
  const ids = series.rows.flatMap(doc => (doc.link ? [] : doc.series.id));
  return readerFingerprint() + fingerprint(ids.sort().join());
};

const attemptSync =
  (
    { api, signal }: Connection,
    mayUploadAgain: boolean,
  ): AppThunk<Promise<void>> =>
  async (dispatch, getState, { services, traffic, pageSizes }) => {
    if (signal.aborted) {
      throw new Cancelled();
    }
    dispatch(syncProgressed({ phase: 'pull', seriesCount: 0 }));
    await dispatch(refreshAccount(api));
    if (signal.aborted) {
      throw new Cancelled();
    }
    const account = requireAccount(getState());
    if (!account.subscriptionActive) {
      throw new ApiFailure(
        account.subscriptionUnchecked
          ? 'BILLING_UNAVAILABLE'
          : 'SUBSCRIPTION_REQUIRED',
      );
    }
    if (selectCloudReset(getState())) {
      if (!mayUploadAgain) {
        throw new ApiFailure('CLOUD_RESET');
      }
      await dispatch(queueOwned(account.id, signal));
      dispatch(forgetCloud(account.id));
      dispatch(cloudChosen(account));
    }
    if (!selectMustAskToClaim(getState())) {
      dispatch(claimUnbound());
    }
    dispatch(readerIdentified(readerOf(getState())));
    const replica = dispatch(openReplica(signal));
    await exchangeChanges({ api, account, replica, traffic, pageSizes });
    dispatch(syncSucceeded({ now: services.clock.now() }));
  };

/** Someone who has paid, and waits for that to be confirmed, gets no offer. */
const needsOffer = (state: RootState): boolean => {
  const { active, unchecked, unconfirmed } = selectSubscription(state);
  return selectAccount(state) !== null && !active && !unchecked && !unconfirmed;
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
  (dispatch, _getState, { syncQueue }) => {
    const connection = dispatch(connect());
    return syncQueue.run(async () => {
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

/** Syncs unasked, if there is something to send or a renewal to learn of. */
export const sendPending =
  (): AppThunk<Promise<void>> => async (dispatch, getState) => {
    // On leaving the app, a value that is being typed is saved in the same turn.
    await Promise.resolve();
    const state = getState();
    const due =
      selectSubscription(state).unchecked ||
      (selectSyncOn(state) && selectPendingCount(state) > 0);
    if (due && selectOnline(state)) {
      await dispatch(syncNow());
    }
  };

/** The user's yes to moving what has no account into theirs. */
export const claimAndSync = (): AppThunk => dispatch => {
  dispatch(claimUnbound());
  dispatch(sendPending());
};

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
    dispatch(
      putAccountDoc(dropOldTombstones(selectAccountDoc(getState()), now)),
    );
    if (selectAccount(getState())) {
      await dispatch(syncNow());
    } else if (!sync.started) {
      // The keychain outlives an uninstall, so a fresh install finds a token.
      await dispatch(clearToken());
    }
  };
