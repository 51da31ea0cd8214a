import { z } from 'zod';
import { renewalSchema } from '@monthcast/domain';
import { ApiError } from './apiError';
import type { ReceiptClaim, ReceiptVerifier, VerifiedPurchase } from './types';

// Leaves time to answer within the app's 15 s.
const TIMEOUT_MS = 8000;

// The verifier is the operator's module, so its answer is checked like input.
const answerSchema = z
  .object({
    purchaseKey: z.string().min(1),
    expiresAt: z.int().min(0),
    revoked: z.boolean(),
    renewal: renewalSchema.nullish(),
  })
  .nullable();

export const billingUnavailable = (cause?: unknown) =>
  new ApiError(
    'BILLING_UNAVAILABLE',
    'The subscription could not be checked with the store.',
    { cause },
  );

const withinTimeout = (answer: unknown) =>
  new Promise((resolve, reject) => {
    const late = Object.assign(new Error('No answer.'), { code: 'ETIMEDOUT' });
    const timer = setTimeout(() => reject(late), TIMEOUT_MS);
    Promise.resolve(answer)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });

/** Anything but a timely, well-formed answer is BILLING_UNAVAILABLE. */
export const askStore = async (
  verifier: ReceiptVerifier | null,
  { platform, receipt, accountId }: ReceiptClaim,
): Promise<VerifiedPurchase | null> => {
  if (!verifier) {
    throw billingUnavailable();
  }
  try {
    const answer = verifier.verify({ platform, receipt, accountId });
    return answerSchema.parse(await withinTimeout(answer));
  } catch (cause) {
    throw billingUnavailable(cause);
  }
};
