import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from './types';

/** Opens the named database: SQLite on a phone, IndexedDB in a browser. */
export const createDeviceStorage = (name: string): KeyValueStorage =>
  createAsyncStorage(name);
