import { combineSlices } from '@reduxjs/toolkit';
import { accountDocsSlice } from './slices/accountDocsSlice';
import { declinedOffersSlice } from './slices/declinedOffersSlice';
import { forecastsSlice } from './slices/forecastsSlice';
import { groupTotalsSlice } from './slices/groupTotalsSlice';
import { importMemoriesSlice } from './slices/importMemoriesSlice';
import { importOfferSlice } from './slices/importOfferSlice';
import { importSlice } from './slices/importSlice';
import { preferencesSlice } from './slices/preferencesSlice';
import { reviewingSlice } from './slices/reviewingSlice';
import { seriesSlice } from './slices/seriesSlice';
import { storageSlice } from './slices/storageSlice';
import { syncSlice } from './slices/syncSlice';

export const rootReducer = combineSlices(
  seriesSlice,
  accountDocsSlice,
  forecastsSlice,
  groupTotalsSlice,
  reviewingSlice,
  importSlice,
  importMemoriesSlice,
  importOfferSlice,
  declinedOffersSlice,
  preferencesSlice,
  storageSlice,
  syncSlice,
);
