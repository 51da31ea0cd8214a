const UNITED_STATES = {
  languageTag: 'en-US',
  decimalSeparator: '.',
  groupingSeparator: ',',
  calendar: 'gregorian',
};

let region = UNITED_STATES;

/** Changes the phone's Language & Region settings from those of a US phone. */
export const setRegion = (changes = {}) => {
  region = { ...UNITED_STATES, ...changes };
};

/** react-native-localize's native half. */
export const localize = {
  getCalendar: () => region.calendar,
  getLocales: () => [{ languageTag: region.languageTag }],
  getNumberFormatSettings: () => ({
    decimalSeparator: region.decimalSeparator,
    groupingSeparator: region.groupingSeparator,
  }),
};
