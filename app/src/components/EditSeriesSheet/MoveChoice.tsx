import { addMonths, monthsBetween, type Month } from '@monthcast/domain';
import React from 'react';
import { View } from 'react-native';
import { firstMonthOf, historyMonthsOf } from '../../series/history';
import type { SeriesProps } from '../../types/navigation';
import { formatMonthSpan } from '../../utils/formatDate';
import { RadioRow } from '../RadioRow';

interface MoveChoiceProps extends SeriesProps {
  startMonth: Month;
  moving: boolean;
  onChange: (moving: boolean) => void;
}

/** Whether a series' values follow its new start month. */
export const MoveChoice: React.FC<MoveChoiceProps> = ({
  doc,
  startMonth,
  moving,
  onChange,
}) => {
  const months = historyMonthsOf(doc);
  const distance = monthsBetween(firstMonthOf(doc), startMonth);
  if (months.length === 0 || distance === 0) {
    return null;
  }
  const spanMovedBy = (count: number) =>
    formatMonthSpan(
      addMonths(months[0], count),
      addMonths(months[months.length - 1], count),
    );
  return (
    <View role="radiogroup" aria-label="Values">
      <RadioRow
        title="Leave the values"
        caption={`They stay in ${spanMovedBy(0)}`}
        ticked={!moving}
        onPress={() => onChange(false)}
      />
      <RadioRow
        title="Move the values"
        caption={`To ${spanMovedBy(distance)}, with their events`}
        ticked={moving}
        onPress={() => onChange(true)}
      />
    </View>
  );
};
