import type { Removal } from '@monthcast/domain';

/** The series that sync took away, or brought back, for one reason. */
export interface SyncNotice {
  reason: Removal['reason'] | 'revived';
  firstName: string;
  seriesCount: number;
  droppedEdits: number;
}
