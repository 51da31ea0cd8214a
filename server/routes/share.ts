import { Router } from 'express';
import {
  joinRequestSchema,
  revokeRequestSchema,
  shareRequestSchema,
  type JoinReply,
  type MembersReply,
  type ShareCodeReply,
} from '@monthcast/domain';
import { jsonBody } from '../middleware/jsonBody';
import { parseRequest } from '../services/apiError';
import {
  createShareCode,
  joinSeries,
  listMembers,
  revokeMember,
} from '../services/sharing';
import type { Context } from '../services/types';
import { answer } from './answer';
import type { Guards } from './guards';

/** Seeing and ending access take no subscription: a lapsed owner needs both. */
export const shareRoutes = (
  context: Context,
  { signedIn, subscribed }: Guards,
): Router =>
  Router()
    .post(
      '/share/create',
      subscribed,
      jsonBody(),
      answer<ShareCodeReply>(context, ({ body }, { accountId }) => {
        const { seriesId } = parseRequest(shareRequestSchema, body);
        return createShareCode(context, accountId, seriesId);
      }),
    )
    .post(
      '/share/join',
      subscribed,
      jsonBody(),
      answer<JoinReply>(context, ({ body }, { accountId }) => {
        const { shareCode } = parseRequest(joinRequestSchema, body);
        return joinSeries(context, accountId, shareCode);
      }),
    )
    .post(
      '/share/revoke',
      signedIn,
      jsonBody(),
      answer(context, ({ body }, { accountId }) => {
        const member = parseRequest(revokeRequestSchema, body);
        return revokeMember(context, accountId, member);
      }),
    )
    .get(
      '/share/members',
      signedIn,
      answer<MembersReply>(context, ({ query }, { accountId }) => {
        const { seriesId } = parseRequest(shareRequestSchema, query);
        return listMembers(context, accountId, seriesId);
      }),
    );
