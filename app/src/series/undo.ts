import { undoChange } from '../records/undo';
import type { SeriesDoc } from '../types/seriesDoc';
import { afterDeletion } from './deletion';
import { withSeriesId } from './link';
import type { Outcome, Revised, Revision } from './revision';
import { canEdit } from './rights';

interface UndoContext {
  /** Whether sync has handled a series since the change. */
  handled: (direction: 'pulled' | 'pushed', seriesId: string) => boolean;
  accountId: string | null;
  now: number;
}

const undoIn = (
  held: SeriesDoc,
  { before, after }: { before?: SeriesDoc; after: SeriesDoc },
  { handled, accountId, now }: UndoContext,
): Outcome => {
  const { id } = after.series;
  const synced = handled('pulled', id) || handled('pushed', id);
  if (!before) {
    // A restored series that was pulled may have been in the cloud all along.
    const stays = after.restoredAs && handled('pulled', id);
    return { doc: stays ? held : afterDeletion(held, accountId, now) };
  }
  if (before.series.id === id) {
    return { doc: undoChange(held, { before, after, synced, now }) };
  }
  const underNewId = withSeriesId(before, id);
  const doc = undoChange(held, { before: underNewId, after, synced, now });
  if (synced) {
    return { doc };
  }
  const { restoredAs, series } = before;
  const moved =
    doc === underNewId
      ? before
      : { ...withSeriesId(doc, series.id), restoredAs };
  return { doc: undefined, moved };
};

/** The revisions that take these changes back. */
export const revisionsOfUndo = (
  changes: readonly Revised[],
  context: UndoContext,
): Revision[] =>
  changes.flatMap(({ before, doc, moved }): Revision[] => {
    const after = moved ?? doc;
    if (!after) {
      return [];
    }
    const revise: Revision['revise'] = held =>
      held && canEdit(held, context.accountId)
        ? undoIn(held, { before, after }, context)
        : { doc: held };
    return [{ seriesId: after.series.id, revise }];
  });
