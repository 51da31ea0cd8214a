import { runToEnd } from '@monthcast/domain';
import {
  addSeries,
  docsOf,
  launch,
  setValue,
} from '../../../../test/standIns/device';
import { addEvent, changeSeries, setValues } from '../../series/edits';
import { importPlanner } from '../../series/importPlan';
import { openText, readTable } from '../../tables';
import { exportCsv } from './exporting';
import { importSeries, pasteTable, pickTable } from './importing';
import { editSeries } from './series';
import { saveNow } from './storage';

const plansFor = (device, series) => {
  const incoming = series.map(one => ({ unit: '', start: '2024-01', ...one }));
  return incoming.map(
    importPlanner(
      docsOf(device),
      incoming.map(({ name }) => name),
    ),
  );
};

const importInto = (device, series, options) =>
  device.dispatch(importSeries(plansFor(device, series), options));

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
  expect(valuesOf(device)).toEqual([['Tea', [1, 21, null]]]);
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
  device.services.filePicker.pick = async () => ({
    name: 'big.csv',
    sizeBytes: 21 * 2 ** 20,
    read,
  });
  await device.dispatch(pickTable());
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
  const csv = Buffer.from(
    device.services.shared[0].base64,
    'base64',
  ).toString();

  const other = await launch();
  await importInto(other, runToEnd(readTable(openText(csv))).series);
  expect(valuesOf(other)).toEqual(valuesOf(device));
  expect(docsOf(other).map(doc => doc.series.unit)).toEqual(['', '€']);
});

test('a second paste without a heading does not merge into the first', async () => {
  const device = await launch();
  for (const value of [1, 2]) {
    device.dispatch(pasteTable(`Jan 2024\t${value}\nFeb 2024\t${value}`));
    await importInto(
      device,
      runToEnd(readTable(device.getState().import.source)).series,
    );
  }
  expect(valuesOf(device)).toEqual([
    ['Pasted figures', [1, 1]],
    ['Pasted figures (2)', [2, 2]],
  ]);
});
