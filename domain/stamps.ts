/** How far ahead of the server's time a stamp may be. */
const MAX_CLOCK_LEAD_MS = 60_000;

/** How long a deletion is remembered, on the server and on a device. */
export const TOMBSTONE_LIFE_MS = 90 * 24 * 60 * 60 * 1000;

interface Stamped {
  updatedAt: number;
}

/**
 * Last writer wins, on the server and on every device. A tie goes to the
 * server's copy, so the first to arrive wins everywhere and a retry changes
 * nothing.
 */
export const beatsServerCopy = (local: Stamped, server: Stamped): boolean =>
  local.updatedAt > server.updatedAt;

export const latestAllowedStamp = (serverTime: number): number =>
  serverTime + MAX_CLOCK_LEAD_MS;
