import { Router, type RequestHandler } from 'express';
import {
  challengeRequestSchema,
  signInRequestSchema,
  type ChallengeReply,
  type SignInReply,
} from '@monthcast/domain';
import { jsonBody } from '../middleware/jsonBody';
import { parseRequest } from '../services/apiError';
import { signOut } from '../services/sessions';
import { sendSignInCode, signIn } from '../services/signIn';
import type { Context } from '../services/types';
import { answer } from './answer';
import type { Guards } from './guards';
import { networkOf } from './network';

export const authRoutes = (context: Context, { signedIn }: Guards): Router => {
  const firstStep = answer<ChallengeReply>(context, request => {
    const { email } = parseRequest(challengeRequestSchema, request.body);
    return sendSignInCode(context, email, networkOf(request));
  });
  const secondStep = answer<SignInReply>(context, ({ body }) =>
    signIn(context, parseRequest(signInRequestSchema, body)),
  );
  const eitherStep: RequestHandler = (request, ...rest) =>
    (request.body?.challengeId ? secondStep : firstStep)(request, ...rest);

  return Router()
    .post('/auth/signin', jsonBody(), eitherStep)
    .post(
      '/auth/signout',
      signedIn,
      answer(context, (_request, session) => signOut(context, session)),
    );
};
