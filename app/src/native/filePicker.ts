import { fromBase64 } from '@exodus/bytes/base64.js';
import {
  type DocumentPickerResponse,
  errorCodes,
  isErrorWithCode,
  pick,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { Dirs, FileSystem } from 'react-native-file-access';
import { v4 as uuid } from 'uuid';

import type { FilePicker, PickedFile } from '../services/types';
import { checkFreeSpace, removeFromCache } from './cache';

// The picker's `keepLocalCopy` is not used: it gives each copy a random folder,
// which cannot be found again after a failed copy or a restart.
const PICKED_FOLDER = `${Dirs.CacheDir}/picked`;

/** Removes the last pick's copy. Its path is not reused, so its reads fail. */
const newCopyPath = async (): Promise<string> => {
  await removeFromCache(PICKED_FOLDER);
  const folder = `${PICKED_FOLDER}/${uuid()}`;
  await FileSystem.mkdir(folder);
  return `${folder}/copy`;
};

const toPickedFile = async ({
  uri,
  name,
  size,
}: DocumentPickerResponse): Promise<PickedFile> => {
  const path = await newCopyPath();
  // iOS hands over a copy. Android points at the original, which is copied at
  // the first read, so that a file refused for its size costs nothing.
  if (Platform.OS === 'ios') {
    await FileSystem.mv(uri, path);
  }
  const openCopy = async () => {
    if (Platform.OS === 'android') {
      await checkFreeSpace(size ?? 0);
      await FileSystem.cp(uri, path).catch(async error => {
        await removeFromCache(path);
        throw error;
      });
    }
    return FileSystem.stat(path);
  };
  let opening: ReturnType<typeof openCopy> | undefined;

  return {
    name: name ?? 'Untitled',
    sizeBytes: size,
    read: async (offset, length) => {
      const copy = await (opening ??= openCopy());
      // Android pads a read that passes the end of the file with zeros.
      const count = Math.min(length, copy.size - offset);
      return count > 0
        ? fromBase64(
            await FileSystem.readFileChunk(path, offset, count, 'base64'),
          )
        : new Uint8Array();
    },
  };
};

export const filePicker: FilePicker = {
  pick: async () => {
    try {
      // No type filter: Android's providers disagree on a CSV's type, and would
      // grey out good files.
      const [document] = await pick({ mode: 'import' });
      return await toPickedFile(document);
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
