import { useIsFocused } from '@react-navigation/native';
import { useRef } from 'react';
import type { RootState } from '../store/types';
import { useAppSelector } from './useAppSelector';

/**
 * Follows the store only while its screen is in front, so that typing on one
 * screen does not redo the lists and charts of those behind it.
 */
export const useScreenSelector = <Value>(
  select: (state: RootState) => Value,
  isEqual?: (one: Value, other: Value) => boolean,
): Value => {
  const focused = useIsFocused();
  const last = useRef<{ value: Value }>(null);
  return useAppSelector(state => {
    if (focused || !last.current) {
      last.current = { value: select(state) };
    }
    return last.current.value;
  }, isEqual);
};
