import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { button, loadEntry } from './support/phoneApp';

const launch = loadEntry();

const tap = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }, { timeout: 20_000 }));

test('a profit opens with its members, and takes a total below zero', async () => {
  await createAsyncStorage('monthcast').clear();
  await launch('No series yet');
  for (const name of ['Try an example', 'Back', /^Example: Profit, \d/]) {
    await tap(name);
  }
  expect(
    await button(/^Example: Costs, Group of 4.*subtracted$/),
  ).toBeOnTheScreen();

  await tap('Adjust');
  await tap(/^What is subtracted/, 'radio');
  await tap('To a total', 'radio');
  const total = await screen.findByLabelText('Total');
  fireEvent.changeText(total, '-5000');

  expect(total.props.keyboardType).toBe(
    Platform.select({ ios: 'numbers-and-punctuation', android: 'numeric' }),
  );
  expect(await screen.findByText(/→ −5,000 USD$/)).toBeOnTheScreen();
});
