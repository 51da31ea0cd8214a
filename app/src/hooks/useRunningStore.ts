import { useEffect, useState } from 'react';
import type { Services } from '../services/types';
import { createStore, type AppStore } from '../store/createStore';
import { openStorage } from '../store/thunks/storage';
import { appBecameActive, sendPending } from '../store/thunks/sync';
import { useAppStateChange } from './useAppStateChange';

/** Makes the app's store, opens its storage and ties it to the device. */
export const useRunningStore = (services: Services): AppStore => {
  const [store] = useState(() => createStore(services));

  useEffect(() => {
    const stopWork = store.startBackgroundWork();
    store.dispatch(openStorage());
    return stopWork;
  }, [store]);

  useAppStateChange(inForeground =>
    store.dispatch(inForeground ? appBecameActive() : sendPending()),
  );

  return store;
};
