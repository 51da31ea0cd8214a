import React from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRights } from '../../hooks/useRights';
import { actualCountOf } from '../../series/forecastInput';
import type { SeriesProps } from '../../types/navigation';
import { countOf } from '../../utils/formatNumber';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';

interface NeedMoreMonthsProps extends SeriesProps {
  needed: number;
}

export const NeedMoreMonths: React.FC<NeedMoreMonthsProps> = ({
  doc,
  needed,
}) => {
  const { canEdit } = useRights(doc);
  const navigation = useAppNavigation();
  const actualCount = actualCountOf(doc);
  return (
    <EmptyState
      icon="calendar-plus"
      title={`Need at least ${needed} months`}
      hint={`This series has ${countOf(actualCount, 'month')} with a value so far.`}>
      {canEdit && (
        <Button
          label="Enter values"
          onPress={() =>
            navigation.navigate('DataEntry', { seriesId: doc.series.id })
          }
        />
      )}
    </EmptyState>
  );
};
