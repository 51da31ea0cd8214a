import { toAnonymousError } from '../../services/anonymousError';
import { Refusal } from '../../utils/refusal';
import { Cancelled } from '../../utils/runInSlices';
import type { AppThunk } from '../types';

/** Sends a fault that the app survived to the crash reporter. */
export const reportError =
  (error: unknown): AppThunk =>
  (_dispatch, _getState, { services }) =>
    services.crashReporter.record(toAnonymousError(error));

/** Words a failure for the user. One that was not foreseen is reported too. */
export const explainFailure =
  (failure: unknown): AppThunk<string> =>
  dispatch => {
    if (failure instanceof Refusal) {
      return failure.message;
    }
    if (!(failure instanceof Cancelled)) {
      dispatch(reportError(failure));
    }
    return 'That didn’t work. Please try again.';
  };
