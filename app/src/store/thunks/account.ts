import type { Account, SignInRequest } from '@monthcast/domain';
import { showCopyOf } from '../../records/copies';
import { createApi } from '../../services/api/client';
import { MESSAGES } from '../../services/api/wording';
import { Cancelled } from '../../utils/runInSlices';
import { selectUnsentCount } from '../selectors/sync';
import { cloudChosen, signedIn } from '../slices/syncSlice';
import type { AppThunk } from '../types';
import {
  clearToken,
  createCloudThunk,
  endSignIn,
  requireAccount,
} from './connection';
import { forgetCloud, releaseOwned } from './ownership';
import { changeAll } from './revisions';
import { saveNow } from './storage';
import { sendPending, syncNow } from './sync';

const asSignInFailure = (message: string): string =>
  `${MESSAGES.signInIncomplete}. ${message}`;

/** Mails a code to the address, and gives the `challengeId` to verify it by. */
export const requestCode = createCloudThunk(
  'account/requestCode',
  async (email: string, { api }) =>
    (await api.requestCode({ email })).challengeId,
  asSignInFailure,
);

/**
 * An account that is new to the device syncs unasked. If its series are here
 * but the record of its cloud copy is lost, that copy may since have been
 * deleted, so the user is asked first.
 */
const welcome =
  (account: Account): AppThunk =>
  (dispatch, getState) => {
    const isKnown = (id: string) => id in getState().sync.saved.cloudIds;
    for (const { link } of getState().series.rows) {
      if (link && !isKnown(link.accountId)) {
        dispatch(cloudChosen({ id: link.accountId, cloudId: null }));
      }
    }
    if (!isKnown(account.id)) {
      dispatch(cloudChosen(account));
    }
    dispatch(signedIn(account));
    dispatch(changeAll(doc => showCopyOf(doc, account.id)));
  };

/** If the server cannot be told, its copy of the token expires by itself. */
const endToken = (apiUrl: string, token: string | null): Promise<unknown> =>
  createApi({ apiUrl, readToken: async () => token })
    .signOut()
    .catch(() => undefined);

/**
 * Signs in with the mailed code, unless it is aborted first. The first sync
 * goes on in the background.
 */
export const verifyCode = createCloudThunk(
  'account/verifyCode',
  async (request: SignInRequest, { api, dispatch, services, abortSignal }) => {
    const { token, account } = await api.signIn(request);
    const stopIfAborted = async (cleanUp?: AppThunk<Promise<void>>) => {
      if (abortSignal.aborted) {
        await (cleanUp && dispatch(cleanUp));
        await endToken(services.apiUrl, token);
        throw new Cancelled();
      }
    };
    await stopIfAborted();
    await dispatch(endSignIn({ byServer: false }));
    await services.tokenStore.write(token);
    await stopIfAborted(clearToken());
    dispatch(welcome(account));
    await dispatch(saveNow());
    dispatch(syncNow());
  },
  asSignInFailure,
);

/** Sends what it can, and resolves to how many changes are still unsent. */
export const syncBeforeSignOut =
  (): AppThunk<Promise<number>> => async (dispatch, getState) => {
    await dispatch(sendPending());
    return selectUnsentCount(getState());
  };

/** Signs out at once, also offline. Every series stays on the device. */
export const signOut = createCloudThunk(
  'account/signOut',
  async (_: void, { dispatch, services: { apiUrl, tokenStore } }) => {
    const token = await tokenStore.read().catch(() => null);
    await dispatch(endSignIn({ byServer: false }));
    await endToken(apiUrl, token);
  },
);

const stopSyncing =
  (accountId: string): AppThunk =>
  (dispatch, _getState, { syncQueue }) => {
    syncQueue.cancel();
    dispatch(forgetCloud(accountId));
  };

/** Erases the server's copies. Local data stays, and sync waits to be asked. */
export const deleteCloudData = createCloudThunk(
  'account/deleteCloudData',
  async (_: void, { api, dispatch, getState }) => {
    const { id } = requireAccount(getState());
    await api.deleteCloudData();
    dispatch(stopSyncing(id));
  },
);

/** Erases the account and its cloud data, and signs out. Local data stays. */
export const deleteAccount = createCloudThunk(
  'account/delete',
  async (_: void, { api, dispatch, getState }) => {
    const { id } = requireAccount(getState());
    await api.deleteAccount();
    dispatch(stopSyncing(id));
    await dispatch(releaseOwned(id));
    await dispatch(endSignIn({ byServer: false }));
  },
);
