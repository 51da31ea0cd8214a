import { mapInSteps, type Steps } from '@monthcast/domain';
import { isScattered } from '../blend/intermittent';
import { lineOf } from '../blend/line';
import { cleanSteps } from '../cleaning/clean';
import { MIN_ACTUALS, PERIOD } from '../constants';
import { historyOf } from '../history';
import type { CleanHistory } from '../model';
import { meanOf } from '../numbers';
import { cleanHistorySteps } from '../pipeline';
import { statisticsOf } from '../statistics';
import type { ForecastRequest } from '../types';
import { factorsFrom, levelOf } from './apply';
import { ownPatternSteps } from './own';
import type { Factors, Lender, PatternOffer } from './types';

/** A pattern is offered at these odds or better. */
const GOOD_ODDS = 10;

/** Being in a group is evidence in itself, so its pattern need only fit about as well as a line. */
const GROUP_ODDS = 1 / 2;

/** Under a year, or with few or scattered sales, chance makes shapes too. */
const THIN = { sales: 5, odds: 1000 };

/** A borrowed one must also leave at most this share of the scatter. */
const SCATTER_LEFT = 1 / 3;

/** A pattern that moves the average month by less is not worth a tap. */
const VISIBLE_SHARE = 0.03;

/** No scatter counts as less, so that a few months cannot match by luck. */
const LEAST_SCATTER = 0.01 ** 2;

/** A pattern is lent only once every calendar month can have been seen. */
export const MIN_LENDER_ACTUALS = PERIOD;

/** The pattern that another series would borrow; null with too few actuals. */
export function* lentFactorSteps(
  request: ForecastRequest,
): Steps<Factors | null> {
  if (statisticsOf(request.values).actualCount < MIN_LENDER_ACTUALS) {
    return null;
  }
  const history = yield* cleanHistorySteps({ ...request, pattern: 'own' });
  return history?.factors ?? null;
}

const isVisible = (factors: Factors) =>
  meanOf(factors.map(factor => Math.abs(factor - 1))) > VISIBLE_SHARE;

/**
 * The variance that these factors and a straight line leave unexplained. It is
 * taken between square roots, in proportion to the mean.
 */
const scatterOf = (values: readonly number[], factors: readonly number[]) => {
  const mean = meanOf(values);
  const level = levelOf(values, factors);
  const misses = values.map(
    (value, at) =>
      Math.sqrt(value / mean) - Math.sqrt((level * factors[at]) / mean),
  );
  const squares = meanOf(misses.map(miss => miss * miss));
  return squares * (1 - lineOf(misses).rSquared) + LEAST_SCATTER;
};

function* bestLenderSteps(
  { start, values }: Pick<CleanHistory, 'start' | 'values'>,
  lenders: readonly Lender[],
): Steps<Lender | null> {
  const plain = scatterOf(
    values,
    values.map(() => 1),
  );
  const sharesLeft = yield* mapInSteps(
    lenders,
    ({ factors }) =>
      scatterOf(values, factorsFrom(start, values.length, factors)) / plain,
  );
  const oddsOf = (shareLeft: number) => shareLeft ** (1 - values.length / 2);
  const group = lenders.find(
    ({ isGroup }, at) => isGroup && oddsOf(sharesLeft[at]) > GROUP_ODDS,
  );
  const least = Math.min(...sharesLeft);
  // The likelihood ratio, less the chance that one of many fits by luck.
  const isClear =
    least < SCATTER_LEFT && oddsOf(least) / lenders.length > GOOD_ODDS;
  return group ?? (isClear ? lenders[sharesLeft.indexOf(least)] : null);
}

/** The pattern to offer a young series that has none; null if none is clear. */
export function* patternOfferSteps(
  request: ForecastRequest,
  lenders: readonly Lender[],
): Steps<PatternOffer | null> {
  const typed = historyOf(request);
  const history =
    typed?.noSeasonReason === 'tooFewMonths'
      ? yield* cleanSteps(typed, { ...request, pattern: 'own' })
      : null;
  const sales = history?.values.filter(value => value > 0).length ?? 0;
  // Two sales may fall exactly a quarter or a year apart by chance.
  if (history === null || sales < MIN_ACTUALS) {
    return null;
  }
  const { start, values, intermittent } = history;
  const { factors, confidence } = yield* ownPatternSteps(start, values);
  const thin =
    values.length < PERIOD ||
    sales < THIN.sales ||
    (intermittent && isScattered(values));
  const odds = thin ? THIN.odds : GOOD_ODDS;
  if (confidence > odds * (1 - confidence) && isVisible(factors)) {
    return { lender: null };
  }
  const visible = lenders.filter(lender => isVisible(lender.factors));
  const lender = yield* bestLenderSteps(history, visible);
  return lender && { lender };
}
