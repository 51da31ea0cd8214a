import { combineSlices } from '@reduxjs/toolkit';
import { accountDocsSlice } from './slices/accountDocsSlice';
import { forecastsSlice } from './slices/forecastsSlice';
import { importSlice } from './slices/importSlice';
import { preferencesSlice } from './slices/preferencesSlice';
import { seriesSlice } from './slices/seriesSlice';
import { storageSlice } from './slices/storageSlice';
import { syncSlice } from './slices/syncSlice';

export const rootReducer = combineSlices(
  seriesSlice,
  accountDocsSlice,
  forecastsSlice,
  importSlice,
  preferencesSlice,
  storageSlice,
  syncSlice,
);
