import React, { memo } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useGroupFigures } from '../../hooks/useGroupFigures';
import { flagsOf, WORKING_OUT } from '../../series/group/wording';
import type { GroupProps } from '../../types/navigation';
import { Headline } from './Headline';

export const GroupHeadline: React.FC<GroupProps> = memo(({ group }) => {
  const navigation = useAppNavigation();
  const { total, timeline } = useGroupFigures(group.id) ?? {};

  return (
    <Headline
      subject={group}
      timeline={timeline}
      pendingLabel={WORKING_OUT}
      flagsOf={total && (year => flagsOf(total, year))}
      onPress={() => navigation.navigate('GroupYear', { groupId: group.id })}
    />
  );
});
