import { fromBase64 } from '@exodus/bytes/base64.js';
import {
  type DocumentPickerResponse,
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';
import { FileSystem } from 'react-native-file-access';

import type { FilePicker, PickedFile } from '../services/types';

const readThroughCopy = async ({
  uri,
  size,
}: DocumentPickerResponse): Promise<Uint8Array> => {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'picked' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    // Android refuses to copy an empty file. The importer says it better.
    if (size === 0) {
      return new Uint8Array();
    }
    throw new Error(copy.copyError);
  }
  try {
    return fromBase64(await FileSystem.readFile(copy.localUri, 'base64'));
  } finally {
    // A copy that won't go is no reason to fail the import: the system empties
    // the cache when it needs room.
    await FileSystem.unlink(copy.localUri).catch(() => {});
  }
};

const toPickedFile = (document: DocumentPickerResponse): PickedFile => {
  // iOS moves the file rather than copying it, so it can be fetched only once.
  let bytes: Promise<Uint8Array> | undefined;
  return {
    name: document.name ?? 'Untitled',
    sizeBytes: document.size,
    read: () => (bytes ??= readThroughCopy(document)),
  };
};

export const filePicker: FilePicker = {
  pick: async () => {
    try {
      // No type filter: Android's providers disagree on a CSV's type, and would
      // grey out good files.
      const [document] = await pick({ mode: 'import' });
      return toPickedFile(document);
    } catch (error) {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      ) {
        return null;
      }
      throw error;
    }
  },
};
