import { z } from 'zod';
import { replySchema } from './accountApi';
import { idSchema, roleSchema, stampSchema } from './records';

export const SHARE_CODE_LENGTH = 8;
/** Without 0, 1, I and O, which are misread for each other. */
export const SHARE_CODE_ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';

/** A code is read in any case, and with spaces or dashes. */
export const normalizeShareCode = (typed: string): string =>
  typed.replace(/[\s\u2010-\u2015-]/g, '').toUpperCase();

const SHARE_CODE_PATTERN = new RegExp(
  `^[${SHARE_CODE_ALPHABET}]{${SHARE_CODE_LENGTH}}$`,
);

export const isShareCode = (normalized: string): boolean =>
  SHARE_CODE_PATTERN.test(normalized);

/** The body of `POST /share/create` and the query of `GET /share/members`. */
export const shareRequestSchema = z.strictObject({ seriesId: idSchema });
export type ShareRequest = z.infer<typeof shareRequestSchema>;

/** Each call makes a new code, which voids the one before. */
export const shareCodeReplySchema = replySchema.extend({
  shareCode: z.string(),
  shareCodeExpiresAt: stampSchema,
});
export type ShareCodeReply = z.infer<typeof shareCodeReplySchema>;

const memberSchema = z.object({
  seriesId: idSchema,
  userId: idSchema,
  email: z.string(),
  role: roleSchema,
  joinedAt: stampSchema,
});
export type Member = z.infer<typeof memberSchema>;

export const membersReplySchema = replySchema.extend({
  /** The owner first. An editor is shown only the owner and themselves. */
  members: z.array(memberSchema),
  /** The code that is valid now; always null for an editor. */
  shareCode: z.string().nullable(),
  shareCodeExpiresAt: stampSchema.nullable(),
});
export type MembersReply = z.infer<typeof membersReplySchema>;

/** `POST /share/join`. The series itself arrives with the next pull. */
export const joinRequestSchema = z.strictObject({
  shareCode: z.string().max(64),
});
export type JoinRequest = z.infer<typeof joinRequestSchema>;

export const joinReplySchema = replySchema.extend({
  seriesId: idSchema,
  name: z.string(),
  /** `owner` for someone who typed their own code. */
  role: roleSchema,
});
export type JoinReply = z.infer<typeof joinReplySchema>;

/** `POST /share/revoke`. An editor leaves by naming themselves. */
export const revokeRequestSchema = z.strictObject({
  seriesId: idSchema,
  userId: idSchema,
});
export type RevokeRequest = z.infer<typeof revokeRequestSchema>;
