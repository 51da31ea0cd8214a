import type { Account } from '@monthcast/domain';
import {
  createAction,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import {
  START_CURSOR,
  type Cursor,
  type SavedSync,
} from '../../services/storage/syncFormat';
import { withNotice } from '../../sync/notices';
import type { SyncProgress } from '../../sync/replica';
import type { SyncNotice } from '../../types/syncNotice';
import { storageOpened } from './storageSlice';

export type NoticeId = SyncNotice['reason'] | 'signedOut';

/** The user has changed something that syncs. */
export const recordsEdited = createAction('sync/recordsEdited');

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
    lastAccountId: null,
    cursor: START_CURSOR,
    cursorReadBy: null,
    lastSyncAt: null,
    cloudIds: {},
    buyerIds: [],
    paymentPendingSince: null,
    lastReceipt: null,
    unreadableCount: 0,
    notices: [],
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
  state.saved.lastAccountId = account?.id ?? state.saved.lastAccountId;
  state.saved.cursor = START_CURSOR;
  state.saved.lastSyncAt = null;
  state.saved.paymentPendingSince = null;
  state.saved.lastReceipt = null;
  state.saved.signedOutNotice = false;
  state.lastFailure = null;
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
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
        account.subscriptionUnchecked = false;
        if (account.expiresAt !== null && account.expiresAt > payload.now) {
          account.expiresAt = null;
        }
      }
    },
    /** Past the expiry, only the server can say whether it has renewed. */
    expiryPassed: ({ saved: { account } }) => {
      if (account) {
        account.subscriptionActive = false;
        account.subscriptionUnchecked = true;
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
    paymentAwaited: (
      { saved },
      { payload }: PayloadAction<{ accountId: string; since: number | null }>,
    ) => {
      if (saved.account?.id === payload.accountId) {
        saved.paymentPendingSince = payload.since;
      }
    },
    receiptHandled: (
      { saved },
      { payload }: PayloadAction<SavedSync['lastReceipt']>,
    ) => {
      saved.lastReceipt = payload;
    },
    /** A pull from the start brings what the earlier ones had to pass over. */
    readerIdentified: ({ saved }, { payload }: PayloadAction<string>) => {
      if (saved.cursorReadBy !== payload) {
        saved.cursorReadBy = payload;
        saved.cursor = START_CURSOR;
      }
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
    noticesAdded: ({ saved }, { payload }: PayloadAction<SyncNotice[]>) => {
      saved.notices = payload.reduce(withNotice, saved.notices);
    },
    noticeDismissed: ({ saved }, { payload }: PayloadAction<NoticeId>) => {
      saved.signedOutNotice &&= payload !== 'signedOut';
      saved.notices = saved.notices.filter(notice => notice.reason !== payload);
    },
  },
  extraReducers: builder => {
    builder.addCase(storageOpened, (state, { payload }) => {
      state.saved = payload.contents.sync;
    });
  },
});

export const {
  appStarted,
  connectivityChanged,
  clockOffsetMeasured,
  signedIn,
  signedOut,
  accountRefreshed,
  subscriptionRefused,
  expiryPassed,
  cloudChosen,
  purchaseBegun,
  purchaseSettled,
  paymentAwaited,
  receiptHandled,
  readerIdentified,
  cursorMoved,
  syncProgressed,
  syncSucceeded,
  syncEnded,
  noticesAdded,
  noticeDismissed,
} = syncSlice.actions;
