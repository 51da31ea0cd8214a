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
      const attempt = (change: Edit): boolean => {
        try {
          // An earlier Undo goes, since it could now take this edit with it.
          if (dispatch(editSeries(seriesId, change))) {
            showSnackbar(null);
          }
          return true;
        } catch (failure) {
          showSnackbar(dispatch(explainFailure(failure)));
          return false;
        }
      };
      const done = attempt(edit);
      if (done && announcement) {
        showSnackbar(announcement.message, () => attempt(announcement.undo));
      }
      return done;
    },
    [dispatch, seriesId, showSnackbar],
  );
};
