import type { Month } from '@monthcast/domain';
import type { Forecast } from '../../forecast/types';
import { inputKeyOf } from '../../series/forecastInput';
import { isOwner } from '../../series/rights';
import type { CachedForecast } from '../../types/cachedForecast';
import type { SeriesDoc } from '../../types/seriesDoc';
import { rowOf } from '../table';
import type { RootState } from '../types';
import { selectActingId } from './ownership';

export const selectCachedForecast = (
  state: RootState,
  id: string,
): CachedForecast | undefined => rowOf(state.forecasts, id);

/** The latest forecast, which stays on screen until a newer one replaces it. */
export const selectForecast = (
  state: RootState,
  id: string,
): Forecast | undefined => selectCachedForecast(state, id)?.forecast;

/** The cached forecast, if it was made from the series as it is now. */
export const selectFreshForecast = (
  state: RootState,
  doc: SeriesDoc,
): CachedForecast | undefined => {
  const cached = selectCachedForecast(state, doc.series.id);
  return cached && cached.inputKey === inputKeyOf(doc) ? cached : undefined;
};

export const selectHorizon = (state: RootState, doc: SeriesDoc): number =>
  (isOwner(doc, selectActingId(state))
    ? null
    : state.preferences.localHorizons[doc.series.id]) ?? doc.series.horizon;

/** Defined only for a month that is flagged as an outlier. */
export const selectCorrectedValue = (
  state: RootState,
  id: string,
  month: Month,
): number | undefined => {
  const forecast = selectForecast(state, id);
  return forecast?.status === 'ready'
    ? forecast.outliers.find(outlier => outlier.month === month)?.corrected
    : undefined;
};
