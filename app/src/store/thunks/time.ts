import { localMonthOf, type Month } from '@monthcast/domain';
import type { AppThunk } from '../types';

export const deviceTime =
  (): AppThunk<number> =>
  (_dispatch, _getState, { services }) =>
    services.clock.now();

/** The time to stamp an edit with: the device's, corrected to the server's. */
export const stampTime = (): AppThunk<number> => (dispatch, getState) =>
  Math.round(dispatch(deviceTime()) + getState().sync.saved.clockOffsetMs);

export const currentMonth = (): AppThunk<Month> => dispatch =>
  localMonthOf(new Date(dispatch(deviceTime())));

/** Today as YYYY-MM-DD. */
export const currentDay = (): AppThunk<string> => dispatch => {
  const today = new Date(dispatch(deviceTime()));
  return `${localMonthOf(today)}-${String(today.getDate()).padStart(2, '0')}`;
};
