import { LIMITS, TECHNIQUES } from '@monthcast/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { versionedFormat } from '../../services/storage/format';

const SORT_ORDERS = ['name', 'recent', 'miss'] as const;
export type SortOrder = (typeof SORT_ORDERS)[number];

const preferencesSchema = z.object({
  lastOpenedId: z.string().nullable(),
  /** The head of a long list, which is read before the rest. */
  firstIds: z.array(z.string()),
  newSeriesTechnique: z.enum(TECHNIQUES),
  sortOrder: z.enum(SORT_ORDERS),
  /** By series id: an editor's horizon is a view on this device alone. */
  localHorizons: z.record(z.string(), z.int().min(1).max(LIMITS.horizon)),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const preferencesFormat = versionedFormat(1, preferencesSchema);

const initialState: Preferences = {
  lastOpenedId: null,
  firstIds: [],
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
});

export const { preferencesChanged } = preferencesSlice.actions;
