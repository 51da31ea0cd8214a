import { SYNC_LIMITS } from '@monthcast/domain';
import { clamp } from 'es-toolkit';
import { failedWith, TIMEOUT_MS } from '../services/api/failure';

/** About 3 kB. Below that, a call's time goes on the connection itself. */
const FEWEST_RECORDS = 16;
/** Steep, as each size that is too large costs a whole timeout. */
const SHRINK_FACTOR = 8;
const GROWTH_FACTOR = 2;
/** A page that came this soon would come in time after growing, too. */
const QUICK_MS = TIMEOUT_MS / 3;

const createPageSize = (mostRecords: number) => {
  let size = mostRecords;
  return {
    records: (): number => size,
    /**
     * Makes a call of up to `count` records, and learns from how it went. A
     * reply that is not full carried fewer, and says nothing about the link.
     */
    measure: async <Reply>(
      count: number,
      call: () => Promise<Reply>,
      isFull: (reply: Reply) => boolean = () => true,
    ): Promise<Reply> => {
      const startedAt = performance.now();
      try {
        const reply = await call();
        if (isFull(reply) && performance.now() - startedAt < QUICK_MS) {
          size = clamp(count * GROWTH_FACTOR, size, mostRecords);
        }
        return reply;
      } catch (error) {
        if (failedWith(error, 'TIMEOUT')) {
          size = clamp(Math.floor(count / SHRINK_FACTOR), FEWEST_RECORDS, size);
        }
        throw error;
      }
    },
  };
};

export type PageSizes = ReturnType<typeof createPageSizes>;

/**
 * How many records a call carries in each direction. On a slow link, a page of
 * a fixed size would time out at every sync.
 */
export const createPageSizes = () => ({
  pull: createPageSize(SYNC_LIMITS.pullRecords),
  push: createPageSize(SYNC_LIMITS.pushRecords),
});
