import type {
  Month,
  PulledSeries,
  PullReply,
  Removal,
  Series,
} from '@monthcast/domain';
import { cellsOf, emptyColumn, withCells } from '../series/column';
import { refusedCountOf } from '../series/marks';
import { Mark, type MonthColumn, type SeriesDoc } from '../types/seriesDoc';
import { withFields } from '../utils/withFields';
import { isAcknowledged, isOfOtherAccount } from './link';
import { queueRefused } from './remark';
import { departureOf, type Revised, type Revision } from './revision';
import { mergeChildren, mergeSeries } from './serverCopies';

const emptyDocOf = (series: Series): SeriesDoc => ({
  series,
  seriesMark: Mark.synced,
  observations: emptyColumn(series.startMonth),
  overrides: emptyColumn(series.startMonth),
  events: [],
  link: null,
});

const queueAbsentCells = (
  column: MonthColumn,
  stored: readonly { month: Month }[],
): MonthColumn => {
  const months = new Set(stored.map(record => record.month));
  return withCells(
    column,
    cellsOf(column)
      .filter(cell => cell.mark === Mark.synced && !months.has(cell.month))
      .map(cell => ({ ...cell, mark: Mark.pending })),
  );
};

/** An absent event was either deleted and purged, or lost by the server. */
const settleAbsentEvents = (
  { events }: SeriesDoc,
  pulled: PulledSeries,
): SeriesDoc['events'] => {
  const ids = new Set(pulled.events.map(event => event.id));
  const absent = new Set(
    events.filter(event => event.mark === Mark.synced && !ids.has(event.id)),
  );
  return absent.size === 0
    ? events
    : events
        .filter(
          event => !absent.has(event) || event.updatedAt > pulled.purgedThrough,
        )
        .map(event =>
          absent.has(event) ? { ...event, mark: Mark.pending } : event,
        );
};

/** A whole series shows what the server lacks, which is then sent again. */
const queueAbsent = (doc: SeriesDoc, pulled: PulledSeries): SeriesDoc => {
  const queued = withFields(doc, {
    observations: queueAbsentCells(doc.observations, pulled.observations),
    overrides: queueAbsentCells(doc.overrides, pulled.overrides),
    events: settleAbsentEvents(doc, pulled),
  });
  return refusedCountOf(queued) > 0 ? queueRefused(queued) : queued;
};

const mergePulled = (
  held: SeriesDoc | undefined,
  pulled: PulledSeries,
  accountId: string,
): Revised => {
  const { series, role, shared, whole } = pulled;
  if (held ? isOfOtherAccount(held, accountId) : series.deleted) {
    return held;
  }
  const doc = held ?? emptyDocOf(series);
  const link = { accountId, role, shared, readOnly: false };
  const linked = withFields(doc, { link: withFields(doc.link ?? link, link) });
  const queued =
    whole && !series.deleted ? queueAbsent(linked, pulled) : linked;
  return mergeSeries(mergeChildren(queued, pulled), series, {
    restored: doc.link === null,
  });
};

const applyRemoval = (
  held: SeriesDoc | undefined,
  { reason }: Removal,
  accountId: string,
): Revised =>
  held && isAcknowledged(held) && !isOfOtherAccount(held, accountId)
    ? departureOf(held, reason)
    : held;

export const revisionsOfPull = (
  { changes, removed }: PullReply,
  accountId: string,
): Revision[] => [
  ...changes.map((pulled): Revision => ({
    seriesId: pulled.series.id,
    revise: held => mergePulled(held, pulled, accountId),
  })),
  ...removed.map((removal): Revision => ({
    seriesId: removal.seriesId,
    revise: held => applyRemoval(held, removal, accountId),
  })),
];

/**
 * Changes alone cannot rebuild a series that the device has lost, say to a
 * damaged entry. Merging them would show a part as if it were the whole.
 */
export const needsWhole = (
  held: SeriesDoc | undefined,
  { whole, series }: PulledSeries,
): boolean => !whole && !series.deleted && !(held && isAcknowledged(held));
