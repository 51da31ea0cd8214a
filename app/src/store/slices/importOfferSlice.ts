import type { YearlyPattern } from '@monthcast/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { difference, union } from 'es-toolkit';

export interface SeriesPattern {
  seriesId: string;
  pattern: YearlyPattern;
}

interface ImportOfferState {
  /** The imported series that the next search looks at. */
  candidateIds: string[];
  /** What the last search found. */
  found: SeriesPattern[];
}

const initialState: ImportOfferState = { candidateIds: [], found: [] };

/** The yearly patterns to offer after an import. They are not stored. */
export const importOfferSlice = createSlice({
  name: 'importOffer',
  initialState,
  reducers: {
    candidatesAdded: (state, { payload }: PayloadAction<string[]>) => {
      state.candidateIds = union(state.candidateIds, payload);
    },
    candidatesRemoved: (state, { payload }: PayloadAction<string[]>) => ({
      candidateIds: difference(state.candidateIds, payload),
      found: [],
    }),
    patternsFound: (_state, { payload }: PayloadAction<SeriesPattern[]>) => ({
      candidateIds: payload.map(({ seriesId }) => seriesId),
      found: payload,
    }),
  },
});

export const { candidatesAdded, candidatesRemoved, patternsFound } =
  importOfferSlice.actions;
