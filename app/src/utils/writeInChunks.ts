import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import type { Steps } from '@monthcast/domain';
import { Cancelled, runInSlices, type SliceOptions } from './runInSlices';

const CHUNK_CHARACTERS = 256 * 1024;

const HIGH_SURROGATE = /[\ud800-\udbff]/;

/**
 * Runs `write` in slices, and hands what it appends to `save` as chunks of
 * UTF-8. It pauses until each chunk is saved, so only one is ever in memory.
 */
export const writeInChunks = async (
  write: (append: (text: string) => void) => Steps<void>,
  save: (bytes: Uint8Array<ArrayBuffer>) => Promise<void>,
  options: SliceOptions = {},
): Promise<void> => {
  let unsaved = '';
  let progress: number | undefined;
  const steps = write(text => {
    unsaved += text;
  });

  /** Returns whether `write` has finished. */
  function* gatherChunk(): Steps<boolean> {
    while (unsaved.length < CHUNK_CHARACTERS) {
      const step = steps.next();
      if (step.done) {
        return true;
      }
      progress = step.value ?? progress;
      yield progress;
    }
    return false;
  }

  for (let finished = false; !finished;) {
    finished = await runInSlices(gatherChunk(), options);
    // `runInSlices` reports nothing for a chunk that fills within one slice.
    if (progress !== undefined) {
      options.onProgress?.(progress);
    }
    // The first half of a surrogate pair can be encoded only with the second.
    const endsMidPair = !finished && HIGH_SURROGATE.test(unsaved.slice(-1));
    const chunk = endsMidPair ? unsaved.slice(0, -1) : unsaved;
    unsaved = unsaved.slice(chunk.length);
    await save(utf8fromStringLoose(chunk));
    if (options.signal?.aborted) {
      throw new Cancelled();
    }
  }
};
