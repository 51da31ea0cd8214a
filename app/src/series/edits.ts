import {
  DEFAULT_HORIZON,
  DEFAULT_SETTINGS,
  LIMITS,
  isMonth,
  type EventKind,
  type Month,
  type Series,
  type SeriesEvent,
} from '@monthcast/domain';
import { v4 as uuid } from 'uuid';
import {
  Mark,
  type Cell,
  type MonthColumn,
  type SeriesDoc,
} from '../types/seriesDoc';
import { Refusal } from '../utils/refusal';
import { cellAt, emptyColumn, extendedTo, withCells } from './column';

/**
 * A user's change, made at `now`. It stamps what it changes and marks it
 * pending. When it changes nothing it returns the same document.
 */
export type Edit = (doc: SeriesDoc, now: number) => SeriesDoc;

export interface MonthValue {
  month: Month;
  value: number | null;
}

export type ColumnName = 'observations' | 'overrides';

export type NewSeries = Pick<
  Series,
  'id' | 'name' | 'unit' | 'startMonth' | 'technique'
>;

export type SeriesChanges = Partial<
  Omit<Series, 'id' | 'ownerId' | 'shareCode' | 'updatedAt'>
>;

export type EventFields = Omit<SeriesEvent, 'seriesId' | 'updatedAt'>;

/** An edit beats the value that it replaces, even on a clock that is behind. */
const stampAfter = (previous: number, now: number): number =>
  Math.max(now, previous + 1);

const differs = <Fields extends object>(
  record: Fields,
  changes: Partial<Fields>,
): boolean =>
  (Object.keys(changes) as (keyof Fields)[]).some(
    field => changes[field] !== record[field],
  );

/** Refuses a column that has grown past the limit. */
export const checkSpan = (
  doc: SeriesDoc,
  name: ColumnName,
  column: MonthColumn,
): void => {
  const allowed = Math.max(LIMITS.monthsPerSeries, doc[name].values.length);
  if (column.values.length > allowed) {
    throw new Refusal(
      `“${doc.series.name}” would be too long: a series spans at most ${LIMITS.monthsPerSeries / 12} years.`,
    );
  }
};

const withColumn = (
  doc: SeriesDoc,
  name: ColumnName,
  column: MonthColumn,
): SeriesDoc => {
  checkSpan(doc, name, column);
  return column === doc[name] ? doc : { ...doc, [name]: column };
};

const checkMonth = (month: Month): void => {
  if (!isMonth(month)) {
    throw new Refusal('Months run from 1900 to 2199.');
  }
};

export const newDoc = (fields: NewSeries, now: number): SeriesDoc => ({
  series: {
    ...DEFAULT_SETTINGS,
    ...fields,
    horizon: DEFAULT_HORIZON,
    ownerId: null,
    shareCode: null,
    updatedAt: stampAfter(0, now),
    deleted: false,
  },
  seriesMark: Mark.pending,
  observations: emptyColumn(fields.startMonth),
  overrides: emptyColumn(fields.startMonth),
  events: [],
  link: null,
});

export const changeSeries =
  (changes: SeriesChanges): Edit =>
  (doc, now) =>
    differs(doc.series, changes)
      ? {
          ...doc,
          series: {
            ...doc.series,
            ...changes,
            updatedAt: stampAfter(doc.series.updatedAt, now),
          },
          seriesMark: Mark.pending,
        }
      : doc;

export const setValues =
  (name: ColumnName, entries: readonly MonthValue[]): Edit =>
  (doc, now) => {
    const changed: Cell[] = [];
    for (const { month, value } of entries) {
      const old = cellAt(doc[name], month);
      if (old.value !== value) {
        checkMonth(month);
        const updatedAt = stampAfter(old.updatedAt, now);
        changed.push({ month, value, updatedAt, mark: Mark.pending });
      }
    }
    return withColumn(doc, name, withCells(doc[name], changed));
  };

/** Changes nothing, but is refused if a value for the month would be. */
export const checkRoomForMonth =
  (month: Month): Edit =>
  doc => {
    checkMonth(month);
    checkSpan(doc, 'observations', extendedTo(doc.observations, [month]));
    return doc;
  };

export const liveEventsOf = (doc: SeriesDoc): SeriesDoc['events'] =>
  doc.events.filter(event => !event.deleted);

/** Adds, changes, deletes or brings back the event that has this id. */
export const putEvent =
  ({ id, month, kind, label, upliftPct, deleted }: EventFields): Edit =>
  (doc, now) => {
    const fields = { id, month, kind, label, upliftPct, deleted };
    const old = doc.events.find(event => event.id === id);
    if (old && !differs<EventFields>(old, fields)) {
      return doc;
    }
    checkMonth(month);
    const adds = !deleted && (!old || old.deleted);
    if (adds && liveEventsOf(doc).length >= LIMITS.eventsPerSeries) {
      throw new Refusal(
        `A series can have at most ${LIMITS.eventsPerSeries} events.`,
      );
    }
    const event = {
      ...fields,
      seriesId: doc.series.id,
      updatedAt: stampAfter(old?.updatedAt ?? 0, now),
      mark: Mark.pending,
    };
    const others = doc.events.filter(other => other !== old);
    return { ...doc, events: [...others, event] };
  };

export const addEvent = (month: Month, kind: EventKind, label: string): Edit =>
  putEvent({ id: uuid(), month, kind, label, upliftPct: null, deleted: false });

/** Changes these fields of the event with this id, if the series holds one. */
export const changeEvent =
  (id: string, changes: Partial<Omit<EventFields, 'id'>>): Edit =>
  (doc, now) => {
    const held = doc.events.find(event => event.id === id);
    return held ? putEvent({ ...held, ...changes })(doc, now) : doc;
  };
