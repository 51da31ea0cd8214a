import type { Month } from '@monthcast/domain';
import { compact } from 'es-toolkit';
import React from 'react';
import { DeleteGroupDialog } from '../../components/DeleteGroupDialog';
import {
  SeriesSummary,
  spokenSummary,
} from '../../components/SeriesSummary/SeriesSummary';
import { SwipeRow } from '../../components/SwipeRow/SwipeRow';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useGroupFigures } from '../../hooks/useGroupFigures';
import { useOverlay } from '../../hooks/useOverlay';
import { useScreenSelector } from '../../hooks/useScreenSelector';
import { useThisYear } from '../../hooks/useThisYear';
import { pastValuesOf } from '../../series/group/timeline';
import { flagsOf, WORKING_OUT } from '../../series/group/wording';
import type { Timeline } from '../../series/year/timeline';
import { comparableMonthsOf } from '../../series/year/totals';
import { nameMonths, wordChange } from '../../series/year/wording';
import { leadingYearIn, type Year } from '../../series/year/year';
import { selectFormula } from '../../store/selectors/groups';
import { accentOfSeries } from '../../styles/theme';
import type { GroupProps } from '../../types/navigation';
import type { NumberFormat } from '../../utils/formatNumber';

interface GroupRowProps extends GroupProps {
  format: NumberFormat;
}

const NO_VALUES: number[] = [];

/** Its change on last year, or else which months its figure is of. */
const captionOf = (timeline: Timeline, year: Year, thisYear: Month): string => {
  const { total, change, first, months } = year;
  if (!total) {
    return 'No values yet';
  }
  const counted = comparableMonthsOf(timeline, total);
  const isWhole =
    first === thisYear &&
    (timeline.totalRule === 'last'
      ? counted[0] === months[11]
      : counted.length === 12);
  return isWhole && change
    ? wordChange(change, first)
    : nameMonths(counted, first);
};

export const GroupRow: React.FC<GroupRowProps> = ({ group, format }) => {
  const { id: groupId, name, unit } = group;
  const navigation = useAppNavigation();
  const open = useOverlay();
  const thisYear = useThisYear();
  const figures = useGroupFigures(groupId);
  const formula = useScreenSelector(state => selectFormula(state, groupId));
  const year = figures && leadingYearIn(figures.timeline, thisYear);
  const summary = {
    name,
    values: figures ? pastValuesOf(figures.total) : NO_VALUES,
    accent: accentOfSeries(groupId),
    figure: year?.total ? format(year.total.value) : '',
    caption:
      figures && year
        ? captionOf(figures.timeline, year, thisYear)
        : WORKING_OUT,
    note: compact([unit, formula]).join(' · '),
    chips: (figures && year ? flagsOf(figures.total, year) : []).map(label => ({
      label,
      accent: 'amber' as const,
    })),
  };

  return (
    <SwipeRow
      label={spokenSummary(summary)}
      onPress={() => navigation.navigate('GroupDetail', { groupId })}
      actionLabel="Delete"
      onAction={() => open(<DeleteGroupDialog group={group} />)}>
      <SeriesSummary {...summary} />
    </SwipeRow>
  );
};
