import { LIMITS, RECORD_KINDS } from '@monthcast/domain';
import { aBorrowedPattern, aSavedForecast } from '../../../../dev/api/records';
import {
  addSeries,
  backupOf,
  docsOf,
  importInto,
  launch,
  previewOf,
  RESTORE_DEFAULTS,
  restoreFrom,
  setValue,
} from '../../../../test/standIns/device';
import { kindsOf, recordsOf } from '../../records/access';
import { contentOf } from '../../records/content';
import { writeRecords } from '../../records/write';
import {
  addEvent,
  changeSeries,
  putEvent,
  setValues,
} from '../../series/edits';
import { putAccountRecords } from '../../series/group/records';
import { setOverrideNote } from '../../series/overrides';
import { setPattern } from '../../series/pattern';
import { summarizeRestore } from '../../series/restoreSummary';
import { answerWith } from '../../series/review/answers';
import { setSoFar } from '../../series/soFar';
import { selectAccountDoc } from '../selectors/ownership';
import { preferencesChanged } from '../slices/preferencesSlice';
import { seriesPut } from '../slices/seriesSlice';
import { editAccount } from './accountDoc';
import { previewRestore } from './backup';
import { deleteSeries, editSeries } from './series';

const link = (device, changes) => {
  const [doc] = docsOf(device);
  const series = {
    ...doc.series,
    ownerId: 'the-account',
    shareCode: 'ABCD2345',
  };
  device.dispatch(
    seriesPut([
      {
        ...doc,
        series,
        link: {
          accountId: 'the-account',
          role: 'owner',
          shared: true,
          readOnly: false,
          sent: true,
          ...changes,
        },
      },
    ]),
  );
};

const at = (device, timeMs) => {
  device.services.clock.now = () => timeMs;
  return device;
};

test('brings everything to a new device, and changes nothing the second time', async () => {
  const device = await launch();
  const id = addSeries(device, 'Crème', [1, null, 0]);
  device.dispatch(editSeries(id, addEvent('2024-01', 'pastPromo', 'Launch')));
  device.dispatch(preferencesChanged({ newSeriesTechnique: 'blend' }));
  const backup = await backupOf(device);

  const other = await launch();
  expect(await restoreFrom(other, backup)).toMatchObject({
    addedCount: 1,
    updatedCount: 0,
  });
  expect(docsOf(other)).toEqual([
    { ...docsOf(device)[0], restoredAs: 'owner' },
  ]);
  expect(other.getState().preferences.newSeriesTechnique).toBe('blend');
  expect(await restoreFrom(other, backup)).toMatchObject({
    addedCount: 0,
    updatedCount: 0,
  });
});

const valuesOf = device => docsOf(device).map(doc => doc.observations.values);

const accountOf = device => selectAccountDoc(device.getState());

const addGroupOf = (device, memberId) => {
  const groupId = crypto.randomUUID();
  const put = (kind, record) =>
    device.dispatch(editAccount(putAccountRecords(kind, [record])));
  put('groups', { id: groupId, name: 'Profit', unit: '€', totalRule: null });
  put('groupMembers', { groupId, memberId, factor: -1 });
  put('groupTargets', { groupId, month: '2024-06', value: -50 });
  put('accountSettings', { pinnedId: memberId, yearStart: 4 });
};

test('holds every kind of record, and Undo takes them all away again', async () => {
  const device = await launch();
  const id = addSeries(device, 'Tea 🍵', [0.1 + 0.2]);
  for (const edit of [
    addEvent('2024-01', 'special', 'Fair'),
    setValues('overrides', [{ month: '2024-05', value: 5 }]),
    setValues('targets', [{ month: '2024-06', value: 6 }]),
    setPattern(aBorrowedPattern()),
    setSoFar({ month: '2024-02', day: 14, value: 7 }),
    answerWith('yearly', ['2024-01']),
    setOverrideNote('2024-05', 'Hotel order'),
    (doc, now) =>
      writeRecords(
        doc,
        'savedForecasts',
        [contentOf(aSavedForecast(id, 48))],
        now,
      ),
  ]) {
    device.dispatch(editSeries(id, edit));
  }
  addGroupOf(device, id);
  const filledKindsOf = one =>
    [...docsOf(one), accountOf(one)].flatMap(doc =>
      kindsOf(doc).filter(kind => recordsOf(doc, kind).length > 0),
    );
  const other = await launch();

  const { undo } = await restoreFrom(other, await backupOf(device));

  const reopened = await launch(other.services);
  expect(filledKindsOf(reopened)).toEqual(RECORD_KINDS);
  expect(docsOf(reopened)).toEqual([
    { ...docsOf(device)[0], restoredAs: 'owner' },
  ]);
  expect(accountOf(reopened)).toEqual(accountOf(device));
  await other.dispatch(undo);
  expect(filledKindsOf(other)).toEqual([]);
});

test('undoes a mistake when the user takes the backup’s, and that can be undone', async () => {
  const device = at(await launch(), 1000);
  const id = addSeries(device, 'Tea', [10, 20, 30]);
  const backup = await backupOf(device);
  setValue(at(device, 2000), id, '2024-02', null);
  setValue(device, id, '2024-03', 300);
  setValue(device, id, '2024-04', 40);
  const before = device.getState().series;

  const plan = await previewOf(device, backup);
  expect(summarizeRestore(plan, RESTORE_DEFAULTS)).toMatchObject({
    conflictCount: 2,
    differs: true,
    changesSomething: false,
  });
  expect(device.getState().series).toBe(before);

  const { undo, ...counts } = await restoreFrom(device, backup, {
    prefer: 'backup',
  });
  expect(counts).toEqual({ addedCount: 0, updatedCount: 1 });
  expect(valuesOf(await launch(device.services))).toEqual([[10, 20, 30, 40]]);
  await device.dispatch(undo);
  expect(valuesOf(device)).toEqual([[10, null, 300, 40]]);
});

test('Undo gives a namesake no group that only the deleted series was in', async () => {
  const device = await launch();
  const id = addSeries(device, 'Tea', [1, 2]);
  const backup = await backupOf(device);
  addGroupOf(device, id);
  device.dispatch(deleteSeries([id]));
  await importInto(device, [{ name: 'Tea', values: [1, 2, 3] }]);
  const before = accountOf(device);

  await device.dispatch((await restoreFrom(device, backup)).undo);

  expect(accountOf(device)).toEqual(before);
});

describe('on a new phone that has imported the same spreadsheet', () => {
  const twoPhones = async () => {
    const old = at(await launch(), 1000);
    const id = addSeries(old, 'Tea', [1, 2], { unit: 'kg' });
    old.dispatch(editSeries(id, changeSeries({ technique: 'sma' })));
    old.dispatch(editSeries(id, addEvent('2024-01', 'special', 'Fair')));
    addSeries(old, 'Cake', [5], { unit: 'kg' });
    addGroupOf(old, id);
    const fresh = at(await launch(), 2000);
    await importInto(fresh, [
      { name: 'TEA', values: [1, 22, 3] },
      { name: 'Cake', unit: 'USD', values: [50] },
    ]);
    addGroupOf(fresh, docsOf(fresh)[1].series.id);
    return { id, fresh, backup: await backupOf(old) };
  };
  const memberIdsOf = device =>
    accountOf(device).groupMembers.flatMap(one =>
      one.deleted ? [] : one.memberId,
    );

  test('merges namesakes of one unit, with their settings, events and groups', async () => {
    const { id, fresh, backup } = await twoPhones();

    await restoreFrom(fresh, backup);

    expect(docsOf(await launch(fresh.services)).at(-1)).toMatchObject({
      series: { id, name: 'TEA', unit: 'kg', technique: 'sma' },
      observations: { values: [1, 22, 3] },
      events: [{ seriesId: id, label: 'Fair' }],
    });
    expect(valuesOf(fresh)).toEqual([[50], [5], [1, 22, 3]]);
    expect(memberIdsOf(fresh)).toEqual([id, id]);
    expect(await restoreFrom(fresh, backup)).toMatchObject({
      addedCount: 0,
      updatedCount: 0,
    });
  });

  test('parts them again on Undo, and keeps them apart if asked', async () => {
    const { fresh, backup } = await twoPhones();
    const before = docsOf(fresh);

    await fresh.dispatch((await restoreFrom(fresh, backup)).undo);
    expect(docsOf(fresh)).toEqual(before);
    expect(memberIdsOf(fresh)).toEqual([before[1].series.id]);

    await restoreFrom(fresh, backup, { mergeNamesakes: false });
    expect(valuesOf(fresh)).toEqual([[50], [5], [1, 22, 3], [1, 2]]);
  });
});

test('with storage full, says that nothing was restored, as a restart shows', async () => {
  const device = await launch();
  addSeries(device, 'Tea', [1]);
  addGroupOf(device, docsOf(device)[0].series.id);
  const other = await launch();
  other.services.storage.beforeCall = method => {
    if (method === 'setMany') {
      throw new Error('Disk full');
    }
  };

  await expect(restoreFrom(other, await backupOf(device))).rejects.toThrow(
    'nothing was restored',
  );

  expect([docsOf(other), accountOf(other).groups]).toEqual([[], []]);
  expect(other.getState().storage.saveFailed).toBe(false);
  expect(docsOf(await launch(other.services))).toEqual([]);
});

test('an empty device takes any backup, even one that is past today’s limit', async () => {
  const device = await launch();
  addSeries(device, 'Tea', [1, 2, 3]);
  const [empty, inUse] = [await launch(), await launch()];
  addSeries(inUse, 'Cake', []);
  const limit = jest.replaceProperty(LIMITS, 'records', 3);
  const backup = await backupOf(device);

  await restoreFrom(empty, backup);

  expect(valuesOf(empty)).toEqual([[1, 2, 3]]);
  await expect(restoreFrom(inUse, backup)).rejects.toThrow('at most 3 values');
  limit.restore();
});

test('reads a backup of several chunks, and refuses a huge file unread', async () => {
  const device = await launch();
  await importInto(
    device,
    Array.from({ length: 300 }, (_, item) => ({
      name: `${'界'.repeat(50)} ${item}`,
      values: Array.from({ length: 120 }, (__, month) => item + month / 7),
    })),
  );
  const backup = await backupOf(device);
  const other = await launch();
  await restoreFrom(other, backup);
  expect(backup.length).toBeGreaterThan(2 ** 19);
  expect(valuesOf(other)).toEqual(valuesOf(device));

  const read = jest.fn();
  await expect(
    other.dispatch(previewRestore({ sizeBytes: 501 * 2 ** 20, read })),
  ).rejects.toThrow('over 500 MB');
  expect(read).not.toHaveBeenCalled();
});

test('holds no token, account or share code', async () => {
  const device = await launch();
  await device.services.tokenStore.write('the-token');
  addSeries(device, 'Tea', [1]);
  link(device);
  const backup = await backupOf(device);
  expect(backup).toContain('Tea');
  expect(backup).not.toMatch(/the-token|the-account|ABCD2345/);
});

test('takes what is newer, keeps newer work, and deletes nothing', async () => {
  const device = at(await launch(), 1000);
  const id = addSeries(device, 'Tea', [1, 2, 3]);
  device.dispatch(editSeries(id, addEvent('2024-01', 'special', 'Fair')));
  const other = at(await launch(), 2000);
  await restoreFrom(other, await backupOf(device));
  [10, 20, null].forEach((value, month) =>
    setValue(other, id, `2024-0${month + 1}`, value),
  );
  other.dispatch(
    editSeries(id, putEvent({ ...docsOf(other)[0].events[0], deleted: true })),
  );

  setValue(at(device, 3000), id, '2024-02', 200);
  addSeries(device, 'Cake', [5]);
  await restoreFrom(device, await backupOf(other));
  expect(docsOf(device)).toMatchObject([
    { observations: { values: [5] } },
    { observations: { values: [10, 200, 3] }, events: [{ deleted: false }] },
  ]);
});

test('brings back a series whose deletion still waits to be synced', async () => {
  const device = await launch();
  const id = addSeries(device, 'Tea', [1]);
  link(device);
  const backup = await backupOf(device);
  device.dispatch(deleteSeries([id]));
  expect(await restoreFrom(device, backup)).toMatchObject({ addedCount: 1 });
  expect(docsOf(device)[0].observations.values).toEqual([1]);
});

test('leaves the settings of a joined series to its owner', async () => {
  const device = at(await launch(), 1000);
  const id = addSeries(device, 'Tea', [1]);
  const other = at(await launch(), 2000);
  await restoreFrom(other, await backupOf(device));
  other.dispatch(editSeries(id, changeSeries({ name: 'Mine now' })));
  setValue(other, id, '2024-01', 2);

  link(device, { role: 'editor' });
  await restoreFrom(device, await backupOf(other));
  expect(docsOf(device)).toMatchObject([
    { series: { name: 'Tea' }, observations: { values: [2] } },
  ]);
});

test.each([
  ['isn’t a Monthcast backup', () => 'Month,Sales'],
  ['isn’t a Monthcast backup', () => '{"version":3,"data":{"notes":[]}}'],
  ['isn’t a Monthcast backup', () => ''],
  ['damaged or incomplete', text => text.slice(0, -20)],
  ['damaged or incomplete', text => text.slice(0, -3)],
  ['damaged or incomplete', text => text.replace('[1]', '[-1]')],
  ['newer Monthcast', text => text.replace('"version":2', '"version":3')],
  ['newer Monthcast', text => text.replace('"link"', '"notes":[],"link"')],
])('refuses a bad file whole: %s', async (message, spoil) => {
  const device = await launch();
  addSeries(device, 'Tea', [1]);
  const other = await launch();
  await expect(
    restoreFrom(other, spoil(await backupOf(device))),
  ).rejects.toThrow(message);
  expect(docsOf(other)).toEqual([]);
});
