import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Whether the background pass has series left to forecast and review. */
export const reviewingSlice = createSlice({
  name: 'reviewing',
  initialState: true,
  reducers: {
    reviewingChanged: (_state, { payload }: PayloadAction<boolean>) => payload,
  },
});

export const { reviewingChanged } = reviewingSlice.actions;
