import { useRef } from 'react';
import type { RootState } from '../store/types';
import { useAppSelector } from './useAppSelector';

/** Follows the store while `active`, and otherwise keeps its last value. */
export const useSelectorWhile = <Value>(
  active: boolean,
  select: (state: RootState) => Value,
  isEqual?: (one: Value, other: Value) => boolean,
): Value => {
  const last = useRef<{ value: Value }>(null);
  return useAppSelector(state => {
    if (active || !last.current) {
      last.current = { value: select(state) };
    }
    return last.current.value;
  }, isEqual);
};
