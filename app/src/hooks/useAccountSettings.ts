import type { AccountSettings } from '@monthcast/domain';
import { pickBy } from 'es-toolkit';
import { changeAccountSettings } from '../series/planning';
import { selectAccountSettings } from '../store/selectors/planning';
import { editAccount } from '../store/thunks/accountDoc';
import { useAppStore } from './useAppStore';
import { useSnackbar } from './useSnackbar';
import { useTask } from './useTask';

/** Gives the function that changes the account's settings, with Undo. */
export const useAccountSettings = () => {
  const { dispatch, getState } = useAppStore();
  const showSnackbar = useSnackbar();
  const { run } = useTask(showSnackbar);
  const save = (changes: Partial<AccountSettings>) =>
    dispatch(editAccount(changeAccountSettings(changes)));

  return (changes: Partial<AccountSettings>, message: string) =>
    run(() => {
      const before = pickBy(
        selectAccountSettings(getState()),
        (_, name) => name in changes,
      );
      save(changes);
      showSnackbar(message, () => save(before));
    });
};
