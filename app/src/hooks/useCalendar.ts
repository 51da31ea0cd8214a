import { addMonths } from '@monthcast/domain';
import { useMemo, useState } from 'react';
import { currentDay } from '../store/thunks/time';
import { useAppDispatch } from './useAppDispatch';
import { useAppStateChange } from './useAppStateChange';

/** Today and the months around it, kept true whenever the screen comes back. */
export const useCalendar = () => {
  const dispatch = useAppDispatch();
  const { month, day } = dispatch(currentDay());
  const [, redraw] = useState('');
  useAppStateChange(() => redraw(JSON.stringify(dispatch(currentDay()))));
  const today = useMemo(() => ({ month, day }), [month, day]);
  return { today, thisMonth: month, lastMonth: addMonths(month, -1) };
};
