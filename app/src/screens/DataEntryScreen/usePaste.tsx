import { yearOf, type Month } from '@monthcast/domain';
import React, { useCallback } from 'react';
import { useAppStore } from '../../hooks/useAppStore';
import { useOverlay } from '../../hooks/useOverlay';
import { useSnackbar } from '../../hooks/useSnackbar';
import { selectDoc } from '../../store/selectors/series';
import { readPastedValues } from '../../tables';
import type { MonthValue } from '../../types/records';
import { formatMonthSpan } from '../../utils/formatDate';
import { deviceDecimalMark } from '../../utils/formatNumber';
import { originalOf } from './pastedColumn';
import { isChange, isReplacement, pastedMonthsOf } from './pastedMonths';
import { PastePreviewSheet } from './PastePreviewSheet';

/**
 * Gives the function that fills consecutive months from the one pasted into.
 * A paste that is in doubt, or would replace a value, is shown first.
 */
export const usePaste = (
  seriesId: string,
  enter: (entries: readonly MonthValue[], message: string) => void,
) => {
  const store = useAppStore();
  const open = useOverlay();
  const showSnackbar = useSnackbar();

  return useCallback(
    async (start: Month, fieldText: string) => {
      const paste = {
        ...(await originalOf(fieldText)),
        deviceMark: deviceDecimalMark(),
        year: yearOf(start),
      };
      const reading = readPastedValues(paste);
      const doc = selectDoc(store.getState(), seriesId);
      const months = pastedMonthsOf(reading, start, doc);
      const changed = months.filter(isChange);
      const guessed = reading.guesses.length > 0;
      const apply = (changes: readonly MonthValue[]) =>
        enter(
          changes,
          `Pasted ${formatMonthSpan(changes[0].month, changes[changes.length - 1].month)}`,
        );

      if (reading.status === 'refused' && !guessed) {
        showSnackbar(reading.message);
      } else if (guessed || paste.flattened || months.some(isReplacement)) {
        open(
          <PastePreviewSheet
            seriesId={seriesId}
            start={start}
            paste={paste}
            onApply={apply}
          />,
        );
      } else if (changed.length > 0) {
        apply(changed);
      } else {
        showSnackbar('Those months have these values already.');
      }
    },
    [enter, open, seriesId, showSnackbar, store],
  );
};
