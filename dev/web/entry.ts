import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';

// Skia's modules need CanvasKit as they load, so the app is imported after it.
// Fonts load now, so that none is missing once the browser goes offline.
Promise.all([
  LoadSkiaWeb({ locateFile: () => canvasKitUrl }),
  ...[...document.fonts].map(font => font.load()),
]).then(() => import('./startApp'));
