import {
  LIMITS,
  mapInSteps,
  monthToIndex,
  type Month,
  type Steps,
} from '@monthcast/domain';
import { clamp, difference, groupBy, sum, uniq } from 'es-toolkit';
import { v4 as uuid } from 'uuid';
import { isPromotion, memberValueAt, planForecast } from '../../forecast';
import { valueAt } from '../../records/column';
import type { SeriesDoc } from '../../types/seriesDoc';
import { sortedBy } from '../../utils/sortedBy';
import {
  changeEvent,
  inTurn,
  liveEventsOf,
  putEvent,
  type Edit,
  type EventFields,
} from '../edits';
import { firstFutureMonthOf, kindToday } from '../eventTiming';
import { signOf, sumOver, type BatchPart, type Sign } from './batch';

/** What makes events of different series one and the same. */
export type SharedEvent = Pick<
  EventFields,
  'month' | 'kind' | 'label' | 'upliftPct'
>;

const keyOf = (event: SharedEvent): string =>
  JSON.stringify([
    event.month,
    isPromotion(event),
    event.label,
    event.upliftPct,
  ]);

const eventsLike = (doc: SeriesDoc, event: SharedEvent | undefined) =>
  liveEventsOf(doc).filter(one => event && keyOf(one) === keyOf(event));

const hasEvent = (doc: SeriesDoc, event: SharedEvent): boolean =>
  eventsLike(doc, event).length > 0;

/** The events of these series from a month on, each with the series that have it. */
export const sharedEventsOf = (docs: readonly SeriesDoc[], from: Month) => {
  const held = docs.flatMap(doc =>
    liveEventsOf(doc)
      .filter(({ month }) => month >= from)
      .map(event => ({ event, doc })),
  );
  return sortedBy(
    Object.entries(groupBy(held, ({ event }) => keyOf(event))),
    ([key]) => key,
  ).map(([key, alike]) => ({
    key,
    event: alike[0].event,
    names: uniq(alike.map(({ doc }) => doc)).map(doc => doc.series.name),
  }));
};

export interface EventChange {
  /** Null deletes what it replaces. */
  event: SharedEvent | null;
  replaces?: SharedEvent;
}

/** A new event goes to one side, and a change to whichever series has the old one. */
export const isAffected = (
  { doc, factor }: Pick<BatchPart, 'doc' | 'factor'>,
  sign: Sign | null,
  { replaces }: EventChange,
): boolean =>
  replaces ? hasEvent(doc, replaces) : signOf({ factor }) === sign;

/** Adds the event unless the series has it already, or changes the one that it replaces. */
export const shareEvent =
  ({ event, replaces }: EventChange): Edit =>
  (doc, now) => {
    const ids = eventsLike(doc, replaces).map(({ id }) => id);
    if (!event || hasEvent(doc, event)) {
      const isSame = event && replaces && keyOf(event) === keyOf(replaces);
      return isSame
        ? doc
        : inTurn(ids.map(id => changeEvent(id, { deleted: true })))(doc, now);
    }
    const kind = kindToday(event, firstFutureMonthOf(doc));
    const put = (id: string) =>
      putEvent({ ...event, kind, id, deleted: false });
    return inTurn((replaces ? ids : [uuid()]).map(put))(doc, now);
  };

export interface EventEffect {
  /** The batch's total in the event's month. */
  before: number;
  after: number;
  /** Series in which an override hides the event. */
  hidden: BatchPart[];
  /** Series that have it already. */
  duplicates: BatchPart[];
  /** Series that would get it. */
  count: number;
}

export function* eventEffectSteps(
  parts: readonly BatchPart[],
  chosen: readonly BatchPart[],
  { event, replaces }: EventChange & { event: SharedEvent },
): Steps<EventEffect> {
  const duplicates = replaces
    ? []
    : chosen.filter(({ doc }) => hasEvent(doc, event));
  const takers = difference(chosen, duplicates);
  const index = monthToIndex(event.month);
  const rises = yield* mapInSteps(
    takers,
    ({ doc, forecast, member, factor }) => {
      const events = [
        ...difference(liveEventsOf(doc), eventsLike(doc, replaces)),
        event,
      ];
      const row =
        forecast.status === 'ready'
          ? planForecast(forecast, {
              horizon: clamp(index - member.next + 1, 0, LIMITS.horizon),
              events,
              overrideFor: month => valueAt(doc.overrides, month),
            }).rows.find(({ month }) => month === event.month)
          : undefined;
      return row
        ? factor * (row.final - (memberValueAt(member, index) ?? 0))
        : 0;
    },
  );
  const before = sumOver(parts, [event.month]);
  return {
    before,
    after: before + sum(rises),
    hidden: takers.filter(
      ({ doc, member }) =>
        index >= member.next && valueAt(doc.overrides, event.month) !== null,
    ),
    duplicates,
    count: takers.length,
  };
}
