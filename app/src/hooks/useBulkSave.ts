import { useState } from 'react';
import type { BulkResult } from '../store/thunks/bulk';
import type { AppThunk } from '../store/types';
import type { SliceOptions } from '../utils/runInSlices';
import { useAppDispatch } from './useAppDispatch';
import { useJob } from './useJob';
import { useLayer } from './useLayer';
import { useSnackbar } from './useSnackbar';

/** For a sheet: makes a bulk change, closes, and offers Undo if any series changed. */
export const useBulkSave = (onSaved?: () => void) => {
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const { close } = useLayer();
  const { start, busy, error } = useJob();
  // The button stays busy while the sheet slides away.
  const [saved, setSaved] = useState(false);

  const save = (
    change: (options: SliceOptions) => AppThunk<Promise<BulkResult>>,
    announce: (changedCount: number) => string,
  ) =>
    start(async options => {
      const { changes, undo } = await dispatch(change(options));
      setSaved(true);
      close();
      onSaved?.();
      if (changes.length > 0) {
        showSnackbar(announce(changes.length), () => dispatch(undo));
      }
    });

  return { save, busy: busy || saved, error };
};
