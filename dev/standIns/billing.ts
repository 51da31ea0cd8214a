import type {
  BillingService,
  Clock,
  KeyValueStorage,
  PurchaseResult,
} from '../../app/src/services/types';
import { readReceipt, writeReceipt } from './receiptFormat';

const DAY_MS = 24 * 60 * 60 * 1000;
const OUTCOMES = ['pending', 'cancelled', 'failed', 'expired'] as const;
export type BillingOutcome = (typeof OUTCOMES)[number];

const STATES = {
  renewing: { daysLeft: 365, renewal: 'automatic' },
  cancelled: { daysLeft: 200, renewal: 'cancelled' },
  grace: { daysLeft: 16, renewal: 'paymentFailed' },
  unpaid: { daysLeft: -1, renewal: 'paymentFailed' },
  ended: { daysLeft: -1, renewal: 'cancelled' },
} as const;
type SubscriptionState = keyof typeof STATES;

export const isSubscriptionState = (name: string): name is SubscriptionState =>
  Object.keys(STATES).includes(name);

const OUTCOME_KEY = 'billing.outcome';
const receiptKey = (accountId: string) => `billing.receipt.${accountId}`;
const changedKey = (accountId: string) => `billing.changed.${accountId}`;

const receiptIn = (state: SubscriptionState, buyerId: string, clock: Clock) => {
  const { daysLeft, renewal } = STATES[state];
  const expiresAt = clock.now() + daysLeft * DAY_MS;
  return writeReceipt({ buyerId, expiresAt, renewal });
};

/**
 * Puts every subscription that was bought into this state. The pretend store's
 * server knows only what receipts say, so even an ended one is handed to the
 * app until it is acknowledged.
 */
export const setSubscriptionState = async (
  storage: KeyValueStorage,
  clock: Clock,
  state: SubscriptionState,
) => {
  const stored = await storage.getMany(await storage.getAllKeys());
  for (const text of Object.values(stored)) {
    const buyerId = readReceipt(text ?? '')?.buyerId;
    if (buyerId) {
      await storage.setMany({
        [receiptKey(buyerId)]: receiptIn(state, buyerId, clock),
        [changedKey(buyerId)]: state,
      });
    }
  }
};

/**
 * Makes every purchase and restore end this way. Null lets them succeed, and
 * completes a pending one.
 */
export const setBillingOutcome = (
  storage: KeyValueStorage,
  outcome: BillingOutcome | null,
) => storage.setMany({ [OUTCOME_KEY]: outcome ?? '' });

const purchased = (receipt: string): PurchaseResult => ({
  status: 'purchased',
  platform: 'ios',
  receipt,
});

/**
 * An app store that charges nothing. `storage` plays the store's own records,
 * so devices that are handed the same one can restore each other's purchases.
 */
export const createBillingStandIn = (
  storage: KeyValueStorage,
  clock: Clock,
): BillingService => {
  const read = async (accountId: string) => {
    const stored = await storage.getMany([
      OUTCOME_KEY,
      receiptKey(accountId),
      changedKey(accountId),
    ]);
    const outcome = OUTCOMES.find(known => known === stored[OUTCOME_KEY]);
    const receipt = stored[receiptKey(accountId)];
    const { expiresAt = null, renewal } = readReceipt(receipt ?? '') ?? {};
    const current =
      (expiresAt ?? 0) > clock.now() || Boolean(stored[changedKey(accountId)]);
    const pending = current && outcome === 'pending';
    const active = current && !pending && outcome !== 'expired';
    const autoRenews = renewal !== 'cancelled';
    return {
      outcome,
      receipt,
      status: { active, expiresAt, autoRenews, pending },
    };
  };

  return {
    getPrice: async () => '$19.99',
    getStatus: async accountId => (await read(accountId)).status,
    purchase: async buyerId => {
      const { outcome } = await read(buyerId);
      if (outcome && outcome !== 'pending') {
        return { status: outcome };
      }
      const receipt = receiptIn('renewing', buyerId, clock);
      await storage.setMany({ [receiptKey(buyerId)]: receipt });
      return outcome ? { status: outcome } : purchased(receipt);
    },
    acknowledge: receipt =>
      storage.removeMany([changedKey(readReceipt(receipt)?.buyerId ?? '')]),
    restore: async accountId => {
      const { outcome, receipt, status } = await read(accountId);
      if (outcome || !receipt) {
        return { status: outcome ?? 'nothingToRestore' };
      }
      return status.active ? purchased(receipt) : { status: 'expired' };
    },
  };
};
