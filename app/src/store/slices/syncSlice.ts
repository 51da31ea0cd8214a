import { accountSchema, type Account } from '@monthcast/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { versionedFormat } from '../../services/storage/format';
import {
  removalNoticeSchema,
  withDeparture,
  type RemovalNotice,
} from '../../sync/notices';
import type { Departure } from '../../sync/revision';

const cursorSchema = z.object({
  /** The last version received, in the server's own count. */
  lastPulledAt: z.number(),
  /** Where an interrupted pull goes on. */
  nextPage: z.string().nullable(),
});
export type Cursor = z.infer<typeof cursorSchema>;

export const START_CURSOR: Cursor = { lastPulledAt: 0, nextPage: null };

const savedSyncSchema = z.object({
  /** The server's time less the device's. */
  clockOffsetMs: z.number(),
  /** Who is signed in, as the server last described them. */
  account: accountSchema.nullable(),
  cursor: cursorSchema,
  /** By the device's clock. */
  lastSyncAt: z.number().nullable(),
  /**
   * By account id, the cloud copy that this device may upload to; null once it
   * is known to be gone. It outlives a sign-out, so that signing in again
   * cannot put deleted data back unasked.
   */
  cloudIds: z.record(z.string(), z.string().nullable()),
  /** Accounts that began a purchase which the server has yet to hear of. */
  buyerIds: z.array(z.string()),
  /** How many entries of storage could not be read at the last start. */
  unreadableCount: z.int(),
  removalNotices: z.array(removalNoticeSchema),
  signedOutNotice: z.boolean(),
});
export type SavedSync = z.infer<typeof savedSyncSchema>;

export const syncFormat = versionedFormat(1, savedSyncSchema);

export type NoticeId = RemovalNotice['reason'] | 'signedOut';

/** A pull counts series, and cannot know their total; a push counts records. */
export type SyncProgress =
  | { phase: 'pull'; seriesCount: number }
  | { phase: 'push'; sent: number; total: number };

interface SyncState {
  /** The part that is stored, in the same write as the series. */
  saved: SavedSync;
  online: boolean;
  started: boolean;
  /** Null unless a sync is running. */
  progress: SyncProgress | null;
  lastFailure: string | null;
}

const initialState: SyncState = {
  saved: {
    clockOffsetMs: 0,
    account: null,
    cursor: START_CURSOR,
    lastSyncAt: null,
    cloudIds: {},
    buyerIds: [],
    unreadableCount: 0,
    removalNotices: [],
    signedOutNotice: false,
  },
  online: true,
  started: false,
  progress: null,
  lastFailure: null,
};

// Each sign-in pulls from the start: while another account was signed in, the
// device may have dropped or skipped a series that this one can see.
const changeAccount = (state: SyncState, account: Account | null): void => {
  state.saved.account = account;
  state.saved.cursor = START_CURSOR;
  state.saved.lastSyncAt = null;
  state.saved.signedOutNotice = false;
  state.lastFailure = null;
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    syncRestored: (state, { payload }: PayloadAction<SavedSync>) => {
      state.saved = payload;
    },
    /** A pull from the start brings back what a damaged entry held. */
    appStarted: (
      state,
      { payload }: PayloadAction<{ unreadableCount: number }>,
    ) => {
      state.started = true;
      if (state.saved.unreadableCount !== payload.unreadableCount) {
        state.saved.unreadableCount = payload.unreadableCount;
        state.saved.cursor = START_CURSOR;
      }
    },
    connectivityChanged: (state, { payload }: PayloadAction<boolean>) => {
      state.online = payload;
    },
    clockOffsetMeasured: ({ saved }, { payload }: PayloadAction<number>) => {
      saved.clockOffsetMs = payload;
    },
    signedIn: (state, { payload }: PayloadAction<Account>) => {
      changeAccount(state, payload);
    },
    signedOut: (state, { payload }: PayloadAction<{ byServer: boolean }>) => {
      changeAccount(state, null);
      state.saved.signedOutNotice = payload.byServer;
    },
    accountRefreshed: ({ saved }, { payload }: PayloadAction<Account>) => {
      if (saved.account?.id === payload.id) {
        Object.assign(saved.account, payload);
      }
    },
    /** An expiry that is still to come cannot be why, so it is not shown. */
    subscriptionRefused: (
      { saved: { account } },
      { payload }: PayloadAction<{ now: number }>,
    ) => {
      if (account) {
        account.subscriptionActive = false;
        if (account.expiresAt !== null && account.expiresAt > payload.now) {
          account.expiresAt = null;
        }
      }
    },
    cloudChosen: (
      { saved },
      { payload }: PayloadAction<{ id: string; cloudId: string | null }>,
    ) => {
      saved.cloudIds[payload.id] = payload.cloudId;
      saved.cursor = START_CURSOR;
    },
    purchaseBegun: ({ saved }, { payload }: PayloadAction<string>) => {
      saved.buyerIds = [...new Set([...saved.buyerIds, payload])];
    },
    purchaseSettled: ({ saved }, { payload }: PayloadAction<string>) => {
      saved.buyerIds = saved.buyerIds.filter(id => id !== payload);
    },
    cursorMoved: ({ saved }, { payload }: PayloadAction<Cursor>) => {
      Object.assign(saved.cursor, payload);
    },
    syncProgressed: (state, { payload }: PayloadAction<SyncProgress>) => {
      state.progress = payload;
    },
    syncSucceeded: ({ saved }, { payload }: PayloadAction<{ now: number }>) => {
      saved.lastSyncAt = payload.now;
    },
    syncEnded: (
      state,
      { payload }: PayloadAction<{ failure: string | null }>,
    ) => {
      state.progress = null;
      state.lastFailure = payload.failure;
    },
    seriesDeparted: ({ saved }, { payload }: PayloadAction<Departure[]>) => {
      saved.removalNotices = payload.reduce(
        withDeparture,
        saved.removalNotices,
      );
    },
    noticeDismissed: ({ saved }, { payload }: PayloadAction<NoticeId>) => {
      saved.signedOutNotice &&= payload !== 'signedOut';
      saved.removalNotices = saved.removalNotices.filter(
        notice => notice.reason !== payload,
      );
    },
  },
});

export const {
  syncRestored,
  appStarted,
  connectivityChanged,
  clockOffsetMeasured,
  signedIn,
  signedOut,
  accountRefreshed,
  subscriptionRefused,
  cloudChosen,
  purchaseBegun,
  purchaseSettled,
  cursorMoved,
  syncProgressed,
  syncSucceeded,
  syncEnded,
  seriesDeparted,
  noticeDismissed,
} = syncSlice.actions;
