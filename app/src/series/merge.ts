import type { MonthColumn, SeriesDoc } from '../types/seriesDoc';
import { cellAt, cellsOf, withCells } from './column';

const mergeColumns = (ours: MonthColumn, theirs: MonthColumn): MonthColumn =>
  withCells(
    ours,
    cellsOf(theirs).filter(
      cell => cell.updatedAt > cellAt(ours, cell.month).updatedAt,
    ),
  );

/** Two copies of one series, record by record. On a tie ours stays. */
export const mergeDocs = (ours: SeriesDoc, theirs: SeriesDoc): SeriesDoc => {
  const events = new Map(ours.events.map(event => [event.id, event]));
  for (const event of theirs.events) {
    if (event.updatedAt > (events.get(event.id)?.updatedAt ?? 0)) {
      events.set(event.id, event);
    }
  }
  const later = theirs.series.updatedAt > ours.series.updatedAt ? theirs : ours;
  return {
    series: later.series,
    seriesMark: later.seriesMark,
    observations: mergeColumns(ours.observations, theirs.observations),
    overrides: mergeColumns(ours.overrides, theirs.overrides),
    events: [...events.values()],
    link: ours.link ?? theirs.link,
  };
};
