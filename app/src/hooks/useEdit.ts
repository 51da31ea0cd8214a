import { useCallback } from 'react';
import type { Edit } from '../series/edits';
import { selectDoc } from '../store/selectors/series';
import { explainFailure } from '../store/thunks/errors';
import { editSeries } from '../store/thunks/series';
import type { SeriesDoc } from '../types/seriesDoc';
import { useAppStore } from './useAppStore';
import { useSnackbar } from './useSnackbar';

interface Announcement {
  message: string;
  /** Is given the series as the edit found it, which a sheet may not have seen. */
  undo: (before: SeriesDoc) => Edit;
}

/** Gives the function that edits a series, and tells whether it could. */
export const useEdit = (seriesId: string) => {
  const { dispatch, getState } = useAppStore();
  const showSnackbar = useSnackbar();

  return useCallback(
    (edit: Edit, announcement?: Announcement): boolean => {
      try {
        const before = selectDoc(getState(), seriesId);
        const changed = dispatch(editSeries(seriesId, edit));
        if (announcement && before) {
          showSnackbar(announcement.message, () =>
            dispatch(editSeries(seriesId, announcement.undo(before))),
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
    [dispatch, getState, seriesId, showSnackbar],
  );
};
