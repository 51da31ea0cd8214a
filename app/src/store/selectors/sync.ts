import type { Account, Renewal } from '@monthcast/domain';
import { createSelector } from '@reduxjs/toolkit';
import { sumBy } from 'es-toolkit';
import { tallyOf, unsentCountOf } from '../../records/marks';
import { isInCloud } from '../../series/link';
import { canEdit, isOfOtherAccount } from '../../series/rights';
import { messageOf } from '../../services/api/wording';
import { queuedCountOf } from '../../sync/gatherPush';
import { wordNotice } from '../../sync/notices';
import type { SyncProgress } from '../../sync/replica';
import type { SeriesDoc } from '../../types/seriesDoc';
import type { NoticeId } from '../slices/syncSlice';
import { runningTotal } from '../table';
import type { RootState } from '../types';
import {
  selectAccountDoc,
  selectActingId,
  selectIsEditable,
  selectMustAskToClaim,
} from './ownership';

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
  /** It may have renewed, but the server or the store could not be asked. */
  unchecked: boolean;
  /** Null unless it is known, of a subscription that is active or lapsed. */
  renewal: Renewal | null;
  /** A purchase awaits its payment or approval at the store. */
  pending: boolean;
  /** A purchase was begun, and the server has yet to hear how it ended. */
  unconfirmed: boolean;
}

/** As the server last confirmed it, until its expiry. */
export const selectSubscription = createSelector(
  [
    selectAccount,
    (state: RootState) => state.sync.saved.paymentPendingSince !== null,
    (state: RootState) => state.sync.saved.buyerIds,
  ],
  (account, paymentPending, buyerIds): Subscription => {
    const active = account?.subscriptionActive ?? false;
    const expiresAt = account?.expiresAt ?? null;
    const unchecked = account?.subscriptionUnchecked ?? false;
    const off = account !== null && !active && !unchecked;
    const lapsed = off && expiresAt !== null;
    return {
      active,
      expiresAt,
      lapsed,
      unchecked,
      renewal: account && (active || lapsed) ? account.renewal : null,
      pending: off && paymentPending,
      unconfirmed: off && buyerIds.includes(account.id),
    };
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

const totalOf = (
  inSeries: (doc: SeriesDoc) => number,
  mark: 'pending' | 'refused',
) => {
  const selectTotaller = createSelector([selectIsEditable], isEditable =>
    runningTotal((doc: SeriesDoc) => (isEditable(doc) ? inSeries(doc) : 0)),
  );
  return (state: RootState): number =>
    selectTotaller(state)(state.series.rows) +
    tallyOf(selectAccountDoc(state))[mark];
};

/** The records that the next sync will send. */
export const selectPendingCount = totalOf(queuedCountOf, 'pending');

/** The records that the server would not take. They stay on the device. */
export const selectRefusedCount = totalOf(
  doc => (doc.series.deleted ? 0 : tallyOf(doc).refused),
  'refused',
);

/** The changes that only the signed-in account can send. */
export const selectUnsentCount = (state: RootState): number => {
  const account = selectAccountDoc(state);
  const docs = state.series.rows
    .filter(selectIsEditable(state))
    .filter(doc => doc.link);
  return sumBy(account.accountId ? [account, ...docs] : docs, unsentCountOf);
};

export interface Notice {
  /** For the `noticeDismissed` action. */
  id: NoticeId;
  message: string;
}

/** What sync did unasked. Each stays, across restarts, until dismissed. */
export const selectNotices = createSelector(
  [
    (state: RootState) => state.sync.saved.notices,
    (state: RootState) => state.sync.saved.signedOutNotice,
  ],
  (news, signedOut): Notice[] => {
    const notices = news.map((notice): Notice => ({
      id: notice.reason,
      message: wordNotice(notice),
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
  /** It has no account, and is not sent until the user claims it. */
  unclaimed: boolean;
}

const selectUnclaimed = (state: RootState, doc: SeriesDoc): boolean =>
  !doc.link && selectMustAskToClaim(state);

/** Online and with sync off, only a series in the cloud has changes waiting. */
const selectSyncPending = (state: RootState, doc: SeriesDoc): boolean =>
  (isInCloud(doc) ||
    selectSyncOn(state) ||
    selectSubscription(state).unchecked ||
    !selectOnline(state)) &&
  canEdit(doc, selectActingId(state)) &&
  !selectUnclaimed(state, doc) &&
  queuedCountOf(doc) > 0;

/** `selectBadges(state, doc)`: the same object for as long as they hold. */
export const selectBadges = createSelector(
  [
    (_state: RootState, doc: SeriesDoc) => doc.link?.shared ?? false,
    selectSyncPending,
    (_state: RootState, doc: SeriesDoc) => tallyOf(doc).refused > 0,
    (state: RootState, doc: SeriesDoc) =>
      isOfOtherAccount(doc, selectActingId(state)),
    (_state: RootState, doc: SeriesDoc) => doc.link?.readOnly ?? false,
    selectUnclaimed,
  ],
  (
    shared,
    syncPending,
    notSynced,
    otherAccount,
    readOnly,
    unclaimed,
  ): Badges => ({
    shared,
    syncPending,
    notSynced,
    otherAccount,
    readOnly,
    unclaimed,
  }),
);
