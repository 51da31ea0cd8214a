import { LIMITS, type Role } from '@monthcast/domain';
import { formatCount } from '../../utils/formatNumber';
import { Refusal } from '../../utils/refusal';
import { Cancelled } from '../../utils/runInSlices';
import { ApiFailure, type FailureCode } from './failure';

/** What users read when something stops short for a reason on the device. */
export const MESSAGES = {
  signInIncomplete: "Sign-in didn't complete",
  noBilling: "Subscriptions aren't available in this version",
  storeUnavailable: 'The store didn’t answer. Try again in a moment.',
  purchaseFailed: 'The purchase didn’t go through. Try again.',
  purchasePending:
    'Your purchase is waiting for payment or approval. Sync starts once the store completes it.',
  purchaseUnconfirmed:
    'Your purchase is saved, but the server couldn’t confirm it yet. Tap Sync Now to try again.',
  subscriptionExpired:
    'That subscription has expired. Subscribe again to keep syncing.',
  nothingToRestore:
    'There is no subscription to restore. Check which account the store is using.',
  notStored:
    'Sync is paused because this device can’t save. Free some space, then sync again.',
  interrupted: 'That was interrupted by a change of account. Try again.',
  unexpected: 'Something went wrong. Your series are safe on this device.',
  subscriptionUnchecked: "Can't be checked now",
  checking: 'Checking…',
  paymentPending: 'Purchase pending',
} as const;

const OUT_OF_DATE =
  'The server couldn’t accept that. Update Monthcast and try again.';
const SERVER_TROUBLE = 'The server is having trouble. Try again in a moment.';

const FAILURES: Record<FailureCode, string> = {
  TIMEOUT: 'The server took too long to answer. Try again in a moment.',
  UNREACHABLE: 'Can’t reach the server. Check your connection and try again.',
  BAD_REPLY:
    'The server’s answer couldn’t be read. Check your connection, or update Monthcast.',
  BAD_REQUEST: OUT_OF_DATE,
  TOO_LARGE: OUT_OF_DATE,
  UNAUTHENTICATED:
    'You were signed out of sync. Your series are still here; sign in to sync them.',
  SIGNIN_FAILED: 'Check the code, or ask for a new one.',
  SUBSCRIPTION_REQUIRED: 'Sync and sharing need an active subscription.',
  NOT_FOUND: 'That isn’t in the cloud. Sync, then try again.',
  CODE_INVALID: 'That code isn’t valid. Check it, or ask for a new one.',
  NOT_OWNER: 'Only the owner of the series can do that.',
  CLOUD_RESET:
    'Your cloud copy was deleted or replaced. Tap Sync Now to start it again.',
  RECEIPT_IN_USE:
    'That subscription belongs to another Monthcast account. Sign in with that account.',
  RECEIPT_INVALID:
    'The store didn’t confirm that purchase. If you were charged, tap Restore.',
  get LIMIT() {
    return `A series can have ${LIMITS.membersPerSeries} members and an account ${formatCount(LIMITS.series)} series, and one of them is full.`;
  },
  RATE_LIMITED: 'Too many tries. Wait a while, then try again.',
  INTERNAL: SERVER_TROUBLE,
  UNAVAILABLE: SERVER_TROUBLE,
  BILLING_UNAVAILABLE:
    'Your subscription can’t be checked right now. Try again later.',
  MAIL_UNAVAILABLE: 'The code couldn’t be sent. Try again in a moment.',
};

export const messageOf = (code: FailureCode): string => FAILURES[code];

/** Null for an error that nothing expects, which is then worth a report. */
export const expectedMessageOf = (error: unknown): string | null => {
  if (error instanceof ApiFailure) {
    return messageOf(error.code);
  }
  if (error instanceof Cancelled) {
    return MESSAGES.interrupted;
  }
  return error instanceof Refusal ? error.message : null;
};

export const joinedButNotPulled = (name: string, role: Role): string =>
  `You ${role === 'owner' ? 'own' : 'joined'} “${name}”. It will appear after your next sync.`;
