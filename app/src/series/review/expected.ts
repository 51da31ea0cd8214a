import type { Month, SavedForecast } from '@monthcast/domain';
import { mapValues } from 'es-toolkit';
import type { CachedForecast } from '../../types/cachedForecast';
import type { SeriesDoc } from '../../types/seriesDoc';
import { formatRounded } from '../../utils/formatNumber';
import { inputKeyOf } from '../forecastInput';
import { savedForecastOf, unadjustedOf } from './saved';
import type { Expectation } from './surprise';

/** What a month's actual is measured against. */
export interface Expected extends Expectation {
  /** Only a `plan` and a `forecast` were really shown. The others are worked out afterwards. */
  source: 'plan' | 'forecast' | 'replay' | 'fitted';
}

/** An override has no range of its own, so it takes the forecast's along. */
export const expectedFromSaved = (saved: SavedForecast): Expected => {
  const { final, range, overridden } = saved;
  const shift = final - (unadjustedOf(saved) ?? final);
  return {
    source: overridden ? 'plan' : 'forecast',
    final,
    range: range && mapValues(range, end => Math.max(0, end + shift)),
  };
};

/** The month's fitted value, if the series as it is now has an outlier there. */
export const correctionOf = (
  doc: SeriesDoc,
  cached: CachedForecast | undefined,
  month: Month,
): number | null => {
  const outlier =
    cached?.forecast.status === 'ready' &&
    cached.forecast.outliers.find(one => one.month === month);
  return outlier && cached.inputKey === inputKeyOf(doc)
    ? outlier.corrected
    : null;
};

export const expectedOf = (
  doc: SeriesDoc,
  cached: CachedForecast | undefined,
  month: Month,
): Expected | null => {
  const saved = savedForecastOf(doc, month);
  if (saved) {
    return expectedFromSaved(saved);
  }
  if (cached?.review?.month === month) {
    return {
      source: 'replay',
      final: cached.review.expected,
      range: cached.review.range,
    };
  }
  const fitted = correctionOf(doc, cached, month);
  return fitted === null
    ? null
    : { source: 'fitted', final: fitted, range: null };
};

export const wasShown = ({ source }: Expected): boolean =>
  source === 'plan' || source === 'forecast';

const SOURCE_NAMES: Record<Expected['source'], string> = {
  plan: 'Plan',
  forecast: 'Forecast',
  replay: 'Earlier months point to',
  fitted: 'Other months point to',
};

/** "Plan 11,100" */
export const wordExpected = ({ source, final }: Expected): string =>
  `${SOURCE_NAMES[source]} ${formatRounded(final)}`;
