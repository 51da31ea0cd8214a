import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import type { CachedForecast } from '../../types/cachedForecast';
import { emptyTable, tableTools } from '../table';
import { seriesRemoved } from './seriesSlice';

const forecastTable = tableTools<CachedForecast>(row => row.seriesId);

export const forecastsSlice = createSlice({
  name: 'forecasts',
  initialState: emptyTable<CachedForecast>(),
  reducers: {
    forecastsPut: (state, { payload }: PayloadAction<CachedForecast[]>) =>
      forecastTable.put(original(state) ?? state, payload),
  },
  extraReducers: builder => {
    builder.addCase(seriesRemoved, (state, { payload }) =>
      forecastTable.remove(original(state) ?? state, payload),
    );
  },
});

export const { forecastsPut } = forecastsSlice.actions;
