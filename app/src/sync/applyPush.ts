import {
  byKind,
  pairId,
  RECORD_KINDS,
  type PushReply,
} from '@monthcast/domain';
import { omit } from 'es-toolkit';
import {
  finderOf,
  keyOf,
  overKinds,
  putRecords,
  type Doc,
} from '../records/access';
import { withoutShownCopy } from '../records/copies';
import { queueAll, queueRefused, refusePending } from '../records/marks';
import { cutOff, withSeriesId } from '../series/link';
import type { Outcome } from '../series/revision';
import { roleOf } from '../series/rights';
import type { AccountDoc } from '../types/accountDoc';
import { Mark, type HeldRecord } from '../types/records';
import type { SeriesDoc } from '../types/seriesDoc';
import type { PushPart } from './gatherPush';
import { removal } from './notices';
import { noteOutsideChanges } from './outsideChanges';
import {
  mergeSeries,
  mergeServerCopies,
  type RecordLists,
} from './serverCopies';
import { fromWire } from './wire';

/** What a push's reply says of one document. */
interface Answer {
  /** The server's copies: the records that it took, or those that beat them. */
  stored: RecordLists;
  refused: RecordLists;
  /** `taken`: another account has a series of this id. */
  trouble?: 'noSeries' | 'gone' | 'taken';
  /** Of the Series record, if the push held it. */
  sentStamp?: number;
}

interface PushContext {
  accountId: string;
  /** As this sync's pull gave it. */
  latestStamp: number;
  /** No further push follows in this sync. */
  lastTry: boolean;
}

const asSynced = (record: HeldRecord): HeldRecord => ({
  ...('id' in record ? omit(record, ['unsent']) : record),
  mark: Mark.synced,
});

/** By the id of each document that the push held. */
export const answersOf = (
  parts: readonly PushPart[],
  reply: PushReply,
  ownerId: string,
): Map<string, Answer> => {
  const answers = new Map<string, Answer>();
  const positions = byKind(RECORD_KINDS, () => 0);
  for (const { docId, kind, records } of parts) {
    const answer = answers.get(docId) ?? { stored: {}, refused: {} };
    answers.set(docId, answer);
    const stored = (answer.stored[kind] ??= []);
    const refused = (answer.refused[kind] ??= []);
    const isSeries = kind === 'series';
    answer.sentStamp ??= isSeries ? records[0].updatedAt : undefined;

    for (const record of records) {
      const result = reply[kind].at(positions[kind]++);
      switch (result?.status) {
        case 'applied':
          stored.push({ ...asSynced(record), ...(isSeries && { ownerId }) });
          break;
        case 'stale':
          stored.push(fromWire(kind, result.record));
          break;
        case 'noSeries':
        case 'gone':
          answer.trouble ??= result.status;
          break;
        case 'clock':
        case undefined:
          // It stays pending, and its stamp is lowered before the next push.
          break;
        default:
          refused.push(record);
          if (isSeries && result?.status === 'forbidden') {
            answer.trouble = 'taken';
          }
      }
    }
  }
  return answers;
};

/** A record that was edited since it was sent has a new stamp, and a new try. */
const markRefused = <D extends Doc>(doc: D, refused: RecordLists): D =>
  overKinds(doc, (marked, kind) => {
    const find = finderOf(doc, kind);
    return putRecords(
      marked,
      kind,
      (refused[kind] ?? [])
        .filter(sent => find(keyOf(sent))?.updatedAt === sent.updatedAt)
        .map(sent => ({ ...sent, mark: Mark.refused })),
    );
  });

/** A server that lacks the series lacks all of its records too. */
const answerNoSeries = (doc: SeriesDoc, lastTry: boolean): SeriesDoc => {
  if (roleOf(doc) === 'editor') {
    return cutOff(doc);
  }
  return lastTry && doc.series.mark === Mark.refused
    ? refusePending(doc)
    : queueAll(doc);
};

/** One whose return from deletion was refused, for want of room, stays here. */
const answerGone = (doc: SeriesDoc): Outcome =>
  doc.series.mark === Mark.refused
    ? { doc: refusePending(doc) }
    : removal(doc, roleOf(doc) === 'owner' ? 'deleted' : 'revoked');

/** A purged series is taken again if it is stamped after its purge. */
const retryRestored = (doc: SeriesDoc, latestStamp: number): SeriesDoc => {
  if (roleOf(doc) === 'editor') {
    return cutOff(doc);
  }
  return doc.series.updatedAt < latestStamp
    ? queueRefused({
        ...doc,
        series: { ...doc.series, updatedAt: latestStamp },
      })
    : refusePending(doc);
};

/**
 * Someone has uploaded a backup of the owner's series before the owner did. It
 * goes on under an id that each of the owner's devices works out alike.
 */
const moveToNewId = (doc: SeriesDoc, accountId: string): Outcome => ({
  doc: withoutShownCopy(doc),
  moved: queueAll(cutOff(withSeriesId(doc, pairId(doc.series.id, accountId)))),
});

export const applySeriesAnswer = (
  held: SeriesDoc | undefined,
  { stored, refused, trouble, sentStamp }: Answer,
  { accountId, latestStamp, lastTry }: PushContext,
): Outcome => {
  if (held?.link?.accountId !== accountId) {
    return { doc: held };
  }
  // Once the server has the series, what it refused before gets another try.
  const merged = mergeSeries(
    stored.series?.length ? queueRefused(held) : held,
    stored,
  );
  // A push's reply does not say who wrote the copy that won.
  const outcome = noteOutsideChanges(held, merged, stored, () => 'unknown');
  if (outcome.doc?.link?.accountId !== accountId) {
    return outcome;
  }
  const doc = markRefused(outcome.doc, refused);
  const { deleted, mark, updatedAt } = doc.series;
  // A Series record changed since the push left awaits an answer of its own.
  const gone =
    trouble === 'gone' && (mark !== Mark.pending || updatedAt === sentStamp);
  if (deleted) {
    return gone || mark === Mark.refused ? removal(doc, 'deleted') : { doc };
  }
  if (gone) {
    return doc.restoredAs
      ? { doc: retryRestored(doc, latestStamp) }
      : answerGone(doc);
  }
  if (trouble === 'taken' && !doc.restoredAs) {
    return moveToNewId(doc, accountId);
  }
  return trouble && trouble !== 'gone'
    ? { doc: answerNoSeries(doc, lastTry) }
    : { ...outcome, doc };
};

export const applyAccountAnswer = (
  doc: AccountDoc,
  { stored, refused }: Answer,
): AccountDoc => markRefused(mergeServerCopies(doc, stored), refused);
