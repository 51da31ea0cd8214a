import type { Account } from '@monthcast/domain';
import { requireAccount } from './sessions';
import { entitlementOf } from './subscriptions';
import type { Context } from './types';

export const describeAccount = async (
  context: Context,
  accountId: string,
): Promise<Account> => {
  const { state, latest } = await entitlementOf(context, accountId);
  const [account] = await context.repository.run(store =>
    store.accounts.find([accountId]),
  );
  const { id, email, cloudId } = requireAccount(account);
  return {
    id,
    email,
    cloudId,
    subscriptionActive: state === 'active',
    subscriptionUnchecked: state === 'unknown',
    expiresAt: latest?.expiresAt ?? null,
    renewal: latest?.renewal ?? null,
    purchasedOn: latest?.platform ?? null,
  };
};
