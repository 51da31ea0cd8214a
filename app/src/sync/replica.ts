import type { Revision } from '../series/revision';
import type { Cursor } from '../services/storage/syncFormat';
import type { AccountDoc } from '../types/accountDoc';
import type { SeriesDoc } from '../types/seriesDoc';

/** A pull counts series, and cannot know their total; a push counts records. */
export type SyncProgress =
  | { phase: 'pull'; seriesCount: number }
  | { phase: 'push'; sent: number; total: number };

/** The device's records, as sync reads and changes them. */
export interface Replica {
  docs(): readonly SeriesDoc[];
  doc(seriesId: string): SeriesDoc | undefined;
  put(docs: SeriesDoc[]): void;
  /** For changes that take long enough to need working out in slices. */
  revise(revisions: readonly Revision[]): Promise<void>;
  accountDoc(): AccountDoc;
  putAccountDoc(doc: AccountDoc): void;
  cursor(): Cursor;
  moveCursor(cursor: Cursor): void;
  /** Rejects unless all is stored, and the sign-in still lasts. */
  checkpoint(): Promise<void>;
  report(progress: SyncProgress): void;
}
