import type { RequestHandler } from 'express';
import { requireEntitlement } from '../services/subscriptions';
import type { Context } from '../services/types';

export const requireSubscription =
  (context: Context): RequestHandler =>
  async (_request, response, next) => {
    await requireEntitlement(context, response.locals.session.accountId);
    next();
  };
