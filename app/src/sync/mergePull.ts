import {
  ACCOUNT_KINDS,
  byKind,
  mayWrite,
  SERIES_KINDS,
  type PulledAccount,
  type PulledSeries,
  type PullReply,
  type Removal,
  type Role,
} from '@monthcast/domain';
import { partition } from 'es-toolkit';
import {
  dropRecords,
  emptySeriesDoc,
  keyOf,
  overKinds,
  putRecords,
  recordsOf,
  type Doc,
} from '../records/access';
import { combineCopies } from '../records/copies';
import { queueRefused } from '../records/marks';
import { isInCloud } from '../series/link';
import type { Outcome, Revision } from '../series/revision';
import { isOfOtherAccount } from '../series/rights';
import type { AccountDoc } from '../types/accountDoc';
import { Mark, type HeldRecord } from '../types/records';
import type { SeriesDoc } from '../types/seriesDoc';
import { withFields } from '../utils/withFields';
import { removal, revival } from './notices';
import {
  authorFinderOf,
  noteOutsideChanges,
  noteOverrideAuthors,
} from './outsideChanges';
import {
  mergeSeries,
  mergeServerCopies,
  type RecordLists,
} from './serverCopies';
import { lowerStamps } from './stamps';
import { fromWire } from './wire';

/**
 * Whole lists show what the server lacks. That was either deleted and purged,
 * and is dropped, or lost by the server, and is sent again.
 */
const settleAbsent = <D extends Doc>(
  doc: D,
  copies: RecordLists,
  { purgedThrough, role = 'owner' }: { purgedThrough: number; role?: Role },
): D => {
  const wasPurged = (record: HeldRecord) =>
    'id' in record &&
    record.mark === Mark.synced &&
    record.updatedAt <= purgedThrough;
  return overKinds(queueRefused(doc), (settled, kind) => {
    const keys = new Set(copies[kind]?.map(keyOf));
    const [dropped, lost] = partition(
      recordsOf(settled, kind).filter(record => !keys.has(keyOf(record))),
      record => wasPurged(record) || !mayWrite(role, kind),
    );
    return putRecords(
      dropRecords(settled, kind, dropped),
      kind,
      lost
        .filter(({ mark }) => mark === Mark.synced)
        .map(record => ({ ...record, mark: Mark.pending })),
    );
  });
};

const ownCopyOf = (held: SeriesDoc | undefined, accountId: string) =>
  held && !isOfOtherAccount(held, accountId) ? held : undefined;

/** Merging would send it, so it waits until its user has claimed it. */
const isUnclaimed = (held: SeriesDoc | undefined) => held?.link === null;

const mergePulled = (
  held: SeriesDoc | undefined,
  pulled: PulledSeries,
  accountId: string,
  latestStamp: number,
): Outcome => {
  const { series, role, shared, whole, revived } = pulled;
  const own = ownCopyOf(held, accountId);
  if (isUnclaimed(held) || (!own && series.deleted)) {
    return { doc: held };
  }
  const link = { accountId, role, shared, readOnly: false, sent: true };
  const copies = byKind(SERIES_KINDS, kind =>
    (kind === 'series' ? [series] : pulled[kind]).map(record =>
      fromWire(kind, record),
    ),
  );
  const authorOf = authorFinderOf(pulled);
  if (!own) {
    const blank = emptySeriesDoc({ ...series, mark: Mark.synced });
    const fresh = mergeServerCopies(
      noteOverrideAuthors({ ...blank, link }, copies, authorOf),
      copies,
    );
    const doc = held ? combineCopies(fresh, held) : fresh;
    return revived && role === 'owner' ? revival(doc) : { doc };
  }
  const linked = noteOverrideAuthors(
    withFields(lowerStamps(own, latestStamp), {
      link: withFields(own.link ?? link, link),
    }),
    copies,
    authorOf,
  );
  const outcome = mergeSeries(
    whole && !series.deleted ? settleAbsent(linked, copies, pulled) : linked,
    copies,
  );
  return noteOutsideChanges(own, outcome, copies, authorOf);
};

const applyRemoval = (
  held: SeriesDoc | undefined,
  { reason }: Removal,
  accountId: string,
): Outcome => {
  if (held?.link?.accountId !== accountId) {
    return { doc: held };
  }
  return held.restoredAs ? { doc: queueRefused(held) } : removal(held, reason);
};

export const revisionsOfPull = (
  { changes, removed, latestStamp }: PullReply,
  accountId: string,
): Revision[] => [
  ...changes.map((pulled): Revision => ({
    seriesId: pulled.series.id,
    revise: held => mergePulled(held, pulled, accountId, latestStamp),
  })),
  ...removed.map((ended): Revision => ({
    seriesId: ended.seriesId,
    revise: held => applyRemoval(held, ended, accountId),
  })),
];

export const mergePulledAccount = (
  held: AccountDoc,
  pulled: PulledAccount,
  latestStamp: number,
): AccountDoc => {
  const copies = byKind(ACCOUNT_KINDS, kind =>
    pulled[kind].map(record => fromWire(kind, record)),
  );
  const doc = lowerStamps(held, latestStamp);
  return mergeServerCopies(
    pulled.whole ? settleAbsent(doc, copies, pulled) : doc,
    copies,
  );
};

/**
 * Changes alone cannot rebuild a series that the device has lost, say to a
 * damaged entry. Merging them would show a part as if it were the whole.
 */
export const needsWhole = (
  held: SeriesDoc | undefined,
  { whole, series }: PulledSeries,
  accountId: string,
): boolean => {
  const own = ownCopyOf(held, accountId);
  return (
    !whole && !series.deleted && !isUnclaimed(held) && !(own && isInCloud(own))
  );
};
