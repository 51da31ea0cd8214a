import { setTimeout as sleep } from 'node:timers/promises';
import type { RequestHandler } from 'express';
import type { Context } from '../services/types';

/**
 * A refusal can go out while the body is still arriving. Closing at once could
 * cost the caller that reply, so the rest is discarded for a while first.
 */
export const discardUnreadBody =
  ({ timeouts }: Context): RequestHandler =>
  (request, response, next) => {
    response.once('finish', async () => {
      request.resume();
      if (request.complete) {
        return;
      }
      await sleep(timeouts.unreadBodyMs, null, { ref: false });
      if (!request.complete) {
        request.destroy();
      }
    });
    next();
  };
