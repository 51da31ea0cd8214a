import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { linkFirebase } from './support/firebase';
import { native } from './support/nativeModules';
import { loadEntry } from './support/phoneApp';

const crashlytics = linkFirebase();
const trackRejections = jest.fn();
globalThis.HermesInternal = { enablePromiseRejectionTracker: trackRejections };
const launch = loadEntry();

beforeEach(() => crashlytics.recordErrorPromise.mockClear());

test('starts on the empty state, with nothing to report', async () => {
  expect(await launch('No series yet')).toBeOnTheScreen();
  expect(crashlytics.recordErrorPromise).not.toHaveBeenCalled();
});

test("shows an adapter's failure, and reports it without the file's name", async () => {
  native.RNDocumentPicker.pick.mockRejectedValue(
    new TypeError('Cannot open Lawn care.csv'),
  );
  await launch('No series yet');

  fireEvent.press(screen.getByRole('button', { name: 'Import' }));
  fireEvent.press(screen.getByRole('button', { name: /^Choose a file/ }));

  expect(await screen.findByText(/try again/i)).toBeOnTheScreen();
  const reports = crashlytics.recordErrorPromise.mock.calls;
  await waitFor(() => expect(reports).toHaveLength(1));
  expect(reports[0][0].message).toBe('TypeError');
  expect(JSON.stringify(reports)).not.toContain('Lawn care');
});

test.each([
  ['RangeError', new RangeError('Lawn care has no level')],
  ['ThrownValue', { name: 'Lawn care' }],
])(
  "reports an unhandled rejection as %s, without the series' name",
  async (message, reason) => {
    await launch('No series yet');
    const [[{ allRejections, onUnhandled }]] = trackRejections.mock.calls;

    onUnhandled(0, reason);

    const reports = crashlytics.recordErrorPromise.mock.calls;
    await waitFor(() => expect(reports).toHaveLength(1));
    expect([allRejections, reports[0][0].message]).toEqual([true, message]);
    expect(JSON.stringify(reports)).not.toContain('Lawn care');
  },
);
