import type { Removal, Role, Series } from '@monthcast/domain';

// Times are milliseconds since 1970. Versions are microseconds, and are only
// ever compared.

export interface AccountRow {
  id: string;
  email: string;
  cloudId: string;
  /** Of the last write that this account can see. */
  version: number;
}

export interface SessionRow {
  tokenHash: string;
  accountId: string;
  createdAt: number;
  expiresAt: number;
}

export interface ChallengeRow {
  id: string;
  email: string;
  codeHash: string;
  tries: number;
  expiresAt: number;
}

/** The recent attempts at one rate-limited action. */
export interface AttemptsRow {
  keyHash: string;
  times: number[];
  expiresAt: number;
}

export interface SubscriptionRow {
  /** A hash of the platform and the purchase key, whose length has no bound. */
  id: string;
  accountId: string;
  platform: 'ios' | 'android';
  receipt: string;
  expiresAt: number;
  revoked: boolean;
  /** When the store last answered. */
  checkedAt: number;
  /** Null once the store is no longer asked. */
  nextCheckAt: number | null;
}

export interface SeriesRow extends Series {
  ownerId: string;
  shareCodeExpiresAt: number | null;
  shared: boolean;
  purgedThrough: number;
  /** When this record arrived. A tombstone ages from here, not from its stamp. */
  receivedAt: number;
}

export interface MembershipRow {
  seriesId: string;
  accountId: string;
  role: Role;
  joinedAt: number;
  /** Null while it lasts. */
  endReason: Removal['reason'] | null;
  /** Of the last change to the series that this member must hear of. */
  version: number;
  /** A device whose cursor is before this is sent the series whole. */
  wholeVersion: number;
}
