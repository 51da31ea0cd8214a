import React from 'react';
import { Platform } from 'react-native';
import { getCalendar } from 'react-native-localize';

import type { MonthPickerProps } from '../../types/platformUi';
import { GregorianWheels } from './GregorianWheels';
import { MonthDialog } from './MonthDialog';
import { MonthWheels } from './MonthWheels';

/**
 * The library has no month-only mode, so the user picks a date and the day is
 * dropped. Wheels reach a month years back sooner than a calendar's pages do.
 */
export const MonthPicker: React.FC<MonthPickerProps> = props => {
  if (Platform.OS === 'android') {
    return <MonthDialog {...props} />;
  }
  // The iPhone's date picker shows the user's calendar, and the library cannot
  // set another. A Persian or Islamic month lies across two Gregorian ones.
  return getCalendar() === 'gregorian' ? (
    <MonthWheels {...props} />
  ) : (
    <GregorianWheels {...props} />
  );
};
