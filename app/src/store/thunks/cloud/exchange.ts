import type { Account, RecordBatch } from '@monthcast/domain';
import { revisionsOfPush } from '../../../sync/applyPush';
import {
  RECORD_KINDS,
  gatherPushes,
  queuedCountOf,
  seriesIdOf,
  sizeOf,
} from '../../../sync/gatherPush';
import { bindTo } from '../../../sync/link';
import { needsWhole, revisionsOfPull } from '../../../sync/mergePull';
import { lowerStamps } from '../../../sync/stamps';
import { Cancelled } from '../../../utils/runInSlices';
import { selectPendingCount } from '../../selectors/sync';
import {
  START_CURSOR,
  cursorMoved,
  syncProgressed,
} from '../../slices/syncSlice';
import { rowOf } from '../../table';
import type { AppThunk } from '../../types';
import type { Connection } from './connection';
import { applyRevisions, changeAll, saveOrStop } from './revise';

interface Session extends Connection {
  account: Account;
}

/** By a reply's time: a device clock set back mid-sync would cap too low. */
const lowerAllStamps = (serverTime: number): AppThunk =>
  changeAll(doc => lowerStamps(doc, serverTime));

/** The user may sign out while storage writes. */
const checkpoint =
  ({ signal }: Session): AppThunk<Promise<void>> =>
  async dispatch => {
    await dispatch(saveOrStop());
    if (signal.aborted) {
      throw new Cancelled();
    }
  };

/** Resolves, as `push` does, to the server's time in the last reply. */
const pull =
  (session: Session): AppThunk<Promise<number>> =>
  async (dispatch, getState) => {
    const { api, signal, account } = session;
    let seriesCount = 0;
    for (;;) {
      const { lastPulledAt: since, nextPage } = getState().sync.saved.cursor;
      const reply = await api.pull({
        cloudId: account.cloudId,
        since,
        page: nextPage ?? undefined,
      });
      const { series } = getState();
      const incomplete = reply.changes.some(pulled =>
        needsWhole(rowOf(series, pulled.series.id), pulled),
      );
      if (incomplete && since > 0) {
        dispatch(cursorMoved(START_CURSOR));
        continue;
      }
      dispatch(lowerAllStamps(reply.serverTime));
      await dispatch(
        applyRevisions(revisionsOfPull(reply, account.id), signal),
      );
      await dispatch(checkpoint(session));
      dispatch(
        cursorMoved({ lastPulledAt: reply.cursor, nextPage: reply.nextPage }),
      );
      if (reply.nextPage === null) {
        return reply.serverTime;
      }
      seriesCount += reply.changes.length;
      dispatch(syncProgressed({ phase: 'pull', seriesCount }));
    }
  };

const pushBatch =
  (
    session: Session,
    batch: RecordBatch,
    lastTry: boolean,
  ): AppThunk<Promise<number>> =>
  async (dispatch, getState) => {
    const { api, signal, account } = session;
    const { id: accountId, cloudId } = account;
    // Bound and stored first: if the reply is lost, a later deletion must still
    // leave a tombstone, and no other account may send the series.
    const ids = new Set(
      RECORD_KINDS.flatMap(kind => batch[kind].map(seriesIdOf)),
    );
    dispatch(
      changeAll(doc =>
        !doc.link && ids.has(doc.series.id) ? bindTo(doc, accountId) : doc,
      ),
    );
    await dispatch(checkpoint(session));
    const { cursor } = getState().sync.saved;
    const since = cursor.lastPulledAt;
    const reply = await api.push({ cloudId, since, ...batch });
    const revisions = revisionsOfPush(batch, reply, { accountId, lastTry });
    await dispatch(applyRevisions(revisions, signal));
    await dispatch(checkpoint(session));
    if (reply.cursor !== null) {
      dispatch(cursorMoved({ lastPulledAt: reply.cursor, nextPage: null }));
    }
    return reply.serverTime;
  };

const push =
  (
    session: Session,
    serverTime: number,
    lastTry: boolean,
  ): AppThunk<Promise<number>> =>
  async (dispatch, getState) => {
    dispatch(lowerAllStamps(serverTime));
    const total = selectPendingCount(getState());
    let sent = 0;
    let repliedAt = serverTime;
    const queuedIds = getState()
      .series.rows.filter(doc => queuedCountOf(doc, session.account.id) > 0)
      .map(doc => doc.series.id);
    const read = (id: string) => rowOf(getState().series, id);
    for (const batch of gatherPushes(queuedIds, read)) {
      dispatch(syncProgressed({ phase: 'push', sent, total }));
      repliedAt = await dispatch(pushBatch(session, batch, lastTry));
      sent = Math.min(total, sent + sizeOf(batch));
    }
    return repliedAt;
  };

/**
 * Pulls, then pushes. The second push is the one retry of what the server sent
 * back for a fault that the device can mend; it takes newer edits along.
 */
export const exchangeChanges =
  (session: Session): AppThunk<Promise<void>> =>
  async dispatch => {
    const pulledAt = await dispatch(pull(session));
    const pushedAt = await dispatch(push(session, pulledAt, false));
    await dispatch(push(session, pushedAt, true));
  };
