import { addMonths, type Month, type Steps } from '@monthcast/domain';
import { meanBy, takeWhile } from 'es-toolkit';
import { replayedRowsSteps } from '../../forecast';
import { valueAt } from '../../records/column';
import type { SeriesDoc } from '../../types/seriesDoc';
import { requestOf } from '../forecastInput';
import { expectedFromSaved, type Expected } from './expected';
import { isExplained } from './marks';
import { savedForecastOf } from './saved';
import { surpriseOf } from './surprise';

const MOST_MONTHS_BACK = 3;
const LONGEST_RUN = 6;

export interface Run {
  from: Month;
  to: Month;
}

/**
 * Guesses which months go with an odd one: those beside it that lie as far out,
 * on the same side of what the months before them all point to.
 */
export function* oddRunSteps({
  doc,
  month,
}: {
  doc: SeriesDoc;
  month: Month;
}): Steps<Run> {
  for (let back = MOST_MONTHS_BACK; back >= 0; back--) {
    const from = addMonths(month, -back);
    const rows = yield* replayedRowsSteps(requestOf(doc), from);
    const sides = rows.slice(0, LONGEST_RUN).map(row => {
      const actual = valueAt(doc.observations, row.month);
      const mayJoin = row.month === month || !isExplained(doc, row.month);
      return actual !== null && row.range && mayJoin
        ? surpriseOf(actual, row)
        : null;
    });
    const { length } = takeWhile(
      sides,
      side => side !== null && side === sides[0],
    );
    if (length > back) {
      return { from, to: addMonths(from, length - 1) };
    }
  }
  return { from: month, to: month };
}

/** One month goes by its saved forecast, if it has one. A run goes by the months before it. */
export function* runExpectedSteps(
  doc: SeriesDoc,
  months: readonly Month[],
): Steps<Expected | null> {
  const saved = months.length === 1 && savedForecastOf(doc, months[0]);
  if (saved) {
    return expectedFromSaved(saved);
  }
  const rows = (yield* replayedRowsSteps(requestOf(doc), months[0])).slice(
    0,
    months.length,
  );
  return rows.length > 0
    ? { source: 'replay', final: meanBy(rows, row => row.final), range: null }
    : null;
}
