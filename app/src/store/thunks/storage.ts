import type { Contents } from '../../services/storage/deviceStore';
import {
  saveEnded,
  storageOpened,
  storageOpenFailed,
} from '../slices/storageSlice';
import type { AppThunk, RootState } from '../types';
import { reportError } from './errors';

/** The part of the state that is stored. */
export const contentsOf = (state: RootState): Contents => ({
  series: state.series.rows,
  accounts: state.accountDocs,
  preferences: state.preferences,
  declinedOffers: state.declinedOffers,
  importMemories: state.importMemories,
  sync: state.sync.saved,
});

/** Reads everything but the cached forecasts. */
export const openStorage =
  (): AppThunk<Promise<void>> =>
  (dispatch, getState, { deviceStore, syncQueue }) =>
    syncQueue.run(async () => {
      try {
        if (getState().storage.status !== 'ready') {
          const opened = await deviceStore.open(contentsOf(getState()));
          dispatch(storageOpened(opened));
        }
      } catch (error) {
        dispatch(reportError(error));
        dispatch(storageOpenFailed());
      }
    });

/** Resolves to whether every change so far is stored. A failure is shown. */
export const saveNow =
  (): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, { deviceStore }) => {
    try {
      await deviceStore.save(() => contentsOf(getState()));
      if (getState().storage.saveFailed) {
        dispatch(saveEnded({ failed: false }));
      }
      return true;
    } catch (error) {
      if (!getState().storage.saveFailed) {
        dispatch(reportError(error));
        dispatch(saveEnded({ failed: true }));
      }
      return false;
    }
  };
