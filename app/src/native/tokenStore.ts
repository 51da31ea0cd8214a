import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type { TokenStore } from '../services/types';

const service = 'app.monthcast.session';

export const tokenStore: TokenStore = {
  read: async () => {
    const entry = await getGenericPassword({ service });
    return entry ? entry.password : null;
  },

  write: async token => {
    const saved = await setGenericPassword('token', token, {
      service,
      // iOS: a sync outlasts a locked screen, and no backup takes the token to
      // another phone.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      // Android: a Keystore key that asks for no fingerprint.
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!saved) {
      throw new Error('The keychain did not store the token.');
    }
  },

  clear: async () => {
    await resetGenericPassword({ service });
  },
};
