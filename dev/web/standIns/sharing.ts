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
  createFile: async (name, mimeType) => {
    // The browser keeps a Blob's bytes outside the JavaScript heap.
    let pieces: Blob[] = [];
    return {
      append: async bytes => {
        pieces.push(new Blob([bytes]));
      },
      share: () => download(name, new Blob(pieces, { type: mimeType })),
      discard: async () => {
        pieces = [];
      },
    };
  },
};
