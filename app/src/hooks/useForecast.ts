import { useMemo } from 'react';
import { planOf } from '../series/plan';
import { timelineOf } from '../series/year/timeline';
import { selectForecast, selectHorizon } from '../store/selectors/forecasts';
import type { SeriesDoc } from '../types/seriesDoc';
import { useScreenSelector } from './useScreenSelector';

/** The series' latest forecast. */
export const useForecast = (doc: SeriesDoc) => {
  const forecast = useScreenSelector(state =>
    selectForecast(state, doc.series.id),
  );
  const horizon = useScreenSelector(state => selectHorizon(state, doc));
  const plan = useMemo(
    () => planOf(doc, forecast, horizon),
    [doc, forecast, horizon],
  );
  const timeline = useMemo(() => timelineOf(doc, forecast), [doc, forecast]);
  return {
    ready: forecast?.status === 'ready' ? forecast : null,
    tooFewMonths: forecast?.status === 'tooFewMonths',
    pending: forecast === undefined,
    plan,
    timeline,
    horizon,
  };
};
