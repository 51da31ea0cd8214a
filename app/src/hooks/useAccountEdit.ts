import type { Edit } from '../series/edits';
import { editAccountWithUndo } from '../store/thunks/accountDoc';
import type { AccountDoc } from '../types/accountDoc';
import { useAppDispatch } from './useAppDispatch';
import { useSnackbar } from './useSnackbar';
import { useTask } from './useTask';

/** Gives the function that edits the user's groups, and says so with Undo. */
export const useAccountEdit = () => {
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const { run } = useTask(showSnackbar);

  return (edit: Edit<AccountDoc>, message: string) =>
    run(() => {
      const undo = dispatch(editAccountWithUndo(edit));
      showSnackbar(message, () => dispatch(undo));
    });
};
