import type { UnknownAction } from '@reduxjs/toolkit';
import pLimit from 'p-limit';
import { seriesFormat } from '../services/storage/seriesFormat';
import type { Changes, Shelf } from '../services/storage/shelf';
import { preferencesFormat } from './slices/preferencesSlice';
import { seriesTable } from './slices/seriesSlice';
import { syncFormat } from './slices/syncSlice';
import { rowOf } from './table';
import type { RootState, Saver } from './types';

export const KEYS = {
  series: 'series:',
  forecast: 'forecast:',
  preferences: 'preferences',
  sync: 'sync',
} as const;

/** Marks an action as bringing in what storage already holds. */
export const fromStorage = (action: UnknownAction): UnknownAction => ({
  ...action,
  fromStorage: true,
});

export const needsSaving = (
  action: UnknownAction,
  after: RootState,
  before: RootState,
): boolean =>
  !action.fromStorage &&
  (before.series !== after.series ||
    before.preferences !== after.preferences ||
    before.sync.saved !== after.sync.saved);

const changedKeys = (before: RootState, after: RootState): string[] => [
  ...seriesTable
    .changedIds(before.series, after.series)
    .map(id => KEYS.series + id),
  ...(before.preferences === after.preferences ? [] : [KEYS.preferences]),
  ...(before.sync.saved === after.sync.saved ? [] : [KEYS.sync]),
];

/** Null for a series that is gone. */
const entryOf = (state: RootState, key: string): string | null => {
  if (key === KEYS.preferences) {
    return preferencesFormat.encode(state.preferences);
  }
  if (key === KEYS.sync) {
    return syncFormat.encode(state.sync.saved);
  }
  const doc = rowOf(state.series, key.slice(KEYS.series.length));
  return doc ? seriesFormat.encode(doc) : null;
};

/**
 * Writes the entries that have changed, one write at a time. A key stays
 * unsaved until a write of it succeeds, so the next write covers a failed one.
 */
export const createSaver = (shelf: Shelf, getState: () => RootState): Saver => {
  const unsavedKeys = new Set<string>();
  const inTurn = pLimit(1);

  const write = async (): Promise<void> => {
    const state = getState();
    const keys = [...unsavedKeys];
    unsavedKeys.clear();
    const changes: Changes = { put: {}, remove: [] };
    for (const key of keys) {
      const entry = entryOf(state, key);
      if (entry === null) {
        changes.remove.push(key);
      } else {
        changes.put[key] = entry;
      }
    }
    try {
      await shelf.write(changes);
    } catch (error) {
      keys.forEach(key => unsavedKeys.add(key));
      throw error;
    }
  };

  return {
    note: (before, after) =>
      changedKeys(before, after).forEach(key => unsavedKeys.add(key)),
    save: () => inTurn(write),
  };
};
