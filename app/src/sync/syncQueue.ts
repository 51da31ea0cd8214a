import pLimit from 'p-limit';

export type SyncQueue = ReturnType<typeof createSyncQueue>;

/** Runs a device's syncs one at a time, and its calls within their sign-in. */
export const createSyncQueue = () => {
  let controller = new AbortController();
  return {
    run: pLimit(1),
    signal: (): AbortSignal => controller.signal,
    /** Cancels all that is under way, so that no late reply is acted on. */
    cancel: (): void => {
      controller.abort();
      controller = new AbortController();
    },
  };
};
