import { MIN_ACTUALS } from '../constants';
import { meanOf, medianOf } from '../numbers';
import { isBesideZero, neighboursOf, type Values } from './neighbours';

/** How many sales show the trend at an end. A ramp to a zero is shorter. */
const TREND_SALES = 8;
/** In a steady trend, this share of all pairs of sales rise, or fall. */
const STEADY_SHARE = 0.85;

const pairSlopesOf = (xs: number[], ys: number[]): number[] => {
  const slopes: number[] = [];
  for (let one = 1; one < xs.length; one++) {
    for (let other = 0; other < one; other++) {
      slopes.push((ys[one] - ys[other]) / (xs[one] - xs[other]));
    }
  }
  return slopes;
};

const theilSenInterceptOf = (xs: number[], ys: number[]): number => {
  // The extra slope of 0 keeps one spike among three sales from setting it.
  const slope = medianOf(pairSlopesOf(xs, ys).concat(0));
  return medianOf(ys.map((y, at) => y - slope * xs[at]));
};

/**
 * A median lags behind a trend where the sales stop: at an end of the history,
 * or beside a zero. There a steady rise is continued as a line, and a steady
 * fall at its percentage pace, so that it stays above 0. Otherwise null.
 */
export const trendAt = (values: Values, month: number): number | null => {
  const besideZero = isBesideZero(values, month);
  if (!besideZero && neighboursOf(values, month, 2).length === 4) {
    return null;
  }
  const count = besideZero ? MIN_ACTUALS : TREND_SALES;
  const months = neighboursOf(values, month, count, 'stopAtZero');
  if (months.length < MIN_ACTUALS) {
    return null;
  }
  const xs = months.map(other => other - month);
  const sales = months.map(other => values[other]);
  const slopes = pairSlopesOf(xs, sales);
  const steady = STEADY_SHARE * slopes.length;
  const rises = slopes.filter(slope => slope > 0).length >= steady;
  if (!rises && slopes.filter(slope => slope < 0).length < steady) {
    return null;
  }
  // Followed back to an earlier month, a rise is a fall.
  const risesToMonth = meanOf(xs) < 0 ? rises : !rises;
  const linear = risesToMonth ? theilSenInterceptOf(xs, sales) : 0;
  return linear > 0
    ? linear
    : Math.exp(theilSenInterceptOf(xs, sales.map(Math.log)));
};
