import type { Steps } from '@monthcast/domain';
import { PERIOD } from '../constants';
import { cleanHistorySteps } from '../pipeline';
import { statisticsOf } from '../statistics';
import type { ForecastRequest } from '../types';
import { factorSteps } from './factors';
import type { Factors, Lender, PatternOffer } from './types';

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

/** The pattern to offer a young series that has none; null if none is clear. */
export function* patternOfferSteps(
  request: ForecastRequest,
  lenders: readonly Lender[],
): Steps<PatternOffer | null> {
  const history = request.pattern ? null : yield* cleanHistorySteps(request);
  if (history?.noSeasonReason !== 'tooFewMonths') {
    return null;
  }
  const first = Number(history.start.slice(5)) - 1;
  const roughness = (factors: Factors) => {
    const logs = history.values.map((value, at) =>
      Math.log((history.actuals[at] ?? value) / factors[(first + at) % PERIOD]),
    );
    return Math.hypot(...logs.slice(1).map((log, at) => log - logs[at]));
  };
  const plain = roughness(new Array<number>(PERIOD).fill(1));
  const lender = lenders.find(one => roughness(one.factors) < plain / 2);
  const { seasonOdds } = yield* factorSteps(history.start, history.values);
  return lender || seasonOdds > 10 ? { lender: lender ?? null } : null;
}
