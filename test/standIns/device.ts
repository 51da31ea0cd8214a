import { addMonths, LAST_MONTH, runToEnd } from '@monthcast/domain';
import { setValues } from '../../app/src/series/edits';
import { matchSeries } from '../../app/src/series/import/matching';
import { effectOf } from '../../app/src/series/import/months';
import { createStore } from '../../app/src/store/createStore';
import { selectEditableDocs } from '../../app/src/store/selectors/ownership';
import { selectDocsByName } from '../../app/src/store/selectors/seriesList';
import {
  backUp,
  previewRestore,
  restoreBackup,
} from '../../app/src/store/thunks/backup';
import { importSeries } from '../../app/src/store/thunks/importing';
import { createSeries, editSeries } from '../../app/src/store/thunks/series';
import { openStorage } from '../../app/src/store/thunks/storage';
import {
  createMemoryFilePicker,
  createMemorySharing,
  pickedFile,
} from './files';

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
  const sharing = createMemorySharing();
  return {
    reports,
    shared: sharing.shared,
    apiUrl: '',
    storage: createMemoryStorage(),
    tokenStore: createMemoryTokenStore(),
    billing: null,
    sharing,
    filePicker: createMemoryFilePicker(),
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

/**
 * Imports series into their namesakes, replacing what is stored. They start in
 * January 2024. Resolves to the thunk that undoes it.
 */
export const importInto = async (device, series, options = undefined) =>
  (await device.dispatch(importSeries(plansFor(device, series), options))).undo;

const REPLACING = {
  differing: 'replace',
  parts: new Map(),
  later: 'replace',
  runsTo: { month: LAST_MONTH, day: 1 },
};

export const plansFor = (device, series) => {
  const incoming = series.map(one => ({ unit: '', start: '2024-01', ...one }));
  const docs = selectEditableDocs(device.getState());
  return runToEnd(matchSeries(incoming, docs)).map((match, at) => {
    const { values, newCount } = effectOf(
      incoming[at],
      match?.doc ?? null,
      REPLACING,
    );
    return {
      incoming: { ...incoming[at], values },
      target: match?.doc ?? null,
      newCount,
      soFar: null,
    };
  });
};

export const backupOf = async device => {
  await device.dispatch(backUp());
  return device.services.shared.at(-1).bytes.toString();
};

export const previewOf = (device, text) =>
  device.dispatch(previewRestore(pickedFile('backup.json', text)));

export const RESTORE_DEFAULTS = { prefer: 'newer', mergeNamesakes: true };

export const restoreFrom = async (device, text, choices = {}) =>
  device.dispatch(
    restoreBackup(await previewOf(device, text), {
      ...RESTORE_DEFAULTS,
      ...choices,
    }),
  );
