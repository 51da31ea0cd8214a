import { render, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { MonthPicker } from '../../app/src/native/MonthPicker';
import { watchDatePicker } from './support/datePicker';
import { native, nativeError } from './support/nativeModules';

let picker;
let props;

beforeEach(() => {
  picker = watchDatePicker();
  props = {
    label: 'Start month',
    value: '2024-03',
    min: '2020-01',
    max: '2028-02',
    onChange: jest.fn(),
    onClose: jest.fn(),
  };
});

const localDay = timestamp => new Date(timestamp).toDateString();

test('opens on its month, with the whole first and last month in reach', () => {
  render(<MonthPicker {...props} />);

  const { value, minimumDate, maximumDate } = picker.shown();
  expect([minimumDate, value, maximumDate].map(localDay)).toEqual([
    'Wed Jan 01 2020',
    'Fri Mar 15 2024',
    'Tue Feb 29 2028',
  ]);
});

test.each([
  ['2025-01', new Date(2025, 0, 1, 0, 0)],
  ['2024-12', new Date(2024, 11, 31, 23, 59)],
])("gives %s at the month's very edge", async (month, date) => {
  render(<MonthPicker {...props} />);

  await picker.choose(date);

  expect(props.onChange.mock.calls).toEqual([[month]]);
});

if (Platform.OS === 'ios') {
  test('stays open, on the day that the user turned to', async () => {
    render(<MonthPicker {...props} />);

    await picker.choose(new Date(2023, 5, 3, 12));
    screen.rerender(<MonthPicker {...props} value="2023-06" />);

    expect(localDay(picker.shown().value)).toBe('Sat Jun 03 2023');
    expect(props.onClose).not.toHaveBeenCalled();
  });

  test('follows a month that the form sets', () => {
    render(<MonthPicker {...props} />);

    screen.rerender(<MonthPicker {...props} value="2026-08" />);

    expect(localDay(picker.shown().value)).toBe('Sat Aug 15 2026');
  });
} else {
  test('closes after OK', async () => {
    render(<MonthPicker {...props} />);

    await picker.choose(new Date(2023, 5, 3, 12));

    expect(props.onClose).toHaveBeenCalledTimes(1);
  });

  test('closes with no change after Cancel', async () => {
    render(<MonthPicker {...props} />);

    await picker.cancel();

    expect(props.onClose).toHaveBeenCalledTimes(1);
    expect(props.onChange).not.toHaveBeenCalled();
  });

  test('closes when the dialog cannot open', async () => {
    native.RNCDatePicker.open.mockRejectedValue(nativeError('E_NO_ACTIVITY'));

    render(<MonthPicker {...props} />);

    await waitFor(() => expect(props.onClose).toHaveBeenCalledTimes(1));
    expect(props.onChange).not.toHaveBeenCalled();
  });

  test('leaves the wheels alone when the form renders again', async () => {
    const onChange = jest.fn();
    render(<MonthPicker {...props} />);

    screen.rerender(<MonthPicker {...props} onChange={onChange} />);
    await picker.choose(new Date(2023, 5, 3, 12));

    expect(native.RNCDatePicker.open).toHaveBeenCalledTimes(1);
    expect(onChange).toHaveBeenCalledWith('2023-06');
  });

  test('takes the dialog away with its form', () => {
    render(<MonthPicker {...props} />);

    screen.unmount();

    expect(native.RNCDatePicker.dismiss).toHaveBeenCalledTimes(1);
  });
}
