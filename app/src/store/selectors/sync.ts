import type { Account } from '@monthcast/domain';
import { createSelector } from '@reduxjs/toolkit';
import { refusedCountOf } from '../../series/marks';
import { canEdit } from '../../series/rights';
import { messageOf } from '../../services/api/wording';
import { queuedCountOf } from '../../sync/gatherPush';
import { isOfOtherAccount, isSendable } from '../../sync/link';
import { wordRemoval } from '../../sync/notices';
import type { SeriesDoc } from '../../types/seriesDoc';
import type { NoticeId, SyncProgress } from '../slices/syncSlice';
import type { RootState } from '../types';

/** Who is signed in (`id`, `email`), or null. */
export const selectAccount = (state: RootState): Account | null =>
  state.sync.saved.account;

export const selectAccountId = (state: RootState): string | null =>
  selectAccount(state)?.id ?? null;

export interface Subscription {
  active: boolean;
  expiresAt: number | null;
  /** It was active once, and ended at `expiresAt`. */
  lapsed: boolean;
}

/** As the server last confirmed it. */
export const selectSubscription = createSelector(
  [selectAccount],
  (account): Subscription => {
    const active = account?.subscriptionActive ?? false;
    const expiresAt = account?.expiresAt ?? null;
    return { active, expiresAt, lapsed: !active && expiresAt !== null };
  },
);

/** The cloud copy was deleted or replaced: sync waits for `uploadAgain`. */
export const selectCloudReset = (state: RootState): boolean => {
  const { account, cloudIds } = state.sync.saved;
  return account !== null && cloudIds[account.id] !== account.cloudId;
};

export const selectSyncOn = (state: RootState): boolean =>
  selectSubscription(state).active && !selectCloudReset(state);

export const selectOnline = (state: RootState): boolean => state.sync.online;

/** By the device's clock; null before this sign-in's first full sync. */
export const selectLastSyncAt = (state: RootState): number | null =>
  state.sync.saved.lastSyncAt;

/** Null unless a sync is running. */
export const selectSyncProgress = (state: RootState): SyncProgress | null =>
  state.sync.progress;

export const selectSyncing = (state: RootState): boolean =>
  selectSyncProgress(state) !== null;

/** Why the last sync failed, worded for the user; null if it did not. */
export const selectSyncFailure = (state: RootState): string | null =>
  state.sync.lastFailure;

const totalOf = (count: (doc: SeriesDoc, accountId: string | null) => number) =>
  createSelector(
    [(state: RootState) => state.series.rows, selectAccountId],
    (docs, accountId) =>
      docs.reduce((total, doc) => total + count(doc, accountId), 0),
  );

/** The records that the next sync will send. */
export const selectPendingCount = totalOf(queuedCountOf);

/** The records that the server would not take. They stay on the device. */
export const selectRefusedCount = totalOf((doc, accountId) =>
  isSendable(doc, accountId) && !doc.series.deleted ? refusedCountOf(doc) : 0,
);

export interface Notice {
  /** For the `noticeDismissed` action. */
  id: NoticeId;
  message: string;
}

/** What sync did unasked. Each stays, across restarts, until dismissed. */
export const selectNotices = createSelector(
  [
    (state: RootState) => state.sync.saved.removalNotices,
    (state: RootState) => state.sync.saved.signedOutNotice,
  ],
  (removals, signedOut): Notice[] => {
    const notices = removals.map((removal): Notice => ({
      id: removal.reason,
      message: wordRemoval(removal),
    }));
    return signedOut
      ? [...notices, { id: 'signedOut', message: messageOf('UNAUTHENTICATED') }]
      : notices;
  },
);

export interface Badges {
  shared: boolean;
  syncPending: boolean;
  notSynced: boolean;
  otherAccount: boolean;
  readOnly: boolean;
}

/** Someone who is online and has sync off is not told of unsent changes. */
const selectSyncPending = (state: RootState, doc: SeriesDoc): boolean =>
  (selectSyncOn(state) || !selectOnline(state)) &&
  queuedCountOf(doc, selectAccountId(state)) > 0;

/** `selectBadges(state, doc)`: the same object for as long as they hold. */
export const selectBadges = createSelector(
  [
    (_state: RootState, doc: SeriesDoc) => doc.link?.shared ?? false,
    selectSyncPending,
    (_state: RootState, doc: SeriesDoc) => refusedCountOf(doc) > 0,
    (state: RootState, doc: SeriesDoc) =>
      isOfOtherAccount(doc, selectAccountId(state)),
    (_state: RootState, doc: SeriesDoc) => !canEdit(doc),
  ],
  (shared, syncPending, notSynced, otherAccount, readOnly): Badges => ({
    shared,
    syncPending,
    notSynced,
    otherAccount,
    readOnly,
  }),
);
