import { Router } from 'express';
import pLimit from 'p-limit';
import {
  pullRequestSchema,
  pushEnvelopeSchema,
  SYNC_LIMITS,
  type PullReply,
  type PushReply,
} from '@monthcast/domain';
import { jsonBytes, parseJson } from '../middleware/jsonBody';
import { parseRequest } from '../services/apiError';
import { pull } from '../services/pull/pull';
import { push } from '../services/push/push';
import { createTurns } from '../services/turns';
import type { Context } from '../services/types';
import { answer } from './answer';
import type { Guards } from './guards';

/** Keeps one busy account from holding every database connection. */
const CALLS_AT_ONCE_PER_ACCOUNT = 3;
/** The rest wait as bytes, which take a fraction of the memory of records. */
const PUSHES_AT_ONCE = 12;

export const syncRoutes = (
  context: Context,
  { subscribed }: Guards,
): Router => {
  const inAccountTurn = createTurns(CALLS_AT_ONCE_PER_ACCOUNT);
  const inServerTurn = pLimit(PUSHES_AT_ONCE);
  const pushBytes = (accountId: string, bytes: Buffer) =>
    inServerTurn(() => {
      const request = parseRequest(pushEnvelopeSchema, parseJson(bytes));
      return push(context, accountId, request);
    });

  return Router()
    .post(
      '/sync/push',
      subscribed,
      jsonBytes(SYNC_LIMITS.pushBytes),
      answer<PushReply>(context, ({ body }, { accountId }) =>
        inAccountTurn(accountId, () => pushBytes(accountId, body)),
      ),
    )
    .get(
      '/sync/pull',
      subscribed,
      answer<PullReply>(context, ({ query }, { accountId }) => {
        const request = parseRequest(pullRequestSchema, query);
        return inAccountTurn(accountId, () =>
          pull(context, accountId, request),
        );
      }),
    );
};
