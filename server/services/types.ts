import type { ConfirmRequest, Renewal } from '@monthcast/domain';
import type { Background } from './background';
import type { RateLimits } from './rateLimits';
import type { Repository } from './repository';
import type { Timeouts } from './timeouts';

interface Clock {
  /** Milliseconds since 1970. */
  now(): number;
}

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Rejects when the mail was not accepted for delivery. */
  send(mail: Mail): Promise<void>;
}

export interface VerifiedPurchase {
  /**
   * The same for every renewal of one subscription: Apple's original
   * transaction id, Google's purchase token.
   */
  purchaseKey: string;
  /** When access ends, after any grace period. */
  expiresAt: number;
  /** Refunded, or withdrawn by the store. */
  revoked: boolean;
  renewal?: Renewal | null;
}

export interface ReceiptClaim extends ConfirmRequest {
  accountId: string;
}

export interface ReceiptVerifier {
  /** Null when the store disowns the receipt. Rejects when it cannot be asked. */
  verify(claim: ReceiptClaim): Promise<VerifiedPurchase | null>;
}

export interface Logger {
  info(line: string): void;
  error(line: string): void;
}

/** Everything outside the server's rules, handed in by an entry point. */
export interface Context {
  repository: Repository;
  mailer: Mailer;
  /** Without one, nobody is entitled to sync. */
  receipts: ReceiptVerifier | null;
  clock: Clock;
  logger: Logger;
  /** Keys the hashes of codes and addresses. */
  secret: string;
  rateLimits: RateLimits;
  timeouts: Timeouts;
  background: Background;
}
