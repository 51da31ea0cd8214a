import { localDayOf, type Day, type Month } from '@monthcast/domain';
import type { AppThunk } from '../types';

export const deviceTime =
  (): AppThunk<number> =>
  (_dispatch, _getState, { services }) =>
    services.clock.now();

/** The time to stamp an edit with: the device's, corrected to the server's. */
export const stampTime = (): AppThunk<number> => (dispatch, getState) =>
  Math.round(dispatch(deviceTime()) + getState().sync.saved.clockOffsetMs);

export const currentDay = (): AppThunk<Day> => dispatch =>
  localDayOf(new Date(dispatch(deviceTime())));

export const currentMonth = (): AppThunk<Month> => dispatch =>
  dispatch(currentDay()).month;
