import { useCallback } from 'react';
import type { Edit } from '../series/edits';
import { selectDoc } from '../store/selectors/series';
import { explainFailure } from '../store/thunks/errors';
import { editSeries, editWithUndo } from '../store/thunks/series';
import type { SeriesDoc } from '../types/seriesDoc';
import { useAppStore } from './useAppStore';
import { useSnackbar } from './useSnackbar';

interface Announcement {
  message: string;
  /**
   * Replaces the usual Undo, which takes back each record that the edit changed.
   * Is given the series as the edit found it, which a sheet may not have seen.
   */
  undo?: (before: SeriesDoc) => Edit;
}

/** Gives the function that edits a series, and tells whether it could. */
export const useEdit = (seriesId: string) => {
  const { dispatch, getState } = useAppStore();
  const showSnackbar = useSnackbar();

  return useCallback(
    (edit: Edit, announcement?: Announcement): boolean => {
      try {
        const before = selectDoc(getState(), seriesId);
        const takeBack = dispatch(editWithUndo(seriesId, edit));
        if (announcement && before) {
          const { message, undo } = announcement;
          showSnackbar(message, () =>
            dispatch(undo ? editSeries(seriesId, undo(before)) : takeBack),
          );
        } else if (selectDoc(getState(), seriesId) !== before) {
          // An earlier Undo goes, since it could now take this edit with it.
          showSnackbar(null);
        }
        return true;
      } catch (failure) {
        showSnackbar(dispatch(explainFailure(failure)));
        return false;
      }
    },
    [dispatch, getState, seriesId, showSnackbar],
  );
};
