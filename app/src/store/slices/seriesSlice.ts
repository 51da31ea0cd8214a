import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import type { SeriesDoc } from '../../types/seriesDoc';
import { emptyTable, tableTools } from '../table';
import { storageOpened } from './storageSlice';

const seriesTable = tableTools<SeriesDoc>(doc => doc.series.id);

/** One document per series, deleted ones included until the server knows. */
export const seriesSlice = createSlice({
  name: 'series',
  initialState: emptyTable<SeriesDoc>(),
  reducers: {
    seriesPut: (state, { payload }: PayloadAction<SeriesDoc[]>) =>
      seriesTable.put(original(state) ?? state, payload),
    seriesRemoved: (state, { payload }: PayloadAction<string[]>) =>
      seriesTable.remove(original(state) ?? state, payload),
  },
  extraReducers: builder => {
    builder.addCase(storageOpened, (_state, { payload }) =>
      seriesTable.put(emptyTable(), payload.contents.series),
    );
  },
});

export const { seriesPut, seriesRemoved } = seriesSlice.actions;
