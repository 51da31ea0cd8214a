import { addMonths, monthNumberOf } from '@monthcast/domain';
import { partition } from 'es-toolkit';
import { PERIOD } from '../constants';
import { pastMonthsOf, type History } from '../history';
import { meanOf } from '../numbers';
import type { ForecastEvent, YearlyLift } from '../types';

// A yearly event takes its calendar month out of every year, so that no season
// can hold any of it. Its lift is then put back once, after the fit.

/** By calendar month, the position of the first yearly event that has an actual. */
const firstYearliesOf = (
  events: readonly ForecastEvent[],
  history: History,
) => {
  const positions = [
    ...pastMonthsOf(
      events.filter(event => event.yearly),
      history,
    ),
  ];
  return new Map(positions.sort((a, b) => b - a).map(at => [at % PERIOD, at]));
};

/** Positions of all actuals in the calendar months that have a yearly event. */
export const yearlyMonthsOf = (
  events: readonly ForecastEvent[],
  history: History,
): number[] => {
  const firsts = firstYearliesOf(events, history);
  return firsts.size === 0
    ? []
    : history.actuals.flatMap((actual, at) =>
        actual !== null && firsts.has(at % PERIOD) ? at : [],
      );
};

/** Each is measured from its first year on, less the years that another event explains. */
export const yearlyLiftsOf = (
  events: readonly ForecastEvent[],
  history: History,
  baselines: ReadonlyMap<number, number>,
): YearlyLift[] => {
  const [yearly, once] = partition(events, event => event.yearly === true).map(
    some => pastMonthsOf(some, history),
  );
  return [...firstYearliesOf(events, history).values()].flatMap(first => {
    const years = [...baselines].filter(
      ([at]) =>
        at >= first &&
        (at - first) % PERIOD === 0 &&
        (yearly.has(at) || !once.has(at)),
    );
    if (years.length === 0) {
      return [];
    }
    const actual = meanOf(years.map(([at]) => history.actuals[at] ?? 0));
    const baseline = meanOf(years.map(([, value]) => value));
    return {
      monthNumber: monthNumberOf(addMonths(history.start, first)),
      ...(baseline > 0
        ? { factor: actual / baseline, extra: 0 }
        : { factor: 1, extra: actual }),
    };
  });
};
