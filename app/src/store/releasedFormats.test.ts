import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  createDeviceServices,
  createMemoryStorage,
  docsOf,
  launch,
  restoreFrom,
} from '../../../test/standIns/device';

// These files are what version 1.0.0 wrote. A new format adds a fixture of its
// own, and never changes them.
const fixture = name =>
  readFileSync(join(__dirname, '../../../test/fixtures', name), 'utf8');

const DESSERT = {
  name: 'Crème brûlée',
  unit: '€',
  startMonth: '2024-01',
  technique: 'hw',
  alpha: 0.42,
  horizon: 6,
};
const OVERRIDES = { start: '2024-06', values: [500] };
const EVENTS = [
  {
    month: '2024-01',
    kind: 'pastPromo',
    label: 'Launch',
    upliftPct: null,
    deleted: false,
  },
  {
    month: '2024-08',
    kind: 'futurePromo',
    label: 'Sale',
    upliftPct: 20,
    deleted: false,
  },
];

test('device storage of version 1 opens whole', async () => {
  const storage = createMemoryStorage(JSON.parse(fixture('device-v1.json')));
  const device = await launch(createDeviceServices({ storage }));

  expect(docsOf(device)).toMatchObject([
    {
      series: DESSERT,
      observations: {
        start: '2024-01',
        values: [1234.5, null, 0, null],
        stamps: [1767225600000, 0, 1767225600000, 1767225601000],
        marks: [1, 0, 1, 1],
      },
      overrides: OVERRIDES,
      events: [...EVENTS, { label: 'Gone', deleted: true }],
      link: null,
    },
    {
      observations: { values: [0.001, 1e15], marks: [0, 2] },
      link: { role: 'editor', shared: true },
    },
  ]);
  expect(device.getState()).toMatchObject({
    storage: { unreadable: [] },
    preferences: { newSeriesTechnique: 'blend', sortOrder: 'recent' },
    sync: {
      saved: {
        account: { email: 'ana@example.com' },
        cursor: { lastPulledAt: 1767225601000123 },
      },
    },
  });
});

test('a backup of version 1 restores whole', async () => {
  const device = await launch();
  await restoreFrom(device, fixture('backup-v1.json'));

  expect(docsOf(device)).toMatchObject([
    {
      series: DESSERT,
      observations: { values: [1234.5, null, 0] },
      overrides: OVERRIDES,
      events: EVENTS,
    },
    { series: { name: 'Joined' }, observations: { values: [0.001, 1e15] } },
  ]);
  expect(device.getState().preferences.newSeriesTechnique).toBe('blend');
});
