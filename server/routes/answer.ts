import type { Request, RequestHandler } from 'express';
import type { Reply } from '@monthcast/domain';
import type { SessionRow } from '../services/rows';
import type { Context } from '../services/types';

type Fields<Body> = keyof Body extends keyof Reply
  ? void
  : Omit<Body, keyof Reply>;

/** Sends what `handle` returns as JSON, with the server's time added. */
export const answer =
  <Body extends Reply = Reply>(
    { clock }: Context,
    handle: (request: Request, session: SessionRow) => Promise<Fields<Body>>,
  ): RequestHandler =>
  async (request, response) => {
    const fields = await handle(request, response.locals.session);
    response
      .set('Cache-Control', 'no-store')
      .json({ ...fields, serverTime: clock.now() });
  };
