import { compact } from 'es-toolkit';
import React, { useMemo, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { AppText } from '../../components/AppText/AppText';
import { Button } from '../../components/Button/Button';
import { ListCard } from '../../components/ListCard/ListCard';
import { Progress } from '../../components/Progress/Progress';
import { Section } from '../../components/Section';
import { useCalendar } from '../../hooks/useCalendar';
import { useScreenSelector } from '../../hooks/useScreenSelector';
import { useSteps } from '../../hooks/useSteps';
import { rankingSteps } from '../../series/group/ranking';
import { totalOf } from '../../series/year/totals';
import type { Year } from '../../series/year/year';
import {
  selectGroupFigures,
  selectGroupTree,
  type GroupFigures,
} from '../../store/selectors/groups';
import type { GroupProps } from '../../types/navigation';
import { briefFormatOf } from '../../utils/formatColumn';
import { formatYear } from '../../utils/formatDate';
import { formatCount } from '../../utils/formatNumber';
import { MemberRow } from './MemberRow';

interface MembersProps extends GroupProps, GroupFigures {
  year: Year;
}

const SHOWN_AT_FIRST = 8;
const SHOWN_NEXT = 50;

export const Members: React.FC<MembersProps> = ({
  group,
  total,
  timeline,
  year,
}) => {
  const { thisMonth } = useCalendar();
  const tree = useScreenSelector(selectGroupTree);
  const members = tree.membersOf(group.id);
  const innerIds = useMemo(
    () =>
      members.map(({ memberId }) => memberId).filter(id => tree.groups.has(id)),
    [members, tree],
  );
  const timelines = useScreenSelector(
    state =>
      innerIds.map(id => selectGroupFigures(state, id, thisMonth)?.timeline),
    shallowEqual,
  );
  const input = useMemo(() => {
    const inner = new Map(
      compact(timelines).map((one, at) => [innerIds[at], one]),
    );
    return inner.size < innerIds.length
      ? null
      : { members, total, timeline, inner, months: year.months };
  }, [innerIds, members, timeline, timelines, total, year]);
  const ranked = useSteps(rankingSteps, input);
  const [count, setCount] = useState(SHOWN_AT_FIRST);
  const shown = (ranked ?? []).slice(0, count).map(member => ({
    ...member,
    total: totalOf(member.timeline, year.months),
  }));
  const restCount = (ranked?.length ?? 0) - shown.length;
  const format = briefFormatOf(
    shown.map(one => one.total && Math.abs(one.factor) * one.total.value),
  );

  return (
    <Section
      title="Members"
      aside={
        <AppText variant="caption" tone="muted">
          {formatYear(year.first)}
        </AppText>
      }>
      {!ranked && <Progress label="Ranking the members…" />}
      {ranked?.length === 0 && (
        <AppText tone="muted">
          It has no members. Add some under Members.
        </AppText>
      )}
      {shown.length > 0 && (
        <ListCard>
          {shown.map(member => (
            <MemberRow
              key={member.memberId}
              group={group}
              member={member}
              year={year.first}
              format={format}
            />
          ))}
        </ListCard>
      )}
      {restCount > 0 && (
        <Button
          variant="quiet"
          label={
            restCount > SHOWN_NEXT
              ? `Show ${SHOWN_NEXT} more of ${formatCount(restCount)}`
              : `Show ${restCount} more`
          }
          onPress={() => setCount(count + SHOWN_NEXT)}
        />
      )}
    </Section>
  );
};
