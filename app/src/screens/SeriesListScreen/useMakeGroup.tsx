import React from 'react';
import { GroupSheet } from '../../components/GroupSheet';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useOverlay } from '../../hooks/useOverlay';

/** Gives the function that opens the sheet for a new group, and then the group. */
export const useMakeGroup = (onMade?: () => void) => {
  const navigation = useAppNavigation();
  const open = useOverlay();

  return (memberIds: readonly string[] = []) =>
    open(
      <GroupSheet
        memberIds={memberIds}
        onSaved={groupId => {
          onMade?.();
          navigation.navigate('GroupDetail', { groupId });
        }}
      />,
    );
};
