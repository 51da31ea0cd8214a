import { DAY_MS } from './durations';
import type { Store } from './repository';
import { SeriesWrite } from './seriesWrite';
import type { Context } from './types';

const TOMBSTONE_LIFE_MS = 90 * DAY_MS;
const PURGE_BATCH = 50;

interface Purge {
  find(store: Store, cutoff: number): Promise<string[]>;
  /** Runs under the locks, by when the series may have changed. */
  apply(write: SeriesWrite, ids: string[], cutoff: number): Promise<void>;
}

/** Makes a step that purges one batch, and is false when there was none. */
const purgeStep =
  ({ find, apply }: Purge) =>
  ({ repository, clock }: Context): Promise<boolean> =>
    repository.transaction(async store => {
      const now = clock.now();
      const cutoff = now - TOMBSTONE_LIFE_MS;
      const ids = await find(store, cutoff);
      if (ids.length === 0) {
        return false;
      }
      const write = await SeriesWrite.begin(store, now, null, ids);
      await apply(write, ids, cutoff);
      await write.save();
      return true;
    });

/** The owner's ended membership goes on telling late devices of the deletion. */
export const purgeDeletedSeries = purgeStep({
  find: (store, cutoff) => store.series.deletedBy(cutoff, PURGE_BATCH),
  apply: async (write, ids, cutoff) => {
    for (const id of ids) {
      const row = write.seriesOf(id);
      if (row?.deleted && row.receivedAt <= cutoff) {
        write.eraseSeries(id);
      }
    }
  },
});

/** A device that missed the tombstones sees what the whole series lacks. */
export const purgeDeletedEvents = purgeStep({
  find: (store, cutoff) => store.eventTombstones.seriesIds(cutoff, PURGE_BATCH),
  apply: async (write, ids, cutoff) => {
    const latest = await write.store.eventTombstones.remove(ids, cutoff);
    for (const { seriesId, updatedAt } of latest) {
      const row = write.seriesOf(seriesId);
      if (row) {
        const purgedThrough = Math.max(row.purgedThrough, updatedAt);
        write.putSeries({ ...row, purgedThrough });
        write.resend(seriesId);
      }
    }
  },
});

export const purgeExpiredAccess = ({ repository, clock }: Context) =>
  repository.run(async ({ sessions, challenges, attempts }) => {
    for (const table of [sessions, challenges, attempts]) {
      await table.removeExpired(clock.now());
    }
    return false;
  });
