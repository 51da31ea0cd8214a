import type { z } from 'zod';
import {
  eventSchema,
  LIMITS,
  observationId,
  observationSchema,
  overrideId,
  overrideSchema,
  type RecordsByKind,
} from '@monthcast/domain';
import type { ChildKind, Usage } from '../repository';
import { withRoomForTombstones } from './verdict';

type ChildRules = {
  [Kind in ChildKind]: { schema: z.ZodType<RecordsByKind[Kind]>; quota: Usage };
};

const monthQuota = (months: number): Usage => ({
  live: months,
  stored: months,
});

/**
 * A month's id is derived again rather than trusted, so within a series the id
 * is the key of every kind.
 */
export const CHILD_RULES: ChildRules = {
  observations: {
    schema: observationSchema.transform(record => ({
      ...record,
      id: observationId(record.seriesId, record.month),
      value: record.deleted ? null : record.value,
    })),
    quota: monthQuota(LIMITS.monthsPerSeries),
  },
  events: {
    schema: eventSchema,
    quota: withRoomForTombstones(LIMITS.eventsPerSeries),
  },
  overrides: {
    schema: overrideSchema.transform(record => ({
      ...record,
      id: overrideId(record.seriesId, record.month),
      override: record.deleted ? null : record.override,
    })),
    quota: monthQuota(LIMITS.overridesPerSeries),
  },
};
