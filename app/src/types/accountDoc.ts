import type { AccountKind } from '@monthcast/domain';
import type { RecordsOf } from './records';

/** The records that belong to an account rather than to a series. */
export interface AccountDoc extends RecordsOf<AccountKind> {
  /** Null for the device's own, until an account claims them. */
  accountId: string | null;
}
