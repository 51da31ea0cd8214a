import {
  isShareCode,
  normalizeShareCode,
  type RevokeRequest,
} from '@monthcast/domain';
import { withoutShownCopy } from '../../records/copies';
import { isInCloud, withLink } from '../../series/link';
import { canEdit, roleOf } from '../../series/rights';
import type { Api } from '../../services/api/client';
import { ApiFailure, failedWith } from '../../services/api/failure';
import { joinedButNotPulled } from '../../services/api/wording';
import { queuedCountOf } from '../../sync/gatherPush';
import type { SeriesDoc } from '../../types/seriesDoc';
import { Refusal } from '../../utils/refusal';
import { withFields } from '../../utils/withFields';
import { selectDoc } from '../selectors/series';
import {
  selectAccountId,
  selectCloudReset,
  selectSyncOn,
} from '../selectors/sync';
import { seriesPut } from '../slices/seriesSlice';
import type { AppThunk, RootState } from '../types';
import { createCloudThunk } from './connection';
import { commitChanges } from './revisions';
import { syncNow } from './sync';

const syncOrRefuse = (): AppThunk<Promise<void>> => async dispatch => {
  const outcome = await dispatch(syncNow());
  if (outcome.status !== 'done') {
    throw new Refusal(outcome.message);
  }
};

/**
 * Syncs, so that whoever joins finds the series as it is now, then gives a new
 * `shareCode` and `shareCodeExpiresAt`. The code before it stops working.
 */
export const createShareCode = createCloudThunk(
  'sharing/createCode',
  async (seriesId: string, { api, dispatch }) => {
    await dispatch(syncOrRefuse());
    return api.createShareCode({ seriesId });
  },
);

const UNSHARED = { members: [], shareCode: null, shareCodeExpiresAt: null };

/**
 * The `members`, owner first, and the `shareCode` that is valid now. A series
 * that is not in the cloud yet has neither.
 */
export const listMembers = createCloudThunk(
  'sharing/listMembers',
  async (seriesId: string, { api, dispatch, getState }) => {
    const link = selectDoc(getState(), seriesId)?.link;
    const { members, shareCode, shareCodeExpiresAt } = await api
      .listMembers({ seriesId })
      .catch(error =>
        failedWith(error, 'NOT_FOUND') ? UNSHARED : Promise.reject(error),
      );
    // An owner who has lapsed cannot pull, so this is how their badge follows.
    // A new code is noted too, rather than at the next pull.
    const doc = selectDoc(getState(), seriesId);
    if (
      doc?.link === link &&
      doc?.link?.accountId === selectAccountId(getState())
    ) {
      const linked = withLink(doc, { shared: members.length > 1 });
      const series = withFields(doc.series, { shareCode });
      dispatch(seriesPut([withFields(linked, { series })]));
    }
    return { members, shareCode, shareCodeExpiresAt };
  },
);

/** Ends a membership and voids the share code. List the members again after. */
export const revokeMember = createCloudThunk(
  'sharing/revoke',
  async (request: RevokeRequest, { api }) => {
    await api.revoke(request);
  },
);

const holdsSynced = (state: RootState, seriesId: string): boolean => {
  const doc = selectDoc(state, seriesId);
  return !!doc && isInCloud(doc) && canEdit(doc, selectAccountId(state));
};

export type JoinOutcome = 'added' | 'alreadyJoined' | 'own';

/** Joins by a code as typed, and resolves once the series is here. */
export const joinSeries = createCloudThunk(
  'sharing/join',
  async (typedCode: string, { api, dispatch, getState }) => {
    const shareCode = normalizeShareCode(typedCode);
    if (!isShareCode(shareCode)) {
      throw new ApiFailure('CODE_INVALID');
    }
    if (selectCloudReset(getState())) {
      throw new ApiFailure('CLOUD_RESET');
    }
    const before = getState();
    const { seriesId, name, role } = await api.join({ shareCode });
    await dispatch(syncNow());
    if (!holdsSynced(getState(), seriesId)) {
      throw new Refusal(joinedButNotPulled(name, role));
    }
    const asEditor = holdsSynced(before, seriesId) ? 'alreadyJoined' : 'added';
    const outcome: JoinOutcome = role === 'owner' ? 'own' : asEditor;
    return { seriesId, outcome } as const;
  },
);

/** Between syncs, so that no pull under way brings the series back. */
const dropCopy =
  (
    { series: { id: seriesId }, link }: SeriesDoc,
    api: Api,
  ): AppThunk<Promise<void>> =>
  (dispatch, getState, { syncQueue }) => {
    const userId = selectAccountId(getState());
    return syncQueue.run(async () => {
      if (link?.accountId === userId && !link.readOnly) {
        await api
          .revoke({ seriesId, userId })
          .catch(
            error => failedWith(error, 'NOT_FOUND') || Promise.reject(error),
          );
      }
      const before = selectDoc(getState(), seriesId);
      if (before && before.link?.accountId === link?.accountId) {
        const doc = withoutShownCopy(before);
        dispatch(commitChanges([{ seriesId, before, doc }]));
      }
    });
  };

/**
 * Leaves a joined series, after sending its last edits if sync is on. A copy
 * that cannot sync (read-only, another account's, or nobody is signed in) is
 * dropped from this device alone.
 */
export const leaveSeries = createCloudThunk(
  'sharing/leave',
  async (seriesId: string, { api, dispatch, getState }) => {
    const state = getState();
    const doc = selectDoc(state, seriesId);
    if (!doc || roleOf(doc) === 'owner') {
      return;
    }
    if (
      selectSyncOn(state) &&
      canEdit(doc, selectAccountId(state)) &&
      queuedCountOf(doc) > 0
    ) {
      await dispatch(syncOrRefuse());
    }
    await dispatch(dropCopy(doc, api));
  },
);
