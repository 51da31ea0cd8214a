import { mapInSteps, type Steps } from '@monthcast/domain';
import type { SeriesDoc } from '../types/seriesDoc';
import type { SyncNotice } from '../types/syncNotice';

/** What becomes of a series. */
export interface Outcome {
  /** Undefined if the device is not to hold it. */
  doc: SeriesDoc | undefined;
  /** The series goes on under a new id, as this document. */
  moved?: SeriesDoc;
  notice?: SyncNotice;
}

/** A change to one series, to be made to whatever the device holds by then. */
export interface Revision {
  seriesId: string;
  revise: (held: SeriesDoc | undefined) => Outcome;
}

export interface Revised extends Outcome {
  seriesId: string;
  before: SeriesDoc | undefined;
}

/**
 * Works revisions out a step at a time, and commits them in one step. One whose
 * series has changed meanwhile is worked out again, so that no edit is undone.
 */
export function* reviseInSteps<Result>(
  revisions: readonly Revision[],
  read: (seriesId: string) => SeriesDoc | undefined,
  commit: (changes: Revised[]) => Result,
): Steps<Result> {
  const workOut = ({ seriesId, revise }: Revision): Revised => {
    const before = read(seriesId);
    return { ...revise(before), seriesId, before };
  };
  const drafts = yield* mapInSteps(revisions, workOut);
  return commit(
    drafts
      .map((draft, at) =>
        read(draft.seriesId) === draft.before ? draft : workOut(revisions[at]),
      )
      .filter(({ before, doc }) => doc !== before),
  );
}
