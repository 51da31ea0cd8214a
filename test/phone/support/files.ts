import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';

import { Platform } from 'react-native';

import { disk } from './disk';
import { native } from './nativeModules';

/** Has the system's picker answer with this file. */
export const offerFile = (name, bytes, size = bytes.length) => {
  const [path, uri] = Platform.select({
    ios: [`/inbox/${name}`, `file:///inbox/${encodeURIComponent(name)}`],
    android: ['content://document/1', 'content://document/1'],
  });
  disk.files.set(path, bytes);
  native.RNDocumentPicker.pick.mockResolvedValue([{ uri, name, size }]);
};

/** The last file given to the share sheet, as the receiving app finds it. */
export const receivedFile = () => {
  const { url, urls, type } = native.RNShare.open.mock.lastCall[0];
  const path = fileURLToPath(url ?? urls[0]);
  return { name: basename(path), type, bytes: disk.files.get(path) };
};
