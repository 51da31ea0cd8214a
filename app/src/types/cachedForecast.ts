import type { Forecast, Review } from '../forecast/types';

/** A series' forecast. It is disposable: it can always be computed again. */
export interface CachedForecast {
  seriesId: string;
  /** What it was computed from; see `inputKeyOf`. */
  inputKey: string;
  computedAt: number;
  forecast: Forecast;
  /** Absent until the background pass has reached the series. */
  review?: Review | null;
}
