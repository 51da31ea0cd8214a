import type { Edit } from '../../series/edits';
import type { Revised, Revision } from '../../series/revision';
import { revisionsOfUndo } from '../../series/undo';
import type { AccountDoc } from '../../types/accountDoc';
import { Refusal } from '../../utils/refusal';
import type { SliceOptions } from '../../utils/runInSlices';
import { selectAccountDoc, selectActingId } from '../selectors/ownership';
import { recordsEdited } from '../slices/syncSlice';
import type { AppThunk } from '../types';
import { bindAccountDoc, putAccountDoc, undoerSince } from './accountDoc';
import { checkRoomFor, growthOf, type Size } from './limits';
import { commitChanges, revise } from './revisions';
import { saveNow } from './storage';
import { stampTime } from './time';

interface BulkChange {
  revisions: readonly Revision[];
  editAccount?: (changes: readonly Revised[]) => Edit<AccountDoc>;
  /** The device may grow to this, even past its limits. */
  roomFor?: Size;
  /** What the user is told if the device cannot store it. */
  unsavedMessage?: string;
}

export interface BulkResult {
  changes: readonly Revised[];
  undo: AppThunk<Promise<void>>;
}

const UNSAVED =
  'This device couldn’t save that, so nothing was changed. Free some space and try again.';

const commitAndSave =
  (
    changes: readonly Revised[],
    { editAccount, roomFor, unsavedMessage = UNSAVED }: BulkChange,
  ): AppThunk<Promise<BulkResult>> =>
  async (dispatch, getState, { traffic }) => {
    if (editAccount) {
      dispatch(bindAccountDoc());
    }
    const before = selectAccountDoc(getState());
    const edited =
      editAccount?.(changes)(before, dispatch(stampTime())) ?? before;
    const growth = growthOf(
      [before, ...changes.map(change => change.before)],
      [edited, ...changes.map(({ doc, moved }) => moved ?? doc)],
    );
    dispatch(checkRoomFor(growth, roomFor));
    dispatch(putAccountDoc(edited));
    dispatch(commitChanges(changes));
    const undoAccount = dispatch(undoerSince(before));
    const handled = traffic.watch();

    // Groups that are as they were do not follow a series back to its old id:
    // a member that has the other id had it before the change.
    const commitUndo =
      (undone: readonly Revised[]): AppThunk =>
      () => {
        const groupsAsBefore = selectAccountDoc(getState()) === before;
        dispatch(commitChanges(undone));
        if (groupsAsBefore) {
          dispatch(putAccountDoc(before));
        }
      };

    const undo = async () => {
      const now = dispatch(stampTime());
      const accountId = selectActingId(getState());
      dispatch(undoAccount);
      const revisions = revisionsOfUndo(changes, { handled, accountId, now });
      await dispatch(revise(revisions, commitUndo));
      dispatch(recordsEdited());
    };

    if (!(await dispatch(saveNow()))) {
      await undo();
      await dispatch(saveNow());
      throw new Refusal(unsavedMessage);
    }
    dispatch(recordsEdited());
    return { changes, undo };
  };

/**
 * Works out many changes in slices, then makes and stores them all at once or,
 * rejecting with a `Refusal`, none.
 */
export const changeInBulk =
  (bulk: BulkChange, options?: SliceOptions): AppThunk<Promise<BulkResult>> =>
  async dispatch =>
    dispatch(
      revise(bulk.revisions, changes => commitAndSave(changes, bulk), options),
    );
