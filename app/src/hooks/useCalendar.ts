import { addMonths } from '@monthcast/domain';
import { useState } from 'react';
import { currentMonth } from '../store/thunks/time';
import { useAppDispatch } from './useAppDispatch';
import { useAppStateChange } from './useAppStateChange';

/** This month and the one before, kept true when the app comes back. */
export const useCalendar = () => {
  const dispatch = useAppDispatch();
  const [thisMonth, setThisMonth] = useState(() => dispatch(currentMonth()));
  useAppStateChange(() => setThisMonth(dispatch(currentMonth())));
  return { thisMonth, lastMonth: addMonths(thisMonth, -1) };
};
