import { monthNumberOf, monthsFrom, toMonth, yearOf } from '@monthcast/domain';
import React from 'react';
import { View } from 'react-native';
import { AppText } from '../../../../app/src/components/AppText';
import { IconButton } from '../../../../app/src/components/IconButton';
import { Select } from '../../../../app/src/components/Select';
import { Touchable } from '../../../../app/src/components/Touchable';
import type { MonthPickerProps } from '../../../../app/src/types/platformUi';
import {
  formatMonth,
  formatShortMonthName,
} from '../../../../app/src/utils/formatDate';
import { useStyles } from './styles';

/** Stands in for the phone's date picker. */
export const MonthPicker: React.FC<MonthPickerProps> = ({
  value,
  min,
  max,
  onChange,
  onClose,
}) => {
  const styles = useStyles();
  const year = yearOf(value);
  const setYear = (next: number) =>
    onChange(toMonth(next, monthNumberOf(value)));
  const years = Array.from(
    { length: yearOf(max) - yearOf(min) + 1 },
    (_, at) => yearOf(min) + at,
  );

  return (
    <View style={styles.picker}>
      <View style={styles.years}>
        <IconButton
          icon="chevron-left"
          label="Previous year"
          disabled={year === yearOf(min)}
          onPress={() => setYear(year - 1)}
        />
        <Select
          label="Year"
          look="pill"
          options={years.map(one => ({ value: one, label: String(one) }))}
          value={year}
          onChange={setYear}
        />
        <IconButton
          icon="chevron-right"
          label="Next year"
          disabled={year === yearOf(max)}
          onPress={() => setYear(year + 1)}
        />
      </View>
      <View style={styles.months}>
        {monthsFrom(toMonth(year, 1), 12).map(month => (
          <Touchable
            key={month}
            label={formatMonth(month)}
            onPress={() => {
              onChange(month);
              onClose();
            }}
            style={[styles.month, month === value && styles.chosen]}>
            <AppText variant="emphasis" tone={month === value ? 'card' : 'ink'}>
              {formatShortMonthName(month)}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
};
