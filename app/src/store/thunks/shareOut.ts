import { toBase64 } from '@exodus/bytes/base64.js';
import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import type { ShareOutcome } from '../../services/types';
import type { AppThunk } from '../types';

const FILE_TYPES = {
  csv: 'text/csv',
  json: 'application/json',
  png: 'image/png',
};

type Extension = keyof typeof FILE_TYPES;
type Sharing = AppThunk<Promise<ShareOutcome>>;

/** A series' name may hold anything, and a file's name may not. */
const fileNameOf = (title: string, extension: Extension): string =>
  `${title.replace(/[^\p{L}\p{M}\p{N}-]+/gu, ' ').trim() || 'Monthcast'}.${extension}`;

const shareFile =
  (title: string, extension: Extension, base64: string): Sharing =>
  (_dispatch, _getState, { services }) =>
    services.sharing.shareFile({
      name: fileNameOf(title, extension),
      mimeType: FILE_TYPES[extension],
      base64,
    });

export const shareChartImage = (title: string, pngBase64: string): Sharing =>
  shareFile(title, 'png', pngBase64);

export const shareTextFile = (
  title: string,
  extension: Extension,
  text: string,
): Sharing => shareFile(title, extension, toBase64(utf8fromStringLoose(text)));

export const shareMessage =
  (message: string): Sharing =>
  (_dispatch, _getState, { services }) =>
    services.sharing.shareText(message);
