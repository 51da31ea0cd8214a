import type { ForecastSettings } from '@monthcast/domain';
import { TECHNIQUE_NAMES } from '../config/labels';
import { changeSeries } from '../series/edits';
import { settingsOf } from '../series/forecastInput';
import type { SeriesDoc } from '../types/seriesDoc';
import { changedFields } from '../utils/changedFields';
import { useEdit } from './useEdit';

const messageOf = (before: ForecastSettings, after: ForecastSettings) => {
  const name = TECHNIQUE_NAMES[after.technique];
  return before.seasonal === after.seasonal
    ? `This series now uses ${name}`
    : `Now ${name}, with Seasonal ${after.seasonal ? 'on' : 'off'}`;
};

/** Gives the function that saves `settingsOnSwitch`'s result, with Undo. */
export const useSwitchTechnique = ({ series }: SeriesDoc) => {
  const edit = useEdit(series.id);
  return (settings: ForecastSettings) => {
    const changes = changedFields(settingsOf(series), settings);
    edit(changeSeries(changes), {
      message: messageOf(series, settings),
      undo: () => changeSeries(changedFields(settings, settingsOf(series))),
    });
  };
};
