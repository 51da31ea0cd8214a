import type { RecordsByKind, Removal, Role } from '@monthcast/domain';
import { compact, groupBy, invariant, keyBy, uniq } from 'es-toolkit';
import { LockedAccounts } from './lockedAccounts';
import type { Nested, NestedKind } from './nestedKinds';
import type { Store } from './repository';
import type { AccountRow, MembershipRow, SeriesRow } from './rows';
import { minus, plus, usageOfSeries } from './usage';
import { nextVersion } from './versions';

export const NO_SHARE_CODE = { shareCode: null, shareCodeExpiresAt: null };

export interface Locks {
  /** Missing for the server's own work. */
  callerId?: string;
  seriesIds?: string[];
  /** Besides the accounts of the caller and of the series' members. */
  accountIds?: string[];
}

/**
 * The one way to change records and memberships. It collects changes to locked
 * rows, and `save` writes them under one version, a statement for each table.
 */
export class Write {
  private readonly added = new Set<string>();
  private readonly updated = new Set<string>();
  private readonly erased: string[] = [];
  private readonly forgotten: string[] = [];
  private readonly touched = new Set<MembershipRow>();
  private readonly recordSaves: (() => Promise<void>)[] = [];

  private constructor(
    readonly store: Store,
    readonly now: number,
    readonly version: number,
    readonly accounts: LockedAccounts,
    private readonly callerId: string | undefined,
    private readonly series: Partial<Record<string, SeriesRow>>,
    private readonly memberships: Partial<Record<string, MembershipRow[]>>,
  ) {}

  /**
   * Locks the series, then the accounts. With one order for everybody there is
   * no deadlock, and rights that are checked afterwards hold until the commit.
   */
  static async begin(
    store: Store,
    now: number,
    { callerId, seriesIds = [], accountIds = [] }: Locks,
  ): Promise<Write> {
    const series = await store.series.lock(seriesIds);
    const memberships = await store.memberships.ofSeries(seriesIds, callerId);
    const memberIds = memberships.map(({ accountId }) => accountId);
    const accounts = await store.accounts.lock(
      uniq(compact([callerId, ...accountIds, ...memberIds])),
    );
    return new Write(
      store,
      now,
      nextVersion(now, accounts),
      new LockedAccounts(accounts),
      callerId,
      keyBy(series, ({ id }) => id),
      groupBy(memberships, ({ seriesId }) => seriesId),
    );
  }

  get caller(): AccountRow {
    invariant(this.callerId, "The server's own work has no caller.");
    return this.accounts.get(this.callerId);
  }

  seriesOf(seriesId: string): SeriesRow | undefined {
    return this.series[seriesId];
  }

  /** The caller's membership, which may have ended. */
  ownMembership(seriesId: string): MembershipRow | undefined {
    return this.memberships[seriesId]?.find(
      row => row.accountId === this.callerId,
    );
  }

  membersOf(seriesId: string): MembershipRow[] {
    return (this.memberships[seriesId] ?? []).filter(row => !row.endReason);
  }

  putSeries(row: SeriesRow) {
    if (!this.series[row.id]) {
      this.added.add(row.id);
    } else if (!this.added.has(row.id)) {
      this.updated.add(row.id);
    }
    this.replaceSeries(row.id, row);
    this.announce(row.id);
  }

  putRecords<Kind extends NestedKind>(
    kind: Kind,
    records: Nested<RecordsByKind[Kind]>[],
  ) {
    const arrival = {
      version: this.version,
      receivedAt: this.now,
      authorId: this.caller.id,
    };
    this.recordSaves.push(() =>
      this.store.records[kind].save(records, arrival),
    );
  }

  /** Puts the series in every member's next pull. */
  announce(seriesId: string, change?: Partial<MembershipRow>) {
    for (const membership of this.membersOf(seriesId)) {
      this.touch(membership, change);
    }
  }

  admitCaller(seriesId: string, role: Role) {
    const membership: MembershipRow = {
      seriesId,
      accountId: this.caller.id,
      role,
      joinedAt: this.now,
      endReason: null,
      version: this.version,
      wholeVersion: this.version,
      revivedVersion: 0,
    };
    this.memberships[seriesId] = [...this.otherMembers(seriesId), membership];
    this.touch(membership);
    this.updateShared(seriesId);
  }

  /** The member's devices will remove the series. */
  endMembership(membership: MembershipRow, endReason: Removal['reason']) {
    this.touch(membership, { endReason });
    this.updateShared(membership.seriesId);
  }

  /** Leaves no trace, so the caller's devices keep their copies. */
  forgetCaller(seriesId: string) {
    this.memberships[seriesId] = this.otherMembers(seriesId);
    this.forgotten.push(seriesId);
    this.updateShared(seriesId);
  }

  /** Removes the series with its children, and ends its memberships. */
  eraseSeries(seriesId: string) {
    this.replaceSeries(seriesId, undefined);
    this.erased.push(seriesId);
    for (const membership of this.membersOf(seriesId)) {
      this.endMembership(membership, 'deleted');
    }
  }

  async save() {
    const { store, version } = this;
    const rowsOf = (ids: Set<string>) =>
      [...ids].flatMap(id => this.series[id] ?? []);
    const memberships = [...this.touched];

    await store.series.add(rowsOf(this.added));
    await store.series.save(rowsOf(this.updated));
    await store.series.remove(this.erased);
    for (const saveRecords of this.recordSaves) {
      await saveRecords();
    }
    await store.memberships.save(memberships);
    if (this.forgotten.length > 0) {
      await store.memberships.remove(this.caller.id, this.forgotten);
    }
    for (const { accountId } of memberships) {
      this.accounts.update(accountId, { version });
    }
    await store.accounts.save(this.accounts.changed);
  }

  /** Every change to a series passes here, which keeps its owner's total right. */
  private replaceSeries(seriesId: string, after: SeriesRow | undefined) {
    const before = this.series[seriesId];
    const ownerId = (after ?? before)?.ownerId;
    this.series[seriesId] = after;
    if (ownerId) {
      const gain = minus(usageOfSeries(after), usageOfSeries(before));
      const { seriesUsage } = this.accounts.get(ownerId);
      this.accounts.update(ownerId, { seriesUsage: plus(seriesUsage, gain) });
    }
  }

  private otherMembers(seriesId: string): MembershipRow[] {
    return this.membersOf(seriesId).filter(
      row => row.accountId !== this.callerId,
    );
  }

  private touch(membership: MembershipRow, change?: Partial<MembershipRow>) {
    this.touched.add(
      Object.assign(membership, change, { version: this.version }),
    );
  }

  private updateShared(seriesId: string) {
    const row = this.series[seriesId];
    const shared = this.membersOf(seriesId).length > 1;
    if (row && row.shared !== shared) {
      this.putSeries({ ...row, shared });
    }
  }
}
