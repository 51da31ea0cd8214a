import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Preferences } from '../../services/storage/preferencesFormat';
import { storageOpened } from './storageSlice';

export type SortOrder = Preferences['sortOrder'];

const initialState: Preferences = {
  lastOpenedId: null,
  headlineIds: [],
  newSeriesTechnique: 'auto',
  sortOrder: 'name',
  localHorizons: {},
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged: (
      state,
      { payload }: PayloadAction<Partial<Preferences>>,
    ) => {
      Object.assign(state, payload);
    },
  },
  extraReducers: builder => {
    builder.addCase(
      storageOpened,
      (_state, { payload }) => payload.contents.preferences,
    );
  },
});

export const { preferencesChanged } = preferencesSlice.actions;
