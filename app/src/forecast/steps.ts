import type { Steps } from './types';

/**
 * Calls `work` on runs of up to `size` items, pausing after each. Hot loops
 * belong in `work`: Hermes keeps a generator's variables on the heap.
 */
export function* inSlices(
  count: number,
  size: number,
  work: (from: number, to: number) => void,
): Steps<void> {
  for (let from = 0; from < count; from += size) {
    work(from, Math.min(count, from + size));
    yield;
  }
}
