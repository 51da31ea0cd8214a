/** What the pretend store's receipts say, in the clear. */
export interface StandInPurchase {
  buyerId: string;
  expiresAt: number;
}

/** Like a store's, no two are alike, even for the same buyer and expiry. */
export const writeReceipt = ({ buyerId, expiresAt }: StandInPurchase): string =>
  `stand-in:${buyerId}:${expiresAt}:${Math.random().toString(36).slice(2)}`;

export const readReceipt = (receipt: string): StandInPurchase | null => {
  const match = /^stand-in:([^:]+):(\d{1,15}):\w*$/.exec(receipt);
  return match && { buyerId: match[1], expiresAt: Number(match[2]) };
};
