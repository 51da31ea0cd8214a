import type { Account } from '@monthcast/domain';
import { createAsyncThunk } from '@reduxjs/toolkit';
import { createApi, type Api } from '../../services/api/client';
import { ApiFailure, failedWith } from '../../services/api/failure';
import { MESSAGES, expectedMessageOf } from '../../services/api/wording';
import type { Services } from '../../services/types';
import { Refusal } from '../../utils/refusal';
import { selectAccount } from '../selectors/sync';
import {
  clockOffsetMeasured,
  signedOut,
  subscriptionRefused,
} from '../slices/syncSlice';
import type { AppDispatch, AppThunk, RootState, ThunkExtra } from '../types';
import { reportError } from './errors';
import { stampTime } from './time';

/** The server, for as long as the present sign-in lasts. */
export interface Connection {
  api: Api;
  signal: AbortSignal;
}

export const connect =
  (): AppThunk<Connection> =>
  (dispatch, _getState, { services, syncQueue }) => {
    const signal = syncQueue.signal();
    const api = createApi({
      apiUrl: services.apiUrl,
      readToken: () => services.tokenStore.read(),
      signal,
      // Taken as the reply arrives, so corrected time never runs ahead.
      onServerTime: serverTime =>
        dispatch(clockOffsetMeasured(serverTime - services.clock.now())),
    });
    return { api, signal };
  };

export const requireAccount = (state: RootState): Account => {
  const account = selectAccount(state);
  if (!account) {
    throw new ApiFailure('UNAUTHENTICATED');
  }
  return account;
};

/** A token that the keychain will not drop now is cleared at the next start. */
export const clearToken =
  (): AppThunk<Promise<void>> =>
  (dispatch, _getState, { services }) =>
    services.tokenStore.clear().catch(error => dispatch(reportError(error)));

/** Signs out of sync only: every series and pending change stays. */
export const endSignIn =
  ({ byServer }: { byServer: boolean }): AppThunk<Promise<void>> =>
  (dispatch, _getState, { syncQueue }) => {
    syncQueue.cancel();
    dispatch(signedOut({ byServer }));
    return dispatch(clearToken());
  };

/** Acts on what a failure says of the account, and words it for the user. */
export const absorbFailure =
  (error: unknown): AppThunk<Promise<string>> =>
  async (dispatch, getState) => {
    if (failedWith(error, 'UNAUTHENTICATED') && selectAccount(getState())) {
      await dispatch(endSignIn({ byServer: true }));
    }
    if (failedWith(error, 'SUBSCRIPTION_REQUIRED')) {
      dispatch(subscriptionRefused({ now: dispatch(stampTime()) }));
    }
    const message = expectedMessageOf(error);
    if (message === null) {
      dispatch(reportError(error));
    }
    return message ?? MESSAGES.unexpected;
  };

interface CloudTools extends Connection {
  dispatch: AppDispatch;
  getState: () => RootState;
  services: Services;
  /** Follows `abort()` on the dispatched thunk. */
  abortSignal: Pick<AbortSignal, 'aborted'>;
}

/** An async thunk whose `unwrap()` rejects with a `Refusal` for the user. */
export const createCloudThunk = <Result, Arg = void>(
  type: string,
  run: (arg: Arg, tools: CloudTools) => Promise<Result>,
  reword: (message: string) => string = message => message,
) =>
  createAsyncThunk<
    Result,
    Arg,
    {
      state: RootState;
      dispatch: AppDispatch;
      extra: ThunkExtra;
      rejectValue: Refusal;
    }
  >(type, async (arg, thunkApi) => {
    const { dispatch, getState, signal: abortSignal } = thunkApi;
    const { services } = thunkApi.extra;
    try {
      const connection = dispatch(connect());
      return await run(arg, {
        ...connection,
        dispatch,
        getState,
        services,
        abortSignal,
      });
    } catch (error) {
      const message = await dispatch(absorbFailure(error));
      return thunkApi.rejectWithValue(new Refusal(reword(message)));
    }
  });
