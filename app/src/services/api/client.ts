import {
  accountReplySchema,
  challengeReplySchema,
  joinReplySchema,
  membersReplySchema,
  pullReplySchema,
  pushReplySchema,
  replySchema,
  shareCodeReplySchema,
  signInReplySchema,
  type ChallengeRequest,
  type ConfirmRequest,
  type JoinRequest,
  type PullRequest,
  type PushRequest,
  type Reply,
  type RevokeRequest,
  type ShareRequest,
  type SignInRequest,
} from '@monthcast/domain';
import axios, { isAxiosError, type AxiosResponse } from 'axios';
import type { z } from 'zod';
import { Cancelled } from '../../utils/runInSlices';
import { ApiFailure, failureOf, TIMEOUT_MS } from './failure';

interface ApiOptions {
  apiUrl: string;
  readToken: () => Promise<string | null>;
  /** Once it is aborted, every call rejects with `Cancelled`. */
  signal?: AbortSignal;
  onServerTime?: (serverTime: number) => void;
}

export type Api = ReturnType<typeof createApi>;

/** The server's routes. A call that fails rejects with an `ApiFailure`. */
export const createApi = ({
  apiUrl,
  readToken,
  signal,
  onServerTime,
}: ApiOptions) => {
  const http = axios.create({
    baseURL: apiUrl,
    timeout: TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    signal,
  });
  http.interceptors.request.use(async request => {
    const token = await readToken();
    if (token !== null) {
      request.headers.setAuthorization(`Bearer ${token}`);
    }
    return request;
  });

  const read = async <Parsed extends Reply>(
    schema: z.ZodType<Parsed>,
    call: Promise<AxiosResponse<unknown>>,
  ): Promise<Parsed> => {
    const startedAt = performance.now();
    const { data } = await call
      .catch((error: unknown) => {
        throw isAxiosError(error)
          ? failureOf(error, performance.now() - startedAt)
          : error;
      })
      .finally(() => {
        if (signal?.aborted) {
          throw new Cancelled();
        }
      });
    const reply = schema.safeParse(data);
    if (!reply.success) {
      throw new ApiFailure('BAD_REPLY');
    }
    onServerTime?.(reply.data.serverTime);
    return reply.data;
  };

  return {
    requestCode: (body: ChallengeRequest) =>
      read(challengeReplySchema, http.post('/auth/signin', body)),
    signIn: (body: SignInRequest) =>
      read(signInReplySchema, http.post('/auth/signin', body)),
    signOut: () => read(replySchema, http.post('/auth/signout', {})),
    getAccount: () => read(accountReplySchema, http.get('/account')),
    deleteAccount: () => read(replySchema, http.delete('/account')),
    deleteCloudData: () => read(replySchema, http.delete('/cloud-data')),
    confirmReceipt: (body: ConfirmRequest) =>
      read(accountReplySchema, http.post('/subscription/confirm', body)),
    pull: (params: PullRequest) =>
      read(pullReplySchema, http.get('/sync/pull', { params })),
    push: (body: PushRequest) =>
      read(pushReplySchema, http.post('/sync/push', body)),
    createShareCode: (body: ShareRequest) =>
      read(shareCodeReplySchema, http.post('/share/create', body)),
    listMembers: (params: ShareRequest) =>
      read(membersReplySchema, http.get('/share/members', { params })),
    join: (body: JoinRequest) =>
      read(joinReplySchema, http.post('/share/join', body)),
    revoke: (body: RevokeRequest) =>
      read(replySchema, http.post('/share/revoke', body)),
  };
};
