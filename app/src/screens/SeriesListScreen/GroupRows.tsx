import React, { memo, useState } from 'react';
import { Button } from '../../components/Button/Button';
import { ListCard } from '../../components/ListCard/ListCard';
import { useCalendar } from '../../hooks/useCalendar';
import { useScreenSelector } from '../../hooks/useScreenSelector';
import { useThisYear } from '../../hooks/useThisYear';
import type { Group } from '../../series/group/tree';
import { leadingYearIn } from '../../series/year/year';
import { selectGroupFigures } from '../../store/selectors/groups';
import { listFormatOf } from '../../utils/formatColumn';
import { countOf } from '../../utils/formatNumber';
import { GroupRow } from './GroupRow';

interface GroupRowsProps {
  groups: readonly Group[];
}

const SHOWN_AT_FIRST = 4;
const SHOWN_NEXT = 30;

/** Some groups with their year, the first few at first. */
export const GroupRows: React.FC<GroupRowsProps> = memo(({ groups }) => {
  const { thisMonth } = useCalendar();
  const thisYear = useThisYear();
  const [count, setCount] = useState(SHOWN_AT_FIRST);
  const shown = groups.slice(0, count);
  const restCount = groups.length - shown.length;
  const format = useScreenSelector(state =>
    listFormatOf(
      shown.map(({ id }) => {
        const timeline = selectGroupFigures(state, id, thisMonth)?.timeline;
        return timeline && leadingYearIn(timeline, thisYear).total?.value;
      }),
    ),
  );

  return (
    <>
      <ListCard>
        {shown.map(group => (
          <GroupRow key={group.id} group={group} format={format} />
        ))}
      </ListCard>
      {restCount > 0 && (
        <Button
          variant="quiet"
          label={`Show ${countOf(Math.min(restCount, SHOWN_NEXT), 'more group')}`}
          onPress={() => setCount(count + SHOWN_NEXT)}
        />
      )}
    </>
  );
});
