import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { native } from './nativeModules';

const wheels = () => screen.UNSAFE_getByType('RNDateTimePicker');

const watchWheels = () => ({
  shown: () => {
    const { date, minimumDate, maximumDate } = wheels().props;
    return { value: date, minimumDate, maximumDate };
  },
  choose: async date =>
    fireEvent(wheels(), 'change', { nativeEvent: { timestamp: +date } }),
});

const watchDialog = () => {
  let answer;
  native.RNCDatePicker.open.mockImplementation(
    () => new Promise(resolve => (answer = resolve)),
  );
  return {
    shown: () => native.RNCDatePicker.open.mock.lastCall[0],
    choose: date =>
      act(async () => answer({ action: 'dateSetAction', timestamp: +date })),
    cancel: () => act(async () => answer({ action: 'dismissedAction' })),
  };
};

/** Plays the user at the platform's date picker. Call it before that opens. */
export const watchDatePicker =
  Platform.OS === 'android' ? watchDialog : watchWheels;
