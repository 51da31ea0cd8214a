import pLimit, { type LimitFunction } from 'p-limit';

/** Runs at most `limit` pieces of work at once for each key, in arrival order. */
export const createTurns = (limit: number) => {
  const queues = new Map<string, LimitFunction>();

  return <Result>(key: string, work: () => Promise<Result>) => {
    const queue = queues.get(key) ?? pLimit(limit);
    queues.set(key, queue);
    return queue(work).finally(() => {
      if (queue.activeCount + queue.pendingCount === 0) {
        queues.delete(key);
      }
    });
  };
};
