import { addMonths, type Month } from '@monthcast/domain';
import { useCallback } from 'react';
import { useAppStore } from '../../hooks/useAppStore';
import { useEdit } from '../../hooks/useEdit';
import { useSnackbar } from '../../hooks/useSnackbar';
import { setValues } from '../../series/edits';
import { differencesOf } from '../../series/importPlan';
import { selectDoc } from '../../store/selectors/series';
import { readPastedValues } from '../../tables';
import { formatMonth, formatMonthSpan } from '../../utils/formatDate';
import { deviceDecimalMark } from '../../utils/formatNumber';
import { withLineBreaks } from './pastedColumn';

export const useGridEdits = (seriesId: string) => {
  const store = useAppStore();
  const edit = useEdit(seriesId);
  const showSnackbar = useSnackbar();

  const save = useCallback(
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

  /** Fills consecutive months from the one pasted into. */
  const paste = useCallback(
    async (start: Month, text: string) => {
      const pasted = readPastedValues(
        await withLineBreaks(text),
        deviceDecimalMark(),
      );
      if (pasted.status === 'refused') {
        showSnackbar(pasted.message);
        return;
      }
      const { values } = pasted;
      const differences = differencesOf(
        { start, values },
        selectDoc(store.getState(), seriesId)?.observations,
      );
      edit(setValues('observations', differences), {
        message: `Pasted ${formatMonthSpan(start, addMonths(start, values.length - 1))}`,
        undo: setValues(
          'observations',
          differences.map(({ month, before }) => ({ month, value: before })),
        ),
      });
    },
    [edit, seriesId, showSnackbar, store],
  );

  return { save, paste };
};
