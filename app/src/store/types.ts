import type {
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from '@reduxjs/toolkit';
import type { Shelf } from '../services/storage/shelf';
import type { Services } from '../services/types';
import type { rootReducer } from './rootReducer';
import type { ServerLine } from './serverLine';

export type RootState = ReturnType<typeof rootReducer>;

export interface Saver {
  /** Counts what differs between the two states as unsaved. */
  note(before: RootState, after: RootState): void;
  /** Resolves once the state as it is now is stored; rejects if it is not. */
  save(): Promise<void>;
}

export interface ThunkExtra {
  services: Services;
  shelf: Shelf;
  saver: Saver;
  line: ServerLine;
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
