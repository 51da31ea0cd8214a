import { storageOpened } from '../slices/storageSlice';
import { appBecameActive } from '../thunks/sync';
import type { StartListening } from '../types';

export const syncAtStart = (startListening: StartListening) =>
  startListening({
    actionCreator: storageOpened,
    effect: (_action, { dispatch }) => dispatch(appBecameActive()),
  });
