import { cellsOf, withCells } from '../series/column';
import { Mark, type MonthColumn, type SeriesDoc } from '../types/seriesDoc';

interface Standing {
  updatedAt: number;
  mark: Mark;
}

/** Changes the stamp or the mark of each record that `matches`. */
export const changeRecords = (
  doc: SeriesDoc,
  matches: (record: Standing) => boolean,
  changes: Partial<Standing>,
): SeriesDoc => {
  const change = <Item extends Standing>(record: Item): Item =>
    matches(record) ? { ...record, ...changes } : record;
  const changeColumn = (column: MonthColumn): MonthColumn =>
    withCells(column, cellsOf(column).filter(matches).map(change));
  const { updatedAt, mark } = change({
    updatedAt: doc.series.updatedAt,
    mark: doc.seriesMark,
  });
  return {
    ...doc,
    series: { ...doc.series, updatedAt },
    seriesMark: mark,
    observations: changeColumn(doc.observations),
    overrides: changeColumn(doc.overrides),
    events: doc.events.map(change),
  };
};

export const queueAll = (doc: SeriesDoc): SeriesDoc =>
  changeRecords(doc, () => true, { mark: Mark.pending });

export const queueRefused = (doc: SeriesDoc): SeriesDoc =>
  changeRecords(doc, ({ mark }) => mark === Mark.refused, {
    mark: Mark.pending,
  });

export const refusePending = (doc: SeriesDoc): SeriesDoc =>
  changeRecords(doc, ({ mark }) => mark === Mark.pending, {
    mark: Mark.refused,
  });
