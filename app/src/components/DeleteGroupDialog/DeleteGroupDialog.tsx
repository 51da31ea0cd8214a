import React from 'react';
import { useAccountEdit } from '../../hooks/useAccountEdit';
import { useAppSelector } from '../../hooks/useAppSelector';
import { deleteGroups } from '../../series/group/records';
import { wordLeaving } from '../../series/group/wording';
import { selectGroupTree } from '../../store/selectors/groups';
import type { GroupProps } from '../../types/navigation';
import { joinSentences } from '../../utils/joinSentences';
import { ConfirmDialog } from '../ConfirmDialog/ConfirmDialog';

export const DeleteGroupDialog: React.FC<GroupProps> = ({
  group: { id, name },
}) => {
  const edit = useAccountEdit();
  const tree = useAppSelector(selectGroupTree);

  return (
    <ConfirmDialog
      title={`Delete “${name}”?`}
      message={joinSentences(
        'The group and its target go. No series is deleted.',
        wordLeaving(tree, [id]),
      )}
      confirmLabel="Delete"
      onConfirm={() => edit(deleteGroups([id]), `Deleted “${name}”`)}
    />
  );
};
