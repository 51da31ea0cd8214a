import type { RequestHandler } from 'express';
import { ApiError } from '../services/apiError';
import { COPY_NOTICE, isUnconfirmedCopy } from '../services/databaseCopy';
import type { Context } from '../services/types';

/**
 * Lets a call through only while the database answers and is no unconfirmed
 * copy. It asks each time, since a restore need not break a connection.
 */
export const checkDatabase = (context: Context): RequestHandler => {
  let wasCopy = false;
  return async (_request, _response, next) => {
    const isCopy = await isUnconfirmedCopy(context);
    if (isCopy && !wasCopy) {
      context.logger.error(COPY_NOTICE);
    }
    wasCopy = isCopy;
    if (isCopy) {
      throw new ApiError('UNAVAILABLE', 'The database awaits its operator.');
    }
    next();
  };
};
