import React, { useState } from 'react';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectUnclaimedNames } from '../../store/selectors/ownership';
import { selectAccount } from '../../store/selectors/sync';
import { claimAndSync } from '../../store/thunks/sync';
import { formatNames } from '../../utils/formatNames';
import { ConfirmDialog } from '../ConfirmDialog';

/** Asks before an account takes what another one may have made. */
export const ClaimDialog: React.FC = () => {
  const dispatch = useAppDispatch();
  const account = useAppSelector(selectAccount);
  // As they were on opening, since a yes empties the list while this fades.
  const [names] = useState(useAppSelector(selectUnclaimedNames));
  const [belongs, them] =
    names.length === 1 ? ['belongs', 'it'] : ['belong', 'them'];
  return (
    <ConfirmDialog
      title="Move to your account?"
      message={`${formatNames(names)} ${belongs} to no account, and another account has used this device. Move ${them} only if ${account?.email} should have ${them}.`}
      confirmLabel="Move to my account"
      cancelLabel="Keep on this device only"
      destructive={false}
      onConfirm={() => dispatch(claimAndSync())}
    />
  );
};
