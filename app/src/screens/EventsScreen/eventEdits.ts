import type { EventChanges } from '../../components/EventSheet';
import {
  changeEvent,
  liveEventsOf,
  putEvent,
  type Edit,
  type EventFields,
} from '../../series/edits';
import { firstFutureMonthOf, kindToday } from '../../series/eventTiming';
import { requestOf } from '../../series/forecastInput';
import { unmarkReviewed } from '../../series/review/marks';
import type { SeriesDoc } from '../../types/seriesDoc';

const liveEventOf = (doc: SeriesDoc, id: string) =>
  liveEventsOf(doc).find(event => event.id === id);

/**
 * Writes the user's changes onto the event as it is now. One that is new, or was
 * deleted elsewhere while it was being edited, is written whole from the form.
 */
export const saveEvent =
  (form: EventFields, changes: EventChanges): Edit =>
  (doc, now) => {
    const held = liveEventOf(doc, form.id);
    const kind = kindToday(
      { ...(held ?? form), ...changes },
      firstFutureMonthOf(doc),
    );
    // A new month may turn a past promotion into a future one, or back.
    const written =
      changes.month || changes.kind ? { ...changes, kind } : changes;
    const edit = held
      ? changeEvent(form.id, written)
      : putEvent({ ...form, kind });
    return edit(doc, now);
  };

/** A month that it alone explained is open to question again. */
export const deleteEvent =
  (id: string): Edit =>
  (doc, now) => {
    const month = liveEventOf(doc, id)?.month;
    const rest = changeEvent(id, { deleted: true })(doc, now);
    const isOpen =
      month &&
      !liveEventsOf(rest).some(event => event.month === month) &&
      !requestOf(doc).asEntered?.includes(month);
    return isOpen ? unmarkReviewed(month)(rest, now) : rest;
  };

/** Undoes a deletion, unless a sync has already brought the event back. */
export const restoreEvent =
  (id: string, before: SeriesDoc): Edit =>
  (doc, now) => {
    const event = liveEventOf(before, id);
    return event && !liveEventOf(doc, id) ? putEvent(event)(doc, now) : doc;
  };
