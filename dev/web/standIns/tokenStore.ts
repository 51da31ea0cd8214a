import type { TokenStore } from '../../../app/src/services/types';

export const createTokenStore = (device: string): TokenStore => {
  const key = `${device}:token`;
  return {
    read: async () => localStorage.getItem(key),
    write: async token => localStorage.setItem(key, token),
    clear: async () => localStorage.removeItem(key),
  };
};
