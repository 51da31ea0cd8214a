import {
  addSeries,
  createDeviceServices,
  docsOf,
  setValue,
} from '../../../../test/standIns/device';
import { changeSeries, setValues } from '../../series/edits';
import { createStore } from '../createStore';
import { selectFreshForecast } from '../selectors/forecasts';
import { preferencesChanged } from '../slices/preferencesSlice';
import { deleteSeries, editSeries } from '../thunks/series';
import { openStorage, saveNow } from '../thunks/storage';

const stops = [];
afterEach(() => stops.splice(0).forEach(stop => stop()));

const run = async (services = createDeviceServices()) => {
  const store = createStore(services);
  stops.push(store.startBackgroundWork());
  await store.dispatch(openStorage());
  return { ...store, services };
};

const forecastsOf = device =>
  docsOf(device).map(doc => selectFreshForecast(device.getState(), doc));

const reviewed = async device => {
  while (forecastsOf(device).some(cached => cached?.review === undefined)) {
    await new Promise(resolve => setTimeout(resolve, 10));
  }
  await device.dispatch(saveNow());
  return forecastsOf(device);
};

test('forecasts every series unasked, and again only when its inputs change', async () => {
  const device = await run();
  const ids = ['A', 'B', 'C'].map(name =>
    addSeries(device, name, [5, 5, 5, 5]),
  );
  const before = await reviewed(device);
  expect(before.map(cached => cached.forecast.generated[0])).toEqual([5, 5, 5]);

  device.dispatch(editSeries(ids[1], changeSeries({ name: 'B2', horizon: 3 })));
  device.dispatch(
    editSeries(
      ids[1],
      setValues('overrides', [{ month: '2024-06', value: 1 }]),
    ),
  );
  setValue(device, ids[2], '2024-05', 5);
  const after = await reviewed(device);
  expect(after.map((cached, at) => cached === before[at])).toEqual([
    true,
    true,
    false,
  ]);
  expect(after[2].forecast.firstMonth).toBe('2024-06');
});

test('takes stored forecasts at the next start, and replaces a damaged one', async () => {
  const device = await run(createDeviceServices({ clock: { now: () => 1 } }));
  const ids = ['A', 'B', 'C'].map(name =>
    addSeries(device, name, [5, 7, 6, 8, 7, 9, 8, 9, 11, 10, 12, 11, 13]),
  );
  device.dispatch(preferencesChanged({ lastOpenedId: ids[0] }));
  const before = await reviewed(device);
  device.services.storage.entries.set(`forecast:${ids[2]}`, '{');

  const restarted = await run({ ...device.services, clock: { now: () => 2 } });
  const [, kept, replaced] = await reviewed(restarted);
  expect(kept).toEqual(before[1]);
  expect(replaced).toEqual({ ...before[2], computedAt: 2 });
  expect(restarted.getState().storage.unreadable).toEqual([]);
});

test('leaves nothing of a deleted series in storage', async () => {
  const device = await run();
  const id = addSeries(device, 'A', [1, 2, 3]);
  await reviewed(device);
  device.dispatch(deleteSeries([id]));
  await device.dispatch(saveNow());
  expect(
    [...device.services.storage.entries.keys()].filter(key => key.includes(id)),
  ).toEqual([]);
});
