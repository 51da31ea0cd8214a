import { requiredContext } from './requiredContext';

/** Null takes every snackbar away. */
export type ShowSnackbar = (
  message: string | null,
  onUndo?: () => void,
) => void;

export const [SnackbarContext, useSnackbar] =
  requiredContext<ShowSnackbar>('SnackbarHost');
