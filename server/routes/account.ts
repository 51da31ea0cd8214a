import { Router } from 'express';
import { confirmRequestSchema, type AccountReply } from '@monthcast/domain';
import { jsonBody } from '../middleware/jsonBody';
import { describeAccount } from '../services/accounts';
import { parseRequest } from '../services/apiError';
import { deleteAccount, deleteCloudData } from '../services/cloudData';
import { confirmReceipt } from '../services/subscriptions';
import type { Context } from '../services/types';
import { answer } from './answer';
import type { Guards } from './guards';

const RECEIPT_BODY_BYTES = 128 * 1024;

export const accountRoutes = (context: Context, { signedIn }: Guards): Router =>
  Router()
    .get(
      '/account',
      signedIn,
      answer<AccountReply>(context, async (_request, { accountId }) => ({
        account: await describeAccount(context, accountId),
      })),
    )
    .delete(
      '/account',
      signedIn,
      answer(context, (_request, { accountId }) =>
        deleteAccount(context, accountId),
      ),
    )
    .delete(
      '/cloud-data',
      signedIn,
      answer(context, (_request, { accountId }) =>
        deleteCloudData(context, accountId),
      ),
    )
    .post(
      '/subscription/confirm',
      signedIn,
      jsonBody(RECEIPT_BODY_BYTES),
      answer<AccountReply>(context, async ({ body }, { accountId }) => {
        const receipt = parseRequest(confirmRequestSchema, body);
        await confirmReceipt(context, { ...receipt, accountId });
        return { account: await describeAccount(context, accountId) };
      }),
    );
