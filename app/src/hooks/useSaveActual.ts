import type { Month } from '@monthcast/domain';
import { useCallback } from 'react';
import { valueAt } from '../records/column';
import { setValues } from '../series/edits';
import { formatMonth } from '../utils/formatDate';
import { useEdit } from './useEdit';

/** Gives the function that saves a typed month. Clearing one offers Undo. */
export const useSaveActual = (seriesId: string) => {
  const edit = useEdit(seriesId);
  return useCallback(
    (month: Month, value: number | null) =>
      edit(
        setValues('observations', [{ month, value }]),
        value === null
          ? {
              message: `${formatMonth(month)} cleared`,
              undo: ({ observations }) =>
                setValues('observations', [
                  { month, value: valueAt(observations, month) },
                ]),
            }
          : undefined,
      ),
    [edit],
  );
};
