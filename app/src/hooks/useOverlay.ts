import type { ReactElement } from 'react';
import { requiredContext } from './requiredContext';

/** Gives the function that opens a sheet or a dialog above everything else. */
export const [OverlayContext, useOverlay] =
  requiredContext<(overlay: ReactElement) => void>('OverlayHost');
