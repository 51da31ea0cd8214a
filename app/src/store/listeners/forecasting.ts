import { inBatches, type Steps } from '@monthcast/domain';
import { isAnyOf } from '@reduxjs/toolkit';
import { reviewSteps } from '../../forecast';
import { requestOf } from '../../series/forecastInput';
import { sortedByName } from '../../series/names';
import type { CachedForecast } from '../../types/cachedForecast';
import type { SeriesDoc } from '../../types/seriesDoc';
import { runInSlices } from '../../utils/runInSlices';
import { selectFreshForecast } from '../selectors/forecasts';
import { selectGroupTree } from '../selectors/groups';
import { selectHeadline } from '../selectors/planning';
import { selectCurrentDoc, selectDocs } from '../selectors/series';
import { candidatesAdded, candidatesRemoved } from '../slices/importOfferSlice';
import { reviewingChanged } from '../slices/reviewingSlice';
import { seriesRemoved } from '../slices/seriesSlice';
import { storageOpened } from '../slices/storageSlice';
import { reportError } from '../thunks/errors';
import {
  cachedForecastSteps,
  keepForecasts,
  loadStoredForecasts,
  refreshForecast,
} from '../thunks/forecasts';
import { groupTotalsSteps } from '../thunks/groupTotals';
import { importOfferSteps } from '../thunks/importOffer';
import type { AppDispatch, RootState, StartListening } from '../types';

/** The background pass waits for a pause in typing. */
const QUIET_MS = 250;
/** Results are shown in batches, so that long lists are not redone for each. */
const BATCH_SIZE = 50;

/** A series that is checked for the first time has its inputs hashed. */
const CHECKS_PER_BATCH = 20;

/** A series in view is forecast at once; a newer edit cancels the run. */
const forecastAtOnce =
  (select: (state: RootState) => SeriesDoc | undefined) =>
  (startListening: StartListening) =>
    startListening({
      predicate: (action, state, before) =>
        storageOpened.match(action) || select(state) !== select(before),
      effect: async (_action, api) => {
        api.cancelActiveListeners();
        const doc = select(api.getState());
        if (doc) {
          await api.dispatch(refreshForecast(doc, { signal: api.signal }));
        }
      },
    });

export const forecastCurrentSeries = forecastAtOnce(selectCurrentDoc);

export const forecastHeadline = forecastAtOnce(state => {
  const doc = selectHeadline(state);
  return doc === selectCurrentDoc(state) ? undefined : doc;
});

function* reviewAll(
  results: CachedForecast[],
  { dispatch, getState }: { dispatch: AppDispatch; getState: () => RootState },
): Steps<void> {
  const isDue = (doc: SeriesDoc) =>
    selectFreshForecast(getState(), doc)?.review === undefined;
  const docs = selectDocs(getState());
  const due: SeriesDoc[] = [];
  yield* inBatches(
    docs.length,
    at => isDue(docs[at]) && due.push(docs[at]),
    CHECKS_PER_BATCH,
  );
  if (due.length > 0 && !getState().reviewing) {
    dispatch(reviewingChanged(true));
  }
  for (const doc of sortedByName(due)) {
    try {
      const cached = yield* dispatch(cachedForecastSteps(doc));
      results.push({ ...cached, review: yield* reviewSteps(requestOf(doc)) });
    } catch (error) {
      dispatch(reportError(error));
    }
    yield;
    if (results.length >= BATCH_SIZE) {
      dispatch(keepForecasts(results.splice(0)));
      yield;
    }
  }
}

const startsPass = isAnyOf(storageOpened, candidatesAdded, candidatesRemoved);

/**
 * Every series whose inputs have changed is forecast and reviewed in turn.
 * Groups are added up before that if they can be, and otherwise after it. Once
 * it is known which have a season to lend, imported series are searched for
 * yearly patterns.
 */
export const forecastInBackground = (startListening: StartListening) => {
  let storedForecasts: Promise<void> | undefined;
  return startListening({
    predicate: (action, state, before) =>
      startsPass(action) ||
      (state.storage.status === 'ready' &&
        (state.series !== before.series ||
          selectGroupTree(state) !== selectGroupTree(before))),
    effect: async (action, api) => {
      api.cancelActiveListeners();
      const isOfGroups =
        !startsPass(action) &&
        api.getOriginalState().series === api.getState().series;
      await api.delay(isOfGroups ? 0 : QUIET_MS);
      storedForecasts ??= api.dispatch(loadStoredForecasts());
      await storedForecasts;
      const addUpGroups = () =>
        runInSlices(api.dispatch(groupTotalsSteps()), api);
      await addUpGroups();
      const results: CachedForecast[] = [];
      try {
        await runInSlices(reviewAll(results, api), api);
      } finally {
        api.dispatch(keepForecasts(results));
      }
      api.dispatch(reviewingChanged(false));
      await addUpGroups();
      await runInSlices(api.dispatch(importOfferSteps()), api);
    },
  });
};

export const dropForecastsOfRemovedSeries = (startListening: StartListening) =>
  startListening({
    actionCreator: seriesRemoved,
    effect: ({ payload: ids }, { extra }) =>
      extra.deviceStore.writeForecasts(ids.map(id => [id, null])),
  });
