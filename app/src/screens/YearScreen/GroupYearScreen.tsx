import React from 'react';
import { useAccountEdit } from '../../hooks/useAccountEdit';
import { useCalendar } from '../../hooks/useCalendar';
import { useGroupFigures } from '../../hooks/useGroupFigures';
import { changeGroup, setGroupTargets } from '../../series/group/records';
import { wordGroupCaveats, WORKING_OUT } from '../../series/group/wording';
import type { GroupProps } from '../../types/navigation';
import { TotalRuleCard } from './TotalRuleCard';
import { YearView } from './YearView';

export const GroupYearScreen: React.FC<GroupProps> = ({ group }) => {
  const { thisMonth } = useCalendar();
  const edit = useAccountEdit();
  const { total, timeline } = useGroupFigures(group.id) ?? {};
  const rule = timeline?.totalRule ?? 'sum';

  return (
    <YearView
      subject={group}
      timeline={timeline}
      pendingLabel={WORKING_OUT}
      caveatsOf={year =>
        total ? wordGroupCaveats(total, year, thisMonth) : ''
      }
      onTargets={(entries, message) =>
        edit(setGroupTargets(group.id, entries), message)
      }>
      <TotalRuleCard
        rule={rule}
        guessedFrom={
          rule !== 'sum' && group.totalRule === null ? 'its members' : null
        }
        onChoose={(totalRule, message) =>
          edit(changeGroup(group.id, { totalRule }), message)
        }
      />
    </YearView>
  );
};
