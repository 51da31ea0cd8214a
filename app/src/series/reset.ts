import { DEFAULT_SETTINGS } from '@monthcast/domain';
import type { SeriesDoc } from '../types/seriesDoc';
import { changedFields } from '../utils/changedFields';
import { changeSeries, type Edit } from './edits';
import { settingsOf } from './forecastInput';
import { hasPattern, restorePattern, setPattern } from './pattern';

/** Returns to Auto's settings, without a yearly pattern. */
export const resetTuning: Edit = (doc, now) =>
  setPattern('none')(changeSeries(DEFAULT_SETTINGS)(doc, now), now);

/** Brings back only what the reset changed. */
export const undoReset =
  (before: SeriesDoc): Edit =>
  (doc, now) => {
    const settings = changedFields(DEFAULT_SETTINGS, settingsOf(before.series));
    const tuned = changeSeries(settings)(doc, now);
    return hasPattern(before) ? restorePattern(before)(tuned, now) : tuned;
  };
