import type { RequestHandler } from 'express';
import type { SessionRow } from '../services/rows';
import { authenticate } from '../services/sessions';
import type { Context } from '../services/types';

declare global {
  namespace Express {
    interface Locals {
      /** Set for every handler after `requireToken`. */
      session: SessionRow;
    }
  }
}

export const requireToken =
  (context: Context): RequestHandler =>
  async (request, response, next) => {
    const bearer = /^Bearer (\S+)$/i.exec(request.get('Authorization') ?? '');
    response.locals.session = await authenticate(context, bearer?.[1]);
    next();
  };
