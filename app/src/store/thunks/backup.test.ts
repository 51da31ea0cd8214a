import {
  addSeries,
  docsOf,
  launch,
  restoreFrom,
  setValue,
} from '../../../../test/standIns/device';
import { addEvent, changeSeries, putEvent } from '../../series/edits';
import { preferencesChanged } from '../slices/preferencesSlice';
import { seriesPut } from '../slices/seriesSlice';
import { backUp } from './backup';
import { deleteSeries, editSeries } from './series';

const backupOf = async device => {
  await device.dispatch(backUp());
  return Buffer.from(device.services.shared.at(-1).base64, 'base64').toString();
};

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
  expect(await restoreFrom(other, backup)).toEqual({
    addedCount: 1,
    updatedCount: 0,
  });
  expect(docsOf(other)).toEqual(docsOf(device));
  expect(other.getState().preferences.newSeriesTechnique).toBe('blend');
  expect(await restoreFrom(other, backup)).toEqual({
    addedCount: 0,
    updatedCount: 0,
  });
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
  ['isn’t a Monthcast backup', text => text.slice(0, -20)],
  ['newer Monthcast', text => text.replace('"version":1', '"version":2')],
])('refuses a bad file whole: %s', async (message, spoil) => {
  const device = await launch();
  addSeries(device, 'Tea', [1]);
  const other = await launch();
  await expect(
    restoreFrom(other, spoil(await backupOf(device))),
  ).rejects.toThrow(message);
  expect(docsOf(other)).toEqual([]);
});
