import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { versionedFormat } from '../../services/storage/format';

const savedSyncSchema = z.object({
  /** The server's time less the device's. */
  clockOffsetMs: z.number(),
});
export type SavedSync = z.infer<typeof savedSyncSchema>;

export const syncFormat = versionedFormat(1, savedSyncSchema);

interface SyncState {
  /** The part that is stored, in the same write as the series. */
  saved: SavedSync;
  online: boolean;
}

const initialState: SyncState = { saved: { clockOffsetMs: 0 }, online: true };

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    syncRestored: (state, { payload }: PayloadAction<SavedSync>) => {
      state.saved = payload;
    },
    connectivityChanged: (state, { payload }: PayloadAction<boolean>) => {
      state.online = payload;
    },
  },
});

export const { syncRestored, connectivityChanged } = syncSlice.actions;
