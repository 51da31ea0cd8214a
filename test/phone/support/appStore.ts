import { Platform } from 'react-native';

import { DAY_MS } from '../../../server/services/durations';

const onApple = Platform.OS === 'ios';

/**
 * One customer's subscription, as the device and the store's server each see it.
 *
 * Apple keeps one purchase key, and cannot be asked what is pending. Google Play
 * makes a key for each purchase, tells the device no expiry, refunds what is
 * unacknowledged after 3 days, and forgets a key 60 days after its expiry.
 */
export const createAppStore = clock => {
  const purchases = [];
  const listeners = new Set();
  let awaitsPayment = false;

  const held = () => purchases.find(({ expiresAt }) => expiresAt > clock.now());

  return {
    purchases,
    /** Completes a pending purchase, or subscribes in the store's settings. */
    pay: () => {
      awaitsPayment = false;
      purchases.push({
        receipt: `receipt-${purchases.length}`,
        paidAt: clock.now(),
        expiresAt: clock.now() + 365 * DAY_MS,
        renewal: 'automatic',
        acknowledged: false,
      });
      listeners.forEach(listener => listener());
    },
    change: changes => Object.assign(purchases.at(-1), changes),

    billing: {
      getPrice: async () => '€19.99',
      getStatus: async () => ({
        active: Boolean(held()),
        expiresAt: (onApple && held()?.expiresAt) || null,
        autoRenews: held()?.renewal !== 'cancelled',
        pending: onApple ? undefined : awaitsPayment,
      }),
      purchase: async () => {
        awaitsPayment = true;
        return { status: 'pending' };
      },
      restore: async () =>
        held()
          ? {
              status: 'purchased',
              platform: Platform.OS,
              receipt: held().receipt,
            }
          : { status: 'nothingToRestore' },
      acknowledge: jest.fn(async receipt => {
        purchases.find(one => one.receipt === receipt).acknowledged = true;
      }),
      onChange: listener => {
        listeners.add(listener);
        return () => listeners.delete(listener);
      },
    },

    verify: async ({ receipt }) => {
      const { paidAt, acknowledged, expiresAt, renewal } = purchases.findLast(
        one => onApple || one.receipt === receipt,
      );
      if (onApple) {
        return { purchaseKey: 'original', expiresAt, renewal, revoked: false };
      }
      const revoked = !acknowledged && clock.now() > paidAt + 3 * DAY_MS;
      return clock.now() > expiresAt + 60 * DAY_MS
        ? null
        : { purchaseKey: receipt, expiresAt, renewal, revoked };
    },
  };
};
