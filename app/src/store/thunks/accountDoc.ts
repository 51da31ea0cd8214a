import { emptyAccountDoc } from '../../records/access';
import { queueAll } from '../../records/marks';
import { mergeDocs } from '../../records/merge';
import { undoChange } from '../../records/undo';
import type { Edit } from '../../series/edits';
import type { AccountDoc } from '../../types/accountDoc';
import {
  selectAccountDoc,
  selectAccountDocOf,
  selectActingId,
} from '../selectors/ownership';
import { selectAccountId } from '../selectors/sync';
import { accountDocPut, accountDocRemoved } from '../slices/accountDocsSlice';
import { recordsEdited } from '../slices/syncSlice';
import type { AppThunk } from '../types';
import { checkRoomFor, growthOf } from './limits';
import { stampTime } from './time';

/** Replaces the document that `selectAccountDoc` gives. */
export const putAccountDoc =
  (doc: AccountDoc): AppThunk =>
  (dispatch, getState) => {
    if (doc !== selectAccountDoc(getState())) {
      dispatch(accountDocPut(doc));
    }
  };

/** Hands records from the device (null) to an account, or back. */
export const moveAccountDoc =
  (fromId: string | null, toId: string | null): AppThunk =>
  (dispatch, getState) => {
    const from = selectAccountDocOf(getState(), fromId);
    if (from && fromId !== toId) {
      const to = selectAccountDocOf(getState(), toId) ?? emptyAccountDoc(toId);
      dispatch(accountDocRemoved(fromId));
      dispatch(accountDocPut(mergeDocs(to, queueAll(from))));
    }
  };

/** Records that are changed while someone is signed in are that account's. */
export const bindAccountDoc = (): AppThunk => (dispatch, getState) => {
  if (selectAccountDoc(getState()).accountId === null) {
    dispatch(moveAccountDoc(null, selectAccountId(getState())));
  }
};

/** Edits the user's groups and other account records, or throws a `Refusal`. */
export const editAccount =
  (edit: Edit<AccountDoc>): AppThunk =>
  (dispatch, getState) => {
    const before = selectAccountDoc(getState());
    const after = edit(before, dispatch(stampTime()));
    if (after === before) {
      return;
    }
    dispatch(checkRoomFor(growthOf([before], [after])));
    dispatch(accountDocPut(after));
    dispatch(bindAccountDoc());
    dispatch(recordsEdited());
  };

/** Gives the thunk that takes back what has changed since `before`, where it still stands. */
export const undoerSince =
  (before: AccountDoc): AppThunk<AppThunk> =>
  (dispatch, getState, { traffic }) => {
    const after = selectAccountDoc(getState());
    const handled = traffic.watch();
    return () => {
      const now = dispatch(stampTime());
      const accountId = selectActingId(getState());
      const synced =
        accountId !== null &&
        (handled('pulled', accountId) || handled('pushed', accountId));
      const held = selectAccountDoc(getState());
      dispatch(putAccountDoc(undoChange(held, { before, after, synced, now })));
    };
  };

/** As `editAccount`, but returns the thunk that undoes it. */
export const editAccountWithUndo =
  (edit: Edit<AccountDoc>): AppThunk<AppThunk> =>
  (dispatch, getState) => {
    dispatch(bindAccountDoc());
    const before = selectAccountDoc(getState());
    dispatch(editAccount(edit));
    const undo = dispatch(undoerSince(before));
    return () => {
      dispatch(undo);
      dispatch(recordsEdited());
    };
  };
