import { isAnyOf } from '@reduxjs/toolkit';
import { storageOpened } from '../slices/storageSlice';
import { connectivityChanged, recordsEdited } from '../slices/syncSlice';
import { isOverdue } from '../thunks/entitlement';
import { appBecameActive, sendPending, syncNow } from '../thunks/sync';
import type { StartListening } from '../types';

/** Just longer than a snackbar stays, so that its Undo comes before this sync. */
const QUIET_MS = 5500;
const EXPIRY_CHECK_MS = 60_000;

export const syncAtStart = (startListening: StartListening) =>
  startListening({
    actionCreator: storageOpened,
    effect: (_action, { dispatch }) => dispatch(appBecameActive()),
  });

/** Syncs when the store has news, or the expiry passes, with the app open. */
export const watchSubscription = (startListening: StartListening) =>
  startListening({
    actionCreator: storageOpened,
    effect: async (_action, api) => {
      api.cancelActiveListeners();
      const stop = api.extra.services.billing?.onChange?.(() =>
        api.dispatch(appBecameActive()),
      );
      try {
        while (!api.signal.aborted) {
          await api.delay(EXPIRY_CHECK_MS);
          if (api.dispatch(isOverdue())) {
            await api.dispatch(syncNow());
          }
        }
      } finally {
        stop?.();
      }
    },
  });

/** Syncs after the last of a run of edits, and when the connection returns. */
export const syncAfterEdits = (startListening: StartListening) =>
  startListening({
    matcher: isAnyOf(recordsEdited, connectivityChanged),
    effect: async (_action, api) => {
      api.cancelActiveListeners();
      await api.delay(QUIET_MS);
      await api.dispatch(sendPending());
    },
  });
