import type {
  BillingService,
  Clock,
  KeyValueStorage,
  PurchaseResult,
} from '../../app/src/services/types';
import { readReceipt, writeReceipt } from './receiptFormat';

const YEAR_MS = 365 * 24 * 60 * 60 * 1000;
const OUTCOMES = ['cancelled', 'failed', 'expired'] as const;
export type BillingOutcome = (typeof OUTCOMES)[number];

const OUTCOME_KEY = 'billing.outcome';
const receiptKey = (accountId: string) => `billing.receipt.${accountId}`;

/** Makes every purchase and restore end this way. Null lets them succeed. */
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
    const stored = await storage.getMany([OUTCOME_KEY, receiptKey(accountId)]);
    const outcome = OUTCOMES.find(known => known === stored[OUTCOME_KEY]);
    const receipt = stored[receiptKey(accountId)];
    const expiresAt = readReceipt(receipt ?? '')?.expiresAt ?? null;
    const active = outcome !== 'expired' && (expiresAt ?? 0) > clock.now();
    return { outcome, receipt, expiresAt, active };
  };

  return {
    getPrice: async () => '$19.99',
    getStatus: async accountId => {
      const { active, expiresAt } = await read(accountId);
      return { active, expiresAt };
    },
    purchase: async buyerId => {
      const { outcome } = await read(buyerId);
      if (outcome) {
        return { status: outcome };
      }
      const receipt = writeReceipt({
        buyerId,
        expiresAt: clock.now() + YEAR_MS,
      });
      await storage.setMany({ [receiptKey(buyerId)]: receipt });
      return purchased(receipt);
    },
    restore: async accountId => {
      const { outcome, receipt, active } = await read(accountId);
      if (outcome || !receipt) {
        return { status: outcome ?? 'nothingToRestore' };
      }
      return active ? purchased(receipt) : { status: 'expired' };
    },
  };
};
