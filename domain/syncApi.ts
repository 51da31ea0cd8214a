import { z } from 'zod';
import { replySchema } from './accountApi';
import {
  observationSchema,
  overrideSchema,
  type Observation,
  type Override,
} from './monthRecords';
import {
  eventSchema,
  idSchema,
  roleSchema,
  seriesSchema,
  stampSchema,
  type Series,
  type SeriesEvent,
} from './records';

export const SYNC_LIMITS = {
  pushRecords: 2000,
  /** Of UTF-8. Only series and events with long text reach it first. */
  pushBytes: 1024 * 1024,
  /** A page closes with the series that takes it to this many records. */
  pullRecords: 2000,
} as const;

export interface RecordsByKind {
  series: Series;
  observations: Observation;
  events: SeriesEvent;
  overrides: Override;
}
export type RecordKind = keyof RecordsByKind;
export type RecordBatch = { [Kind in RecordKind]: RecordsByKind[Kind][] };

/** A place in one account's changes: the spec's `lastPulledAt`. 0 is the start. */
const cursorSchema = z.int().min(0);

// Records are checked one by one, so that a bad one cannot block the rest.
const uncheckedRecords = z
  .custom<unknown[]>(Array.isArray, 'Expected an array of records.')
  .default([]);

/** `POST /sync/push`, as the server reads it. */
export const pushEnvelopeSchema = z.strictObject({
  cloudId: idSchema,
  since: cursorSchema.optional(),
  series: uncheckedRecords,
  observations: uncheckedRecords,
  events: uncheckedRecords,
  overrides: uncheckedRecords,
});
export type PushEnvelope = z.infer<typeof pushEnvelopeSchema>;

/** `POST /sync/push`, as a device writes it. */
export interface PushRequest extends Partial<RecordBatch> {
  cloudId: string;
  /** The device's cursor. See `cursor` in the reply. */
  since?: number;
}

const plainResultSchema = z.object({
  status: z.enum([
    'applied',
    // Stamped over 60 s ahead.
    'clock',
    // The server holds no such series for this account.
    'noSeries',
    // The membership ended, or the record's series is deleted.
    'gone',
    'forbidden',
    'limit',
  ]),
});

const invalidResultSchema = z.object({
  status: z.literal('invalid'),
  reason: z.string(),
});

export type PushResult<Stored> =
  | z.infer<typeof plainResultSchema>
  | z.infer<typeof invalidResultSchema>
  | { status: 'stale'; record: Stored };

const resultsOf = <Stored>(record: z.ZodType<Stored>) =>
  z.array(
    z.discriminatedUnion('status', [
      plainResultSchema,
      invalidResultSchema,
      z.object({ status: z.literal('stale'), record }),
    ]),
  );

/** One result for each record, in the request's order. */
export const pushReplySchema = replySchema.extend({
  series: resultsOf(seriesSchema),
  observations: resultsOf(observationSchema),
  events: resultsOf(eventSchema),
  overrides: resultsOf(overrideSchema),
  /**
   * Set when this push is all that happened after `since`. The device may move
   * its cursor here, and so not download what it has just uploaded.
   */
  cursor: cursorSchema.nullable(),
});
export type PushReply = z.infer<typeof pushReplySchema>;

/** The query of `GET /sync/pull`. Every page of a pull has the same `since`. */
export const pullRequestSchema = z.strictObject({
  cloudId: idSchema,
  since: z.coerce.number().pipe(cursorSchema).default(0),
  /** The `nextPage` of the page before. It never expires. */
  page: z.string().optional(),
});
export type PullRequest = z.infer<typeof pullRequestSchema>;

const pulledSeriesSchema = z.object({
  /**
   * Always sent. Its `ownerId` and `shareCode`, like the next three fields,
   * change without a new stamp. A tombstone comes without its children.
   */
  series: seriesSchema,
  role: roleSchema,
  /** Someone else is a member. */
  shared: z.boolean(),
  shareCodeExpiresAt: stampSchema.nullable(),
  /** The lists hold all that the server has, and not only what changed. */
  whole: z.boolean(),
  /** The latest stamp among the purged event tombstones, or 0. */
  purgedThrough: stampSchema,
  observations: z.array(observationSchema),
  events: z.array(eventSchema),
  overrides: z.array(overrideSchema),
});
export type PulledSeries = z.infer<typeof pulledSeriesSchema>;

export const removalSchema = z.object({
  seriesId: idSchema,
  reason: z.enum(['revoked', 'left', 'deleted']),
});
export type Removal = z.infer<typeof removalSchema>;

export const pullReplySchema = replySchema.extend({
  changes: z.array(pulledSeriesSchema),
  /** Memberships that ended. The device may never have held the series. */
  removed: z.array(removalSchema),
  /** Null on the last page. */
  nextPage: z.string().nullable(),
  /** The next `since`. It moves only on the last page. */
  cursor: cursorSchema,
});
export type PullReply = z.infer<typeof pullReplySchema>;
