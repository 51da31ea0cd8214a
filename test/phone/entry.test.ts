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

const found = name => screen.findByRole('checkbox', { name });

const pickOption = async (label, newValue, position) => {
  if (Platform.OS === 'ios') {
    await press(new RegExp(`^${label}`));
    fireEvent(screen.UNSAFE_getByType('RNCPicker'), 'change', {
      nativeEvent: { newValue, newIndex: position },
    });
    await press('Done');
    await waitFor(() =>
      expect(screen.UNSAFE_queryByType('RNCPicker')).toBeNull(),
    );
  } else {
    fireEvent(await screen.findByLabelText(label), 'select', {
      nativeEvent: { position },
    });
  }
};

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

  expect(await found(/^Café, New series.* 15, in Mar 2024$/)).toBeChecked();
});

test("changes a mapping with the system's picker, from inside its sheet", async () => {
  const csv = 'Date,Takings\n2024-01-01,10\n2024-01-16,20\n2024-01-31,60\n';
  offerFile('till.csv', Buffer.from(csv));
  await launch('No series yet');
  await press('Import');
  await press(/^Choose a file/);
  expect(await found(/^Takings, New series.* 90,/)).toBeChecked();

  await press(/^Amount,/);
  await pickOption('Each month of Takings takes', 'average', 5);
  await press('Done');
  await found(/^Takings, New series.* 30,/);
  // `press` would wait for the import, while its timers stand still.
  fireEvent.press(await button('Import 1 series'));

  expect(await button(/^Takings.*30/)).toBeOnTheScreen();
});

test("sets the horizon with the system's picker", async () => {
  await launch('No series yet');
  await press('Try an example');
  await press('Forecast');

  await pickOption('Horizon', '3', 2);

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
