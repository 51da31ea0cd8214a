import {
  beatsServerCopy,
  type Observation,
  type Override,
  type RecordBatch,
  type Series,
  type SeriesEvent,
} from '@monthcast/domain';
import { cellAt, withCells } from '../series/column';
import { isOwner } from '../series/rights';
import {
  Mark,
  type Cell,
  type MarkedEvent,
  type MonthColumn,
  type SeriesDoc,
} from '../types/seriesDoc';
import { withFields } from '../utils/withFields';
import { departureOf, type Departure } from './revision';

export type Children = Omit<RecordBatch, 'series'>;

/** A record that beats the server's copy must be sent, even if it once was. */
const unsent = (mark: Mark): Mark =>
  mark === Mark.synced ? Mark.pending : mark;

const winnerOf = <Item extends Cell | MarkedEvent>(
  local: Item,
  server: Item,
): Item =>
  withFields(
    local,
    beatsServerCopy(local, server)
      ? { ...local, mark: unsent(local.mark) }
      : server,
  );

const toCell = (record: Observation | Override): Cell => {
  const value = 'value' in record ? record.value : record.override;
  return {
    month: record.month,
    value: record.deleted ? null : value,
    updatedAt: record.updatedAt,
    mark: Mark.synced,
  };
};

const mergeColumn = (
  column: MonthColumn,
  records: readonly (Observation | Override)[],
): MonthColumn =>
  withCells(
    column,
    records.flatMap(record => {
      const local = cellAt(column, record.month);
      const winner = winnerOf(local, toCell(record));
      return winner === local ? [] : winner;
    }),
  );

const mergeEvents = (
  events: MarkedEvent[],
  records: readonly SeriesEvent[],
): MarkedEvent[] => {
  const byId = new Map(events.map(event => [event.id, event]));
  for (const record of records) {
    const server: MarkedEvent = { ...record, mark: Mark.synced };
    byId.set(record.id, winnerOf(byId.get(record.id) ?? server, server));
  }
  const merged = [...byId.values()];
  return merged.every((event, at) => event === events[at]) ? events : merged;
};

/** Merges months, overrides and events that the server holds. */
export const mergeChildren = (doc: SeriesDoc, stored: Children): SeriesDoc =>
  withFields(doc, {
    observations: mergeColumn(doc.observations, stored.observations),
    overrides: mergeColumn(doc.overrides, stored.overrides),
    events: mergeEvents(doc.events, stored.events),
  });

/**
 * Merges the Series record that the server holds. A `restored` copy outlives a
 * tombstone: restoring a backup is the later act, whatever its stamps say.
 */
export const mergeSeries = (
  doc: SeriesDoc,
  stored: Series,
  { restored }: { restored: boolean },
): SeriesDoc | Departure => {
  const { ownerId, shareCode } = stored;
  const updatedAt =
    restored && stored.deleted && !doc.series.deleted
      ? Math.max(doc.series.updatedAt, stored.updatedAt + 1)
      : doc.series.updatedAt;
  if (isOwner(doc) && beatsServerCopy({ updatedAt }, stored)) {
    return withFields(doc, {
      series: withFields(doc.series, { ownerId, shareCode, updatedAt }),
      seriesMark: unsent(doc.seriesMark),
    });
  }
  return stored.deleted
    ? departureOf(doc, 'deleted')
    : withFields(doc, {
        series: withFields(doc.series, stored),
        seriesMark: Mark.synced,
      });
};
