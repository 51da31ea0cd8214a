import type { Month } from '@monthcast/domain';
import { compact } from 'es-toolkit';
import React from 'react';
import { AppText } from '../../components/AppText/AppText';
import { Row } from '../../components/Row/Row';
import { SignDisc } from '../../components/SignDisc';
import { SwipeRow } from '../../components/SwipeRow/SwipeRow';
import { useAccountEdit } from '../../hooks/useAccountEdit';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useScreenSelector } from '../../hooks/useScreenSelector';
import type { RankedMember } from '../../series/group/ranking';
import { removeMembers } from '../../series/group/records';
import { wordRate } from '../../series/group/wording';
import { changeOnLastYear, type Total } from '../../series/year/totals';
import { wordChange } from '../../series/year/wording';
import {
  selectGroupTree,
  selectMemberNamer,
} from '../../store/selectors/groups';
import type { GroupProps } from '../../types/navigation';
import { formatCount, type NumberFormat } from '../../utils/formatNumber';

interface MemberRowProps extends GroupProps {
  member: RankedMember & { total: Total | null };
  year: Month;
  format: NumberFormat;
}

export const MemberRow: React.FC<MemberRowProps> = ({
  group,
  member: { memberId, factor, timeline, total },
  year,
  format,
}) => {
  const navigation = useAppNavigation();
  const edit = useAccountEdit();
  const tree = useScreenSelector(selectGroupTree);
  const named = useScreenSelector(state => selectMemberNamer(state)(memberId));
  if (!named) {
    return null;
  }
  const isGroup = tree.groups.has(memberId);
  const rate = Math.abs(factor);
  const change = total && changeOnLastYear(timeline, total);
  const caption = compact([
    isGroup && `Group of ${formatCount(tree.membersOf(memberId).length)}`,
    total && wordRate(total.value, named.unit, factor),
    change && wordChange(change, year),
  ]).join(' · ');
  const figure = total ? format(rate * total.value) : 'No data';

  return (
    <SwipeRow
      label={compact([
        named.name,
        caption,
        figure,
        factor < 0 && 'subtracted',
      ]).join(', ')}
      onPress={() =>
        isGroup
          ? navigation.push('GroupDetail', { groupId: memberId })
          : navigation.push('SeriesDetail', { seriesId: memberId })
      }
      actionLabel="Remove"
      onAction={() =>
        edit(
          removeMembers(new Set([group.id]), new Set([memberId])),
          `“${named.name}” is no longer a member`,
        )
      }>
      <Row
        leading={<SignDisc factor={factor} />}
        title={named.name}
        caption={caption || null}
        trailing={<AppText variant="value">{figure}</AppText>}
      />
    </SwipeRow>
  );
};
