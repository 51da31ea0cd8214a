import { useState } from 'react';
import type { LocaleSettings } from '../services/types';
import { setLocale } from '../utils/locale';
import { useAppStateChange } from './useAppStateChange';

/**
 * Has numbers and dates follow the device's settings, at the start and on each
 * return to the app. Gives a key that changes when they do.
 */
export const useDeviceLocale = (settings: LocaleSettings): string => {
  const adopt = () => {
    const locale = settings.read();
    setLocale(locale);
    return [
      locale.languageTag,
      locale.decimalSeparator,
      locale.groupingSeparator,
    ].join('');
  };
  const [key, setKey] = useState(adopt);
  useAppStateChange(inForeground => inForeground && setKey(adopt()));
  return key;
};
