import {
  addMonths,
  monthsBetween,
  monthsFrom,
  type Month,
  type Steps,
} from '@monthcast/domain';
import type { History } from '../history';
import { meanOf, medianOf } from '../numbers';
import { requestBefore } from '../trackRecord/earlier';
import type { ForecastRequest, LevelChange } from '../types';

/** A new level is measured over at most this many of its months. */
const MONTHS_MEASURED = 6;

/** A level of 0 scales by this, so that a correction can be scaled back. */
const LEAST_FACTOR = 1e-6;

/** What a month is multiplied by to bring it to today's level. */
export const scaleAt = (
  changes: readonly LevelChange[],
  month: Month,
): number =>
  changes.reduce(
    (scale, change) => (month < change.month ? scale * change.factor : scale),
    1,
  );

export const scaledTo = (
  changes: readonly LevelChange[],
  history: History,
): History =>
  changes.length === 0
    ? history
    : {
        ...history,
        actuals: history.actuals.map(
          (actual, at) =>
            actual && actual * scaleAt(changes, addMonths(history.start, at)),
        ),
      };

/** The months that a level is measured on: ordinary ones, if it has any. */
const measuredMonthsOf = (
  { start, values, events }: ForecastRequest,
  first: Month,
  next: Month | undefined,
) => {
  const months = monthsFrom(first, MONTHS_MEASURED).flatMap(month => {
    const actual = values[monthsBetween(start, month)] ?? null;
    return actual === null || (next && month >= next) ? [] : { month, actual };
  });
  const ordinary = months.filter(
    ({ month }) => !events.some(event => event.month === month),
  );
  return ordinary.length > 0 ? ordinary : months;
};

/**
 * Each new normal's first months against what the months before it pointed to,
 * so that neither season nor trend passes for the change. One that has nothing
 * to be compared with changes nothing.
 */
export function* levelChangeSteps(
  request: ForecastRequest,
  { intermittent }: History,
  expectSteps: (
    before: ForecastRequest,
    changes: LevelChange[],
  ) => Steps<(month: Month) => number>,
): Steps<LevelChange[]> {
  const firsts = [...(request.newNormals ?? [])].sort();
  const changes: LevelChange[] = [];
  for (const [at, first] of firsts.entries()) {
    const months = measuredMonthsOf(request, first, firsts[at + 1]);
    if (months.length === 0) {
      continue;
    }
    const expectedIn = yield* expectSteps(requestBefore(request, first), [
      ...changes,
    ]);
    const actuals = months.map(({ actual }) => actual);
    const expected = months.map(({ month }) => expectedIn(month));
    // The median outvotes a slip, but among scattered zeros it would be 0.
    const ratios = (
      intermittent
        ? [meanOf(actuals) / meanOf(expected)]
        : actuals.map((actual, step) => actual / expected[step])
    ).filter(Number.isFinite);
    if (ratios.length > 0) {
      changes.push({
        month: first,
        factor: Math.max(LEAST_FACTOR, medianOf(ratios)),
      });
    }
  }
  return changes;
}
