import { mergeDocs } from '../../series/merge';
import { seriesFormat } from '../../services/storage/seriesFormat';
import type { SeriesDoc } from '../../types/seriesDoc';
import { KEYS } from '../saver';
import {
  preferencesChanged,
  preferencesFormat,
} from '../slices/preferencesSlice';
import { seriesPut } from '../slices/seriesSlice';
import {
  saveEnded,
  storageOpened,
  storageOpenFailed,
} from '../slices/storageSlice';
import { syncFormat, syncRestored } from '../slices/syncSlice';
import type { AppThunk } from '../types';
import { reportError } from './errors';

/** A series has two entries if one of them was once unreadable. */
const withCopiesMerged = (docs: SeriesDoc[]): SeriesDoc[] => {
  const byId = new Map<string, SeriesDoc>();
  for (const doc of docs) {
    const earlier = byId.get(doc.series.id);
    byId.set(doc.series.id, earlier ? mergeDocs(doc, earlier) : doc);
  }
  return [...byId.values()];
};

/** Reads everything but the cached forecasts, which can follow later. */
export const openStorage =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { shelf, saver }) => {
    try {
      const freshInstall = !(await shelf.open());
      const [series, preferences, sync] = await Promise.all([
        shelf.load(KEYS.series, seriesFormat),
        shelf.load(KEYS.preferences, preferencesFormat),
        shelf.load(KEYS.sync, syncFormat),
      ]);
      if (getState().storage.status === 'ready') {
        return;
      }
      dispatch(seriesPut(withCopiesMerged(series.values)));
      preferences.values.forEach(value => dispatch(preferencesChanged(value)));
      sync.values.forEach(value => dispatch(syncRestored(value)));
      saver.startFrom(getState());
      const unreadable = [series, preferences, sync].flatMap(
        loaded => loaded.unreadable,
      );
      dispatch(storageOpened({ freshInstall, unreadable }));
    } catch (error) {
      dispatch(reportError(error));
      dispatch(storageOpenFailed());
    }
  };

/** Resolves to whether every change so far is stored. A failure is shown. */
export const saveNow =
  (): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, { saver }) => {
    try {
      await saver.save();
      if (getState().storage.saveFailed) {
        dispatch(saveEnded({ failed: false }));
      }
      return true;
    } catch (error) {
      if (!getState().storage.saveFailed) {
        dispatch(reportError(error));
        dispatch(saveEnded({ failed: true }));
      }
      return false;
    }
  };
