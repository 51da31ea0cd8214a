import { captureRef } from 'react-native-view-shot';

import type { PlatformUi } from '../types/platformUi';

/** The view needs `collapsable={false}`, or there is no native view to read. */
export const captureChart: PlatformUi['captureChart'] = async ({ view }) =>
  captureRef(view, { format: 'png', result: 'base64' });
