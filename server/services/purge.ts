import { KIND_RULES, TOMBSTONE_LIFE_MS } from '@monthcast/domain';
import { NESTED_KINDS, type NestedKind } from './nestedKinds';
import { scopeOf, usageAfter } from './parents';
import type { Store } from './repository';
import type { Context } from './types';
import { Write, type Locks } from './write';

const PURGE_BATCH = 50;

interface Purge {
  find(store: Store, cutoff: number): Promise<string[]>;
  locksFor(ids: string[]): Locks;
  /** Runs under the locks, by when the rows may have changed. */
  apply(write: Write, ids: string[], cutoff: number): Promise<void>;
}

/** Makes a step that purges one batch, and is false when there was none. */
const purgeStep =
  ({ find, locksFor, apply }: Purge) =>
  ({ repository, clock }: Context): Promise<boolean> =>
    repository.transaction(async store => {
      const now = clock.now();
      const cutoff = now - TOMBSTONE_LIFE_MS;
      const ids = await find(store, cutoff);
      if (ids.length === 0) {
        return false;
      }
      const write = await Write.begin(store, now, locksFor(ids));
      await apply(write, ids, cutoff);
      await write.save();
      return true;
    });

/** The owner's ended membership goes on telling late devices of the deletion. */
export const purgeDeletedSeries = purgeStep({
  find: (store, cutoff) => store.series.deletedBy(cutoff, PURGE_BATCH),
  locksFor: seriesIds => ({ seriesIds }),
  apply: async (write, ids, cutoff) => {
    for (const id of ids) {
      const row = write.seriesOf(id);
      if (row?.deleted && row.receivedAt <= cutoff) {
        write.eraseSeries(id);
      }
    }
  },
});

/** A device that missed the tombstones sees what the whole parent lacks. */
const purgeTombstonesOf = (kind: NestedKind) =>
  purgeStep({
    find: (store, cutoff) =>
      store.records[kind].parentsWithTombstones(cutoff, PURGE_BATCH),
    locksFor: scopeOf(kind).locksFor,
    apply: async (write, ids, cutoff) => {
      const table = write.store.records[kind];
      for (const removed of await table.removeTombstones(ids, cutoff)) {
        const { parentId, count, latestStamp } = removed;
        const parent = scopeOf(kind).find(write, parentId);
        parent?.update({
          usage: usageAfter(parent, kind, { live: 0, stored: -count }),
          purgedThrough: Math.max(parent.row.purgedThrough, latestStamp),
        });
        parent?.resend();
      }
    },
  });

export const TOMBSTONE_PURGES = NESTED_KINDS.filter(
  kind => KIND_RULES[kind].layout === 'list',
).map(purgeTombstonesOf);

export const purgeExpiredAccess = ({ repository, clock }: Context) =>
  repository.run(async ({ sessions, challenges, attempts }) => {
    for (const table of [sessions, challenges, attempts]) {
      await table.removeExpired(clock.now());
    }
    return false;
  });
