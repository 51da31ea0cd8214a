import { Router, type Request, type Response } from 'express';
import {
  challengeRequestSchema,
  ERROR_STATUS,
  signInRequestSchema,
} from '@monthcast/domain';
import { formBody } from '../middleware/formBody';
import { codePage, deletedPage, emailPage } from '../pages/deleteAccount';
import { ApiError, parseRequest } from '../services/apiError';
import { deleteAccountByCode } from '../services/cloudData';
import { logFailure } from '../services/logFailure';
import { sendSignInCode } from '../services/signIn';
import type { Context } from '../services/types';
import { networkOf } from './network';

const PATH = '/delete-account';

const show = (response: Response, page: string) => {
  response.set('Cache-Control', 'no-store').send(page);
};

/** Lets someone without the app delete their account, by a mailed code. */
export const deletionPageRoutes = (context: Context): Router => {
  const mailCode = async (request: Request) => {
    const { email } = parseRequest(challengeRequestSchema, request.body);
    const sent = await sendSignInCode(context, email, networkOf(request));
    return codePage(sent.challengeId);
  };
  const erase = async ({ body }: Request) => {
    await deleteAccountByCode(context, parseRequest(signInRequestSchema, body));
    return deletedPage();
  };
  const submit = async (request: Request, response: Response) => {
    const { challengeId, email } = request.body;
    try {
      show(response, await (challengeId ? erase : mailCode)(request));
    } catch (error) {
      if (!(error instanceof ApiError)) {
        throw error;
      }
      const { code, details } = error;
      if (details.cause) {
        logFailure(context.logger, code, details.cause);
      }
      show(
        response.status(ERROR_STATUS[code]),
        challengeId ? codePage(challengeId, code) : emailPage(email, code),
      );
    }
  };

  return Router()
    .get(PATH, (_request, response) => show(response, emailPage()))
    .post(PATH, formBody, submit);
};
