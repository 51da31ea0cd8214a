import React from 'react';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useOverlay } from '../../hooks/useOverlay';
import { useSnackbar } from '../../hooks/useSnackbar';
import { useTask } from '../../hooks/useTask';
import { signOut, syncBeforeSignOut } from '../../store/thunks/account';
import { countOf } from '../../utils/formatNumber';
import { useStyles } from './styles';

interface SignOutButtonProps {
  email: string;
}

/** Syncs first, and warns if something is still unsent. */
export const SignOutButton: React.FC<SignOutButtonProps> = ({ email }) => {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const open = useOverlay();
  const showSnackbar = useSnackbar();
  const { run, busy } = useTask(showSnackbar);

  const leave = () => {
    dispatch(signOut());
    showSnackbar('Signed out. Your series stay on this device.');
  };
  const warn = (unsentCount: number) =>
    open(
      <ConfirmDialog
        title="Sign out without syncing?"
        message={`Your account has ${countOf(unsentCount, 'unsynced change')}. Everything stays on this device, and waits until ${email} signs in here again and syncs.`}
        confirmLabel="Sign out"
        destructive={false}
        onConfirm={leave}
      />,
    );
  const start = () =>
    run(async () => {
      const unsentCount = await dispatch(syncBeforeSignOut());
      return unsentCount > 0 ? warn(unsentCount) : leave();
    });

  return (
    <Button
      variant="secondary"
      label="Sign out"
      busy={busy}
      onPress={start}
      style={styles.signOut}
    />
  );
};
