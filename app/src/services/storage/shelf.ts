import { chunk } from 'es-toolkit';
import pLimit from 'p-limit';
import type { KeyValueStorage } from '../types';
import type { Format, UnreadableReason } from './format';
import { withLargeBatches } from './largeBatches';

const READ_BATCH_KEYS = 100;
const ASIDE = '+';

export interface Loaded<Value> {
  /** In key order: of an entry's copies, the first is the one now written to. */
  values: Value[];
  unreadable: UnreadableReason[];
}

export interface Changes {
  put: Record<string, string>;
  remove: string[];
}

export type Shelf = ReturnType<typeof createShelf>;

/**
 * Storage that never overwrites or removes an entry that it could not read. A
 * write to such a key goes aside, to the same key with a "+" after it.
 */
export const createShelf = (deviceStorage: KeyValueStorage) => {
  const storage = withLargeBatches(deviceStorage);
  const inTurn = pLimit(1);
  const untouchable = new Set<string>();
  let keysAtStart = new Set<string>();

  // One bad entry fails its whole batch, so the others are then read singly.
  const readBatch = (keys: string[]): Promise<(string | null)[]> =>
    storage.getMany(keys).then(
      found => keys.map(key => found[key]),
      async () =>
        keys.length === 1
          ? [null]
          : (await Promise.all(keys.map(key => readBatch([key])))).flat(),
    );

  const writableKey = (key: string): string =>
    untouchable.has(key) ? writableKey(key + ASIDE) : key;

  const copiesOf = (key: string): string[] =>
    untouchable.has(key) || keysAtStart.has(key + ASIDE)
      ? [key, ...copiesOf(key + ASIDE)]
      : [key];

  const apply = async ({ put, remove }: Changes): Promise<void> => {
    if (remove.length > 0) {
      await storage.removeMany(
        remove.flatMap(copiesOf).filter(key => !untouchable.has(key)),
      );
    }
    const entries = Object.entries(put);
    if (entries.length > 0) {
      await storage.setMany(
        Object.fromEntries(
          entries.map(([key, text]) => [writableKey(key), text]),
        ),
      );
    }
  };

  return {
    open: async (): Promise<void> => {
      keysAtStart = new Set((await storage.getAllKeys()).sort());
    },

    keysOf: (prefix: string): string[] =>
      [...keysAtStart].filter(key => key.startsWith(prefix)),

    /** A `disposable` entry that cannot be read may be overwritten. */
    load: async <Value>(
      keys: readonly string[],
      format: Format<Value>,
      { disposable = false } = {},
    ): Promise<Loaded<Value>> => {
      const loaded: Loaded<Value> = { values: [], unreadable: [] };
      for (const batch of chunk(keys, READ_BATCH_KEYS)) {
        (await readBatch(batch)).forEach((text, at) => {
          const decoded = format.decode(text);
          if (decoded.ok) {
            loaded.values.push(decoded.value);
          } else if (!disposable) {
            untouchable.add(batch[at]);
            loaded.unreadable.push(decoded.reason);
          }
        });
      }
      return loaded;
    },

    /**
     * Writes run one at a time, and remove first. The puts are atomic, so one
     * that says how far the rest has got (the sync cursor) is never ahead.
     */
    write: (changes: Changes): Promise<void> => inTurn(() => apply(changes)),
  };
};
