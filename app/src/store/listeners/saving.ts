import { needsSaving } from '../saver';
import { saveEnded } from '../slices/storageSlice';
import { saveNow } from '../thunks/storage';
import type { StartListening } from '../types';

const RETRY_MS = 3000;

export const saveEveryChange = (startListening: StartListening) =>
  startListening({
    predicate: needsSaving,
    effect: async (_action, api) => {
      api.extra.saver.note(api.getOriginalState(), api.getState());
      await api.dispatch(saveNow());
    },
  });

export const retryFailedSaves = (startListening: StartListening) =>
  startListening({
    actionCreator: saveEnded,
    effect: async (_action, api) => {
      api.cancelActiveListeners();
      while (api.getState().storage.saveFailed) {
        await api.delay(RETRY_MS);
        await api.dispatch(saveNow());
      }
    },
  });
