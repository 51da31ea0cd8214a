import { MESSAGES } from '../../services/api/wording';
import type { Replica } from '../../sync/replica';
import { Refusal } from '../../utils/refusal';
import { Cancelled } from '../../utils/runInSlices';
import { selectAccountDoc } from '../selectors/ownership';
import { seriesPut } from '../slices/seriesSlice';
import { cursorMoved, syncProgressed } from '../slices/syncSlice';
import { rowOf } from '../table';
import type { AppThunk } from '../types';
import { putAccountDoc } from './accountDoc';
import { commitChanges, revise } from './revisions';
import { saveNow } from './storage';

/** The store as sync sees it, until the signal ends the sign-in. */
export const openReplica =
  (signal: AbortSignal): AppThunk<Replica> =>
  (dispatch, getState) => ({
    docs: () => getState().series.rows,
    doc: id => rowOf(getState().series, id),
    put: docs => dispatch(seriesPut(docs)),
    revise: async revisions => {
      if (revisions.length > 0) {
        await dispatch(revise(revisions, commitChanges, { signal }));
      }
    },
    accountDoc: () => selectAccountDoc(getState()),
    putAccountDoc: doc => dispatch(putAccountDoc(doc)),
    cursor: () => getState().sync.saved.cursor,
    moveCursor: cursor => dispatch(cursorMoved(cursor)),
    checkpoint: async () => {
      if (!(await dispatch(saveNow()))) {
        throw new Refusal(MESSAGES.notStored);
      }
      if (signal.aborted) {
        throw new Cancelled();
      }
    },
    report: progress => dispatch(syncProgressed(progress)),
  });
