import type { Forecast } from '../../forecast/types';
import { inputKeyOf } from '../../series/forecastInput';
import { isOwner } from '../../series/rights';
import type { CachedForecast } from '../../services/storage/forecastFormat';
import type { SeriesDoc } from '../../types/seriesDoc';
import { rowOf } from '../table';
import type { RootState } from '../types';

/** The latest forecast, which stays on screen until a newer one replaces it. */
export const selectForecast = (
  state: RootState,
  id: string,
): Forecast | undefined => rowOf(state.forecasts, id)?.forecast;

/** The cached forecast, if it was made from the series as it is now. */
export const selectFreshForecast = (
  state: Pick<RootState, 'forecasts'>,
  doc: SeriesDoc,
): CachedForecast | undefined => {
  const cached = rowOf(state.forecasts, doc.series.id);
  return cached && cached.inputKey === inputKeyOf(doc) ? cached : undefined;
};

export const selectHorizon = (state: RootState, doc: SeriesDoc): number =>
  (isOwner(doc) ? null : state.preferences.localHorizons[doc.series.id]) ??
  doc.series.horizon;
