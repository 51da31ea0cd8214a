import { FileSystem } from 'react-native-file-access';

import { Refusal } from '../utils/refusal';

/** Left for the app's own saves, and for what other apps write meanwhile. */
const SPARE_BYTES = 10 * 2 ** 20;

/** Refuses unless the cache has room for this many more bytes. */
export const checkFreeSpace = async (neededBytes: number): Promise<void> => {
  const { internal_free: freeBytes } = await FileSystem.df();
  if (freeBytes < neededBytes + SPARE_BYTES) {
    throw new Refusal(
      'This device’s storage is too full for the file. Free some space and try again.',
    );
  }
};

/**
 * Removes a file, or a folder with all that is in it. A failure is ignored, as
 * the system clears the cache when it needs room.
 */
export const removeFromCache = (path: string): Promise<void> =>
  FileSystem.unlink(path).catch(() => {});
