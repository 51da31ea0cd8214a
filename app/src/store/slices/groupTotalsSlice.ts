import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { GroupTotal } from '../../series/group/total';

/** By group. Each may be out of date: read them through `selectGroupTotal`. */
export const groupTotalsSlice = createSlice({
  name: 'groupTotals',
  initialState: {} as Readonly<Partial<Record<string, GroupTotal>>>,
  reducers: {
    // Frozen, so that Immer does not walk every member's months.
    groupTotalsSet: (
      _state,
      { payload }: PayloadAction<Partial<Record<string, GroupTotal>>>,
    ) => Object.freeze(payload),
  },
});

export const { groupTotalsSet } = groupTotalsSlice.actions;
