import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { createShelf } from '../services/storage/shelf';
import type { Services } from '../services/types';
import { Cancelled } from '../utils/runInSlices';
import { rememberFirstRows } from './listeners/firstRows';
import {
  dropForecastsOfRemovedSeries,
  forecastCurrentSeries,
  forecastInBackground,
} from './listeners/forecasting';
import { retryFailedSaves, saveEveryChange } from './listeners/saving';
import { syncAtStart } from './listeners/syncing';
import { rootReducer } from './rootReducer';
import { createSaver } from './saver';
import { createServerLine } from './serverLine';
import { connectivityChanged } from './slices/syncSlice';
import { reportError } from './thunks/errors';
import type { AppDispatch, RootState, ThunkExtra } from './types';

/** A device's store. It saves every change once `openStorage` has run. */
export const createStore = (services: Services) => {
  const shelf = createShelf(services.storage);
  const saver = createSaver(shelf, () => store.getState());
  const extra: ThunkExtra = {
    services,
    shelf,
    saver,
    line: createServerLine(),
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
      rememberFirstRows,
      forecastCurrentSeries,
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
