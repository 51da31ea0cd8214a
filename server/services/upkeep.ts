import { setTimeout as sleep } from 'node:timers/promises';
import { HOUR_MS } from './durations';
import { logFailure } from './logFailure';
import {
  purgeDeletedSeries,
  purgeExpiredAccess,
  TOMBSTONE_PURGES,
} from './purge';
import { recheckDueReceipts } from './subscriptions';
import type { Context } from './types';

/** Each does a batch of work, and is true while there may be more. */
const STEPS = [
  purgeDeletedSeries,
  ...TOMBSTONE_PURGES,
  purgeExpiredAccess,
  recheckDueReceipts,
];

/** Safe in several processes at once. A step that fails holds up no other. */
export const runUpkeep = async (context: Context, signal?: AbortSignal) => {
  for (const step of STEPS) {
    try {
      let more = true;
      while (more && !signal?.aborted) {
        more = await step(context);
      }
    } catch (error) {
      logFailure(context.logger, 'Upkeep failed', error);
    }
  }
};

/** Runs now and then hourly. Returns a stop that waits for the batch in hand. */
export const scheduleUpkeep = (context: Context): (() => Promise<void>) => {
  const stopper = new AbortController();
  const { signal } = stopper;
  const repeat = async () => {
    while (!signal.aborted) {
      await runUpkeep(context, signal);
      // It rejects only when stopped.
      await sleep(HOUR_MS, null, { signal }).catch(() => null);
    }
  };
  const running = repeat();
  return () => {
    stopper.abort();
    return running;
  };
};
