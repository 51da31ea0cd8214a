import { maxBy, sumBy } from 'es-toolkit';
import { MIN_ACTUALS } from '../forecast';
import type { SeriesDoc } from '../types/seriesDoc';
import { actualCountOf } from './forecastInput';

const TAKINGS = /\b(sales|revenue|turnover|income|takings)\b/i;

const sizeOf = ({ observations }: SeriesDoc): number =>
  sumBy(observations.values.slice(-12), value => value ?? 0);

/**
 * What the home screen leads with until something is pinned: the largest series
 * that has a forecast, and one that is named as sales if there is one.
 */
export const likelyHeadlineOf = (
  docs: readonly SeriesDoc[],
): SeriesDoc | undefined => {
  const ready = docs.filter(doc => actualCountOf(doc) >= MIN_ACTUALS);
  const takings = ready.filter(doc => TAKINGS.test(doc.series.name));
  return maxBy(takings.length > 0 ? takings : ready, sizeOf);
};
