import type { ErrorRequestHandler, RequestHandler } from 'express';
import { ERROR_STATUS, type ErrorReply } from '@monthcast/domain';
import { ApiError } from '../services/apiError';
import { logFailure } from '../services/logFailure';
import type { Context } from '../services/types';

export const refuseUnknownRoute: RequestHandler = () => {
  throw new ApiError('NOT_FOUND', 'There is no such route.');
};

export const answerErrors =
  ({ logger }: Context): ErrorRequestHandler =>
  (error, _request, response, _next) => {
    const { code, message, details } =
      error instanceof ApiError
        ? error
        : new ApiError('INTERNAL', 'The server failed.', { cause: error });
    const status = ERROR_STATUS[code];
    if (details.cause) {
      logFailure(logger, code, details.cause);
    }
    if (details.retryAfterMs) {
      response.set('Retry-After', `${Math.ceil(details.retryAfterMs / 1000)}`);
    }
    const reply: ErrorReply = { error: { code, message } };
    response.status(status).json(reply);
  };
