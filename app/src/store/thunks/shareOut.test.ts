import { setTimeout as delay } from 'node:timers/promises';
import {
  addSeries,
  createDeviceServices,
  launch,
} from '../../../../test/standIns/device';
import { createMemorySharing } from '../../../../test/standIns/files';
import { Refusal } from '../../utils/refusal';
import { Cancelled } from '../../utils/runInSlices';
import { exportCsv } from './exporting';
import { shareChartImage, shareTextFile } from './shareOut';

/** Enough to fill a chunk. */
const LONG = 'a'.repeat(300_000);

let sharing;
let device;

beforeEach(async () => {
  sharing = createMemorySharing();
  device = await launch(createDeviceServices({ sharing }));
});

const share = (write, options) =>
  device.dispatch(shareTextFile('Tea', 'csv', write, options));

const appending = pieces =>
  function* (append) {
    for (const [at, piece] of pieces.entries()) {
      append(piece);
      yield (at + 1) / pieces.length;
    }
  };

const DISCARDED = { shared: [], discarded: ['Tea.csv'] };

test('gathers small pieces, and waits for each write before it goes on', async () => {
  const writes = [];
  let appended = 0;
  sharing.beforeAppend = async ({ length }) => {
    await delay(20);
    writes.push({ length, appended });
  };

  await share(function* (append) {
    while (appended < 600_000) {
      append('a'.repeat(1000));
      appended += 1000;
      yield;
    }
  });

  expect(writes).toEqual([
    { length: 263_000, appended: 263_000 },
    { length: 263_000, appended: 526_000 },
    { length: 74_000, appended: 600_000 },
  ]);
});

test.each([
  ['letters of several bytes', 'é', '€', 'c3a9e282ac'],
  ['a whole surrogate pair', '🍵', '!', 'f09f8db521'],
  ['a split surrogate pair', '\ud83c', '\udf75', 'f09f8db5'],
  ['half a pair, as a replacement character,', '\ud83c', '', 'efbfbd'],
])('encodes %s at the end of a chunk', async (_what, before, after, hex) => {
  await share(appending([LONG + before, after]));

  const [{ bytes }] = sharing.shared;
  expect(bytes.subarray(LONG.length).toString('hex')).toBe(hex);
});

test('reports progress when every step fills a chunk', async () => {
  const reported = new Set();

  await share(appending([LONG, LONG, LONG, LONG]), {
    onProgress: fraction => reported.add(fraction),
  });

  expect([...reported]).toEqual([0.25, 0.5, 0.75, 1]);
});

test.each([
  ['first', [LONG, LONG]],
  ['last', ['short']],
])('discards the file if cancelled during the %s write', async (_, pieces) => {
  const controller = new AbortController();
  sharing.beforeAppend = jest.fn(() => controller.abort());

  await expect(
    share(appending(pieces), { signal: controller.signal }),
  ).rejects.toThrow(Cancelled);

  expect(sharing.beforeAppend).toHaveBeenCalledTimes(1);
  expect(sharing).toMatchObject(DISCARDED);
});

test('discards the file when a write fails, and passes on why', async () => {
  const full = new Refusal('Storage is full.');
  sharing.beforeAppend = jest
    .fn()
    .mockResolvedValueOnce()
    .mockRejectedValue(full);

  await expect(share(appending([LONG, LONG, LONG]))).rejects.toBe(full);

  expect(sharing.beforeAppend).toHaveBeenCalledTimes(2);
  expect(sharing).toMatchObject(DISCARDED);
});

test('discards the file when the steps throw', async () => {
  await expect(
    share(function* (append) {
      yield* appending([LONG])(append);
      throw new RangeError();
    }),
  ).rejects.toThrow(RangeError);

  expect(sharing).toMatchObject(DISCARDED);
});

test('shares a chart under a name that a file may have', async () => {
  await device.dispatch(shareChartImage('Café 24/25?', 'iVBORw=='));

  expect(sharing.shared).toEqual([
    {
      name: 'Café 24 25.png',
      mimeType: 'image/png',
      bytes: Buffer.from('\x89PNG', 'latin1'),
    },
  ]);
});

test('exports the chosen series in name order, under one header', async () => {
  const tea = addSeries(device, 'Tea', [1.5], { unit: 'kg' });
  addSeries(device, 'Milk', [2]);
  const coffee = addSeries(device, 'Café, 🍵', [0]);

  await device.dispatch(exportCsv([tea, coffee]));

  expect(sharing.shared[0].bytes.toString().split('\r\n')).toEqual([
    expect.stringMatching(/^\ufeffSeries,Unit,Month,Actual,/),
    '"Café, 🍵",,2024-01,0,,,,,,,,',
    'Tea,kg,2024-01,1.5,,,,,,,,',
    '',
  ]);
});
