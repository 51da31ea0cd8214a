import type { z } from 'zod';
import {
  accountReplySchema,
  challengeReplySchema,
  errorReplySchema,
  joinReplySchema,
  membersReplySchema,
  pullReplySchema,
  pushReplySchema,
  replySchema,
  shareCodeReplySchema,
  signInReplySchema,
  type ErrorCode,
  type PullReply,
  type PushRequest,
  type SignInReply,
} from '@monthcast/domain';

// The server's routes without the app, for tests and benchmarks. Every reply is
// held to the wire contract.

export class HttpError extends Error {
  readonly status: number;
  readonly code: ErrorCode;
  readonly retryAfterSeconds: number;

  constructor(response: Response, body: unknown) {
    const { error } = errorReplySchema.strict().parse(body);
    super(error.message);
    this.status = response.status;
    this.code = error.code;
    this.retryAfterSeconds = Number(response.headers.get('Retry-After'));
  }
}

export const createCaller = (
  url: string,
  headers: Record<string, string> = {},
) => {
  const traffic = { calls: 0, bytes: 0, slowestMs: 0 };
  /** `route` is a method and a path, such as `GET /account`. */
  const call = async <Body>(
    route: string,
    schema: z.ZodType<Body>,
    request?: unknown,
  ): Promise<Body> => {
    const [method, path] = route.split(' ');
    const body = request === undefined ? undefined : JSON.stringify(request);
    const start = performance.now();
    const response = await fetch(url + path, {
      method,
      body,
      headers: { 'Content-Type': 'application/json', ...headers },
    });
    const text = await response.text();
    traffic.calls++;
    traffic.bytes += Buffer.byteLength(body ?? '') + Buffer.byteLength(text);
    traffic.slowestMs = Math.max(traffic.slowestMs, performance.now() - start);
    if (!response.ok) {
      throw new HttpError(response, JSON.parse(text));
    }
    return schema.parse(JSON.parse(text));
  };

  return {
    traffic,
    call,
    askForCode: (email: string) =>
      call('POST /auth/signin', challengeReplySchema, { email }),
    enterCode: (challengeId: string, code: string) =>
      call('POST /auth/signin', signInReplySchema, { challengeId, code }),
  };
};

/** A signed-in account, calling the server at `url`. */
export const createUser = (
  url: string,
  { token, account }: Pick<SignInReply, 'token' | 'account'>,
) => {
  const { call, traffic } = createCaller(url, {
    Authorization: `Bearer ${token}`,
  });
  const { cloudId } = account;
  const pull = (since = 0, page?: string | null) =>
    call(
      `GET /sync/pull?cloudId=${cloudId}&since=${since}${page ? `&page=${page}` : ''}`,
      pullReplySchema,
    );

  return {
    token,
    account,
    id: account.id,
    traffic,
    call,
    pull,
    /** Hands over every page, and returns the new cursor. */
    pullPages: async (since: number, onPage: (page: PullReply) => void) => {
      let page: PullReply | undefined;
      do {
        page = await pull(since, page?.nextPage);
        onPage(page);
      } while (page.nextPage);
      return page.cursor;
    },
    push: (records: Partial<PushRequest>) =>
      call('POST /sync/push', pushReplySchema, { cloudId, ...records }),
    getAccount: async () =>
      (await call('GET /account', accountReplySchema)).account,
    confirm: (receipt: string) =>
      call('POST /subscription/confirm', accountReplySchema, {
        platform: 'ios',
        receipt,
      }),
    share: (seriesId: string) =>
      call('POST /share/create', shareCodeReplySchema, { seriesId }),
    join: (shareCode: string) =>
      call('POST /share/join', joinReplySchema, { shareCode }),
    revoke: (seriesId: string, userId: string) =>
      call('POST /share/revoke', replySchema, { seriesId, userId }),
    members: (seriesId: string) =>
      call(`GET /share/members?seriesId=${seriesId}`, membersReplySchema),
    signOut: () => call('POST /auth/signout', replySchema),
    deleteCloudData: () => call('DELETE /cloud-data', replySchema),
    deleteAccount: () => call('DELETE /account', replySchema),
  };
};

export type User = ReturnType<typeof createUser>;

export const signIn = async (
  url: string,
  email: string,
  codeFor: (email: string) => string,
  headers?: Record<string, string>,
): Promise<User> => {
  const { askForCode, enterCode } = createCaller(url, headers);
  const { challengeId } = await askForCode(email);
  return createUser(url, await enterCode(challengeId, codeFor(email)));
};
