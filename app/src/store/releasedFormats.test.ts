import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  createDeviceServices,
  createMemoryStorage,
  docsOf,
  launch,
  restoreFrom,
  setValue,
} from '../../../test/standIns/device';
import { selectAccountDoc } from './selectors/ownership';
import { saveNow } from './thunks/storage';

// These files are what the app wrote in each format. A new format adds a
// fixture of its own, and never changes them.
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

const launchWith = entries =>
  launch(createDeviceServices({ storage: createMemoryStorage(entries) }));

test('device storage of version 1 opens whole', async () => {
  const device = await launchWith(JSON.parse(fixture('device-v1.json')));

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

test('a large write that version 1 left in its journal opens whole, on a full disk too', async () => {
  const [[key, text]] = Object.entries(JSON.parse(fixture('device-v1.json')));
  const ids = Array.from({ length: 40 }, () => crypto.randomUUID());
  const data = Object.fromEntries(
    ids.map(id => [`series:${id}`, text.replaceAll(key.slice(-36), id)]),
  );
  const storage = createMemoryStorage({
    'journal:0': JSON.stringify({ version: 1, data }),
  });
  storage.beforeCall = method => {
    if (method === 'setMany') {
      throw new Error('Disk full');
    }
  };
  const device = await launch(createDeviceServices({ storage }));
  expect(docsOf(device)).toMatchObject(ids.map(() => ({ series: DESSERT })));
  expect(await device.dispatch(saveNow())).toBe(true);

  storage.beforeCall = () => {};
  setValue(device, ids[0], '2024-01', 7);
  await device.dispatch(saveNow());

  expect(new Set(docsOf(await launch(device.services)))).toEqual(
    new Set(docsOf(device)),
  );
  expect(storage.entries.has('journal:0')).toBe(false);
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

const expectVersion2 = device => {
  expect(docsOf(device)[0]).toMatchObject({
    series: { ...DESSERT, beta: 0.11, unsent: { replaced: { beta: [0.05] } } },
    overrides: OVERRIDES,
    targets: { start: '2024-07', values: [700] },
  });
  expect(selectAccountDoc(device.getState())).toMatchObject({
    groups: [{ name: 'Profit', unit: '€' }],
    groupMembers: [{ memberId: docsOf(device)[0].series.id, factor: -1 }],
    groupTargets: [{ month: '2024-06', value: -50 }],
  });
};

test('device storage of version 2 opens whole', async () => {
  const device = await launchWith(JSON.parse(fixture('device-v2.json')));

  expectVersion2(device);
  expect(docsOf(device)).toHaveLength(32);
  expect(device.getState().storage.unreadable).toEqual([]);
});

test('a backup of version 2 restores whole', async () => {
  const device = await launch();
  await restoreFrom(device, fixture('backup-v2.json'));

  expectVersion2(device);
  expect(docsOf(device).map(doc => doc.restoredAs)).toEqual([
    'owner',
    'editor',
  ]);
});

const REVIEWED = {
  savedForecasts: [
    { month: '2027-01', generated: 100, final: 140, outlook: { value: 1320 } },
  ],
  reviews: [{ value: 180 }, { value: 100 }, { month: '2027-01', value: 111 }],
  eventRepeats: [{ deleted: false }],
  overrideNotes: [{ month: '2027-01', text: 'Hotel order' }],
  planningSettings: [{ newNormals: ['2026-04'] }],
};

test('a reviewed series of version 2 opens whole, from storage and from a backup', async () => {
  const stored = await launchWith(JSON.parse(fixture('device-v2-review.json')));
  const restored = await launch();
  await restoreFrom(restored, fixture('backup-v2-review.json'));

  expect(docsOf(stored)).toMatchObject([REVIEWED]);
  expect(docsOf(restored)).toMatchObject([REVIEWED]);
});
