import type { MarkedEvent, MonthColumn, SeriesDoc } from '../types/seriesDoc';
import { withFields } from '../utils/withFields';
import { cellAt, cellsOf, withCells } from './column';

const mergeColumns = (ours: MonthColumn, theirs: MonthColumn): MonthColumn =>
  withCells(
    ours,
    cellsOf(theirs).filter(
      cell => cell.updatedAt > cellAt(ours, cell.month).updatedAt,
    ),
  );

const mergeEvents = (
  ours: MarkedEvent[],
  theirs: MarkedEvent[],
): MarkedEvent[] => {
  const byId = new Map(ours.map(event => [event.id, event]));
  const later = theirs.filter(
    event => event.updatedAt > (byId.get(event.id)?.updatedAt ?? 0),
  );
  later.forEach(event => byId.set(event.id, event));
  return later.length > 0 ? [...byId.values()] : ours;
};

/** Two copies of one series, record by record. On a tie ours stays. */
export const mergeDocs = (ours: SeriesDoc, theirs: SeriesDoc): SeriesDoc => {
  const later = theirs.series.updatedAt > ours.series.updatedAt ? theirs : ours;
  return withFields(ours, {
    series: later.series,
    seriesMark: later.seriesMark,
    observations: mergeColumns(ours.observations, theirs.observations),
    overrides: mergeColumns(ours.overrides, theirs.overrides),
    events: mergeEvents(ours.events, theirs.events),
    link: ours.link ?? theirs.link,
  });
};
