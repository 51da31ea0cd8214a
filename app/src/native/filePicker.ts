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

/** Removes the last pick's copies. No path is reused, so their reads fail. */
const newCopyFolder = async (): Promise<string> => {
  await removeFromCache(PICKED_FOLDER);
  const folder = `${PICKED_FOLDER}/${uuid()}`;
  await FileSystem.mkdir(folder);
  return folder;
};

const toPickedFile = async (
  { uri, name, size }: DocumentPickerResponse,
  path: string,
): Promise<PickedFile> => {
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

const pickFiles = async (
  allowMultiSelection: boolean,
): Promise<PickedFile[]> => {
  try {
    // No type filter: Android's providers disagree on the type of a CSV or an
    // archive, and would grey out good files.
    const documents = await pick({ mode: 'import', allowMultiSelection });
    const folder = await newCopyFolder();
    return await Promise.all(
      documents.map((document, at) =>
        toPickedFile(document, `${folder}/${at}`),
      ),
    );
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return [];
    }
    throw error;
  }
};

export const filePicker: FilePicker = {
  pick: async () => (await pickFiles(false))[0] ?? null,
  pickMany: () => pickFiles(true),
};
