import { renewalSchema, type Renewal } from '@monthcast/domain';

/** What the pretend store's receipts say, in the clear. */
export interface StandInPurchase {
  buyerId: string;
  expiresAt: number;
  renewal?: Renewal;
}

/** Like a store's, no two are alike, even for the same buyer and expiry. */
export const writeReceipt = ({
  buyerId,
  expiresAt,
  renewal = 'automatic',
}: StandInPurchase): string =>
  `stand-in:${buyerId}:${expiresAt}:${Math.random().toString(36).slice(2)}:${renewal}`;

export const readReceipt = (receipt: string): StandInPurchase | null => {
  const match = /^stand-in:([^:]+):(\d{1,15}):\w*(?::(\w+))?$/.exec(receipt);
  return (
    match && {
      buyerId: match[1],
      expiresAt: Number(match[2]),
      renewal: renewalSchema.safeParse(match[3]).data,
    }
  );
};
