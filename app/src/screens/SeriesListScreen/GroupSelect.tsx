import React from 'react';
import { Select } from '../../components/Select/Select';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { Group } from '../../series/group/tree';

interface GroupSelectProps {
  groups: readonly Group[];
  value: string | undefined;
}

/** Limits the list, Needs attention and Close the month to one group's series. */
export const GroupSelect: React.FC<GroupSelectProps> = ({
  groups,
  value = '',
}) => {
  const navigation = useAppNavigation();

  return (
    <Select
      label="Series of"
      icon="filter"
      options={[
        { value: '', label: 'All series' },
        ...groups.map(({ id, name }) => ({ value: id, label: `In ${name}` })),
      ]}
      value={value}
      onChange={groupId =>
        navigation.setParams({ groupId: groupId || undefined })
      }
    />
  );
};
