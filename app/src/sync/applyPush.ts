import type {
  PushResult,
  RecordBatch,
  RecordKind,
  RecordsByKind,
} from '@monthcast/domain';
import { cellAt, withCells } from '../series/column';
import type { ColumnName } from '../series/edits';
import { refusedCountOf } from '../series/marks';
import { isOwner } from '../series/rights';
import { Mark, type SeriesDoc } from '../types/seriesDoc';
import { RECORD_KINDS, emptyBatch, seriesIdOf } from './gatherPush';
import { cutOff, isAcknowledged } from './link';
import { queueAll, queueRefused, refusePending } from './remark';
import {
  departureOf,
  isDeparture,
  type Departure,
  type Revision,
} from './revision';
import { mergeChildren, mergeSeries } from './serverCopies';

type Results = { [Kind in RecordKind]: PushResult<RecordsByKind[Kind]>[] };

/** What a push's reply says of one series. */
interface Answer {
  /** The server's copies: the records that it took, or those that beat them. */
  stored: RecordBatch;
  refused: RecordBatch;
  missing: 'noSeries' | 'gone' | null;
}

interface PushContext {
  accountId: string;
  /** No further push follows in this sync. */
  lastTry: boolean;
}

const answersOf = (sent: RecordBatch, reply: Results): Map<string, Answer> => {
  const answers = new Map<string, Answer>();
  const sortKind = <Kind extends RecordKind>(kind: Kind): void =>
    sent[kind].forEach((record, at) => {
      const seriesId = seriesIdOf(record);
      const answer = answers.get(seriesId) ?? {
        stored: emptyBatch(),
        refused: emptyBatch(),
        missing: null,
      };
      answers.set(seriesId, answer);
      const result = reply[kind][at];
      switch (result.status) {
        case 'applied':
          answer.stored[kind].push(record);
          break;
        case 'stale':
          answer.stored[kind].push(result.record);
          break;
        case 'noSeries':
        case 'gone':
          answer.missing = result.status;
          break;
        case 'clock':
          // It stays pending, and its stamp is lowered before the next push.
          break;
        default:
          answer.refused[kind].push(record);
      }
    });
  RECORD_KINDS.forEach(sortKind);
  return answers;
};

/** A record that was edited since it was sent has a new stamp, and a new try. */
const markRefused = (doc: SeriesDoc, refused: RecordBatch): SeriesDoc => {
  const markColumn = (name: ColumnName) =>
    withCells(
      doc[name],
      refused[name].flatMap(({ month, updatedAt }) => {
        const cell = cellAt(doc[name], month);
        return cell.updatedAt === updatedAt
          ? { ...cell, mark: Mark.refused }
          : [];
      }),
    );
  const stamps = new Map(
    [...refused.series, ...refused.events].map(record => [
      record.id,
      record.updatedAt,
    ]),
  );
  const isRefused = (record: { id: string; updatedAt: number }): boolean =>
    stamps.get(record.id) === record.updatedAt;
  return {
    ...doc,
    seriesMark: isRefused(doc.series) ? Mark.refused : doc.seriesMark,
    observations: markColumn('observations'),
    overrides: markColumn('overrides'),
    events: doc.events.map(event =>
      isRefused(event) ? { ...event, mark: Mark.refused } : event,
    ),
  };
};

/** A server that lacks the series lacks all of its records too. */
const answerNoSeries = (doc: SeriesDoc, lastTry: boolean): SeriesDoc => {
  if (!isOwner(doc)) {
    return cutOff(doc);
  }
  return lastTry && doc.seriesMark === Mark.refused
    ? refusePending(doc)
    : queueAll(doc);
};

const wasSent = ({ series }: SeriesDoc, sent: RecordBatch): boolean =>
  sent.series.some(
    ({ id, updatedAt }) => id === series.id && updatedAt === series.updatedAt,
  );

const answerGone = (
  doc: SeriesDoc,
  sent: RecordBatch,
): SeriesDoc | Departure => {
  // Settings changed since the push left may yet bring the series back.
  if (doc.seriesMark === Mark.pending && !wasSent(doc, sent)) {
    return doc;
  }
  return isAcknowledged(doc) && doc.seriesMark !== Mark.refused
    ? departureOf(doc, isOwner(doc) ? 'deleted' : 'revoked')
    : refusePending(doc);
};

/** Once the server has the series, what it refused before gets another try. */
const acknowledgeSeries = (
  doc: SeriesDoc,
  [stored]: RecordBatch['series'],
  accountId: string,
): SeriesDoc | Departure =>
  stored
    ? mergeSeries(
        refusedCountOf(doc) > 0 ? queueRefused(doc) : doc,
        { ...stored, ownerId: accountId },
        { restored: !isAcknowledged(doc) },
      )
    : doc;

const applyAnswer = (
  held: SeriesDoc,
  { stored, refused, missing }: Answer,
  sent: RecordBatch,
  { accountId, lastTry }: PushContext,
): SeriesDoc | Departure => {
  const acknowledged = acknowledgeSeries(held, stored.series, accountId);
  if (isDeparture(acknowledged)) {
    return acknowledged;
  }
  const doc = markRefused(mergeChildren(acknowledged, stored), refused);
  if (doc.series.deleted) {
    // A tombstone stays until it has had an answer of its own.
    const turnedDown =
      doc.seriesMark === Mark.refused ||
      (missing === 'gone' && wasSent(doc, sent));
    return turnedDown ? departureOf(doc, 'deleted') : doc;
  }
  if (missing === 'noSeries') {
    return answerNoSeries(doc, lastTry);
  }
  return missing === 'gone' ? answerGone(doc, sent) : doc;
};

export const revisionsOfPush = (
  sent: RecordBatch,
  reply: Results,
  context: PushContext,
): Revision[] =>
  [...answersOf(sent, reply)].map(([seriesId, answer]) => ({
    seriesId,
    revise: held =>
      held?.link ? applyAnswer(held, answer, sent, context) : held,
  }));
