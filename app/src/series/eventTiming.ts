import { addMonths, type EventKind, type Month } from '@monthcast/domain';
import { lastActualOf } from '../records/column';
import type { SeriesDoc } from '../types/seriesDoc';

/** Past and future are judged by the last actual, not by today. */
export const firstFutureMonthOf = (doc: SeriesDoc): Month => {
  const last = lastActualOf(doc.observations);
  return last ? addMonths(last.month, 1) : doc.series.startMonth;
};

/** A future promotion counts as a past one once its month has an actual. */
export const kindToday = (
  { kind, month }: { kind: EventKind; month: Month },
  firstFutureMonth: Month,
): EventKind => {
  if (kind === 'special') {
    return kind;
  }
  return month < firstFutureMonth ? 'pastPromo' : 'futurePromo';
};

/** That of the last actual, or else the one before the start. */
export const newestMonthOf = (doc: SeriesDoc): Month =>
  addMonths(firstFutureMonthOf(doc), -1);
