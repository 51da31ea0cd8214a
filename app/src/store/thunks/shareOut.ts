import { fromBase64 } from '@exodus/bytes/base64.js';
import type { Steps } from '@monthcast/domain';
import type { OutgoingFile, ShareOutcome } from '../../services/types';
import { Cancelled, type SliceOptions } from '../../utils/runInSlices';
import { writeInChunks } from '../../utils/writeInChunks';
import type { AppThunk } from '../types';

const FILE_TYPES = {
  csv: 'text/csv',
  json: 'application/json',
  pdf: 'application/pdf',
  png: 'image/png',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

type Extension = keyof typeof FILE_TYPES;
type Sharing = AppThunk<Promise<ShareOutcome>>;

/** A series' name may hold anything, and a file's name may not. */
const fileNameOf = (title: string, extension: Extension): string =>
  `${title.replace(/[^\p{L}\p{M}\p{N}-]+/gu, ' ').trim() || 'Monthcast'}.${extension}`;

const shareFile =
  (
    title: string,
    extension: Extension,
    fill: (file: OutgoingFile) => Promise<void>,
  ): Sharing =>
  async (_dispatch, _getState, { services }) => {
    const file = await services.sharing.createFile(
      fileNameOf(title, extension),
      FILE_TYPES[extension],
    );
    try {
      await fill(file);
      return await file.share();
    } catch (error) {
      await file.discard();
      throw error;
    }
  };

/** Shares nothing if the job that made the bytes was cancelled meanwhile. */
export const shareBytes = (
  title: string,
  extension: Extension,
  bytes: Uint8Array<ArrayBuffer>,
  { signal }: SliceOptions = {},
): Sharing =>
  shareFile(title, extension, async file => {
    await file.append(bytes);
    if (signal?.aborted) {
      throw new Cancelled();
    }
  });

export const shareChartImage = (title: string, pngBase64: string): Sharing =>
  shareBytes(title, 'png', fromBase64(pngBase64));

/**
 * Shares what `write` appends as a UTF-8 file. Text leaves memory only where
 * `write` yields, and a number that it yields is reported as progress.
 */
export const shareTextFile = (
  title: string,
  extension: Extension,
  write: (append: (text: string) => void) => Steps<void>,
  options?: SliceOptions,
): Sharing =>
  shareFile(title, extension, file =>
    writeInChunks(write, bytes => file.append(bytes), options),
  );

export const shareMessage =
  (message: string): Sharing =>
  (_dispatch, _getState, { services }) =>
    services.sharing.shareText(message);
