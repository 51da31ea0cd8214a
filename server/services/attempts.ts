import { ApiError } from './apiError';
import { keyedHash } from './secrets';
import type { Context } from './types';

interface Allowance {
  /** What is limited and for whom, such as `['join', accountId]`. */
  key: string[];
  windows: { limit: number; windowMs: number }[];
  refusal: string;
}

const requireRoom = (
  times: number[],
  { windows, refusal }: Allowance,
  now: number,
) => {
  // A window has room once the attempt `limit` places back has left it.
  const freeAt = Math.max(
    ...windows.map(
      ({ limit, windowMs }) => (times.at(-limit) ?? -Infinity) + windowMs,
    ),
  );
  if (freeAt > now) {
    throw new ApiError('RATE_LIMITED', refusal, { retryAfterMs: freeAt - now });
  }
};

/**
 * Counts an attempt against the sliding windows of all the allowances, or
 * refuses it and counts nothing. The counts are kept in the database, locked in
 * the order given, so they hold for parallel calls and across processes.
 * Returns a function that takes the attempt back.
 */
export const spendAttempt = async (
  { repository, clock, secret }: Context,
  ...allowances: Allowance[]
): Promise<() => Promise<void>> => {
  const now = clock.now();

  const update = (
    change: (times: number[], allowance: Allowance) => number[],
  ) =>
    repository.transaction(async ({ attempts }) => {
      for (const allowance of allowances) {
        const { key, windows } = allowance;
        const keyHash = keyedHash(secret, ...key);
        const longestMs = Math.max(...windows.map(({ windowMs }) => windowMs));
        const row = await attempts.lockOrAdd({
          keyHash,
          times: [],
          expiresAt: 0,
        });
        const recent = row.times.filter(time => time > now - longestMs);
        await attempts.save({
          keyHash,
          times: change(recent, allowance),
          expiresAt: Math.max(row.expiresAt, now + longestMs),
        });
      }
    });

  await update((times, allowance) => {
    requireRoom(times, allowance, now);
    return [...times, now];
  });

  return () =>
    update(times => {
      const spent = times.indexOf(now);
      return times.filter((_, index) => index !== spent);
    });
};
