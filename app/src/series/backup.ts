import { Mark, type MonthColumn, type SeriesDoc } from '../types/seriesDoc';
import { cellsOf, emptyColumn, withCells } from './column';
import { changeSeries, checkSpan, liveEventsOf } from './edits';
import { mergeDocs } from './merge';
import { canEdit, isOwner } from './rights';

const asPending = <Item>(record: Item) => ({ ...record, mark: Mark.pending });

const filledCellsOf = (column: MonthColumn): MonthColumn =>
  withCells(
    emptyColumn(column.start),
    cellsOf(column)
      .filter(cell => cell.value !== null)
      .map(asPending),
  );

/**
 * A series as a backup holds it: tied to no account, without its share code,
 * and with no record of a deletion, so that restoring it can erase nothing.
 */
export const toPortable = (doc: SeriesDoc): SeriesDoc => ({
  series: { ...doc.series, ownerId: null, shareCode: null, deleted: false },
  seriesMark: Mark.pending,
  observations: filledCellsOf(doc.observations),
  overrides: filledCellsOf(doc.overrides),
  events: liveEventsOf(doc).map(asPending),
  link: null,
});

/** Ours, with whatever the backup has that is newer; the same document if nothing is. */
export const withBackup = (
  ours: SeriesDoc | undefined,
  saved: SeriesDoc,
  now: number,
): SeriesDoc => {
  if (!ours) {
    return toPortable(saved);
  }
  if (!canEdit(ours)) {
    return ours;
  }
  const theirs = toPortable(
    isOwner(ours) ? saved : { ...saved, series: ours.series },
  );
  const { ownerId, shareCode } = ours.series;
  const merged = mergeDocs(ours, {
    ...theirs,
    series: { ...theirs.series, ownerId, shareCode },
  });
  checkSpan(ours, 'observations', merged.observations);
  return changeSeries({ deleted: false })(merged, now);
};
