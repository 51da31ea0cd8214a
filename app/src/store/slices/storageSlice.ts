import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { UnreadableReason } from '../../services/storage/format';

interface Opened {
  /** One reason for each entry that could not be read. */
  unreadable: UnreadableReason[];
}

interface StorageState extends Opened {
  /** `partial`: the first series can be used, and `unreadCount` are to come. */
  status: 'loading' | 'partial' | 'ready' | 'failed';
  unreadCount: number;
  saveFailed: boolean;
  unreadableSeen: boolean;
}

const initialState: StorageState = {
  status: 'loading',
  unreadCount: 0,
  saveFailed: false,
  unreadable: [],
  unreadableSeen: false,
};

export const storageSlice = createSlice({
  name: 'storage',
  initialState,
  reducers: {
    firstSeriesRead: (
      state,
      { payload }: PayloadAction<{ unreadCount: number }>,
    ) => {
      state.status = 'partial';
      state.unreadCount = payload.unreadCount;
    },
    storageOpened: (state, { payload }: PayloadAction<Opened>) => {
      state.unreadable = payload.unreadable;
      state.unreadCount = 0;
      state.status = 'ready';
    },
    storageOpenFailed: state => {
      state.status = 'failed';
    },
    saveEnded: (state, { payload }: PayloadAction<{ failed: boolean }>) => {
      state.saveFailed = payload.failed;
    },
    unreadableDismissed: state => {
      state.unreadableSeen = true;
    },
  },
});

export const {
  firstSeriesRead,
  storageOpened,
  storageOpenFailed,
  saveEnded,
  unreadableDismissed,
} = storageSlice.actions;
