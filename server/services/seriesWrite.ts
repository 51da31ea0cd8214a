import type { RecordsByKind, Removal, Role } from '@monthcast/domain';
import { byId, bySeries, distinct } from './collections';
import type { ChildKind, Store } from './repository';
import type { AccountRow, MembershipRow, SeriesRow } from './rows';
import { requireAccount } from './sessions';
import { nextVersion } from './versions';

export const NO_SHARE_CODE = { shareCode: null, shareCodeExpiresAt: null };

/**
 * The one way to change series and memberships. It collects changes to locked
 * rows, and `save` writes them under one version, a statement for each table.
 */
export class SeriesWrite {
  private readonly added = new Set<string>();
  private readonly updated = new Set<string>();
  private readonly erased: string[] = [];
  private readonly forgotten: string[] = [];
  private readonly touched = new Set<MembershipRow>();
  private readonly childSaves: (() => Promise<void>)[] = [];

  private constructor(
    readonly store: Store,
    readonly now: number,
    readonly version: number,
    private readonly callerRow: AccountRow | undefined,
    private readonly series: Map<string, SeriesRow>,
    private readonly memberships: Map<string, MembershipRow[]>,
  ) {}

  /**
   * Locks the series, then the accounts of the caller and of all members. With
   * one order for everybody there is no deadlock, and rights that are checked
   * afterwards hold until the commit. `callerId` is null for the server's own
   * work.
   */
  static async begin(
    store: Store,
    now: number,
    callerId: string | null,
    seriesIds: string[],
  ): Promise<SeriesWrite> {
    const series = await store.series.lock(seriesIds);
    const memberships = await store.memberships.ofSeries(seriesIds, callerId);
    const accountIds = memberships.map(({ accountId }) => accountId);
    const accounts = await store.accounts.lock(
      distinct(callerId ? [callerId, ...accountIds] : accountIds),
    );
    return new SeriesWrite(
      store,
      now,
      nextVersion(now, accounts),
      accounts.find(({ id }) => id === callerId),
      byId(series),
      bySeries(memberships),
    );
  }

  /** As it was before this write. */
  get caller(): AccountRow {
    return requireAccount(this.callerRow);
  }

  seriesOf(seriesId: string): SeriesRow | undefined {
    return this.series.get(seriesId);
  }

  /** Added by this write, and so without stored children. */
  isNew(seriesId: string): boolean {
    return this.added.has(seriesId);
  }

  /** The caller's membership, which may have ended. */
  ownMembership(seriesId: string): MembershipRow | undefined {
    const { id } = this.caller;
    return this.memberships.get(seriesId)?.find(row => row.accountId === id);
  }

  membersOf(seriesId: string): MembershipRow[] {
    return (this.memberships.get(seriesId) ?? []).filter(row => !row.endReason);
  }

  putSeries(row: SeriesRow) {
    if (!this.series.has(row.id)) {
      this.added.add(row.id);
    } else if (!this.added.has(row.id)) {
      this.updated.add(row.id);
    }
    this.series.set(row.id, row);
    this.announce(row.id);
  }

  putChildren<Kind extends ChildKind>(
    kind: Kind,
    records: RecordsByKind[Kind][],
  ) {
    const arrival = { version: this.version, receivedAt: this.now };
    this.childSaves.push(() =>
      this.store.children[kind].save(records, arrival),
    );
    for (const seriesId of distinct(records.map(record => record.seriesId))) {
      this.announce(seriesId);
    }
  }

  /** Makes every member's next pull bring all of the series. */
  resend(seriesId: string) {
    for (const membership of this.membersOf(seriesId)) {
      this.touch(membership, { wholeVersion: this.version });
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
    };
    this.memberships.set(seriesId, [
      ...this.otherMembers(seriesId),
      membership,
    ]);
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
    this.memberships.set(seriesId, this.otherMembers(seriesId));
    this.forgotten.push(seriesId);
    this.updateShared(seriesId);
  }

  /** Removes the series with its children, and ends its memberships. */
  eraseSeries(seriesId: string) {
    this.series.delete(seriesId);
    this.erased.push(seriesId);
    for (const membership of this.membersOf(seriesId)) {
      this.endMembership(membership, 'deleted');
    }
  }

  /** False when no member has anything new to pull. */
  get hasNews(): boolean {
    return this.touched.size > 0;
  }

  async save() {
    const { store } = this;
    const rowsOf = (ids: Set<string>) =>
      [...ids].flatMap(id => this.series.get(id) ?? []);
    const memberships = [...this.touched];

    await store.series.add(rowsOf(this.added));
    await store.series.save(rowsOf(this.updated));
    await store.series.remove(this.erased);
    for (const saveChildren of this.childSaves) {
      await saveChildren();
    }
    await store.memberships.save(memberships);
    if (this.forgotten.length > 0) {
      await store.memberships.remove(this.caller.id, this.forgotten);
    }
    await store.accounts.setVersion(
      distinct(memberships.map(({ accountId }) => accountId)),
      this.version,
    );
  }

  private otherMembers(seriesId: string): MembershipRow[] {
    const { id } = this.caller;
    return this.membersOf(seriesId).filter(row => row.accountId !== id);
  }

  private touch(membership: MembershipRow, change?: Partial<MembershipRow>) {
    this.touched.add(
      Object.assign(membership, change, { version: this.version }),
    );
  }

  private announce(seriesId: string) {
    for (const membership of this.membersOf(seriesId)) {
      this.touch(membership);
    }
  }

  private updateShared(seriesId: string) {
    const row = this.series.get(seriesId);
    const shared = this.membersOf(seriesId).length > 1;
    if (row && row.shared !== shared) {
      this.putSeries({ ...row, shared });
    }
  }
}
