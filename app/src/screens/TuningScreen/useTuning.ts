import type { ForecastSettings } from '@monthcast/domain';
import { useMemo, useState } from 'react';
import { forecastSteps, type FitResult, type Forecast } from '../../forecast';
import { useEdit } from '../../hooks/useEdit';
import { useForecast } from '../../hooks/useForecast';
import { useScreenSelector } from '../../hooks/useScreenSelector';
import { useSteps } from '../../hooks/useSteps';
import { changeSeries } from '../../series/edits';
import { requestOf, settingsOf } from '../../series/forecastInput';
import { selectFreshForecast } from '../../store/selectors/forecasts';
import type { SeriesDoc } from '../../types/seriesDoc';

type Changes = Partial<ForecastSettings>;

export type Tuning = ReturnType<typeof useTuning>;

/** Under Auto the controls stand at the fitted values, where there are any. */
const withFitted = (
  own: ForecastSettings,
  fit?: FitResult,
): ForecastSettings =>
  own.technique === 'auto' && fit
    ? {
        ...own,
        smaWindow: fit.smaWindow ?? own.smaWindow,
        alpha: fit.alpha ?? own.alpha,
        beta: fit.beta ?? own.beta,
        gamma: fit.gamma ?? own.gamma,
      }
    : own;

/**
 * The settings on screen and their forecast. While a slider is held they are a
 * draft, forecast here; letting go saves them, and the store takes over.
 */
export const useTuning = (doc: SeriesDoc) => {
  const edit = useEdit(doc.series.id);
  const { ready, tooFewMonths, horizon } = useForecast(doc);
  const fresh = useScreenSelector(
    state => selectFreshForecast(state, doc) !== undefined,
  );
  const [draft, setDraft] = useState<ForecastSettings | null>(null);
  const settings = draft ?? withFitted(settingsOf(doc.series), ready?.fit);

  const request = useMemo(
    () => (draft ? { ...requestOf(doc), settings: draft } : null),
    [doc, draft],
  );
  // After letting go, the last preview stays until the store's forecast arrives.
  const [lastPreview, setLastPreview] = useState<Forecast>();
  if (fresh && lastPreview) {
    setLastPreview(undefined);
  }
  const preview = useSteps(forecastSteps, request) ?? lastPreview;

  return {
    settings,
    forecast: preview?.status === 'ready' ? preview : ready,
    tooFewMonths,
    horizon,
    slide: (changes: Changes) => setDraft({ ...settings, ...changes }),
    change: (changes: Changes) => {
      // A technique chosen by hand starts from the values on screen.
      const byHand = changes.technique === 'sma' || changes.technique === 'hw';
      edit(changeSeries(byHand ? { ...settings, ...changes } : changes));
      setLastPreview(preview);
      setDraft(null);
    },
  };
};
