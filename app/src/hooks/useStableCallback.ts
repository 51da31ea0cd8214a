import { useCallback, useLayoutEffect, useRef } from 'react';

/** One function for a component's whole life, which calls the latest that it was given. */
export const useStableCallback = <Args extends unknown[], Result>(
  callback: (...args: Args) => Result,
) => {
  const latest = useRef(callback);
  useLayoutEffect(() => {
    latest.current = callback;
  });
  return useCallback((...args: Args) => latest.current(...args), []);
};
