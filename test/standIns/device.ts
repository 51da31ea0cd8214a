import { createStore } from '../../app/src/store/createStore';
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
