interface Queue {
  running: number;
  waiting: (() => void)[];
}

/** Runs at most `limit` pieces of work at once for each key, in arrival order. */
export const createTurns = (limit: number) => {
  const queues = new Map<string, Queue>();

  return async <Result>(key: string, work: () => Promise<Result>) => {
    const queue = queues.get(key) ?? { running: 0, waiting: [] };
    queues.set(key, queue);
    if (queue.running < limit) {
      queue.running++;
    } else {
      await new Promise<void>(start => queue.waiting.push(start));
    }
    try {
      return await work();
    } finally {
      const startNext = queue.waiting.shift();
      if (startNext) {
        startNext();
      } else if (--queue.running === 0) {
        queues.delete(key);
      }
    }
  };
};
