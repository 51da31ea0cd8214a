import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { DeclinedOffers } from '../../services/storage/declinedOffersFormat';
import { storageOpened } from './storageSlice';

export type OfferName = keyof DeclinedOffers;

const initialState: DeclinedOffers = {
  blend: [],
  pattern: [],
  ownSeason: [],
  moveHistory: [],
  repeat: [],
};

/** Not among the preferences, which are stored each time a series is opened. */
export const declinedOffersSlice = createSlice({
  name: 'declinedOffers',
  initialState,
  reducers: {
    declinedOffersChanged: (
      state,
      { payload }: PayloadAction<Partial<DeclinedOffers>>,
    ) => {
      Object.assign(state, payload);
    },
  },
  extraReducers: builder => {
    builder.addCase(
      storageOpened,
      (_state, { payload }) => payload.contents.declinedOffers,
    );
  },
});

export const { declinedOffersChanged } = declinedOffersSlice.actions;
