import type { Month } from '@monthcast/domain';
import { useCallback } from 'react';
import { setValues } from '../series/edits';
import { formatMonth } from '../utils/formatDate';
import { useEdit } from './useEdit';

/** Gives the function that saves a typed month. Clearing one offers Undo. */
export const useSaveActual = (seriesId: string) => {
  const edit = useEdit(seriesId);
  return useCallback(
    (month: Month, value: number | null, before: number | null) => {
      const cleared = {
        message: `${formatMonth(month)} cleared`,
        undo: setValues('observations', [{ month, value: before }]),
      };
      edit(
        setValues('observations', [{ month, value }]),
        value === null ? cleared : undefined,
      );
    },
    [edit],
  );
};
