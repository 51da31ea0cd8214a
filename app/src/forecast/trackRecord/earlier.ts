import { monthsBetween, type Month } from '@monthcast/domain';
import type { ForecastRequest } from '../types';

/**
 * The request as it stood before `month` had a value. Cutting it ahead of the
 * pipeline keeps later months out of outlier correction, interpolation and the
 * average lift. An event without an actual has no part in a fit.
 */
export const requestBefore = (
  request: ForecastRequest,
  month: Month,
): ForecastRequest => ({
  ...request,
  values: request.values.slice(
    0,
    Math.max(0, monthsBetween(request.start, month)),
  ),
  lastMonthOnSale: undefined,
});
