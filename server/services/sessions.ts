import { ApiError } from './apiError';
import { DAY_MS, HOUR_MS } from './durations';
import type { Store } from './repository';
import type { AccountRow, SessionRow } from './rows';
import { plainHash, randomToken } from './secrets';
import type { Context } from './types';

const IDLE_LIFE_MS = 90 * DAY_MS;
const TOTAL_LIFE_MS = 365 * DAY_MS;

const unauthenticated = () =>
  new ApiError('UNAUTHENTICATED', 'Sign in, and send the token as a bearer.');

/** An account can be deleted between the check of a token and its use. */
export const requireAccount = (account: AccountRow | undefined): AccountRow => {
  if (!account) {
    throw unauthenticated();
  }
  return account;
};

/** Returns the token, of which only a hash is kept. */
export const openSession = async (
  store: Store,
  accountId: string,
  now: number,
): Promise<string> => {
  const token = randomToken();
  await store.sessions.add({
    tokenHash: plainHash(token),
    accountId,
    createdAt: now,
    expiresAt: now + IDLE_LIFE_MS,
  });
  return token;
};

export const authenticate = async (
  { repository, clock }: Context,
  token: string | undefined,
): Promise<SessionRow> => {
  if (!token) {
    throw unauthenticated();
  }
  return repository.run(async ({ sessions }) => {
    const now = clock.now();
    const session = await sessions.find(plainHash(token));
    if (!session || session.expiresAt <= now) {
      throw unauthenticated();
    }
    const expiresAt = Math.min(
      now + IDLE_LIFE_MS,
      session.createdAt + TOTAL_LIFE_MS,
    );
    // At most hourly, so that most calls write nothing here.
    if (expiresAt - session.expiresAt >= HOUR_MS) {
      await sessions.extend(session.tokenHash, expiresAt);
    }
    return session;
  });
};

export const signOut = ({ repository }: Context, session: SessionRow) =>
  repository.run(store => store.sessions.remove(session.tokenHash));
