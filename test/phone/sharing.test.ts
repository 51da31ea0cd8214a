import '../../app/src/native/polyfills';

import { Platform } from 'react-native';

import { sharing } from '../../app/src/native/sharing';
import { cachedFiles, disk } from './support/disk';
import { receivedFile } from './support/files';
import { native, nativeError } from './support/nativeModules';

const sheet = native.RNShare.open;
const MINUTE_MS = 60_000;

const fileOf = async (pieces, name = 'Tea.csv') => {
  const file = await sharing.createFile(name, 'text/csv');
  for (const piece of pieces) {
    await file.append(Uint8Array.from(Buffer.from(piece)));
  }
  return file;
};

const share = async (pieces, name) => (await fileOf(pieces, name)).share();

beforeEach(() => sheet.mockResolvedValue({ success: true, message: 'mail' }));
afterEach(() => jest.useRealTimers());

test('shares text', async () => {
  expect(await sharing.shareText('ABCD 2345')).toBe('shared');
  expect(sheet.mock.lastCall[0].message).toBe('ABCD 2345');
});

test('shares the pieces as one file', async () => {
  expect(await share(['Caf', [0xc3], [0xa9], '', ',1'])).toBe('shared');

  expect(receivedFile()).toEqual({
    name: 'Tea.csv',
    type: 'text/csv',
    bytes: Buffer.from('Café,1'),
  });
});

test("hands over a cache file's address, which Android takes as one file", async () => {
  const url = expect.stringMatching(
    /^file:\/{3}app%20data\/cache\/.*Tea\.csv$/,
  );

  await share(['1']);

  expect(sheet.mock.lastCall[0]).toEqual({
    // The library turns `url` into `urls` on iOS.
    ...Platform.select({ ios: { urls: [url] }, android: { url } }),
    type: 'text/csv',
    failOnCancel: false,
  });
});

test.each([
  ['Café 売上.csv', 'Café 売上.csv'],
  ['100% #1? %20.csv', '100% #1? %20.csv'],
  ['Sales 24/25.csv', 'Sales 24-25.csv'],
])('shares %s as %s', async (name, received) => {
  await share(['1'], name);

  expect(receivedFile()).toMatchObject({
    name: received,
    bytes: Buffer.from('1'),
  });
});

test('keeps a shared file for an hour, also beside one of its name', async () => {
  jest.useFakeTimers();
  await share(['first']);
  jest.advanceTimersByTime(59 * MINUTE_MS);
  await share(['second']);
  expect(cachedFiles()).toEqual(['first', 'second']);

  jest.advanceTimersByTime(2 * MINUTE_MS);
  await share(['third']);
  expect(cachedFiles()).toEqual(['second', 'third']);
});

test('shares when there is no folder of earlier files', async () => {
  native.FileAccess.statDir.mockRejectedValue(nativeError('ERR'));

  expect(await share(['1'])).toBe('shared');
});

test('removes a discarded file, and no other', async () => {
  await share(['shared']);
  await (await fileOf(['unfinished'])).discard();

  expect(cachedFiles()).toEqual(['shared']);
});

test('refuses before it writes to a full disk', async () => {
  const refusal = {
    name: 'Refusal',
    message: expect.stringMatching(/too full/),
  };
  const file = await fileOf(['1']);
  disk.freeBytes = 2 ** 20;

  await expect(file.append(Uint8Array.of(50))).rejects.toMatchObject(refusal);
  await expect(fileOf([])).rejects.toMatchObject(refusal);
  expect(cachedFiles()).toEqual(['1']);
});

test('calls a share cancelled only where the system can tell', async () => {
  const outcome = Platform.select({ ios: 'cancelled', android: 'unknown' });
  sheet.mockResolvedValue({ success: false, message: 'CANCELED' });

  expect(await sharing.shareText('ABCD 2345')).toBe(outcome);
  expect(await share(['1'])).toBe(outcome);
});

test('fails when the sheet does', async () => {
  sheet.mockRejectedValue(nativeError('not_available'));

  await expect(share(['1'])).rejects.toThrow('not_available');
});
