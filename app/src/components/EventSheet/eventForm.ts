import {
  addMonths,
  eventSchema,
  type EventKind,
  type Month,
} from '@monthcast/domain';
import { z } from 'zod';
import type { EventFields } from '../../series/edits';
import { kindToday } from '../../series/eventTiming';
import { typedPercentSchema, typedTextSchema } from '../../utils/parseTyped';

export const eventFormSchema = z.object({
  kind: eventSchema.shape.kind,
  month: eventSchema.shape.month,
  label: typedTextSchema.pipe(eventSchema.shape.label),
  upliftPct: typedPercentSchema,
});

/** The month itself if it suits the kind, or else the nearest that does. */
export const monthSuiting = (
  kind: EventKind,
  month: Month,
  firstFutureMonth: Month,
): Month => {
  if (kindToday({ kind, month }, firstFutureMonth) === kind) {
    return month;
  }
  return kind === 'futurePromo'
    ? firstFutureMonth
    : addMonths(firstFutureMonth, -1);
};

export type EventChanges = Partial<Omit<EventFields, 'id' | 'deleted'>>;
