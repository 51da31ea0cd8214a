import { fromBase64 } from '@exodus/bytes/base64.js';
import type {
  ShareOutcome,
  SharingService,
} from '../../../app/src/services/types';

const download = async (name: string, blob: Blob): Promise<ShareOutcome> => {
  const href = URL.createObjectURL(blob);
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
  return 'shared';
};

/** What a phone would offer in its share sheet is downloaded. */
export const sharing: SharingService = {
  shareText: message => download('Message.txt', new Blob([message])),
  shareFile: ({ name, mimeType, base64 }) =>
    download(name, new Blob([fromBase64(base64)], { type: mimeType })),
};
