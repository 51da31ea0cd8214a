import type { SharedValue } from 'react-native-reanimated';
import { requiredContext } from './requiredContext';

interface Layer {
  /** From 0 when hidden to 1 when fully shown. */
  shown: SharedValue<number>;
  close: () => void;
}

/** For use inside a sheet or a dialog. */
export const [LayerContext, useLayer] = requiredContext<Layer>('Layer');
