import { MESSAGES } from '../../services/api/wording';
import {
  selectAccount,
  selectCloudReset,
  selectLastSyncAt,
  selectOnline,
  selectPendingCount,
  selectRefusedCount,
  selectSubscription,
  selectSyncFailure,
  selectSyncing,
} from '../../store/selectors/sync';
import type { RootState } from '../../store/types';
import type { SyncProgress } from '../../sync/replica';
import { countOf, formatCount } from '../../utils/formatNumber';

/** The first that holds is the header's word for where sync stands. */
const STATUSES: [(state: RootState) => boolean, string][] = [
  [
    state => selectSubscription(state).unchecked && selectSyncing(state),
    MESSAGES.checking,
  ],
  [
    state => selectSubscription(state).unchecked,
    MESSAGES.subscriptionUnchecked,
  ],
  [state => selectSubscription(state).pending, MESSAGES.paymentPending],
  [state => selectSubscription(state).lapsed, 'Stopped'],
  [state => !selectAccount(state) || !selectSubscription(state).active, 'Off'],
  [selectSyncing, 'Syncing…'],
  [selectCloudReset, 'Paused'],
  [state => !selectOnline(state), 'Offline'],
  [
    state =>
      selectSyncFailure(state) !== null || selectLastSyncAt(state) === null,
    'Not synced',
  ],
  [state => selectPendingCount(state) > 0, 'Changes waiting'],
  [state => selectRefusedCount(state) > 0, 'Partly synced'],
];

export const selectStatus = (state: RootState): string =>
  STATUSES.find(([holds]) => holds(state))?.[1] ?? 'Up to date';

export const describeProgress = (progress: SyncProgress) =>
  progress.phase === 'push'
    ? {
        label: `Sent ${formatCount(progress.sent)} of ${countOf(progress.total, 'change')}`,
        fraction: progress.sent / Math.max(1, progress.total),
      }
    : {
        label:
          progress.seriesCount > 0
            ? `Received ${formatCount(progress.seriesCount)} series`
            : 'Looking for changes',
        fraction: 0,
      };
