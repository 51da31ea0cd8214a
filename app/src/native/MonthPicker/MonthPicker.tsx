import type React from 'react';
import { Platform } from 'react-native';

import type { MonthPickerProps } from '../../types/platformUi';
import { MonthDialog } from './MonthDialog';
import { MonthWheels } from './MonthWheels';

/**
 * The library has no month-only mode, so the user picks a date and the day is
 * dropped. Wheels reach a month years back sooner than a calendar's pages do.
 */
export const MonthPicker: React.FC<MonthPickerProps> =
  Platform.OS === 'android' ? MonthDialog : MonthWheels;
