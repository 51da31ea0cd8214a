import { confirmReceipt } from '../../server/services/subscriptions';
import type {
  Context,
  ReceiptClaim,
  VerifiedPurchase,
} from '../../server/services/types';
import { readReceipt } from './receiptFormat';

/** The pretend store's server: a `ReceiptVerifier` with controls. */
export const createReceiptStandIn = () => {
  const lastClaims = new Map<string, ReceiptClaim>();
  const amendments = new Map<string, Partial<VerifiedPurchase>>();

  /** Changes what the store says of the account's latest receipt. */
  const amend = (accountId: string, change: Partial<VerifiedPurchase>) => {
    const claim = lastClaims.get(accountId);
    if (!claim) {
      throw new Error('This account has not confirmed a receipt.');
    }
    amendments.set(claim.receipt, {
      ...amendments.get(claim.receipt),
      ...change,
    });
    return claim;
  };

  const standIn = {
    /** While true, the store cannot be reached. */
    down: false,
    calls: 0,
    verify: async (claim: ReceiptClaim): Promise<VerifiedPurchase | null> => {
      standIn.calls++;
      if (standIn.down) {
        throw new Error('The store is down.');
      }
      const purchase = readReceipt(claim.receipt);
      if (!purchase) {
        return null;
      }
      lastClaims.set(claim.accountId, claim);
      return {
        purchaseKey: purchase.buyerId,
        expiresAt: purchase.expiresAt,
        revoked: false,
        renewal: purchase.renewal,
        ...amendments.get(claim.receipt),
      };
    },
    /** The server hears of a refund or a renewal at its next check. */
    refund: (accountId: string) => {
      amend(accountId, { revoked: true });
    },
    renew: (accountId: string, expiresAt: number) => {
      amend(accountId, { expiresAt });
    },
    /** Ends the subscription now, at the store and on that server. */
    lapse: (context: Context, accountId: string) =>
      confirmReceipt(
        context,
        amend(accountId, { expiresAt: context.clock.now() - 1 }),
      ),
  };
  return standIn;
};

export type ReceiptStandIn = ReturnType<typeof createReceiptStandIn>;
