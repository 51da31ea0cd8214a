import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { withoutDirectionMarks } from '../../app/src/utils/textDirection';
import {
  createDeviceServices,
  docsOf,
  launch as openStore,
} from '../standIns/device';
import { setAppState } from './support/appState';
import { watchDatePicker } from './support/datePicker';
import { loadEntry, press, sheetIsGone } from './support/phoneApp';
import { setRegion } from './support/region';

const launch = loadEntry();
const storage = createAsyncStorage('monthcast');

/** An English phone in Germany. */
const DECIMAL_COMMA = { decimalSeparator: ',', groupingSeparator: '.' };
const ARABIC_DIGITS = { decimalSeparator: '٫', groupingSeparator: '٬' };

beforeEach(() => storage.clear());

const storedSeries = async () =>
  docsOf(await openStore(createDeviceServices({ storage })))[0];

const chooseInDatePicker = async () => {
  const picker = watchDatePicker();
  await press(/^Start month/);
  await picker.choose(new Date(2024, 0, 15));
};

const createSeries = async (chooseJanuary = chooseInDatePicker) => {
  await launch('No series yet');
  await press('Create');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Flour');
  await chooseJanuary();
  await press('Create');
  await sheetIsGone('Start month');
};

const type = async (month, text) => {
  const cell = await screen.findByLabelText(month);
  fireEvent.changeText(cell, text);
  return cell;
};

const enter = async (month, text) =>
  fireEvent(await type(month, text), 'submitEditing');

const expectStored = values =>
  waitFor(async () =>
    expect((await storedSeries()).observations.values).toEqual(values),
  );

test("reads and shows numbers with the region's separators, not the language's", async () => {
  setRegion(DECIMAL_COMMA);
  await createSeries();

  await enter('Jan 2024', '1,250');
  await enter('Feb 2024', '1234,5');
  await press('Back');

  await expectStored([1.25, 1234.5]);
  expect(await screen.findByText('1.234,5')).toBeOnTheScreen();
});

test('follows a change of settings, and keeps the value that was being typed', async () => {
  await createSeries();
  await type('Jan 2024', '1,250');

  await setAppState('background');
  setRegion({ ...DECIMAL_COMMA, languageTag: 'de-DE' });
  await setAppState('active');

  await expectStored([1250]);
  await press(/^Flour.*1\.250/);
  await press('Data Entry');
  await enter('Jan. 2024', '1,250');
  await expectStored([1.25]);
});

test('stays on its screen when the settings are as they were', async () => {
  await createSeries();

  await setAppState('background');
  await setAppState('active');

  expect(screen.getByLabelText('Jan 2024')).toBeOnTheScreen();
});

const turnWheel = (at, shown) => {
  const wheel = screen.UNSAFE_getAllByType('RNCPicker')[at];
  const { items } = wheel.props;
  const newIndex = items.findIndex(
    ({ label }) => withoutDirectionMarks(label) === shown,
  );
  fireEvent(wheel, 'change', {
    nativeEvent: { newIndex, newValue: items[newIndex].value },
  });
};

test.each([
  ['มกราคม', /ม\.ค\. 2024/, { languageTag: 'th-TH', calendar: 'buddhist' }],
  [
    'ژانویه',
    /ژانویه.* ۲۰۲۴/,
    { languageTag: 'fa-IR', calendar: 'persian', ...ARABIC_DIGITS },
  ],
  [
    'يناير',
    /يناير ٢٠٢٤/,
    { languageTag: 'ar-SA', calendar: 'islamic-umm-al-qura', ...ARABIC_DIGITS },
  ],
])(
  'picks and names the Gregorian month %s on a phone with another calendar',
  async (january, cellLabel, region) => {
    const chooseOnWheels = async () => {
      await press(/^Start month/);
      turnWheel(1, '2024');
      turnWheel(0, january);
    };
    setRegion(region);

    await createSeries(
      Platform.select({ ios: chooseOnWheels, android: chooseInDatePicker }),
    );

    expect(await screen.findByLabelText(cellLabel)).toBeOnTheScreen();
    await waitFor(async () =>
      expect((await storedSeries()).series.startMonth).toBe('2024-01'),
    );
  },
);
