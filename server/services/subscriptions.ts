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
  expiresAt: number | null;
}

const isActive = (row: SubscriptionRow, now: number) =>
  !row.revoked && row.expiresAt > now;

const mayHaveRenewed = (row: SubscriptionRow, now: number) =>
  isActive(row, row.checkedAt) && !isActive(row, now);

const answered = (
  { expiresAt, revoked }: Omit<VerifiedPurchase, 'purchaseKey'>,
  now: number,
) => {
  const dueAt = Math.min(now + DAY_MS, expiresAt > now ? expiresAt : Infinity);
  const nextCheckAt = now < expiresAt + RENEWAL_WATCH_MS ? dueAt : null;
  return { expiresAt, revoked, checkedAt: now, nextCheckAt };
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
    // While the store was asked, the account went or a newer answer came.
    if (
      !current ||
      current.receipt !== row.receipt ||
      current.checkedAt > now
    ) {
      return current ?? row;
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
    return { state: 'lapsed', expiresAt: null };
  }
  const now = context.clock.now();
  const stored = await context.repository.run(store =>
    store.subscriptions.ofAccount(accountId),
  );
  // A call that would otherwise be refused does not wait for the next check.
  const covered = stored.some(row => isActive(row, now));
  const isDue = (row: SubscriptionRow) =>
    (row.nextCheckAt ?? Infinity) <= now ||
    (!covered && mayHaveRenewed(row, now));
  const rows = await Promise.all(
    stored.map(row => (isDue(row) ? recheck(context, row) : row)),
  );

  const expiries = rows.filter(row => !row.revoked).map(row => row.expiresAt);
  const expiresAt = expiries.length > 0 ? Math.max(...expiries) : null;
  if (rows.some(row => isActive(row, now))) {
    return { state: 'active', expiresAt };
  }
  const unanswered = rows.some(row => mayHaveRenewed(row, now));
  return { state: unanswered ? 'unknown' : 'lapsed', expiresAt };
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

export const confirmReceipt = async (
  { repository, receipts, clock }: Context,
  claim: ReceiptClaim,
) => {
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
  await repository.transaction(async ({ accounts, subscriptions }) => {
    const [account] = await accounts.lock([claim.accountId]);
    requireAccount(account);
    // A refund ends a subscription that is known, and stores no new one.
    const holder = await (purchase.revoked
      ? subscriptions.lock(row.id)
      : subscriptions.lockOrAdd(row));
    if (holder?.accountId === claim.accountId) {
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
