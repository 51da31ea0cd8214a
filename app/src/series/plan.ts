import { planForecast, type Forecast, type Plan } from '../forecast';
import { valueAt } from '../records/column';
import type { SeriesDoc } from '../types/seriesDoc';
import { requestOf } from './forecastInput';

/** The forecast with this series' uplifts and overrides; null without one. */
export const planOf = (
  doc: SeriesDoc,
  forecast: Forecast | undefined,
  horizon: number,
): Plan | null =>
  forecast?.status === 'ready'
    ? planForecast(forecast, {
        horizon,
        events: requestOf(doc).events,
        overrideFor: month => valueAt(doc.overrides, month),
      })
    : null;
