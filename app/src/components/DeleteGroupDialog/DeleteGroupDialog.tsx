import { compact } from 'es-toolkit';
import React from 'react';
import { useAccountEdit } from '../../hooks/useAccountEdit';
import { useAppSelector } from '../../hooks/useAppSelector';
import { deleteGroups } from '../../series/group/records';
import { selectGroupTree } from '../../store/selectors/groups';
import type { GroupProps } from '../../types/navigation';
import { formatNames } from '../../utils/formatNames';
import { joinSentences } from '../../utils/joinSentences';
import { ConfirmDialog } from '../ConfirmDialog/ConfirmDialog';

export const DeleteGroupDialog: React.FC<GroupProps> = ({
  group: { id, name },
}) => {
  const edit = useAccountEdit();
  const { holdersOf, groups } = useAppSelector(selectGroupTree);
  const holders = compact(
    [...holdersOf(id)].map(holderId => groups.get(holderId)?.name),
  );

  return (
    <ConfirmDialog
      title={`Delete “${name}”?`}
      message={joinSentences(
        'The group and its target go. No series is deleted.',
        holders.length > 0 &&
          `It will no longer count in ${formatNames(holders)}.`,
      )}
      confirmLabel="Delete"
      onConfirm={() => edit(deleteGroups([id]), `Deleted “${name}”`)}
    />
  );
};
