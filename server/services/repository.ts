import type { ChildKind, RecordsByKind } from '@monthcast/domain';
import type { Nested, NestedKind } from './nestedKinds';
import type {
  AccountRow,
  AttemptsRow,
  ChallengeRow,
  MembershipRow,
  SeriesRow,
  SessionRow,
  SubscriptionRow,
  Usage,
} from './rows';

export interface Arrival {
  version: number;
  receivedAt: number;
  /** Null for a record from before the server noted this. */
  authorId: string | null;
}

/** The records of one parent that have a later version than `after`. */
export interface ChangeRange {
  parentId: string;
  after: number;
}

/** A place in an account's memberships, in (version, series id) order. */
export interface FeedPosition {
  version: number;
  seriesId: string;
}

export type Stored<Fields> = Nested<Fields> & Pick<Arrival, 'authorId'>;

/** The records of one kind. */
export interface RecordTable<Fields> {
  /** The stored records that have the same keys as these. */
  findMatching(records: Nested<Fields>[]): Promise<Nested<Fields>[]>;
  findChanged(ranges: ChangeRange[]): Promise<Stored<Fields>[]>;
  save(records: Nested<Fields>[], arrival: Arrival): Promise<void>;
  removeAll(parentId: string): Promise<void>;
  /** Ids of parents that have one which arrived no later than `cutoff`. */
  parentsWithTombstones(cutoff: number, limit: number): Promise<string[]>;
  /** Returns what it removed from each parent that had any. */
  removeTombstones(
    parentIds: string[],
    cutoff: number,
  ): Promise<{ parentId: string; count: number; latestStamp: number }[]>;
}

interface Expiring {
  removeExpired(now: number): Promise<void>;
}

/**
 * Loads, saves and locks, and decides nothing. A `lock` lasts to the end of
 * the transaction and takes its rows in id order; a `save` inserts or replaces.
 */
export interface Store {
  accounts: {
    find(ids: string[]): Promise<AccountRow[]>;
    lock(ids: string[]): Promise<AccountRow[]>;
    /** Locks the account that has this address, adding `row` if none does. */
    lockOrAdd(row: AccountRow): Promise<AccountRow>;
    save(rows: AccountRow[]): Promise<void>;
    replaceCloudId(id: string): Promise<void>;
    replaceEveryCloudId(): Promise<void>;
    /** With its sessions and subscriptions. */
    remove(id: string): Promise<void>;
  };
  sessions: Expiring & {
    find(tokenHash: string): Promise<SessionRow | null>;
    add(row: SessionRow): Promise<void>;
    extend(tokenHash: string, expiresAt: number): Promise<void>;
    remove(tokenHash: string): Promise<void>;
  };
  challenges: Expiring & {
    lock(id: string): Promise<ChallengeRow | null>;
    save(row: ChallengeRow): Promise<void>;
    remove(id: string): Promise<void>;
  };
  attempts: Expiring & {
    lockOrAdd(row: AttemptsRow): Promise<AttemptsRow>;
    save(row: AttemptsRow): Promise<void>;
  };
  subscriptions: {
    ofAccount(accountId: string): Promise<SubscriptionRow[]>;
    lock(id: string): Promise<SubscriptionRow | null>;
    lockOrAdd(row: SubscriptionRow): Promise<SubscriptionRow>;
    /** Passes over rows that another transaction has locked. */
    lockDue(now: number, limit: number): Promise<SubscriptionRow[]>;
    save(rows: SubscriptionRow[]): Promise<void>;
  };
  series: {
    find(ids: string[]): Promise<SeriesRow[]>;
    findByShareCode(shareCode: string): Promise<SeriesRow | null>;
    lock(ids: string[]): Promise<SeriesRow[]>;
    /** Of the series that an account owns or has joined. */
    usage(accountId: string): Promise<Usage>;
    /** Ids of tombstones that arrived no later than `cutoff`. */
    deletedBy(cutoff: number, limit: number): Promise<string[]>;
    /** An id that turns out to be taken runs the transaction again. */
    add(rows: SeriesRow[]): Promise<void>;
    save(rows: SeriesRow[]): Promise<void>;
    /** With their children, but not their memberships. */
    remove(ids: string[]): Promise<void>;
    unshareAll(): Promise<void>;
  };
  memberships: {
    /** Those that last, and `accountId`'s own even if ended. */
    ofSeries(seriesIds: string[], accountId?: string): Promise<MembershipRow[]>;
    feed(
      accountId: string,
      after: FeedPosition,
      limit: number,
    ): Promise<MembershipRow[]>;
    save(rows: MembershipRow[]): Promise<void>;
    remove(accountId: string, seriesIds: string[]): Promise<void>;
    removeEditors(): Promise<void>;
  };
  records: { [Kind in NestedKind]: RecordTable<RecordsByKind[Kind]> };
  /** One entry for each series' range, in the order given. */
  countChanged(ranges: ChangeRange[]): Promise<Record<ChildKind, number>[]>;
  identity: {
    /** True once the data has been restored or moved, until `confirm`. */
    isCopy(): Promise<boolean>;
    confirm(): Promise<void>;
  };
}

export type Work<Result> = (store: Store) => Promise<Result>;

/** Each rejects with UNAVAILABLE when the database is away or too busy. */
export interface Repository {
  /** Every statement stands alone. */
  run<Result>(work: Work<Result>): Promise<Result>;
  /** All or nothing. `work` is run again after losing a race. */
  transaction<Result>(work: Work<Result>): Promise<Result>;
  /** Reads that all see one moment. */
  snapshot<Result>(work: Work<Result>): Promise<Result>;
}
