import { getLocales, getNumberFormatSettings } from 'react-native-localize';

import type { LocaleSettings } from '../services/types';

/**
 * On iOS, Hermes's `Intl` drops the user's region and number format, which the
 * keypad follows. Going by `Intl`, a typed 1,250 would be 1,000 times too large.
 */
export const localeSettings: LocaleSettings = {
  read: () => ({
    languageTag: getLocales()[0].languageTag,
    ...getNumberFormatSettings(),
  }),
};
