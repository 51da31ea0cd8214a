import { toBase64 } from '@exodus/bytes/base64.js';
import { Platform } from 'react-native';
import { Dirs, FileSystem } from 'react-native-file-access';
import Share, { type ShareOptions } from 'react-native-share';
import { v4 as uuid } from 'uuid';

import type { ShareOutcome, SharingService } from '../services/types';
import { checkFreeSpace, removeFromCache } from './cache';

// On Android, react-native-share's file provider serves the app's own cache.
const SHARED_FOLDER = `${Dirs.CacheDir}/shared`;

// Android may answer before the chosen app has read the file.
const KEEP_SHARED_MS = 60 * 60 * 1000;

const removeOldFiles = async (): Promise<void> => {
  // The folder is missing at first, and after the system has cleared the cache.
  const entries = await FileSystem.statDir(SHARED_FOLDER).catch(() => []);
  await Promise.all(
    entries
      .filter(({ lastModified }) => Date.now() - lastModified > KEEP_SHARED_MS)
      .map(({ path }) => removeFromCache(path)),
  );
};

const toFileUrl = (path: string): string =>
  `file://${path.split('/').map(encodeURIComponent).join('/')}`;

const openSheet = async (options: ShareOptions): Promise<ShareOutcome> => {
  const { success } = await Share.open({ ...options, failOnCancel: false });
  if (success) {
    return 'shared';
  }
  // Android also says "cancelled" when the chosen app sets no result, as most don't.
  return Platform.OS === 'android' ? 'unknown' : 'cancelled';
};

export const sharing: SharingService = {
  shareText: message => openSheet({ message }),

  createFile: async (name, mimeType) => {
    await removeOldFiles();
    await checkFreeSpace(0);
    // A folder each, as another app may still be reading a file of this name.
    const folder = `${SHARED_FOLDER}/${uuid()}`;
    const path = `${folder}/${name.replaceAll('/', '-')}`;
    await FileSystem.mkdir(folder);
    // iOS appends only to a file that exists.
    await FileSystem.writeFile(path, '');
    return {
      append: async bytes => {
        // On iOS, appending to a full disk crashes the app instead of rejecting.
        await checkFreeSpace(bytes.length);
        await FileSystem.appendFile(path, toBase64(bytes), 'base64');
      },
      share: () => openSheet({ url: toFileUrl(path), type: mimeType }),
      discard: () => removeFromCache(folder),
    };
  },
};
