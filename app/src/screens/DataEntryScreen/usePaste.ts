import { addMonths, type Month } from '@monthcast/domain';
import { useCallback } from 'react';
import { useAppStore } from '../../hooks/useAppStore';
import { useEdit } from '../../hooks/useEdit';
import { useSnackbar } from '../../hooks/useSnackbar';
import { setValues } from '../../series/edits';
import { differencesOf } from '../../series/importPlan';
import { selectDoc } from '../../store/selectors/series';
import { readPastedValues } from '../../tables';
import { formatMonthSpan } from '../../utils/formatDate';
import { deviceDecimalMark } from '../../utils/formatNumber';
import { withLineBreaks } from './pastedColumn';

/** Gives the function that fills consecutive months from the one pasted into. */
export const usePaste = (seriesId: string) => {
  const store = useAppStore();
  const edit = useEdit(seriesId);
  const showSnackbar = useSnackbar();

  return useCallback(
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
        undo: () =>
          setValues(
            'observations',
            differences.map(({ month, before }) => ({ month, value: before })),
          ),
      });
    },
    [edit, seriesId, showSnackbar, store],
  );
};
