import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { monthAt } from '../../dev/driver/sheets';
import { formatMonth } from '../../app/src/utils/formatDate';
import { loadEntry } from './support/phoneApp';

const launch = loadEntry();

const cellAt = offset => screen.findByLabelText(formatMonth(monthAt(offset)));

beforeEach(async () => {
  await createAsyncStorage('monthcast').clear();
  await launch('No series yet');
  for (const name of ['Try an example', 'Data Entry']) {
    fireEvent.press(await screen.findByRole('button', { name }));
  }
});

test('Next selects the following value without waiting for its focus event', async () => {
  // Jest's TextInput lacks the method, and sends no focus event.
  const setSelection = jest.fn();
  TextInput.prototype.setSelection = setSelection;
  const { value } = (await cellAt(-1)).props;

  fireEvent(await cellAt(-2), 'submitEditing');

  expect(value).not.toBe('');
  expect(setSelection.mock.calls).toEqual([[0, value.length]]);
});

test.each([
  ['keeps', '1 200\n1 300'],
  ['flattens', '1 200 1 300'],
])(
  'a column is shown first where the field %s its line breaks and the clipboard gives nothing',
  async (_, text) => {
    jest.spyOn(Clipboard, 'getString').mockResolvedValue('');
    const cell = await cellAt(-2);

    await act(async () => fireEvent.changeText(cell, text));
    fireEvent.press(
      await screen.findByRole('button', {
        name: 'Paste 2 values, replacing 2',
      }),
    );

    expect(await cellAt(-2)).toHaveDisplayValue('1200');
    expect(await cellAt(-1)).toHaveDisplayValue('1300');
  },
);
