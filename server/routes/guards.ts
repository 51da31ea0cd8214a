import type { RequestHandler } from 'express';
import { requireToken } from '../middleware/bearer';
import { limitCalls } from '../middleware/callLimit';
import { requireSubscription } from '../middleware/subscription';
import type { Context } from '../services/types';

/** Each runs before the body is read. */
export interface Guards {
  signedIn: RequestHandler[];
  subscribed: RequestHandler[];
}

/** Made once for an app, so that all its routes share one count of calls. */
export const createGuards = (context: Context): Guards => {
  const signedIn = [requireToken(context), limitCalls(context)];
  return { signedIn, subscribed: [...signedIn, requireSubscription(context)] };
};
