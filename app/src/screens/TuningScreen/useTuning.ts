import type { ForecastSettings } from '@monthcast/domain';
import { useRef } from 'react';
import {
  noSeasonReasonOf,
  settingsOnSwitch,
  type FitResult,
} from '../../forecast';
import { useEdit } from '../../hooks/useEdit';
import { useForecast } from '../../hooks/useForecast';
import { useSwitchTechnique } from '../../hooks/useSwitchTechnique';
import { changeSeries } from '../../series/edits';
import { requestOf } from '../../series/forecastInput';
import type { SeriesDoc } from '../../types/seriesDoc';
import { changedFields } from '../../utils/changedFields';
import type { PreviewHandle } from './Preview';

type Changes = Partial<ForecastSettings>;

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
 * The settings on screen and their forecast. A held slider's settings go to the
 * preview alone; letting go saves them, and the store takes over.
 */
export const useTuning = (doc: SeriesDoc) => {
  const edit = useEdit(doc.series.id);
  const switchTechnique = useSwitchTechnique(doc);
  const { ready } = useForecast(doc);
  const preview = useRef<PreviewHandle>(null);
  /** The settings on screen when the slider was first moved. */
  const from = useRef<ForecastSettings>(null);
  const fit = ready?.fit;
  const settings = atRest(doc, fit);

  const save = (next: ForecastSettings) =>
    // The Seasonal switch may be out of view, so a change to it is announced.
    next.seasonal === doc.series.seasonal
      ? edit(changeSeries(changedFields(requestOf(doc).settings, next)))
      : switchTechnique(next);

  return {
    settings,
    noSeasonReason: noSeasonReasonOf(requestOf(doc)),
    forecast: ready,
    preview,
    slide: (changes: Changes) => {
      from.current ??= settings;
      preview.current?.show(tuned(doc, changes, fit));
    },
    change: (changes: Changes) => {
      save(tuned(doc, changedFields(from.current ?? settings, changes), fit));
      from.current = null;
      preview.current?.release();
    },
  };
};
