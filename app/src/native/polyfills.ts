// Hermes has no `crypto`, and uuid needs it.
import 'react-native-get-random-values';

import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

// The importer's ensure-string decodes UTF-16 and Windows-1252 with the global.
Object.assign(globalThis, { TextDecoder });
