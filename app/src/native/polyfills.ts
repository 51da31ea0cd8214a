// Hermes has no `crypto`, and uuid needs it.
import 'react-native-get-random-values';

import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

// The importer's ensure-string decodes UTF-16 and Windows-1252 with the global.
// An engine's own has to stay: the polyfill hands work to the global where the
// engine has one, and in its place would call itself for ever.
if (!('TextDecoder' in globalThis)) {
  Object.assign(globalThis, { TextDecoder });
}
