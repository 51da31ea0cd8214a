import { Platform } from 'react-native';

/** Digits, a decimal mark and a minus. iOS's number pads have no minus. */
export const SIGNED_KEYPAD =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

export const amountKeypad = (signed = false) =>
  signed ? SIGNED_KEYPAD : 'decimal-pad';
