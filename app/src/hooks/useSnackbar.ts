import { requiredContext } from './requiredContext';

export type ShowSnackbar = (message: string, onUndo?: () => void) => void;

export const [SnackbarContext, useSnackbar] =
  requiredContext<ShowSnackbar>('SnackbarHost');
