import type { ForecastSettings } from '@monthcast/domain';
import { useMemo, useState } from 'react';
import { forecastSteps, type FitResult, type Forecast } from '../../forecast';
import { useEdit } from '../../hooks/useEdit';
import { useForecast } from '../../hooks/useForecast';
import { useScreenSelector } from '../../hooks/useScreenSelector';
import { useSteps } from '../../hooks/useSteps';
import { changeSeries, type Edit } from '../../series/edits';
import { requestOf, settingsOf } from '../../series/forecastInput';
import { selectFreshForecast } from '../../store/selectors/forecasts';
import type { SeriesDoc } from '../../types/seriesDoc';
import { changedFields } from '../../utils/changedFields';

type Changes = Partial<ForecastSettings>;

interface Draft {
  /** The settings on screen when the slider was first moved. */
  from: ForecastSettings;
  changes: Changes;
}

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

/** A technique chosen by hand in place of Auto starts from the fitted values. */
const tuned = (
  doc: SeriesDoc,
  changes: Changes,
  fit?: FitResult,
): ForecastSettings => {
  const own = settingsOf(doc.series);
  const byHand = changes.technique === 'sma' || changes.technique === 'hw';
  return { ...(byHand ? withFitted(own, fit) : own), ...changes };
};

/** Starts from the stored settings, which a sync may change during a drag. */
const tune =
  (changes: Changes, fit?: FitResult): Edit =>
  (doc, now) =>
    changeSeries(tuned(doc, changes, fit))(doc, now);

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
  const [draft, setDraft] = useState<Draft | null>(null);
  const fit = ready?.fit;

  const request = useMemo(
    () =>
      draft
        ? { ...requestOf(doc), settings: tuned(doc, draft.changes, fit) }
        : null,
    [doc, draft, fit],
  );
  const settings = request?.settings ?? withFitted(settingsOf(doc.series), fit);
  const from = draft?.from ?? settings;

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
    slide: (changes: Changes) => setDraft({ from, changes }),
    change: (changes: Changes) => {
      edit(tune(changedFields(from, changes), fit));
      setLastPreview(preview);
      setDraft(null);
    },
  };
};
