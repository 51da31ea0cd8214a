import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { UnreadableReason } from '../../services/storage/format';

interface Opened {
  /** Nothing at all was stored. */
  freshInstall: boolean;
  /** One reason for each entry that could not be read. */
  unreadable: UnreadableReason[];
}

interface StorageState extends Opened {
  status: 'loading' | 'ready' | 'failed';
  saveFailed: boolean;
  unreadableSeen: boolean;
}

const initialState: StorageState = {
  status: 'loading',
  saveFailed: false,
  freshInstall: false,
  unreadable: [],
  unreadableSeen: false,
};

export const storageSlice = createSlice({
  name: 'storage',
  initialState,
  reducers: {
    storageOpened: (state, { payload }: PayloadAction<Opened>) => {
      Object.assign(state, payload);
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
  storageOpened,
  storageOpenFailed,
  saveEnded,
  unreadableDismissed,
} = storageSlice.actions;
