import {
  indexToMonth,
  monthNumberOf,
  monthToIndex,
  toMonth,
  yearOf,
  type Month,
} from '@monthcast/domain';
import { clamp, range } from 'es-toolkit';
import React from 'react';
import { View } from 'react-native';

import { OptionPicker } from '../../components/Select';
import type { MonthPickerProps } from '../../types/platformUi';
import { CALENDAR, formatMonthName } from '../../utils/formatDate';
import { styles } from './styles';

/** iOS: a wheel of months beside a wheel of years, which report every turn. */
export const GregorianWheels: React.FC<MonthPickerProps> = ({
  label,
  value,
  min,
  max,
  onChange,
}) => {
  const choose = (month: Month) =>
    onChange(
      indexToMonth(
        clamp(monthToIndex(month), monthToIndex(min), monthToIndex(max)),
      ),
    );

  return (
    <View style={styles.row}>
      <OptionPicker
        label={`${label}: month`}
        value={monthNumberOf(value)}
        options={CALENDAR.map(month => ({
          value: monthNumberOf(month),
          label: formatMonthName(month),
        }))}
        onChange={monthNumber => choose(toMonth(yearOf(value), monthNumber))}
        style={styles.wheel}
      />
      <OptionPicker
        label={`${label}: year`}
        value={yearOf(value)}
        options={range(yearOf(min), yearOf(max) + 1).map(year => ({
          value: year,
          label: String(year),
        }))}
        onChange={year => choose(toMonth(year, monthNumberOf(value)))}
        style={styles.wheel}
      />
    </View>
  );
};
