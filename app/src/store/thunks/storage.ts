import type { UnknownAction } from '@reduxjs/toolkit';
import { mergeDocs } from '../../series/merge';
import type { Format, UnreadableReason } from '../../services/storage/format';
import { seriesFormat } from '../../services/storage/seriesFormat';
import type { SeriesDoc } from '../../types/seriesDoc';
import { fromStorage, KEYS } from '../saver';
import {
  preferencesChanged,
  preferencesFormat,
} from '../slices/preferencesSlice';
import { seriesPut } from '../slices/seriesSlice';
import {
  firstSeriesRead,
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
    byId.set(doc.series.id, earlier ? mergeDocs(earlier, doc) : doc);
  }
  return [...byId.values()];
};

type Reading = AppThunk<Promise<UnreadableReason[]>>;

const readEntry =
  <Value>(
    key: string,
    format: Format<Value>,
    restored: (value: Value) => UnknownAction,
  ): Reading =>
  async (dispatch, _getState, { shelf }) => {
    const { values, unreadable } = await shelf.load(shelf.keysOf(key), format);
    if (values.length > 0) {
      dispatch(fromStorage(restored(values[0])));
    }
    return unreadable;
  };

const readSeries =
  (keys: readonly string[]): Reading =>
  async (dispatch, _getState, { shelf }) => {
    const { values, unreadable } = await shelf.load(keys, seriesFormat);
    dispatch(fromStorage(seriesPut(withCopiesMerged(values))));
    return unreadable;
  };

const readAll =
  (): Reading =>
  async (dispatch, getState, { shelf }) => {
    await shelf.open();
    const unreadable = await Promise.all([
      dispatch(
        readEntry(KEYS.preferences, preferencesFormat, preferencesChanged),
      ),
      dispatch(readEntry(KEYS.sync, syncFormat, syncRestored)),
    ]);
    let keys = shelf.keysOf(KEYS.series);
    const { firstIds, lastOpenedId } = getState().preferences;
    if (firstIds.length > 0) {
      const firstKeys = [...firstIds, lastOpenedId].map(id => KEYS.series + id);
      const isFirst = (key: string) =>
        firstKeys.some(first => key.startsWith(first));
      unreadable.push(await dispatch(readSeries(keys.filter(isFirst))));
      keys = keys.filter(key => !isFirst(key));
      dispatch(firstSeriesRead({ unreadCount: keys.length }));
    }
    unreadable.push(await dispatch(readSeries(keys)));
    return unreadable.flat();
  };

/**
 * Reads everything but the cached forecasts, the head of a long list first. It
 * takes a sync's turn, so that none can run on a part of the series.
 */
export const openStorage =
  (): AppThunk<Promise<void>> =>
  (dispatch, getState, { line }) =>
    line.inTurn(async () => {
      try {
        if (getState().storage.status !== 'ready') {
          dispatch(storageOpened({ unreadable: await dispatch(readAll()) }));
        }
      } catch (error) {
        dispatch(reportError(error));
        dispatch(storageOpenFailed());
      }
    });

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
