import type { Identity, KnownLayout, ListMonth } from '../tables';

/** Warnings that change what a series' figures mean. */
export const CAVEATS = ['allNegative', 'mixedUnits'] as const;

/** What became of one series of a layout. Its identity is kept as fingerprints. */
export interface Link extends Identity {
  /** Null if it has never been imported. */
  seriesId: string | null;
  ticked: boolean;
  /** The warning in spite of which it was ticked. */
  caveat: (typeof CAVEATS)[number] | null;
  /** Links that came in one file share a number, which tells two shops apart. */
  source: number;
}

/** How one layout of table is read, and where its series go. */
export interface ImportMemory extends KnownLayout {
  id: string;
  usedAt: number;
  links: Link[];
  /** The latest parts of months that its files had. */
  partMonths: (ListMonth & { imported: boolean })[];
}
