import type {
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from '@reduxjs/toolkit';
import type { DeviceStore } from '../services/storage/deviceStore';
import type { Services } from '../services/types';
import type { PageSizes } from '../sync/pageSizes';
import type { SyncQueue } from '../sync/syncQueue';
import type { Traffic } from '../sync/traffic';
import type { rootReducer } from './rootReducer';

export type RootState = ReturnType<typeof rootReducer>;

export interface ThunkExtra {
  services: Services;
  deviceStore: DeviceStore;
  syncQueue: SyncQueue;
  traffic: Traffic;
  pageSizes: PageSizes;
}

export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;

export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkExtra,
  UnknownAction
>;

export type StartListening = TypedStartListening<
  RootState,
  AppDispatch,
  ThunkExtra
>;
