import {
  isShareCode,
  LIMITS,
  normalizeShareCode,
  SHARE_CODE_ALPHABET,
  SHARE_CODE_LENGTH,
  type Member,
  type RevokeRequest,
} from '@monthcast/domain';
import { keyBy } from 'es-toolkit';
import { ApiError } from './apiError';
import { spendAttempt } from './attempts';
import { DAY_MS, HOUR_MS } from './durations';
import type { MembershipRow, SeriesRow } from './rows';
import { randomCode } from './secrets';
import {
  hasValidShareCode,
  maySeeAddress,
  visibleShareCode,
} from './seriesView';
import type { Context } from './types';
import { NO_SHARE_CODE, Write } from './write';

const SHARE_CODE_LIFE_MS = 7 * DAY_MS;

/** A stranger is told the same whether or not the series exists. */
const requireMember = (series?: SeriesRow, membership?: MembershipRow) => {
  if (!series || series.deleted || !membership || membership.endReason) {
    throw new ApiError('NOT_FOUND', 'This account has no such series.');
  }
  return { series, membership };
};

const requireOwner = (write: Write, seriesId: string): SeriesRow => {
  const { series, membership } = requireMember(
    write.seriesOf(seriesId),
    write.ownMembership(seriesId),
  );
  if (membership.role !== 'owner') {
    throw new ApiError('NOT_OWNER', 'Only the owner decides who has access.');
  }
  return series;
};

const changeSeries = <Result>(
  { repository, clock }: Context,
  accountId: string,
  seriesId: string,
  change: (write: Write) => Result | Promise<Result>,
): Promise<Result> =>
  repository.transaction(async store => {
    const write = await Write.begin(store, clock.now(), {
      callerId: accountId,
      seriesIds: [seriesId],
    });
    const result = await change(write);
    await write.save();
    return result;
  });

export const createShareCode = (
  context: Context,
  accountId: string,
  seriesId: string,
) =>
  changeSeries(context, accountId, seriesId, write => {
    // Drawn inside the transaction, which is run again if the code is taken.
    const code = {
      shareCode: randomCode(SHARE_CODE_ALPHABET, SHARE_CODE_LENGTH),
      shareCodeExpiresAt: write.now + SHARE_CODE_LIFE_MS,
    };
    write.putSeries({ ...requireOwner(write, seriesId), ...code });
    return code;
  });

const admitEditor = async (write: Write, seriesId: string) => {
  if (write.membersOf(seriesId).length >= LIMITS.membersPerSeries) {
    throw new ApiError(
      'LIMIT',
      `A series has at most ${LIMITS.membersPerSeries} members.`,
    );
  }
  const usage = await write.store.series.usage(write.caller.id);
  if (usage.live >= LIMITS.series) {
    throw new ApiError(
      'LIMIT',
      `An account has at most ${LIMITS.series} series.`,
    );
  }
  write.admitCaller(seriesId, 'editor');
};

const codeInvalid = () =>
  new ApiError('CODE_INVALID', 'The share code is wrong, void or expired.');

export const joinSeries = async (
  context: Context,
  accountId: string,
  typedCode: string,
) => {
  // Counted first and refunded if right, so parallel guesses gain nothing.
  const limit = context.rateLimits.failedJoinsPerAccountPerHour;
  const refund = await spendAttempt(context, {
    key: ['join', accountId],
    windows: [{ limit, windowMs: HOUR_MS }],
    refusal: 'This account has tried too many wrong share codes.',
  });
  const code = normalizeShareCode(typedCode);
  const found =
    isShareCode(code) &&
    (await context.repository.run(store => store.series.findByShareCode(code)));
  if (!found || !hasValidShareCode(found, context.clock.now())) {
    throw codeInvalid();
  }
  await refund();

  return changeSeries(context, accountId, found.id, async write => {
    const series = write.seriesOf(found.id);
    // The owner may have voided it before the lock was taken.
    if (series?.shareCode !== code) {
      throw codeInvalid();
    }
    const membership = write.ownMembership(series.id);
    if (!membership || membership.endReason) {
      await admitEditor(write, series.id);
    }
    const role = series.ownerId === accountId ? 'owner' : 'editor';
    return { seriesId: series.id, name: series.name, role } as const;
  });
};

const leave = (write: Write, seriesId: string) => {
  const own = write.ownMembership(seriesId);
  if (own?.endReason) {
    return;
  }
  const { membership } = requireMember(write.seriesOf(seriesId), own);
  if (membership.role === 'owner') {
    throw new ApiError(
      'BAD_REQUEST',
      'userId: The owner cannot leave a series, only delete it.',
    );
  }
  write.endMembership(membership, 'left');
};

/** Repeating it changes nothing, so it is safe to retry after a lost reply. */
export const revokeMember = (
  context: Context,
  accountId: string,
  { seriesId, userId }: RevokeRequest,
) =>
  changeSeries(context, accountId, seriesId, write => {
    if (userId === accountId) {
      leave(write, seriesId);
      return;
    }
    const series = requireOwner(write, seriesId);
    const revoked = write
      .membersOf(seriesId)
      .find(member => member.accountId === userId);
    if (revoked) {
      // They know the code, and could come straight back with it.
      write.putSeries({ ...series, ...NO_SHARE_CODE });
      write.endMembership(revoked, 'revoked');
    }
  });

const ownerFirst = (a: Member, b: Member) =>
  Number(b.role === 'owner') - Number(a.role === 'owner') ||
  a.joinedAt - b.joinedAt ||
  a.email.localeCompare(b.email);

export const listMembers = (
  { repository, clock }: Context,
  accountId: string,
  seriesId: string,
) =>
  repository.snapshot(async store => {
    const [row] = await store.series.find([seriesId]);
    const all = await store.memberships.ofSeries([seriesId], accountId);
    const { series, membership: own } = requireMember(
      row,
      all.find(member => member.accountId === accountId),
    );
    const shown = all.filter(member => maySeeAddress(own, member));
    const accounts = keyBy(
      await store.accounts.find(shown.map(member => member.accountId)),
      ({ id }) => id,
    );
    const members = shown.flatMap(({ accountId: userId, role, joinedAt }) => {
      const email = accounts[userId]?.email;
      return email ? { seriesId, userId, email, role, joinedAt } : [];
    });
    return {
      members: members.sort(ownerFirst),
      ...visibleShareCode(series, own.role, clock.now()),
    };
  });
