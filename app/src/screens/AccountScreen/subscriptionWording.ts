import type { Renewal } from '@monthcast/domain';
import { MESSAGES } from '../../services/api/wording';
import type { Subscription } from '../../store/selectors/sync';

const WHILE_ACTIVE: Record<
  Renewal | 'unknown',
  { caption: string; dateLabel: string }
> = {
  automatic: { caption: 'Yearly, renews automatically', dateLabel: 'Renews' },
  cancelled: { caption: 'Cancelled, won’t renew', dateLabel: 'Expires' },
  paymentFailed: { caption: 'Payment failed', dateLabel: 'Grace period ends' },
  unknown: { caption: 'Yearly', dateLabel: 'Expires' },
};

/** The first that holds is the caption. */
const WHILE_INACTIVE: [(subscription: Subscription) => boolean, string][] = [
  [({ unchecked }) => unchecked, MESSAGES.subscriptionUnchecked],
  [({ pending }) => pending, MESSAGES.paymentPending],
  [({ unconfirmed }) => unconfirmed, 'Purchase not confirmed yet'],
  [({ renewal }) => renewal === 'paymentFailed', 'Stopped, payment failed'],
];

/** Where the subscription stands, and what its `expiresAt` is the date of. */
export const wordSubscription = (subscription: Subscription) =>
  subscription.active
    ? WHILE_ACTIVE[subscription.renewal ?? 'unknown']
    : {
        caption:
          WHILE_INACTIVE.find(([holds]) => holds(subscription))?.[1] ??
          'Not subscribed',
        dateLabel: subscription.lapsed ? 'Expired' : 'Confirmed until',
      };
