import { keyBy } from 'es-toolkit';
import type { AccountRow } from './rows';
import { requireAccount } from './sessions';

/** The accounts that a write has locked, with its changes to them so far. */
export class LockedAccounts {
  private readonly rows: Partial<Record<string, AccountRow>>;
  private readonly changedIds = new Set<string>();

  constructor(rows: AccountRow[]) {
    this.rows = keyBy(rows, ({ id }) => id);
  }

  get(id: string): AccountRow {
    return requireAccount(this.rows[id]);
  }

  update(id: string, changes: Partial<AccountRow>) {
    this.rows[id] = { ...this.get(id), ...changes };
    this.changedIds.add(id);
  }

  get changed(): AccountRow[] {
    return [...this.changedIds].map(id => this.get(id));
  }
}
