import type { PlatformUi } from '../types/platformUi';
import { requiredContext } from './requiredContext';

export const [PlatformUiContext, usePlatformUi] =
  requiredContext<PlatformUi>('PlatformUi');
