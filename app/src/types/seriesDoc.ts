import type { Role, SeriesKind } from '@monthcast/domain';
import type { RecordsOf } from './records';

/** What ties a series to the one account under which it syncs. */
export interface CloudLink {
  accountId: string;
  role: Role;
  /** Someone else is a member. */
  shared: boolean;
  /** A joined copy that the server no longer serves. */
  readOnly: boolean;
  /** The server may have it, so deleting it must leave a tombstone. */
  sent: boolean;
}

/** Everything that the device holds of one series. */
export interface SeriesDoc extends RecordsOf<SeriesKind> {
  /** Null if it was made while signed out, until an account claims it. */
  link: CloudLink | null;
  /**
   * The role that a backup gave it, until the server has accepted it. This may
   * be the only copy, so meanwhile no reply removes it.
   */
  restoredAs: Role | null;
  /** Other accounts' copies, set aside until those accounts sign in. */
  otherCopies: SeriesDoc[];
}
