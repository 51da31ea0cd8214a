import { localMonthOf, midMonthDate } from '@monthcast/domain';
import DateTimePicker from '@react-native-community/datetimepicker';
import React, { useState } from 'react';

import type { MonthPickerProps } from '../../types/platformUi';
import { dateLimits } from './dateLimits';
import { styles } from './styles';

/** iOS: wheels under the field, which report every turn. */
export const MonthWheels: React.FC<MonthPickerProps> = ({
  label,
  value,
  min,
  max,
  onChange,
}) => {
  // Remembered so that the day wheel doesn't spring back after a turn.
  const [picked, setPicked] = useState(() => midMonthDate(value));

  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode="date"
      display="spinner"
      value={localMonthOf(picked) === value ? picked : midMonthDate(value)}
      {...dateLimits(min, max)}
      onValueChange={(_event, date) => {
        setPicked(date);
        onChange(localMonthOf(date));
      }}
      style={styles.wheels}
    />
  );
};
