import { useCallback } from 'react';
import type { Edit } from '../series/edits';
import { explainFailure } from '../store/thunks/errors';
import { editSeries } from '../store/thunks/series';
import { useAppDispatch } from './useAppDispatch';
import { useSnackbar } from './useSnackbar';

interface Announcement {
  message: string;
  undo: Edit;
}

/** Gives the function that edits a series, and tells whether it could. */
export const useEdit = (seriesId: string) => {
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();

  return useCallback(
    (edit: Edit, announcement?: Announcement): boolean => {
      try {
        const changed = dispatch(editSeries(seriesId, edit));
        if (announcement) {
          showSnackbar(announcement.message, () =>
            dispatch(editSeries(seriesId, announcement.undo)),
          );
        } else if (changed) {
          // An earlier Undo goes, since it could now take this edit with it.
          showSnackbar(null);
        }
        return true;
      } catch (failure) {
        showSnackbar(dispatch(explainFailure(failure)));
        return false;
      }
    },
    [dispatch, seriesId, showSnackbar],
  );
};
