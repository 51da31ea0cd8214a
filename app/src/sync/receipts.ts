import type { Account } from '@monthcast/domain';
import type { SavedSync } from '../services/storage/syncFormat';
import type { StoreStatus } from '../services/types';

const RESEND_AFTER_MS = 60 * 1000;
/** Apple drops an unanswered request for approval after a day, and tells nobody. */
const APPROVAL_LIFE_MS = 24 * 60 * 60 * 1000;

/** Changes whenever the store or the server says something new. */
export const summarize = (status: StoreStatus, account: Account): string =>
  JSON.stringify([
    account.id,
    account.subscriptionActive,
    account.expiresAt,
    status.expiresAt,
    status.autoRenews,
  ]);

/**
 * Whether to send the receipt of a subscription that the store calls active.
 * Google Play shows a device no sign of a mended payment, so an account that is
 * not paid up is asked about again.
 */
export const isReceiptDue = (
  { lastReceipt }: SavedSync,
  status: StoreStatus,
  account: Account,
  now: number,
): boolean => {
  const paidUp =
    account.subscriptionActive && account.renewal !== 'paymentFailed';
  return (
    lastReceipt?.summary !== summarize(status, account) ||
    (!paidUp && Math.abs(now - lastReceipt.handledAt) >= RESEND_AFTER_MS)
  );
};

/** Since when a purchase has awaited its payment; null if none does. */
export const pendingSince = (
  { paymentPendingSince: since }: SavedSync,
  { active, pending }: StoreStatus,
  now: number,
): number | null => {
  const recent = since !== null && now - since < APPROVAL_LIFE_MS;
  return !active && (pending ?? recent) ? (since ?? now) : null;
};
