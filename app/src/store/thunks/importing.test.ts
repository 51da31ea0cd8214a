import { LIMITS, runToEnd } from '@monthcast/domain';
import {
  addSeries,
  docsOf,
  importInto,
  launch,
  plansFor,
  backupOf,
  restoreFrom,
  setValue,
} from '../../../../test/standIns/device';
import { addEvent, changeSeries, setValues } from '../../series/edits';
import { openText, readTable } from '../../tables';
import { exportCsv } from './exporting';
import { chooseTables } from './importing';
import { editSeries } from './series';
import { saveNow } from './storage';

const valuesOf = device =>
  docsOf(device).map(doc => [doc.series.name, doc.observations.values]);

test('updates a series of the same name month by month, and keeps the rest of it', async () => {
  const device = await launch();
  const id = addSeries(device, 'Tea', [1, 2, 3]);
  for (const edit of [
    addEvent('2024-02', 'special', 'Fair'),
    changeSeries({ technique: 'sma' }),
    setValues('overrides', [{ month: '2024-09', value: 9 }]),
  ]) {
    device.dispatch(editSeries(id, edit));
  }
  const [{ series, events, overrides }] = docsOf(device);

  await importInto(device, [{ name: 'TEA', values: [1, null, 30, 0] }]);
  expect(docsOf(device)).toMatchObject([
    { series, events, overrides, observations: { values: [1, 2, 30, 0] } },
  ]);
});

test('never sends two rows into one series, or a row into the wrong namesake', async () => {
  const device = await launch();
  addSeries(device, 'Tea', [1, 2]);
  const matching = addSeries(device, 'Tea', [7, 8]);
  const plans = plansFor(device, [
    { name: 'Tea', values: [7, 8, 9] },
    { name: 'tea', values: [5] },
  ]);
  expect(plans.map(plan => plan.target?.series.id)).toEqual([
    matching,
    undefined,
  ]);
});

test('undoing puts back what was imported over, but not what was typed since', async () => {
  const device = await launch();
  const id = addSeries(device, 'Tea', [1, 2]);
  const undo = await importInto(device, [
    { name: 'Tea', values: [10, 20, 30] },
    { name: 'Cake', values: [5] },
  ]);
  setValue(device, id, '2024-02', 21);
  await device.dispatch(undo);
  expect(valuesOf(device)).toEqual([['Tea', [1, 21]]]);
});

test('undoing an import of 1927 leaves room for the next month', async () => {
  const device = await launch();
  const id = addSeries(device, 'Tea', Array(36).fill(5));
  const [before] = docsOf(device);
  await device.dispatch(
    await importInto(device, [
      { name: 'Tea', start: '1927-01', values: [1, 2, 3] },
    ]),
  );
  expect(docsOf(device)).toEqual([before]);

  setValue(device, id, '2027-01', 6);
  expect(docsOf(device)[0].observations.values).toHaveLength(37);
});

test('fault 45: after an Undo, a backup’s edit from before the import wins', async () => {
  const [device, other] = [await launch(), await launch()];
  device.services.clock.now = () => 1000;
  const id = addSeries(device, 'Tea', [1, 2]);
  await restoreFrom(other, await backupOf(device));
  other.services.clock.now = () => 2000;
  setValue(other, id, '2024-02', 22);
  setValue(other, id, '2024-03', 33);

  device.services.clock.now = () => 3000;
  const undo = await importInto(device, [{ name: 'Tea', values: [7, 8, 9] }]);
  setValue(device, id, '2024-01', 11);
  await device.dispatch(undo);
  await restoreFrom(device, await backupOf(other));

  expect(valuesOf(device)).toEqual([['Tea', [11, 22, 33]]]);
});

test('refuses what would pass the device’s total, and still lets values change', async () => {
  const limit = jest.replaceProperty(LIMITS, 'records', 6);
  const device = await launch();
  const id = addSeries(device, 'Tea', [1, 2]);

  await expect(
    importInto(device, [{ name: 'Cake', values: [1, 2, 3] }]),
  ).rejects.toThrow('at most 6 values');
  await importInto(device, [{ name: 'Cake', values: [1, 2] }]);
  expect(() => setValue(device, id, '2024-03', 3)).toThrow('at most 6 values');
  setValue(device, id, '2024-02', 20);
  setValue(device, id, '2024-01', null);
  setValue(device, id, '2024-03', 3);

  expect(valuesOf(device)[1]).toEqual(['Tea', [null, 20, 3]]);
  limit.restore();
});

test('says what a restart shows, wherever storage fails in a large import', async () => {
  const items = Array.from({ length: 1100 }, (_, at) => ({
    name: `Item ${at}`,
    // Too long for a pack, so that each takes a key.
    values: Array(400).fill(at),
  }));
  const outcomes = [];
  for (let writesLeft = 0; writesLeft <= 4; writesLeft++) {
    const device = await launch();
    addSeries(device, 'Tea', [1]);
    await device.dispatch(saveNow());
    let writes = 0;
    device.services.storage.beforeCall = method => {
      if (/set|remove/.test(method) && ++writes > writesLeft) {
        throw new Error('Disk full');
      }
    };
    const said = await importInto(device, [
      { name: 'Tea', values: [2] },
      ...items,
    ]).then(
      () => 'imported',
      error => error.message.match(/nothing was imported/)[0],
    );

    const shown = valuesOf(await launch(device.services));
    expect(shown.join()).toBe(valuesOf(device).join());
    outcomes.push([said, shown.length, shown.at(-1)]);
  }
  expect(outcomes).toEqual([
    ...Array(4).fill(['nothing was imported', 1, ['Tea', [1]]]),
    ['imported', 1101, ['Tea', [2]]],
  ]);
});

test('keeps a value that is typed while the import runs', async () => {
  const device = await launch();
  const id = addSeries(device, 'Tea', [1]);
  const many = Array.from({ length: 300 }, (_, at) => ({
    name: `Item ${at}`,
    values: Array(240).fill(1),
  }));
  await importInto(device, [{ name: 'Tea', values: [10] }, ...many], {
    onProgress: () => setValue(device, id, '2024-02', 2),
  });
  expect(valuesOf(device).at(-1)).toEqual(['Tea', [10, 2]]);
});

test('imports nothing if one series is refused', async () => {
  const device = await launch();
  addSeries(device, 'Tea', [1]);
  await expect(
    importInto(device, [
      { name: 'Cake', values: [5] },
      { name: 'Tea', start: '1900-01', values: [1] },
    ]),
  ).rejects.toThrow(/“Tea”.*at most 100 years/);
  expect(valuesOf(device)).toEqual([['Tea', [1]]]);
});

test('imports nothing if the device cannot store it', async () => {
  const device = await launch();
  addSeries(device, 'Tea', [1]);
  await device.dispatch(saveNow());
  device.services.storage.beforeCall = () => {
    throw new Error('Disk full');
  };
  await expect(
    importInto(device, [
      { name: 'Cake', values: [5] },
      { name: 'Tea', values: [2] },
    ]),
  ).rejects.toThrow('nothing was imported');
  expect(valuesOf(device)).toEqual([['Tea', [1]]]);
});

test('refuses an oversized file without reading it', async () => {
  const device = await launch();
  const read = jest.fn();
  await device.dispatch(
    chooseTables([{ name: 'big.csv', sizeBytes: 21 * 2 ** 20, read }]),
  );
  expect(device.getState().import.source.code).toBe('fileTooLarge');
  expect(read).not.toHaveBeenCalled();
});

test('an export imports as the same names, units and actuals', async () => {
  const device = await launch();
  addSeries(device, '=1+1', [1.234, null, 0, 1e15]);
  addSeries(device, 'Crème, "brûlée"', [100, 104, 1010, 98, 102], {
    unit: '€',
  });
  await device.dispatch(exportCsv('all'));
  const csv = device.services.shared[0].bytes.toString();

  const other = await launch();
  await importInto(other, runToEnd(readTable(openText(csv))).series);
  expect(valuesOf(other)).toEqual(valuesOf(device));
  expect(docsOf(other).map(doc => doc.series.unit)).toEqual(['', '€']);
});
