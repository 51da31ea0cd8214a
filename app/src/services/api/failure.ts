import { errorReplySchema, type ErrorCode } from '@monthcast/domain';
import { AxiosError } from 'axios';

export const TIMEOUT_MS = 15_000;

export type FailureCode = ErrorCode | 'TIMEOUT' | 'UNREACHABLE' | 'BAD_REPLY';

/** A failed call. Unlike axios's error, it holds no token and no request. */
export class ApiFailure extends Error {
  override name = 'ApiFailure';
  readonly code: FailureCode;

  constructor(code: FailureCode) {
    super(code);
    this.code = code;
  }
}

export const failedWith = (error: unknown, ...codes: FailureCode[]): boolean =>
  error instanceof ApiFailure && codes.includes(error.code);

/** For a refusal that comes without our body, as a gateway's does. */
const CODE_OF_STATUS: Partial<Record<number, FailureCode>> = {
  401: 'UNAUTHENTICATED',
  402: 'SUBSCRIPTION_REQUIRED',
  403: 'SUBSCRIPTION_REQUIRED',
  413: 'TOO_LARGE',
  429: 'RATE_LIMITED',
};

export const failureOf = (
  { code, response }: AxiosError,
  elapsedMs: number,
): ApiFailure => {
  // A 2xx here is a reply that broke off midway.
  if (!response || response.status < 300) {
    // React Native on Android reports its own timeout as a network error.
    const timedOut = code === AxiosError.ETIMEDOUT || elapsedMs >= TIMEOUT_MS;
    return new ApiFailure(timedOut ? 'TIMEOUT' : 'UNREACHABLE');
  }
  return new ApiFailure(
    errorReplySchema.safeParse(response.data).data?.error.code ??
      CODE_OF_STATUS[response.status] ??
      'UNAVAILABLE',
  );
};
