import Share, { type ShareOptions } from 'react-native-share';

import type { ShareOutcome, SharingService } from '../services/types';

const openSheet = async (options: ShareOptions): Promise<ShareOutcome> => {
  const { success } = await Share.open({ ...options, failOnCancel: false });
  return success ? 'shared' : 'cancelled';
};

export const sharing: SharingService = {
  shareText: message => openSheet({ message }),

  shareFile: ({ name, mimeType, base64 }) =>
    openSheet({
      // With a single `url`, Android adds an extension from its own MIME table,
      // and ".null" for a type that the table lacks.
      urls: [`data:${mimeType};base64,${base64}`],
      // The name becomes a path. With a slash in it, iOS never answers.
      filenames: [name.replaceAll('/', '-')],
      type: mimeType,
      // The library's file provider serves only the app's private cache.
      useInternalStorage: true,
    }),
};
