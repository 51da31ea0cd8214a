import type { ForecastSettings } from '@monthcast/domain';
import { useMemo, useState } from 'react';
import {
  forecastSteps,
  noSeasonReasonOf,
  settingsOnSwitch,
  type FitResult,
  type Forecast,
} from '../../forecast';
import { useEdit } from '../../hooks/useEdit';
import { useForecast } from '../../hooks/useForecast';
import { useScreenSelector } from '../../hooks/useScreenSelector';
import { useSteps } from '../../hooks/useSteps';
import { useSwitchTechnique } from '../../hooks/useSwitchTechnique';
import { changeSeries } from '../../series/edits';
import { requestOf } from '../../series/forecastInput';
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

/** Starts from the stored settings, which a sync may change during a drag. */
const tuned = (
  doc: SeriesDoc,
  { technique = doc.series.technique, ...values }: Changes,
  fit?: FitResult,
): ForecastSettings => ({
  ...settingsOnSwitch(requestOf(doc), technique, fit),
  ...values,
});

/** Under Auto, the sliders stand where moving one would start from. */
const atRest = (doc: SeriesDoc, fit?: FitResult): ForecastSettings => ({
  ...tuned(doc, { technique: 'hw' }, fit),
  technique: doc.series.technique,
});

/**
 * The settings on screen and their forecast. While a slider is held they are a
 * draft, forecast here; letting go saves them, and the store takes over.
 */
export const useTuning = (doc: SeriesDoc) => {
  const edit = useEdit(doc.series.id);
  const switchTechnique = useSwitchTechnique(doc);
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
  const settings = request?.settings ?? atRest(doc, fit);
  const from = draft?.from ?? settings;

  // After letting go, the last preview stays until the store's forecast arrives.
  const [lastPreview, setLastPreview] = useState<Forecast>();
  if (fresh && lastPreview) {
    setLastPreview(undefined);
  }
  const preview = useSteps(forecastSteps, request) ?? lastPreview;

  const save = (next: ForecastSettings) =>
    // The Seasonal switch may be out of view, so a change to it is announced.
    next.seasonal === doc.series.seasonal
      ? edit(changeSeries(changedFields(requestOf(doc).settings, next)))
      : switchTechnique(next);

  return {
    settings,
    noSeasonReason: noSeasonReasonOf(requestOf(doc)),
    forecast: preview?.status === 'ready' ? preview : ready,
    tooFewMonths,
    horizon,
    slide: (changes: Changes) => setDraft({ from, changes }),
    change: (changes: Changes) => {
      save(tuned(doc, changedFields(from, changes), fit));
      setLastPreview(preview);
      setDraft(null);
    },
  };
};
