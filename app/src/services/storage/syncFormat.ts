import { accountSchema, removalReasonSchema } from '@monthcast/domain';
import { z } from 'zod';
import { versionedFormat } from './format';

const cursorSchema = z.object({
  /** The last version received, in the server's own count. */
  lastPulledAt: z.number(),
  /** Where an interrupted pull goes on. */
  nextPage: z.string().nullable(),
});
export type Cursor = z.infer<typeof cursorSchema>;

export const START_CURSOR: Cursor = { lastPulledAt: 0, nextPage: null };

const savedSyncSchema = z.object({
  /** The server's time less the device's. */
  clockOffsetMs: z.number(),
  /** Who is signed in, as the server last described them. */
  account: accountSchema.nullable(),
  /** Who is signed in or, after a sign-out, who was. */
  lastAccountId: z.string().nullable(),
  cursor: cursorSchema,
  /** A fingerprint of all that decided what the pulls so far passed over. */
  cursorReadBy: z.string().nullable(),
  /** By the device's clock. */
  lastSyncAt: z.number().nullable(),
  /**
   * For every account that the device has known, the cloud copy that it may
   * upload to; null once that is known to be gone. It outlives a sign-out, so
   * that signing in again cannot put deleted data back unasked.
   */
  cloudIds: z.record(z.string(), z.string().nullable()),
  /** Accounts that began a purchase which the server has yet to hear of. */
  buyerIds: z.array(z.string()),
  /** Since when, by the device's clock, a purchase has awaited its payment. */
  paymentPendingSince: z.number().nullable().default(null),
  /** What the store and the server said when a receipt was last dealt with. */
  lastReceipt: z
    .object({ summary: z.string(), handledAt: z.number() })
    .nullable()
    .default(null),
  /** How many entries of storage could not be read at the last start. */
  unreadableCount: z.int(),
  notices: z.array(
    z.object({
      reason: z.enum([...removalReasonSchema.options, 'revived']),
      firstName: z.string(),
      seriesCount: z.int(),
      droppedEdits: z.int(),
    }),
  ),
  signedOutNotice: z.boolean(),
});
export type SavedSync = z.infer<typeof savedSyncSchema>;

export const syncFormat = versionedFormat(savedSyncSchema, {
  migrations: [
    saved => {
      const knownIds = Object.keys(Object(saved.cloudIds));
      return {
        ...saved,
        lastAccountId:
          Object(saved.account).id ??
          (knownIds.length === 1 ? knownIds[0] : null),
        cursorReadBy: null,
        notices: saved.removalNotices,
      };
    },
  ],
});
