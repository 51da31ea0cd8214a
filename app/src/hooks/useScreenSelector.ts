import { useIsFocused } from '@react-navigation/native';
import type { RootState } from '../store/types';
import { useSelectorWhile } from './useSelectorWhile';

/**
 * Follows the store only while its screen is in front, so that typing on one
 * screen does not redo the lists and charts of those behind it.
 */
export const useScreenSelector = <Value>(
  select: (state: RootState) => Value,
  isEqual?: (one: Value, other: Value) => boolean,
): Value => useSelectorWhile(useIsFocused(), select, isEqual);
