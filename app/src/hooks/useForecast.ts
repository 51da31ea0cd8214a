import { useMemo } from 'react';
import { planOf } from '../series/plan';
import { selectForecast, selectHorizon } from '../store/selectors/forecasts';
import type { SeriesDoc } from '../types/seriesDoc';
import { useScreenSelector } from './useScreenSelector';

/** The series' latest forecast. Neither `ready` nor `tooFewMonths`: on its way. */
export const useForecast = (doc: SeriesDoc) => {
  const forecast = useScreenSelector(state =>
    selectForecast(state, doc.series.id),
  );
  const horizon = useScreenSelector(state => selectHorizon(state, doc));
  const plan = useMemo(
    () => planOf(doc, forecast, horizon),
    [doc, forecast, horizon],
  );
  return {
    ready: forecast?.status === 'ready' ? forecast : null,
    tooFewMonths: forecast?.status === 'tooFewMonths',
    plan,
    horizon,
  };
};
