/** Work that may outlast its call, and that a shutdown waits for. */
export const createBackground = () => {
  const running = new Set<Promise<unknown>>();
  return {
    /** `work` reports its own failure. */
    add: (work: Promise<unknown>) => {
      const forget = () => running.delete(work);
      running.add(work);
      work.then(forget, forget);
    },
    finished: () => Promise.allSettled(running),
  };
};

export type Background = ReturnType<typeof createBackground>;
