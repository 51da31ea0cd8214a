import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { TableSource } from '../../tables';

interface ImportState {
  /** The table that the preview shows. */
  source: TableSource | null;
  isPasted: boolean;
}

const initialState: ImportState = { source: null, isPasted: false };

export const importSlice = createSlice({
  name: 'import',
  initialState,
  reducers: {
    sourceChosen: (_state, { payload }: PayloadAction<TableSource | null>) => ({
      // Frozen here, so that Immer does not walk every cell of a workbook.
      source: Object.freeze(payload),
      isPasted: false,
    }),
    cellsPasted: (_state, { payload }: PayloadAction<TableSource>) => ({
      source: payload,
      isPasted: true,
    }),
  },
});

export const { sourceChosen, cellsPasted } = importSlice.actions;
