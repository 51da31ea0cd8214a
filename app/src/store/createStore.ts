import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { createDeviceStore } from '../services/storage/deviceStore';
import type { Services } from '../services/types';
import { createPageSizes } from '../sync/pageSizes';
import { createSyncQueue } from '../sync/syncQueue';
import { createTraffic } from '../sync/traffic';
import { Cancelled } from '../utils/runInSlices';
import {
  dropForecastsOfRemovedSeries,
  forecastCurrentSeries,
  forecastHeadline,
  forecastInBackground,
} from './listeners/forecasting';
import { chooseHeadline } from './listeners/headline';
import { retryFailedSaves, saveEveryChange } from './listeners/saving';
import {
  syncAfterEdits,
  syncAtStart,
  watchSubscription,
} from './listeners/syncing';
import { rootReducer } from './rootReducer';
import { connectivityChanged } from './slices/syncSlice';
import { reportError } from './thunks/errors';
import type { AppDispatch, RootState, ThunkExtra } from './types';

/** A device's store. It saves every change once `openStorage` has run. */
export const createStore = (services: Services) => {
  const extra: ThunkExtra = {
    services,
    deviceStore: createDeviceStore(services.storage),
    syncQueue: createSyncQueue(),
    traffic: createTraffic(),
    pageSizes: createPageSizes(),
  };
  const { middleware, startListening } = createListenerMiddleware<
    RootState,
    AppDispatch,
    ThunkExtra
  >({
    extra,
    onError: (error): void => {
      if (!(error instanceof Cancelled)) {
        store.dispatch(reportError(error));
      }
    },
  });
  const store = configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: extra },
        // Both checks walk every month of every series on each action.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(middleware),
  });
  saveEveryChange(startListening);

  /** Starts all that runs on timers, and returns the way to stop it. */
  const startBackgroundWork = (): (() => void) => {
    const stops = [
      retryFailedSaves,
      syncAtStart,
      syncAfterEdits,
      watchSubscription,
      chooseHeadline,
      forecastCurrentSeries,
      forecastHeadline,
      forecastInBackground,
      dropForecastsOfRemovedSeries,
    ].map(start => start(startListening));
    const unsubscribe = services.connectivity.subscribe(online =>
      store.dispatch(connectivityChanged(online)),
    );
    return () => {
      unsubscribe();
      stops.forEach(stop => stop({ cancelActive: true }));
    };
  };

  return { ...store, startBackgroundWork };
};

export type AppStore = ReturnType<typeof createStore>;
