import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';

import { Platform } from 'react-native';

import { disk } from './disk';
import { native } from './nativeModules';

/** Has the system's picker answer with these files, or the first if it takes one. */
export const offerFiles = files => {
  const documents = files.map(({ name, bytes, size = bytes.length }, at) => {
    const [path, uri] = Platform.select({
      ios: [`/inbox/${name}`, `file:///inbox/${encodeURIComponent(name)}`],
      android: [`content://document/${at}`, `content://document/${at}`],
    });
    disk.files.set(path, bytes);
    return { uri, name, size };
  });
  native.RNDocumentPicker.pick.mockImplementation(
    async ({ allowMultiSelection }) =>
      allowMultiSelection ? documents : documents.slice(0, 1),
  );
};

export const offerFile = (name, bytes, size = undefined) =>
  offerFiles([{ name, bytes, size }]);

/** The last file given to the share sheet, as the receiving app finds it. */
export const receivedFile = () => {
  const { url, urls, type } = native.RNShare.open.mock.lastCall[0];
  const path = fileURLToPath(url ?? urls[0]);
  return { name: basename(path), type, bytes: disk.files.get(path) };
};
