import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Opened } from '../../services/storage/deviceStore';

interface StorageState extends Pick<Opened, 'unreadable'> {
  status: 'loading' | 'ready' | 'failed';
  saveFailed: boolean;
  unreadableSeen: boolean;
}

const initialState: StorageState = {
  status: 'loading',
  saveFailed: false,
  unreadable: [],
  unreadableSeen: false,
};

export const storageSlice = createSlice({
  name: 'storage',
  initialState,
  reducers: {
    storageOpened: (state, { payload }: PayloadAction<Opened>) => {
      state.unreadable = payload.unreadable;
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
