import { addMonths } from '@monthcast/domain';
import { setValues } from '../../app/src/series/edits';
import { createStore } from '../../app/src/store/createStore';
import { selectDocsByName } from '../../app/src/store/selectors/seriesList';
import { restoreBackup } from '../../app/src/store/thunks/backup';
import { createSeries, editSeries } from '../../app/src/store/thunks/series';
import { openStorage } from '../../app/src/store/thunks/storage';

/** AsyncStorage in a Map. Set `beforeCall` to watch calls or to fail them. */
export const createMemoryStorage = (initial = {}) => {
  const storage = {
    entries: new Map(Object.entries(initial)),
    beforeCall: (_method, _keys) => {},
    getAllKeys: async () => {
      storage.beforeCall('getAllKeys', []);
      return [...storage.entries.keys()];
    },
    getMany: async keys => {
      storage.beforeCall('getMany', keys);
      return Object.fromEntries(
        keys.map(key => [key, storage.entries.get(key) ?? null]),
      );
    },
    setMany: async entries => {
      storage.beforeCall('setMany', Object.keys(entries));
      for (const [key, value] of Object.entries(entries)) {
        storage.entries.set(key, value);
      }
    },
    removeMany: async keys => {
      storage.beforeCall('removeMany', keys);
      keys.forEach(key => storage.entries.delete(key));
    },
  };
  return storage;
};

const createMemoryTokenStore = () => {
  let token = null;
  return {
    read: async () => token,
    write: async value => {
      token = value;
    },
    clear: async () => {
      token = null;
    },
  };
};

/** A phone's services in memory. `reports` and `shared` hold what left it. */
export const createDeviceServices = (overrides = {}) => {
  const reports = [];
  const shared = [];
  const share = async item => {
    shared.push(item);
    return 'shared';
  };
  return {
    reports,
    shared,
    apiUrl: '',
    storage: createMemoryStorage(),
    tokenStore: createMemoryTokenStore(),
    billing: null,
    sharing: { shareText: share, shareFile: share },
    filePicker: { pick: async () => null },
    crashReporter: { record: error => reports.push(error) },
    connectivity: { subscribe: () => () => {} },
    clock: { now: () => Date.now() },
    ...overrides,
  };
};

/** Starts the app's real store. The same services again make a restart. */
export const launch = async (services = createDeviceServices()) => {
  const store = createStore(services);
  await store.dispatch(openStorage());
  return { ...store, services };
};

/** Creates a series with these values from January 2024, and gives its id. */
export const addSeries = (device, name, values, { unit = '' } = {}) => {
  const startMonth = '2024-01';
  const cells = values.map((value, at) => ({
    month: addMonths(startMonth, at),
    value,
  }));
  return device.dispatch(
    createSeries({ name, unit, startMonth }, [
      setValues('observations', cells),
    ]),
  );
};

export const setValue = (device, id, month, value) =>
  device.dispatch(
    editSeries(id, setValues('observations', [{ month, value }])),
  );

/** In name order. */
export const docsOf = device => selectDocsByName(device.getState());

export const restoreFrom = (device, text) => {
  const bytes = Buffer.from(text);
  device.services.filePicker.pick = async () => ({
    name: 'backup.json',
    sizeBytes: bytes.length,
    read: async () => bytes,
  });
  return device.dispatch(restoreBackup());
};
