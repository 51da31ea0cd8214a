import { maxBy } from 'es-toolkit';
import { ApiError } from './apiError';
import { askStore, billingUnavailable } from './askStore';
import { DAY_MS, HOUR_MS } from './durations';
import { logFailure } from './logFailure';
import type { SubscriptionRow } from './rows';
import { plainHash } from './secrets';
import { requireAccount } from './sessions';
import type { Context, ReceiptClaim, VerifiedPurchase } from './types';

/** How long after a lapse a store may still collect a failed payment. */
const RENEWAL_WATCH_MS = 60 * DAY_MS;
const RECHECK_BATCH = 20;

interface Entitlement {
  /** `unknown`: the expiry has passed, and the store could not be asked. */
  state: 'active' | 'lapsed' | 'unknown';
  /** The purchase that lasts longest, refunded ones aside. */
  latest?: SubscriptionRow;
}

const isActive = (row: SubscriptionRow, now: number) =>
  !row.revoked && row.expiresAt > now;

/** By the store's last answer, and not merely by the time since. */
const hasEnded = (row: SubscriptionRow) => !isActive(row, row.checkedAt);

const mayHaveRenewed = (row: SubscriptionRow, now: number) =>
  !hasEnded(row) && !isActive(row, now);

const answered = (
  { expiresAt, revoked, renewal = null }: Omit<VerifiedPurchase, 'purchaseKey'>,
  now: number,
) => {
  const dueAt = Math.min(now + DAY_MS, expiresAt > now ? expiresAt : Infinity);
  const nextCheckAt = now < expiresAt + RENEWAL_WATCH_MS ? dueAt : null;
  return { expiresAt, revoked, renewal, checkedAt: now, nextCheckAt };
};

const postponed = (now: number) => ({ nextCheckAt: now + HOUR_MS });

/** An outage leaves the stored expiry as it is. */
const recheck = async (
  { repository, receipts, clock, logger }: Context,
  row: SubscriptionRow,
): Promise<SubscriptionRow> => {
  const now = clock.now();
  const update = await askStore(receipts, row).then(
    purchase => answered(purchase ?? { ...row, revoked: true }, now),
    error => {
      logFailure(logger, 'A receipt could not be rechecked', error);
      return postponed(now);
    },
  );
  return repository.transaction(async ({ subscriptions }) => {
    const current = await subscriptions.lock(row.id);
    // While the store was asked, the account went or lost the purchase.
    if (current?.accountId !== row.accountId) {
      return { ...row, revoked: true };
    }
    // Or a newer answer came.
    if (current.receipt !== row.receipt || current.checkedAt > now) {
      return current;
    }
    const updated = { ...current, ...update };
    await subscriptions.save([updated]);
    return updated;
  });
};

export const entitlementOf = async (
  context: Context,
  accountId: string,
): Promise<Entitlement> => {
  if (!context.receipts) {
    return { state: 'lapsed' };
  }
  const now = context.clock.now();
  const stored = await context.repository.run(store =>
    store.subscriptions.ofAccount(accountId),
  );
  // A call that would otherwise be refused does not wait for the next check.
  const covered = stored.some(row => isActive(row, now));
  const isDue = (row: SubscriptionRow) =>
    covered
      ? (row.nextCheckAt ?? Infinity) <= now
      : (row.nextCheckAt ?? row.checkedAt + DAY_MS) <= now ||
        mayHaveRenewed(row, now);
  const rows = await Promise.all(
    stored.map(row => (isDue(row) ? recheck(context, row) : row)),
  );

  const latest = maxBy(
    rows.filter(row => !row.revoked),
    row => row.expiresAt,
  );
  if (rows.some(row => isActive(row, now))) {
    return { state: 'active', latest };
  }
  const unanswered = rows.some(row => mayHaveRenewed(row, now));
  return { state: unanswered ? 'unknown' : 'lapsed', latest };
};

export const requireEntitlement = async (
  context: Context,
  accountId: string,
) => {
  const { state } = await entitlementOf(context, accountId);
  if (state === 'unknown') {
    throw billingUnavailable();
  }
  if (state === 'lapsed') {
    throw new ApiError('SUBSCRIPTION_REQUIRED', 'This needs a subscription.');
  }
};

/** Asks the store whether another account that has the purchase still should. */
const recheckHolder = async (context: Context, claimed: SubscriptionRow) => {
  const holder = await context.repository.transaction(({ subscriptions }) =>
    subscriptions.lock(claimed.id),
  );
  if (holder && holder.accountId !== claimed.accountId && !hasEnded(holder)) {
    await recheck(context, holder);
  }
};

/** Apple keeps the purchase key when an ended subscription is bought again. */
const mayReplace = (holder: SubscriptionRow, claimed: SubscriptionRow) =>
  holder.accountId === claimed.accountId ||
  (hasEnded(holder) && !hasEnded(claimed));

export const confirmReceipt = async (context: Context, claim: ReceiptClaim) => {
  const { repository, receipts, clock } = context;
  const now = clock.now();
  const purchase = await askStore(receipts, claim);
  if (!purchase) {
    throw new ApiError('RECEIPT_INVALID', 'The store disowns this receipt.');
  }
  const row: SubscriptionRow = {
    id: plainHash(`${claim.platform}:${purchase.purchaseKey}`),
    ...claim,
    ...answered(purchase, now),
  };
  await recheckHolder(context, row);
  await repository.transaction(async ({ accounts, subscriptions }) => {
    const [account] = await accounts.lock([claim.accountId]);
    requireAccount(account);
    // A refund ends a subscription that is known, and stores no new one.
    const holder = await (purchase.revoked
      ? subscriptions.lock(row.id)
      : subscriptions.lockOrAdd(row));
    if (holder && mayReplace(holder, row)) {
      await subscriptions.save([row]);
    } else if (!purchase.revoked) {
      throw new ApiError(
        'RECEIPT_IN_USE',
        'Another account has this purchase.',
      );
    }
  });
  if (purchase.revoked) {
    throw new ApiError('RECEIPT_INVALID', 'This purchase was refunded.');
  }
};

/** Rechecks a batch of the receipts that are due. False when none was. */
export const recheckDueReceipts = async (context: Context) => {
  if (!context.receipts) {
    return false;
  }
  // Postponing claims them, so that no lock is held while the store is asked
  // and no other process asks as well.
  const due = await context.repository.transaction(
    async ({ subscriptions }) => {
      const now = context.clock.now();
      const rows = await subscriptions.lockDue(now, RECHECK_BATCH);
      await subscriptions.save(
        rows.map(row => ({ ...row, ...postponed(now) })),
      );
      return rows;
    },
  );
  await Promise.all(due.map(row => recheck(context, row)));
  return due.length > 0;
};
