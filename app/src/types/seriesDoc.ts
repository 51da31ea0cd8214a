import type { Author, Role, SeriesKind } from '@monthcast/domain';
import type { OutsideChange } from './outsideChange';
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
  /** What sync has replaced, until it is dismissed. */
  changes?: OutsideChange[];
  /** By month. One holds while its override has that stamp. */
  overrideAuthors?: Record<string, { author: Author; updatedAt: number }>;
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
