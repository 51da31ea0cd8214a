import { latestAllowedStamp } from '@monthcast/domain';
import {
  dropRecords,
  isLive,
  overKinds,
  recordsOf,
  type Doc,
} from '../records/access';
import { changeRecords, queueAll, tallyOf } from '../records/marks';
import type { AccountDoc } from '../types/accountDoc';
import type { SeriesDoc } from '../types/seriesDoc';

/** Loses to every edit. */
const OLDEST_STAMP = 1;

/** With no record of a deletion, restoring it can erase nothing. */
const liveAndPending = <D extends Doc>(doc: D): D => {
  const { total, live, pending } = tallyOf(doc);
  const kept =
    live === total
      ? doc
      : overKinds(doc, (rest, kind) =>
          dropRecords(
            rest,
            kind,
            recordsOf(doc, kind).filter(record => !isLive(record)),
          ),
        );
  return pending === total ? kept : queueAll(kept);
};

/** A series as a backup holds it: tied to no account, and without its code. */
export const toPortable = (doc: SeriesDoc): SeriesDoc =>
  liveAndPending({
    ...doc,
    series: { ...doc.series, ownerId: null, shareCode: null, deleted: false },
    link: null,
    restoredAs: doc.link?.role ?? doc.restoredAs ?? 'owner',
    otherCopies: [],
  });

export const toPortableAccount = (doc: AccountDoc): AccountDoc =>
  liveAndPending({ ...doc, accountId: null });

/**
 * A stamp that is still to come was made by a wrong clock, and says nothing of
 * which edit was later. Its record then only fills a gap.
 */
export const withoutFutureStamps = <D extends Doc>(doc: D, now: number): D => {
  const latest = latestAllowedStamp(now);
  return tallyOf(doc).latestStamp > latest
    ? changeRecords(doc, ({ updatedAt }) => updatedAt > latest, {
        updatedAt: OLDEST_STAMP,
      })
    : doc;
};
