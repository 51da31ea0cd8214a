import { randomUUID } from 'node:crypto';
import { SIGN_IN_CODE_LENGTH, type SignInRequest } from '@monthcast/domain';
import { describeAccount } from './accounts';
import { ApiError } from './apiError';
import { spendAttempt } from './attempts';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './durations';
import { logFailure } from './logFailure';
import { accountIdFor, isSameHash, keyedHash, randomCode } from './secrets';
import { openSession } from './sessions';
import { waitAtMost } from './timeouts';
import type { Context, Mail } from './types';
import { NO_USAGE } from './usage';
import { nextVersion } from './versions';

const CODE_LIFE_MINUTES = 10;
const MAX_TRIES = 5;

const codeMail = (to: string, code: string): Mail => ({
  to,
  subject: 'Your Monthcast sign-in code',
  text: [
    `Your Monthcast sign-in code is ${code}.`,
    `It works once, within ${CODE_LIFE_MINUTES} minutes. If you didn't ask for it, ignore this message.`,
  ].join('\n\n'),
});

const hashCode = (secret: string, { challengeId, code }: SignInRequest) =>
  keyedHash(secret, 'code', challengeId, code);

const spendCode = (context: Context, email: string, network: string) => {
  const { rateLimits } = context;
  return spendAttempt(
    context,
    {
      key: ['network', network],
      windows: [{ limit: rateLimits.codesPerIpPerHour, windowMs: HOUR_MS }],
      refusal: 'This network has asked for too many codes.',
    },
    {
      key: ['address', email],
      windows: [
        { limit: rateLimits.codesPerAddressPerHour, windowMs: HOUR_MS },
        { limit: rateLimits.codesPerAddressPerDay, windowMs: DAY_MS },
      ],
      refusal: 'This address has been sent too many codes.',
    },
  );
};

/** False if the code has been tried, and so is left as it is. */
const withdrawCode = ({ repository }: Context, challengeId: string) =>
  repository.transaction(async ({ challenges }) => {
    const untried = (await challenges.lock(challengeId))?.tries === 0;
    if (untried) {
      await challenges.remove(challengeId);
    }
    return untried;
  });

/** Never reads the accounts, so it cannot reveal who has one. */
export const sendSignInCode = async (
  context: Context,
  email: string,
  network: string,
) => {
  const { repository, mailer, clock, secret, logger } = context;
  const refund = await spendCode(context, email, network);

  const challengeId = randomUUID();
  const code = randomCode('0123456789', SIGN_IN_CODE_LENGTH);
  const expiresAt = clock.now() + CODE_LIFE_MINUTES * MINUTE_MS;
  await repository.run(store =>
    store.challenges.save({
      id: challengeId,
      email,
      codeHash: hashCode(secret, { challengeId, code }),
      tries: 0,
      expiresAt,
    }),
  );

  const sending = mailer.send(codeMail(email, code)).catch(async cause => {
    logFailure(logger, 'MAIL_UNAVAILABLE', cause);
    // An outage of ours must lock nobody out, nor give anybody free guesses.
    if (await withdrawCode(context, challengeId)) {
      await refund();
    }
    throw new ApiError('MAIL_UNAVAILABLE', 'The code could not be mailed.');
  });
  // A code that arrives late is of use only if the app got its challenge.
  context.background.add(sending);
  await waitAtMost(context.timeouts.mailWaitMs, sending);
  return { challengeId, expiresAt };
};

/** Uses up the code, and opens a session for its address's account. */
export const redeemCode = async (context: Context, request: SignInRequest) => {
  const { repository, clock, secret } = context;
  // A wrong code returns rather than throws: its try has to be committed.
  const opened = await repository.transaction(async store => {
    const now = clock.now();
    const challenge = await store.challenges.lock(request.challengeId);
    if (
      !challenge ||
      challenge.expiresAt <= now ||
      challenge.tries >= MAX_TRIES
    ) {
      return null;
    }
    if (!isSameHash(challenge.codeHash, hashCode(secret, request))) {
      await store.challenges.save({ ...challenge, tries: challenge.tries + 1 });
      return null;
    }
    await store.challenges.remove(challenge.id);
    const { id } = await store.accounts.lockOrAdd({
      id: accountIdFor(secret, challenge.email),
      email: challenge.email,
      cloudId: randomUUID(),
      version: nextVersion(now, []),
      recordsVersion: 0,
      wholeVersion: 0,
      purgedThrough: 0,
      usage: {},
      seriesUsage: NO_USAGE,
    });
    return { accountId: id, token: await openSession(store, id, now) };
  });
  if (!opened) {
    throw new ApiError('SIGNIN_FAILED', 'The code is wrong, used or expired.');
  }
  return opened;
};

export const signIn = async (context: Context, request: SignInRequest) => {
  const { token, accountId } = await redeemCode(context, request);
  return { token, account: await describeAccount(context, accountId) };
};
