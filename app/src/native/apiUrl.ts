import Config from 'react-native-config';

/**
 * Empty only in a debug build without settings, where everything but sync
 * works. A release build fails without an address.
 */
export const apiUrl: string = Config.API_URL ?? '';
