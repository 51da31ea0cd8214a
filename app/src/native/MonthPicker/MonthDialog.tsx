import { localMonthOf, midMonthDate } from '@monthcast/domain';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type React from 'react';
import { useEffect, useEffectEvent } from 'react';

import type { MonthPickerProps } from '../../types/platformUi';
import { dateLimits } from './dateLimits';

/**
 * Android: a dialog that is open while this is mounted. The library's component
 * would reset its wheels whenever the form behind it rendered again.
 */
export const MonthDialog: React.FC<MonthPickerProps> = ({
  value,
  min,
  max,
  onChange,
  onClose,
}) => {
  const close = useEffectEvent((picked?: Date) => {
    if (picked) {
      onChange(localMonthOf(picked));
    }
    onClose();
  });

  const open = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      display: 'spinner',
      value: midMonthDate(value),
      ...dateLimits(min, max),
      onValueChange: (_event, date) => close(date),
      onDismiss: () => close(),
      // There is no activity to show it in. Closing lets the user tap again.
      onError: () => close(),
    }),
  );

  useEffect(() => {
    open();
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, []);

  return null;
};
