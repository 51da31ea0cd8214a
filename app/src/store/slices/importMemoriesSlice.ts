import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ImportMemory } from '../../types/importMemory';
import { storageOpened } from './storageSlice';

const initialState: readonly ImportMemory[] = [];

// Each is frozen here, so that Immer does not walk thousands of links.
export const importMemoriesSlice = createSlice({
  name: 'importMemories',
  initialState,
  reducers: {
    memoriesSet: (
      _state,
      { payload }: PayloadAction<readonly ImportMemory[]>,
    ) => Object.freeze(payload),
  },
  extraReducers: builder => {
    builder.addCase(storageOpened, (_state, { payload }) =>
      Object.freeze(payload.contents.importMemories),
    );
  },
});

export const { memoriesSet } = importMemoriesSlice.actions;
