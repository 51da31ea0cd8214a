import { z } from 'zod';

/**
 * Every refusal and its HTTP status. None is 403: the app answers that status
 * with the subscription offer.
 */
export const ERROR_STATUS = {
  BAD_REQUEST: 400,
  UNAUTHENTICATED: 401,
  SIGNIN_FAILED: 401,
  SUBSCRIPTION_REQUIRED: 402,
  NOT_FOUND: 404,
  CODE_INVALID: 404,
  NOT_OWNER: 409,
  CLOUD_RESET: 409,
  RECEIPT_IN_USE: 409,
  LIMIT: 409,
  TOO_LARGE: 413,
  RECEIPT_INVALID: 422,
  RATE_LIMITED: 429,
  INTERNAL: 500,
  UNAVAILABLE: 503,
  BILLING_UNAVAILABLE: 503,
  MAIL_UNAVAILABLE: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorReplySchema = z.object({
  error: z.object({
    code: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]),
    /** The cause, for a developer. The app words its own from the code. */
    message: z.string(),
  }),
});
export type ErrorReply = z.infer<typeof errorReplySchema>;
