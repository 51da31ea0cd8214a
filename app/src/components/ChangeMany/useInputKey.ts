import { useMemo } from 'react';
import type { BatchPart } from '../../series/many/batch';

/** An object that is new whenever the parts are, or the plain data differs. */
export const useInputKey = (
  parts: readonly BatchPart[],
  data: unknown,
): object => {
  const text = JSON.stringify(data);
  return useMemo(() => ({ parts, text }), [parts, text]);
};
