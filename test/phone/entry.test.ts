import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter, Platform } from 'react-native';

import { formatMonth } from '../../app/src/utils/formatDate';
import { watchDatePicker } from './support/datePicker';
import { offerFile, receivedFile } from './support/files';
import { giveViewsTag, native } from './support/nativeModules';
import {
  button,
  layOut,
  loadEntry,
  press,
  sheetIsGone,
} from './support/phoneApp';

const launch = loadEntry();

let consoleError;

beforeEach(async () => {
  consoleError = jest.spyOn(console, 'error').mockClear();
  await createAsyncStorage('monthcast').clear();
});

afterEach(() => expect(consoleError).not.toHaveBeenCalled());

test('starts without Firebase, on the empty state', async () => {
  expect(await launch('No series yet')).toBeOnTheScreen();
});

test('creates a series, forecasts typed values and keeps them', async () => {
  const picker = watchDatePicker();
  await launch('No series yet');

  await press('Create');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Lawn care');
  await press(/^Start month/);
  await picker.choose(new Date(2024, 0, 31, 23, 59));
  await press('Create');
  await sheetIsGone('Start month');

  for (const number of [1, 2, 3, 4, 5, 6]) {
    const cell = await screen.findByLabelText(formatMonth(`2024-0${number}`));
    fireEvent.changeText(cell, String(100 * number));
    fireEvent(cell, 'submitEditing');
  }
  await press('Back');
  await press('Forecast');

  // A straight line, continued.
  const [row] = await screen.findAllByHintText('Overrides this month');
  expect(row).toHaveTextContent(
    new RegExp(`^${formatMonth('2024-07')}[^0-9]*700`),
  );

  screen.unmount();
  await launch('Your series');
  expect(await button(/^Lawn care.*600/)).toBeOnTheScreen();
});

test("imports a Windows-1252 file from the system's picker", async () => {
  const csv = 'Month,Café\n2024-01,10\n2024-02,20\n2024-03,15\n';
  offerFile('sales.csv', Buffer.from(csv, 'latin1'));
  await launch('No series yet');

  await press('Import');
  await press(/^Choose a file/);

  expect(await screen.findByText(/Café/)).toBeOnTheScreen();
});

test("sets the horizon with the system's picker", async () => {
  await launch('No series yet');
  await press('Try an example');
  await press('Forecast');

  if (Platform.OS === 'ios') {
    await press(/^Horizon/);
    fireEvent(screen.UNSAFE_getByType('RNCPicker'), 'change', {
      nativeEvent: { newValue: '3', newIndex: 2 },
    });
    await press('Done');
  } else {
    fireEvent(await screen.findByLabelText('Horizon'), 'select', {
      nativeEvent: { position: 2 },
    });
  }

  await waitFor(() =>
    expect(screen.getAllByHintText('Overrides this month')).toHaveLength(3),
  );
});

test("sends the captured chart to the system's share sheet", async () => {
  native.RNViewShot.captureRef.mockResolvedValue('iVBORw0KGgo=');
  // What each system answers after the chart has been mailed.
  native.RNShare.open.mockResolvedValue(
    Platform.select({
      ios: { success: true, message: 'mail' },
      android: { success: false, message: 'CANCELED' },
    }),
  );
  await launch('No series yet');
  await press('Try an example');
  await press(/^More/);
  await press(/^Share chart/);
  layOut(await screen.findByRole('img', { name: /^Chart/ }));
  giveViewsTag(42);

  await press('Share image');

  await sheetIsGone('Share image');
  expect(receivedFile()).toEqual({
    name: expect.stringMatching(/\.png$/),
    type: 'image/png',
    bytes: Buffer.from('\x89PNG\r\n\x1a\n', 'latin1'),
  });
});

if (Platform.OS === 'android') {
  const pressBack = () =>
    act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

  test('back closes a sheet, then the screen, and only then the app', async () => {
    const exitApp = jest.spyOn(BackHandler, 'exitApp');
    await launch('No series yet');
    await press('Try an example');
    await press('Forecast');
    const [firstMonth] = await screen.findAllByHintText('Overrides this month');
    fireEvent.press(firstMonth);
    await button('Close');

    await pressBack();
    expect(await button('Recompute')).toBeOnTheScreen();

    await pressBack();
    expect(await button('Data Entry')).toBeOnTheScreen();

    await pressBack();
    expect(await screen.findByText('Your series')).toBeOnTheScreen();
    expect(exitApp).not.toHaveBeenCalled();

    await pressBack();
    expect(exitApp).toHaveBeenCalledTimes(1);
  });
}
