import { runToEnd, type Steps } from '@monthcast/domain';
import { once } from 'es-toolkit';
import { forecastSteps } from '../../forecast';
import { inputKeyOf, requestOf } from '../../series/forecastInput';
import type { Standing } from '../../series/review/saved';
import type { CachedForecast } from '../../types/cachedForecast';
import type { SeriesDoc } from '../../types/seriesDoc';
import { runInSlices } from '../../utils/runInSlices';
import { selectFreshForecast } from '../selectors/forecasts';
import { selectYearStart } from '../selectors/planning';
import { selectDoc } from '../selectors/series';
import { forecastsPut } from '../slices/forecastsSlice';
import { rowOf } from '../table';
import type { AppThunk } from '../types';
import { currentMonth } from './time';

/** The series' forecast: from the cache while that is fresh, unless `anew`. */
export const cachedForecastSteps = (
  doc: SeriesDoc,
  { anew = false } = {},
): AppThunk<Steps<CachedForecast>> =>
  function* (_dispatch, getState, { services }) {
    const cached = anew ? undefined : selectFreshForecast(getState(), doc);
    return (
      cached ?? {
        seriesId: doc.series.id,
        inputKey: inputKeyOf(doc),
        forecast: yield* forecastSteps(requestOf(doc)),
        computedAt: services.clock.now(),
      }
    );
  };

/** The series as it stands, ahead of a visit's or an import's actuals. */
export const standingOf =
  (doc: SeriesDoc): AppThunk<Standing> =>
  (dispatch, getState) => ({
    doc,
    forecastOf: once(
      () => runToEnd(dispatch(cachedForecastSteps(doc))).forecast,
    ),
    thisMonth: dispatch(currentMonth()),
    yearStart: selectYearStart(getState()),
  });

/** Shows and stores the results whose series have not changed meanwhile. */
export const keepForecasts =
  (results: readonly CachedForecast[]): AppThunk =>
  (dispatch, getState, { deviceStore }) => {
    const state = getState();
    const news = results.filter(result => {
      const doc = selectDoc(state, result.seriesId);
      return (
        doc &&
        inputKeyOf(doc) === result.inputKey &&
        rowOf(state.forecasts, result.seriesId) !== result
      );
    });
    if (news.length === 0) {
      return;
    }
    dispatch(forecastsPut(news));
    deviceStore.writeForecasts(news.map(result => [result.seriesId, result]));
  };

export const refreshForecast =
  (
    doc: SeriesDoc,
    { signal, anew }: { signal?: AbortSignal; anew?: boolean },
  ): AppThunk<Promise<void>> =>
  async dispatch => {
    const steps = dispatch(cachedForecastSteps(doc, { anew }));
    dispatch(keepForecasts([await runInSlices(steps, { signal })]));
  };

export const loadStoredForecasts =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { deviceStore }) => {
    const values = await deviceStore.readForecasts();
    const state = getState();
    const isWanted = ({ seriesId }: CachedForecast) =>
      selectDoc(state, seriesId) && !rowOf(state.forecasts, seriesId);
    dispatch(forecastsPut(values.filter(isWanted)));
  };
