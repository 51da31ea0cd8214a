import express, { type Express } from 'express';
import helmet from 'helmet';
import { checkDatabase } from './middleware/databaseCheck';
import { answerErrors, refuseUnknownRoute } from './middleware/errors';
import { logRequests } from './middleware/requestLog';
import { discardUnreadBody } from './middleware/unreadBody';
import { accountRoutes } from './routes/account';
import { authRoutes } from './routes/auth';
import { deletionPageRoutes } from './routes/deletionPage';
import { createGuards } from './routes/guards';
import { healthRoutes } from './routes/health';
import { shareRoutes } from './routes/share';
import { syncRoutes } from './routes/sync';
import type { Context } from './services/types';

/** `proxyHops` is how many proxies in front may name the caller's address. */
export const createApp = (context: Context, proxyHops = 0): Express => {
  const guards = createGuards(context);
  return express()
    .set('trust proxy', proxyHops)
    .set('etag', false)
    .use(logRequests(context), helmet(), discardUnreadBody(context))
    .use(checkDatabase(context))
    .use(syncRoutes(context, guards))
    .use(shareRoutes(context, guards))
    .use(accountRoutes(context, guards))
    .use(authRoutes(context, guards))
    .use(deletionPageRoutes(context))
    .use(healthRoutes(context))
    .use(refuseUnknownRoute)
    .use(answerErrors(context));
};
