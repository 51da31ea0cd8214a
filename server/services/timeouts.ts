/** The app gives up on a call after 15 s, and these are set to match. */
export const DEFAULT_TIMEOUTS = {
  /** For the database to answer one statement. */
  queryMs: 10_000,
  /** How long a call waits for its mail, which then goes on without it. */
  mailWaitMs: 11_000,
  /** How long a caller may go on sending after its reply. */
  unreadBodyMs: 5000,
  /** For the work in hand at a shutdown. */
  shutdownMs: 15_000,
};

export type Timeouts = typeof DEFAULT_TIMEOUTS;

/** Settles as `work` does, or resolves after `ms` and leaves it running. */
export const waitAtMost = async (ms: number, work: Promise<unknown>) => {
  let timer: NodeJS.Timeout;
  const timeUp = new Promise(resolve => {
    timer = setTimeout(resolve, ms);
  });
  await Promise.race([work, timeUp]).finally(() => clearTimeout(timer));
};
