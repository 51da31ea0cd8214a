import type { RequestHandler } from 'express';
import type { Context } from '../services/types';

/**
 * A refusal can go out while the body is still arriving. Closing at once could
 * cost the caller that reply, so the rest is discarded for a while first.
 */
export const discardUnreadBody =
  ({ timeouts }: Context): RequestHandler =>
  (request, response, next) => {
    response.once('finish', () => {
      request.resume();
      if (!request.complete) {
        const cutOff = setTimeout(
          () => request.destroy(),
          timeouts.unreadBodyMs,
        ).unref();
        request.once('close', () => clearTimeout(cutOff));
      }
    });
    next();
  };
