import { KIND_RULES, type Role, type Scope } from '@monthcast/domain';
import type { NestedKind } from './nestedKinds';
import type { ParentRow, Usage } from './rows';
import { NO_USAGE, plus } from './usage';
import type { Locks, Write } from './write';

/** A locked series or account, as the records that belong to it need it. */
export interface Parent {
  row: ParentRow;
  /** The account whose limit its records count against. */
  ownerId: string;
  update(changes: Partial<ParentRow>): void;
  /** Makes the next pull bring what this write changed in it. */
  announce(): void;
  /** Makes the next pull bring all of its records. */
  resend(): void;
}

/** All that differs between a series' kinds and an account's. */
interface ScopeRules {
  parentIdOf(record: object, callerId: string): string;
  locksFor(parentIds: string[]): Locks;
  find(write: Write, id: string): Parent | undefined;
  /** The caller's role, or why they have none. */
  accessTo(write: Write, id: string): Role | 'gone' | 'noSeries';
}

const seriesScope: ScopeRules = {
  parentIdOf: record => Reflect.get(record, 'seriesId'),
  locksFor: seriesIds => ({ seriesIds }),
  find: (write, id) => {
    const row = write.seriesOf(id);
    return (
      row && {
        row,
        ownerId: row.ownerId,
        update: changes => write.putSeries({ ...row, ...changes }),
        announce: () => write.announce(id),
        resend: () => write.announce(id, { wholeVersion: write.version }),
      }
    );
  },
  accessTo: (write, id) => {
    const membership = write.ownMembership(id);
    // A stranger is told the same whether or not the series exists.
    if (!membership) {
      return 'noSeries';
    }
    const isGone = membership.endReason || write.seriesOf(id)?.deleted;
    return isGone ? 'gone' : membership.role;
  },
};

const accountScope: ScopeRules = {
  parentIdOf: (_record, callerId) => callerId,
  locksFor: accountIds => ({ accountIds }),
  find: ({ accounts, version }, id) => ({
    row: accounts.get(id),
    ownerId: id,
    update: changes => accounts.update(id, changes),
    announce: () => accounts.update(id, { version, recordsVersion: version }),
    resend: () => accounts.update(id, { version, wholeVersion: version }),
  }),
  accessTo: () => 'owner',
};

const SCOPES: Record<Scope, ScopeRules> = {
  series: seriesScope,
  account: accountScope,
};

export const scopeOf = (kind: NestedKind): ScopeRules =>
  SCOPES[KIND_RULES[kind].belongsTo];

export const usageOfKind = ({ row }: Parent, kind: NestedKind): Usage =>
  row.usage[kind] ?? NO_USAGE;

/** The parent's counters, with `gain` added to those of one kind. */
export const usageAfter = (
  parent: Parent,
  kind: NestedKind,
  gain: Usage,
): ParentRow['usage'] => ({
  ...parent.row.usage,
  [kind]: plus(usageOfKind(parent, kind), gain),
});
