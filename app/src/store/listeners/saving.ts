import { sameFields } from '../../utils/withFields';
import { saveEnded } from '../slices/storageSlice';
import { contentsOf, saveNow } from '../thunks/storage';
import type { StartListening } from '../types';

const RETRY_MS = 3000;

export const saveEveryChange = (startListening: StartListening) =>
  startListening({
    predicate: (_action, state, before) =>
      before.storage.status === 'ready' &&
      !sameFields(contentsOf(before), contentsOf(state)),
    effect: async (_action, api) => {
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
