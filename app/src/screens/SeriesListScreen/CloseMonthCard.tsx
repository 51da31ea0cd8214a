import type { Month } from '@monthcast/domain';
import React from 'react';
import { IconDisc } from '../../components/IconDisc';
import { ListCard } from '../../components/ListCard';
import { Row } from '../../components/Row';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useScreenSelector } from '../../hooks/useScreenSelector';
import { selectDocsToClose } from '../../store/selectors/seriesList';
import { formatMonthName } from '../../utils/formatDate';
import { countOf } from '../../utils/formatNumber';

interface CloseMonthCardProps {
  month: Month;
}

export const CloseMonthCard: React.FC<CloseMonthCardProps> = ({ month }) => {
  const navigation = useAppNavigation();
  const count = useScreenSelector(
    state => selectDocsToClose(state, month).length,
  );
  return count === 0 ? null : (
    <ListCard>
      <Row
        leading={<IconDisc icon="calendar-check" accent="green" />}
        title={`Close ${formatMonthName(month)}`}
        caption={`${countOf(count, 'series has', 'series have')} no final value for it yet`}
        onPress={() => navigation.navigate('CloseMonth')}
      />
    </ListCard>
  );
};
