import { toAnonymousError } from '../../services/anonymousError';
import type { AppThunk } from '../types';

/** Sends a fault that the app survived to the crash reporter. */
export const reportError =
  (error: unknown): AppThunk =>
  (_dispatch, _getState, { services }) =>
    services.crashReporter.record(toAnonymousError(error));
