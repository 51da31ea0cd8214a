import type { Month } from '@monthcast/domain';
import { useCallback } from 'react';
import { setValues } from '../series/edits';
import { formatMonth } from '../utils/formatDate';
import { useEdit } from './useEdit';

/**
 * Gives the function that saves a month's cell. Clearing a value offers Undo,
 * as does pasting over one.
 */
export const useSaveActual = (seriesId: string) => {
  const edit = useEdit(seriesId);
  return useCallback(
    (month: Month, value: number | null, pastedOver: boolean) =>
      edit(
        setValues('observations', [{ month, value }]),
        value === null || pastedOver
          ? {
              message: `${formatMonth(month)} ${value === null ? 'cleared' : 'replaced'}`,
            }
          : undefined,
      ),
    [edit],
  );
};
