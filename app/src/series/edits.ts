import {
  CHILD_KINDS,
  DEFAULT_HORIZON,
  DEFAULT_SETTINGS,
  type EventKind,
  type Month,
  type Series,
  type SeriesEvent,
} from '@monthcast/domain';
import { v4 as uuid } from 'uuid';
import { emptySeriesDoc, isLive, recordsOf } from '../records/access';
import { contentOf } from '../records/content';
import { stampAfter, writeRecords } from '../records/write';
import { Mark, type MonthKind, type MonthValue } from '../types/records';
import type { SeriesDoc } from '../types/seriesDoc';
import { withSeriesId } from './link';

/** A user's change, made at `now`. If it changes nothing, the same document. */
export type Edit<Edited = SeriesDoc> = (doc: Edited, now: number) => Edited;

export type NewSeries = Pick<
  Series,
  'id' | 'name' | 'unit' | 'startMonth' | 'technique'
>;

export type SeriesChanges = Partial<
  Omit<Series, 'id' | 'ownerId' | 'shareCode' | 'updatedAt'>
>;

export type EventFields = Omit<SeriesEvent, 'seriesId' | 'updatedAt'>;

export const newDoc = (fields: NewSeries, now: number): SeriesDoc =>
  emptySeriesDoc({
    ...DEFAULT_SETTINGS,
    ...fields,
    horizon: DEFAULT_HORIZON,
    ownerId: null,
    shareCode: null,
    updatedAt: stampAfter(undefined, now),
    deleted: false,
    mark: Mark.pending,
  });

/** Several edits as one. */
export const inTurn =
  <Edited>(edits: readonly Edit<Edited>[]): Edit<Edited> =>
  (doc, now) =>
    edits.reduce((edited, edit) => edit(edited, now), doc);

export const changeSeries =
  (changes: SeriesChanges): Edit =>
  (doc, now) =>
    writeRecords(doc, 'series', [{ ...changes, id: doc.series.id }], now);

export const setValues =
  (kind: MonthKind, entries: readonly MonthValue[]): Edit =>
  (doc, now) =>
    writeRecords(doc, kind, entries, now);

/** Deletes the records that a list has for these months. */
export const deleteOfMonths =
  (
    kind: 'monthsSoFar' | 'savedForecasts' | 'reviews' | 'overrideNotes',
    months: readonly Month[],
  ): Edit =>
  (doc, now) =>
    writeRecords(
      doc,
      kind,
      doc[kind].flatMap(({ id, month }) =>
        months.includes(month) ? { id, deleted: true } : [],
      ),
      now,
    );

/** Changes nothing, but is refused if a value for the month would be. */
export const checkRoomForMonth =
  (month: Month): Edit =>
  (doc, now) => {
    setValues('observations', [{ month, value: 0 }])(doc, now);
    return doc;
  };

export const liveEventsOf = (doc: SeriesDoc): SeriesDoc['events'] =>
  doc.events.filter(event => !event.deleted);

/** Adds, changes, deletes or brings back the event that has this id. */
export const putEvent =
  ({ id, month, kind, label, upliftPct, deleted }: EventFields): Edit =>
  (doc, now) => {
    const seriesId = doc.series.id;
    const event = { id, seriesId, month, kind, label, upliftPct, deleted };
    return writeRecords(doc, 'events', [event], now);
  };

export const addEvent = (
  month: Month,
  kind: EventKind,
  label: string,
  id: string = uuid(),
): Edit =>
  putEvent({ id, month, kind, label, upliftPct: null, deleted: false });

/** Changes only these fields of an event, if the series still has it. */
export const changeEvent =
  (id: string, changes: Partial<Omit<EventFields, 'id'>>): Edit =>
  (doc, now) =>
    doc.events.some(event => event.id === id)
      ? writeRecords(doc, 'events', [{ ...changes, id }], now)
      : doc;

/** Fills a new series with all that belongs to another. */
export const copyRecordsOf =
  (source: SeriesDoc): Edit =>
  (doc, now) => {
    // An id need only be unique within its series, so the copies keep theirs.
    const copy = withSeriesId(source, doc.series.id);
    return CHILD_KINDS.reduce(
      (filled, kind) =>
        writeRecords(
          filled,
          kind,
          recordsOf(copy, kind).filter(isLive).map(contentOf),
          now,
        ),
      doc,
    );
  };
