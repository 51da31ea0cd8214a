import { z } from 'zod';
import { replySchema } from './accountApi';
import {
  ACCOUNT_KINDS,
  byKind,
  CHILD_KINDS,
  KIND_RULES,
  RECORD_KINDS,
  type RecordKind,
  type RecordsByKind,
} from './kinds';
import { readRecord, type Received } from './readRecord';
import { idSchema, roleSchema, stampSchema } from './records';

// Replies are read so that the protocol can grow: what this version does not
// know is passed over, and never fails the rest.

export const SYNC_LIMITS = {
  pushRecords: 2000,
  /** Of UTF-8. Only records with long text reach it first. */
  pushBytes: 1024 * 1024,
  /** A page closes with the series that takes it to this many records. */
  pullRecords: 2000,
} as const;

export type RecordBatch = { [Kind in RecordKind]: RecordsByKind[Kind][] };

/** A place in one account's changes: the spec's `lastPulledAt`. 0 is the start. */
const cursorSchema = z.int().min(0);

const syncReplySchema = replySchema.extend({
  /** The latest stamp that the server takes from this account now. */
  latestStamp: stampSchema,
});

// Records are checked one by one, so that a bad one cannot block the rest.
const uncheckedRecords = z
  .custom<unknown[]>(Array.isArray, 'Expected an array of records.')
  .default([]);

/** `POST /sync/push`, as the server reads it. */
export const pushEnvelopeSchema = z.strictObject({
  cloudId: idSchema,
  since: cursorSchema.optional(),
  ...byKind(RECORD_KINDS, () => uncheckedRecords),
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
    // Stamped after `latestStamp`.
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

const recordOf = <Kind extends RecordKind>(kind: Kind) =>
  z.preprocess(
    input => readRecord(kind, input),
    z.custom<Received<RecordsByKind[Kind]>>(record => record !== null),
  );

const resultsOf = (kind: RecordKind) =>
  z
    .array(
      z
        .discriminatedUnion('status', [
          plainResultSchema,
          invalidResultSchema,
          z.object({ status: z.literal('stale'), record: recordOf(kind) }),
        ])
        .catch({ status: 'invalid', reason: 'The result is not understood.' }),
    )
    .default([]);

type ResultSchemas = {
  [Kind in RecordKind]: z.ZodType<PushResult<Received<RecordsByKind[Kind]>>[]>;
};

/** One result for each record, in the request's order. */
export const pushReplySchema = syncReplySchema.extend({
  ...(byKind(RECORD_KINDS, resultsOf) as ResultSchemas),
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
  /** Closes the page at this many records, if that is under `pullRecords`. */
  limit: z.coerce.number().pipe(z.int().min(1)).optional(),
});
export type PullRequest = z.infer<typeof pullRequestSchema>;

/** A list without the items that `read` can make nothing of. */
const readableOf = <Item>(read: (input: unknown) => Item | null | undefined) =>
  uncheckedRecords.transform(inputs =>
    inputs.map(read).filter((item): item is Item => Boolean(item)),
  );

const listsOf = <Kinds extends RecordKind>(kinds: Kinds[]) =>
  byKind<Kinds, z.ZodType>(kinds, kind =>
    readableOf(input => readRecord(kind, input)),
  ) as { [Kind in Kinds]: z.ZodType<Received<RecordsByKind[Kind]>[]> };

const pulledListsSchema = z.object({
  /** The lists hold all that the server has, and not only what changed. */
  whole: z.boolean(),
  /** The latest stamp among the purged tombstones, or 0. */
  purgedThrough: stampSchema,
});

/** `member` is one whose address the reader may not see, or who has left. */
export const authorSchema = z.union([
  z.object({ email: z.string() }),
  z.enum(['member', 'unknown']),
]);
export type Author = z.infer<typeof authorSchema>;

const authorshipSchema = z.object({
  author: authorSchema.catch('unknown'),
  /** The ids of the records, by kind. */
  wrote: z.record(z.string(), z.array(z.string())),
});
export type Authorship = z.infer<typeof authorshipSchema>;

const pulledSeriesSchema = pulledListsSchema.extend({
  /**
   * Always sent. Its `ownerId` and `shareCode`, like the next three fields,
   * change without a new stamp. A tombstone comes without its children.
   */
  series: recordOf('series'),
  role: roleSchema.catch('editor'),
  /** Someone else is a member. */
  shared: z.boolean(),
  shareCodeExpiresAt: stampSchema.nullable(),
  /** It came back from deletion after a `since` other than 0. */
  revived: z.boolean(),
  /** Who wrote those of these records that the reader did not. */
  authors: z.array(authorshipSchema).default([]),
  ...listsOf(CHILD_KINDS),
});
export type PulledSeries = z.infer<typeof pulledSeriesSchema>;

const pulledAccountSchema = pulledListsSchema.extend(listsOf(ACCOUNT_KINDS));
export type PulledAccount = z.infer<typeof pulledAccountSchema>;

export const removalReasonSchema = z.enum(['revoked', 'left', 'deleted']);

const removalSchema = z.object({
  seriesId: idSchema,
  reason: removalReasonSchema.catch('revoked'),
});
export type Removal = z.infer<typeof removalSchema>;

export const pullReplySchema = syncReplySchema.extend({
  changes: readableOf(input => pulledSeriesSchema.safeParse(input).data),
  /** Memberships that ended. The device may never have held the series. */
  removed: z.array(removalSchema),
  /** The account's own records: on the last page, if whole or changed. */
  accountRecords: pulledAccountSchema.optional(),
  /** Null on the last page. */
  nextPage: z.string().nullable(),
  /** The next `since`. It moves only on the last page. */
  cursor: cursorSchema,
});
export type PullReply = z.infer<typeof pullReplySchema>;

/**
 * Describes every kind, field and value that this version can read. Once that
 * changes, a device pulls from the start, for what it had to pass over.
 */
export const describeRecords = (): string =>
  JSON.stringify(
    z.toJSONSchema(
      z.object({
        role: roleSchema,
        ...byKind(RECORD_KINDS, kind => KIND_RULES[kind].schema),
      }),
      { unrepresentable: 'any' },
    ),
  );
