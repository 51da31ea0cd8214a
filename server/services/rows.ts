import type {
  Renewal,
  StorePlatform,
  Removal,
  Role,
  Series,
} from '@monthcast/domain';
import type { NestedKind } from './nestedKinds';

// Times are milliseconds since 1970, and versions are microseconds.

/** A count of records. */
export interface Usage {
  live: number;
  /** With tombstones, cleared months and what deleted series hold. */
  stored: number;
}

/** What a series or an account keeps about the records that belong to it. */
export interface ParentRow {
  usage: Partial<Record<NestedKind, Usage>>;
  /** The latest stamp among the purged tombstones, or 0. */
  purgedThrough: number;
}

export interface AccountRow extends ParentRow {
  id: string;
  email: string;
  cloudId: string;
  /** Of the last write that this account can see. */
  version: number;
  /** Of the last write to the account's own records. */
  recordsVersion: number;
  /** A device whose cursor is before this is sent all of those records. */
  wholeVersion: number;
  /** The series that it owns and all of their records, counted together. */
  seriesUsage: Usage;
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
  platform: StorePlatform;
  receipt: string;
  expiresAt: number;
  revoked: boolean;
  /** Null if the verifier does not say. */
  renewal: Renewal | null;
  /** When the store last answered. */
  checkedAt: number;
  /** Null once the store is asked only when the account calls. */
  nextCheckAt: number | null;
}

export interface SeriesRow extends Series, ParentRow {
  ownerId: string;
  shareCodeExpiresAt: number | null;
  shared: boolean;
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
  /** Of the series' last return from deletion in this membership, or 0. */
  revivedVersion: number;
}
