import type { Author, SeriesKind } from '@monthcast/domain';
import type { HeldRecord } from './records';

/** A record that another person changed, or an edit of this device's that lost. */
export interface OutsideChange {
  kind: SeriesKind;
  /** Null where there was no such record. */
  before: HeldRecord | null;
  after: HeldRecord;
  /** Null for another device of this account. */
  author: Author | null;
  /** `before` was made here, and had not been sent. */
  lost: boolean;
}
