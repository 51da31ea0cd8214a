import type { RequestHandler } from 'express';
import { rateLimit } from 'express-rate-limit';
import { ApiError } from '../services/apiError';
import { MINUTE_MS } from '../services/durations';
import type { Context } from '../services/types';

/**
 * This limit guards load and no secret, so each process counts for itself and
 * spares the database a write on every call.
 */
export const limitCalls = ({ rateLimits }: Context): RequestHandler =>
  rateLimit({
    windowMs: MINUTE_MS,
    limit: rateLimits.callsPerAccountPerMinute,
    standardHeaders: 'draft-7',
    legacyHeaders: false,
    keyGenerator: (_request, response) => response.locals.session.accountId,
    handler: (_request, _response, next) =>
      next(new ApiError('RATE_LIMITED', 'This account is calling too often.')),
  });
