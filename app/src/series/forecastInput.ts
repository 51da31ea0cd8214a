import type { ForecastSettings, YearlyPattern } from '@monthcast/domain';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { APP_VERSION } from '../config/version';
import type { ForecastEvent, ForecastRequest } from '../forecast/types';
import type { SeriesDoc } from '../types/seriesDoc';
import { fingerprint } from '../utils/fingerprint';
import { liveEventsOf } from './edits';
import { isBorrowed, patternOf } from './pattern';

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

export const requestOf = weakMapMemoize((doc: SeriesDoc): ForecastRequest => ({
  start: doc.observations.start,
  values: doc.observations.values,
  settings: settingsOf(doc.series),
  events: liveEventsOf(doc).map(
    ({ month, kind, upliftPct }): ForecastEvent => ({
      month,
      kind,
      upliftPct,
    }),
  ),
  pattern: forEngine(patternOf(doc)),
}));

/** Changes when the forecast must be redone: new inputs, or a new release. */
export const inputKeyOf = weakMapMemoize((doc: SeriesDoc): string =>
  fingerprint(APP_VERSION + JSON.stringify(requestOf(doc))),
);
