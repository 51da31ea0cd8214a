import { Router } from 'express';
import {
  pullRequestSchema,
  pushEnvelopeSchema,
  SYNC_LIMITS,
  type PullReply,
  type PushReply,
} from '@monthcast/domain';
import { jsonBody } from '../middleware/jsonBody';
import { parseRequest } from '../services/apiError';
import { pull } from '../services/pull';
import { push } from '../services/push/push';
import type { Context } from '../services/types';
import { answer } from './answer';
import type { Guards } from './guards';

export const syncRoutes = (context: Context, { subscribed }: Guards): Router =>
  Router()
    .post(
      '/sync/push',
      subscribed,
      jsonBody(SYNC_LIMITS.pushBytes),
      answer<PushReply>(context, ({ body }, { accountId }) =>
        push(context, accountId, parseRequest(pushEnvelopeSchema, body)),
      ),
    )
    .get(
      '/sync/pull',
      subscribed,
      answer<PullReply>(context, ({ query }, { accountId }) =>
        pull(context, accountId, parseRequest(pullRequestSchema, query)),
      ),
    );
