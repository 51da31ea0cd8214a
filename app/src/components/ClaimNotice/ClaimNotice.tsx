import React from 'react';
import { useOverlay } from '../../hooks/useOverlay';
import { useScreenSelector } from '../../hooks/useScreenSelector';
import { selectUnclaimedNames } from '../../store/selectors/ownership';
import { formatNames } from '../../utils/formatNames';
import { ClaimDialog } from '../ClaimDialog';
import { Notice } from '../Notice';
import { Pill } from '../Pill';

/** Names what does not sync until it is moved to the user's account. */
export const ClaimNotice: React.FC = () => {
  const open = useOverlay();
  const names = useScreenSelector(selectUnclaimedNames);
  return names.length === 0 ? null : (
    <Notice
      message={`${formatNames(names)} ${names.length === 1 ? 'is' : 'are'} on this device only, and won’t sync.`}>
      <Pill
        label="Move to my account"
        icon="cloud"
        onPress={() => open(<ClaimDialog />)}
      />
    </Notice>
  );
};
