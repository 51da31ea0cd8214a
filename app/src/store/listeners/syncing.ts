import { isAnyOf } from '@reduxjs/toolkit';
import { storageOpened } from '../slices/storageSlice';
import { connectivityChanged, recordsEdited } from '../slices/syncSlice';
import { appBecameActive, sendPending } from '../thunks/sync';
import type { StartListening } from '../types';

/** Just longer than a snackbar stays, so that its Undo comes before this sync. */
const QUIET_MS = 5500;

export const syncAtStart = (startListening: StartListening) =>
  startListening({
    actionCreator: storageOpened,
    effect: (_action, { dispatch }) => dispatch(appBecameActive()),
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
