import type { Removal } from '@monthcast/domain';
import { pendingCountOf, refusedCountOf } from '../series/marks';
import type { SeriesDoc } from '../types/seriesDoc';

/** A series that leaves the device, and what the user is told of it. */
export interface Departure {
  /** Null when the user deleted it here, and so needs no telling. */
  reason: Removal['reason'] | null;
  name: string;
  droppedEdits: number;
}

/** What becomes of a series. Undefined is one that the device does not hold. */
export type Revised = SeriesDoc | Departure | undefined;

/** News about one series, to be applied to whatever the device holds by then. */
export interface Revision {
  seriesId: string;
  revise: (doc: SeriesDoc | undefined) => Revised;
}

export const isDeparture = (revised: Revised): revised is Departure =>
  revised !== undefined && 'reason' in revised;

export const departureOf = (
  doc: SeriesDoc,
  reason: Removal['reason'],
): Departure => ({
  reason: doc.series.deleted ? null : reason,
  name: doc.series.name,
  droppedEdits: pendingCountOf(doc) + refusedCountOf(doc),
});
