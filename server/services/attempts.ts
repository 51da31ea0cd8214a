import { ApiError } from './apiError';
import { keyedHash } from './secrets';
import type { Context } from './types';

interface Allowance {
  /** What is limited and for whom, such as `['join', accountId]`. */
  key: string[];
  windows: { limit: number; windowMs: number }[];
  refusal: string;
}

/**
 * Counts an attempt against sliding windows, or refuses it. The count is kept
 * in the database, under a lock, so it holds for parallel calls and across
 * processes. Returns a function that takes the attempt back.
 */
export const spendAttempt = async (
  { repository, clock, secret }: Context,
  { key, windows, refusal }: Allowance,
): Promise<() => Promise<void>> => {
  const now = clock.now();
  const keyHash = keyedHash(secret, ...key);
  const longestMs = Math.max(...windows.map(({ windowMs }) => windowMs));

  const update = (change: (times: number[]) => number[]) =>
    repository.transaction(async ({ attempts }) => {
      const row = await attempts.lockOrAdd({
        keyHash,
        times: [],
        expiresAt: 0,
      });
      await attempts.save({
        keyHash,
        times: change(row.times.filter(time => time > now - longestMs)),
        expiresAt: Math.max(row.expiresAt, now + longestMs),
      });
    });

  await update(times => {
    // A window has room once the attempt `limit` places back has left it.
    const freeAt = Math.max(
      ...windows.map(
        ({ limit, windowMs }) => (times.at(-limit) ?? -Infinity) + windowMs,
      ),
    );
    if (freeAt > now) {
      throw new ApiError('RATE_LIMITED', refusal, {
        retryAfterMs: freeAt - now,
      });
    }
    return [...times, now];
  });

  return () =>
    update(times => {
      const spent = times.indexOf(now);
      return times.filter((_, index) => index !== spent);
    });
};
