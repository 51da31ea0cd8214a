import type { PullReply, PullRequest } from '@monthcast/domain';
import type { Store } from '../repository';
import { requireAccount } from '../sessions';
import type { Context } from '../types';
import { latestStampFor, positionAfter, requireSameCloud } from '../versions';
import { loadAccountChanges, loadSeriesChanges } from './changes';
import { fromPageToken, planPage } from './page';

/**
 * A series that changes between two pages moves to the end of the order and is
 * sent again. So the last page's snapshot has nothing that was not sent, and
 * its account version is a safe cursor.
 */
export const pull = async (
  { repository, clock }: Context,
  accountId: string,
  request: PullRequest,
): Promise<Omit<PullReply, 'serverTime'>> => {
  const { since, page } = request;
  const start = page ? fromPageToken(page) : positionAfter(since);

  const accountIn = async (store: Store) => {
    const account = requireAccount((await store.accounts.find([accountId]))[0]);
    requireSameCloud(account, request);
    return account;
  };

  // Most pulls find nothing new, which takes no transaction to see.
  const current = await repository.run(accountIn);
  if (current.version === since) {
    const latestStamp = latestStampFor(current, clock.now());
    return {
      changes: [],
      removed: [],
      nextPage: null,
      cursor: since,
      latestStamp,
    };
  }
  return repository.snapshot(async store => {
    const account = await accountIn(store);
    const { items, nextPage } = await planPage(
      store,
      accountId,
      start,
      request,
    );
    const now = clock.now();
    return {
      changes: await loadSeriesChanges(store, items, { since, now }),
      removed: items.flatMap(({ membership: { seriesId, endReason } }) =>
        endReason ? { seriesId, reason: endReason } : [],
      ),
      accountRecords: nextPage
        ? undefined
        : await loadAccountChanges(store, account, since),
      nextPage,
      cursor: nextPage ? since : account.version,
      latestStamp: latestStampFor(account, now),
    };
  });
};
