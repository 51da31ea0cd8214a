import { z } from 'zod';
import { idSchema, stampSchema } from './records';
import { isPlainText } from './text';

export const SIGN_IN_CODE_LENGTH = 8;

/**
 * What every successful reply holds, and all that sign-out, revoke and the two
 * deletions do. A device sets its clock offset from it.
 */
export const replySchema = z.object({ serverTime: stampSchema });
export type Reply = z.infer<typeof replySchema>;

const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, 'Use at most 254 characters.')
  .pipe(z.email('Enter an e-mail address, such as name@example.com.'));

export const signInCodeSchema = z
  .string()
  .trim()
  .regex(
    new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`),
    `Enter the ${SIGN_IN_CODE_LENGTH} digits from the e-mail.`,
  );

const platformSchema = z.enum(['ios', 'android']);
export type StorePlatform = z.infer<typeof platformSchema>;

/** `paymentFailed`: the store is still trying to collect a renewal. */
export const renewalSchema = z.enum([
  'automatic',
  'cancelled',
  'paymentFailed',
]);
export type Renewal = z.infer<typeof renewalSchema>;

export const accountSchema = z.object({
  /** One address always gets the same id, also after deleting its account. */
  id: idSchema,
  email: z.string(),
  /** Names this copy of the account's data. Erasing the copy replaces it. */
  cloudId: idSchema,
  subscriptionActive: z.boolean(),
  /** It is due for renewal, and the store could not be asked. */
  subscriptionUnchecked: z.boolean().default(false),
  /** In the past after a lapse; null if never subscribed, or refunded. */
  expiresAt: stampSchema.nullable(),
  /** Null where it is not known. */
  renewal: renewalSchema.nullable().default(null).catch(null),
  /** Whose store sold the subscription, and so manages it. */
  purchasedOn: platformSchema.nullable().default(null).catch(null),
});
export type Account = z.infer<typeof accountSchema>;

/** `GET /account` and `POST /subscription/confirm`. */
export const accountReplySchema = replySchema.extend({
  account: accountSchema,
});
export type AccountReply = z.infer<typeof accountReplySchema>;

/** `POST /auth/signin`, first step: mails a code. */
export const challengeRequestSchema = z.strictObject({ email: emailSchema });
export type ChallengeRequest = z.infer<typeof challengeRequestSchema>;

export const challengeReplySchema = replySchema.extend({
  challengeId: idSchema,
  expiresAt: stampSchema,
});
export type ChallengeReply = z.infer<typeof challengeReplySchema>;

/** `POST /auth/signin`, second step: trades the code for a token. */
export const signInRequestSchema = z.strictObject({
  challengeId: idSchema,
  code: signInCodeSchema,
});
export type SignInRequest = z.infer<typeof signInRequestSchema>;

export const signInReplySchema = accountReplySchema.extend({
  token: z.string(),
});
export type SignInReply = z.infer<typeof signInReplySchema>;

/** `POST /subscription/confirm`. */
export const confirmRequestSchema = z.strictObject({
  platform: platformSchema,
  receipt: z
    .string()
    .min(1)
    .max(100_000)
    .refine(
      receipt => isPlainText(receipt.replace(/\s/g, ' ')),
      'Control characters are not allowed.',
    ),
});
export type ConfirmRequest = z.infer<typeof confirmRequestSchema>;
