import type { Day } from '@monthcast/domain';
import { isEqual } from 'es-toolkit';
import { useCallback, useRef } from 'react';
import { savingForecasts, type Standing } from '../series/review/saved';
import { standingOf } from '../store/thunks/forecasts';
import { currentDay } from '../store/thunks/time';
import { useAppDispatch } from './useAppDispatch';
import { useEdit } from './useEdit';

/** As `useEdit`, for one visit's edits of actuals, which save the forecasts that stood before it. */
export const useEditActuals = (
  seriesId: string,
): ReturnType<typeof useEdit> => {
  const dispatch = useAppDispatch();
  const edit = useEdit(seriesId);
  const visit = useRef<{ day: Day; standing: Standing }>(null);

  return useCallback(
    (change, announcement) =>
      edit((doc, now) => {
        const day = dispatch(currentDay());
        // A screen that was left open overnight starts a new visit.
        if (!visit.current || !isEqual(visit.current.day, day)) {
          visit.current = { day, standing: dispatch(standingOf(doc)) };
        }
        return savingForecasts(change, visit.current.standing)(doc, now);
      }, announcement),
    [dispatch, edit],
  );
};
