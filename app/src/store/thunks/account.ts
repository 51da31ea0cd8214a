import type { Account, SignInRequest } from '@monthcast/domain';
import { createApi } from '../../services/api/client';
import { MESSAGES } from '../../services/api/wording';
import { cloudChosen, signedIn } from '../slices/syncSlice';
import type { AppThunk } from '../types';
import {
  createCloudThunk,
  endSignIn,
  requireAccount,
} from './cloud/connection';
import { forgetCloud } from './cloud/revise';
import { saveNow } from './storage';
import { syncNow } from './sync';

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
    const { sync, series } = getState();
    const known =
      account.id in sync.saved.cloudIds ||
      series.rows.some(doc => doc.link?.accountId === account.id);
    if (!known) {
      dispatch(cloudChosen(account));
    }
    dispatch(signedIn(account));
  };

/** Signs in with the mailed code. The first sync goes on in the background. */
export const verifyCode = createCloudThunk(
  'account/verifyCode',
  async (request: SignInRequest, { api, dispatch, services }) => {
    const { token, account } = await api.signIn(request);
    await dispatch(endSignIn({ byServer: false }));
    await services.tokenStore.write(token);
    dispatch(welcome(account));
    await dispatch(saveNow());
    dispatch(syncNow());
  },
  asSignInFailure,
);

/** Signs out at once, also offline. Every series stays on the device. */
export const signOut = createCloudThunk(
  'account/signOut',
  async (_: void, { dispatch, services: { apiUrl, tokenStore } }) => {
    const token = await tokenStore.read().catch(() => null);
    await dispatch(endSignIn({ byServer: false }));
    // If the server cannot be told, its copy of the token expires by itself.
    await createApi({ apiUrl, readToken: async () => token })
      .signOut()
      .catch(() => undefined);
  },
);

const stopSyncing =
  (accountId: string): AppThunk =>
  (dispatch, _getState, { line }) => {
    line.hangUp();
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
    dispatch(forgetCloud(id));
    await dispatch(endSignIn({ byServer: false }));
  },
);
