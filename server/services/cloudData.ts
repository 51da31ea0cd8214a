import { ACCOUNT_KINDS, type SignInRequest } from '@monthcast/domain';
import type { Store } from './repository';
import { redeemCode } from './signIn';
import type { Context } from './types';
import { positionAfter } from './versions';
import { Write } from './write';

/** Series erased in one transaction, which keeps other members' waits short. */
const ERASE_BATCH = 200;

const heldSeriesIds = async (
  store: Store,
  accountId: string,
  limit: number,
) => {
  const rows = await store.memberships.feed(accountId, positionAfter(0), limit);
  return rows.map(({ seriesId }) => seriesId);
};

const eraseAccountRecords = async ({ store, accounts, caller }: Write) => {
  for (const kind of ACCOUNT_KINDS) {
    await store.records[kind].removeAll(caller.id);
  }
  // With the old `purgedThrough`, devices would take erased records for deleted.
  accounts.update(caller.id, { usage: {}, purgedThrough: 0 });
};

/**
 * Every batch replaces the cloud id, so from the first one on no device can
 * put anything back. `finish` runs under the account's lock, once nothing is
 * left.
 */
const eraseDataOf = async (
  { repository, clock }: Context,
  accountId: string,
  finish?: (store: Store) => Promise<void>,
) => {
  const eraseBatch = async (store: Store) => {
    const ids = await heldSeriesIds(store, accountId, ERASE_BATCH);
    const write = await Write.begin(store, clock.now(), {
      callerId: accountId,
      seriesIds: ids,
    });
    for (const id of ids) {
      write.forgetCaller(id);
      if (write.seriesOf(id)?.ownerId === accountId) {
        write.eraseSeries(id);
      }
    }
    await eraseAccountRecords(write);
    await write.save();
    await store.accounts.replaceCloudId(accountId);

    const done = (await heldSeriesIds(store, accountId, 1)).length === 0;
    if (done) {
      await finish?.(store);
    }
    return done;
  };

  let done = false;
  while (!done) {
    done = await repository.transaction(eraseBatch);
  }
};

export const deleteCloudData = (context: Context, accountId: string) =>
  eraseDataOf(context, accountId);

export const deleteAccount = (context: Context, accountId: string) =>
  eraseDataOf(context, accountId, store => store.accounts.remove(accountId));

export const deleteAccountByCode = async (
  context: Context,
  request: SignInRequest,
) => deleteAccount(context, (await redeemCode(context, request)).accountId);
