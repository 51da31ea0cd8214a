import type { ForecastSettings, Month, YearlyPattern } from '@monthcast/domain';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { APP_VERSION } from '../config/version';
import type { ForecastEvent, ForecastRequest } from '../forecast/types';
import type { SeriesDoc } from '../types/seriesDoc';
import { fingerprint } from '../utils/fingerprint';
import { liveEventsOf } from './edits';
import { isBorrowed, patternOf } from './pattern';
import { planningOf } from './planning';
import { reviewsOf } from './review/marks';
import { isYearly } from './review/repeats';

export const settingsOf = (series: ForecastSettings): ForecastSettings => ({
  technique: series.technique,
  smaWindow: series.smaWindow,
  alpha: series.alpha,
  beta: series.beta,
  gamma: series.gamma,
  seasonal: series.seasonal,
  outlierCorrection: series.outlierCorrection,
});

export const actualCountOf = weakMapMemoize(
  (doc: SeriesDoc): number =>
    doc.observations.values.filter(value => value !== null).length,
);

const forEngine = (pattern: YearlyPattern): ForecastRequest['pattern'] => {
  if (isBorrowed(pattern)) {
    return pattern.factors;
  }
  return pattern === 'own' ? pattern : undefined;
};

/** What a series does not use is left out, so that it is no part of the key. */
const unlessEmpty = (months: readonly Month[]) =>
  months.length > 0 ? months : undefined;

export const requestOf = weakMapMemoize((doc: SeriesDoc): ForecastRequest => ({
  start: doc.observations.start,
  values: doc.observations.values,
  settings: settingsOf(doc.series),
  events: liveEventsOf(doc).map(
    ({ id, month, kind, upliftPct }): ForecastEvent => ({
      month,
      kind,
      upliftPct,
      yearly: isYearly(doc, id) || undefined,
    }),
  ),
  pattern: forEngine(patternOf(doc)),
  newNormals: unlessEmpty(planningOf(doc).newNormals),
  lastMonthOnSale: planningOf(doc).lastMonthOnSale ?? undefined,
  asEntered: unlessEmpty(
    reviewsOf(doc)
      .filter(review => review.asEntered)
      .map(({ month }) => month),
  ),
}));

/** Changes when the forecast must be redone: new inputs, or a new release. */
export const inputKeyOf = weakMapMemoize((doc: SeriesDoc): string =>
  fingerprint(APP_VERSION + JSON.stringify(requestOf(doc))),
);
