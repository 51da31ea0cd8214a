import { KIND_RULES, TOMBSTONE_LIFE_MS } from '@monthcast/domain';
import {
  dropRecords,
  isLive,
  isSeriesDoc,
  overKinds,
  recordsOf,
  type Doc,
} from '../records/access';
import { changeRecords, tallyOf } from '../records/marks';
import { Mark, type HeldRecord } from '../types/records';

/** Caps unsent stamps, so that a fast clock cannot outvote later edits. */
export const lowerStamps = <D extends Doc>(doc: D, latestStamp: number): D =>
  tallyOf(doc).latestPendingStamp > latestStamp
    ? changeRecords(
        doc,
        ({ mark, updatedAt }) =>
          mark === Mark.pending && updatedAt > latestStamp,
        { updatedAt: latestStamp },
      )
    : doc;

/** Forgets old deletions, unless the server has yet to hear of them. */
export const dropOldTombstones = <D extends Doc>(doc: D, now: number): D => {
  const held: Doc = doc;
  const mayBeOnServer = isSeriesDoc(held)
    ? held.link?.sent || held.restoredAs
    : held.accountId;
  const isOld = (record: HeldRecord) =>
    !isLive(record) &&
    record.updatedAt <= now - TOMBSTONE_LIFE_MS &&
    (record.mark === Mark.synced || !mayBeOnServer);
  return overKinds(doc, (kept, kind) =>
    KIND_RULES[kind].layout === 'list'
      ? dropRecords(kept, kind, recordsOf(doc, kind).filter(isOld))
      : kept,
  );
};
