import type { Month } from '@monthcast/domain';
import React from 'react';
import { IconDisc } from '../../components/IconDisc';
import { ListCard } from '../../components/ListCard';
import { Row } from '../../components/Row';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useScreenSelector } from '../../hooks/useScreenSelector';
import type { Group } from '../../series/group/tree';
import { selectWithin } from '../../store/selectors/groups';
import { selectDocsToClose } from '../../store/selectors/seriesList';
import { formatMonthName } from '../../utils/formatDate';
import { formatCount } from '../../utils/formatNumber';

interface CloseMonthCardProps {
  month: Month;
  /** Only its series are counted and closed. */
  group: Group | undefined;
}

export const CloseMonthCard: React.FC<CloseMonthCardProps> = ({
  month,
  group,
}) => {
  const navigation = useAppNavigation();
  const count = useScreenSelector(
    state =>
      selectWithin(state, selectDocsToClose(state, month), group?.id).length,
  );
  return count === 0 ? null : (
    <ListCard>
      <Row
        leading={<IconDisc icon="calendar-check" accent="green" />}
        title={`Close ${formatMonthName(month)}`}
        caption={`${formatCount(count)} series${group ? ` in ${group.name}` : ''} ${count === 1 ? 'has' : 'have'} no final value for it yet`}
        onPress={() =>
          navigation.navigate('CloseMonth', { groupId: group?.id })
        }
      />
    </ListCard>
  );
};
