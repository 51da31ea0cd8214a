import type { z } from 'zod';
import type { ErrorCode } from '@monthcast/domain';

/** An expected refusal. Its message goes to the caller. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: { retryAfterMs?: number; cause?: unknown } = {},
  ) {
    super(message);
  }
}

const MAX_REASON_LENGTH = 200;

/** The first thing wrong, after its field. Cut short, as it can quote keys. */
export const describeIssue = ({ issues: [issue] }: z.ZodError): string =>
  [issue.path.join('.'), issue.message]
    .filter(Boolean)
    .join(': ')
    .slice(0, MAX_REASON_LENGTH);

export const parseRequest = <Parsed>(
  schema: z.ZodType<Parsed>,
  input: unknown,
): Parsed => {
  const result = schema.safeParse(input);
  if (!result.success) {
    throw new ApiError('BAD_REQUEST', describeIssue(result.error));
  }
  return result.data;
};
