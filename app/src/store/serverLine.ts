import pLimit from 'p-limit';

export type ServerLine = ReturnType<typeof createServerLine>;

/** Keeps a device's syncs in turn, and its calls within their sign-in. */
export const createServerLine = () => {
  let controller = new AbortController();
  return {
    inTurn: pLimit(1),
    signal: (): AbortSignal => controller.signal,
    /** Cancels all that is under way, so that no late reply is acted on. */
    hangUp: (): void => {
      controller.abort();
      controller = new AbortController();
    },
  };
};
