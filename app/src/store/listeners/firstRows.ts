import { selectSortedDocs } from '../selectors/seriesList';
import { preferencesChanged } from '../slices/preferencesSlice';
import type { StartListening } from '../types';

/** More than a tall phone shows. */
const FIRST_ROWS = 16;
/** Fewer than this are read quickly enough all at once. */
const MANY_SERIES = 100;
const QUIET_MS = 500;

/** Notes which series head a long list, for the next start to read first. */
export const rememberFirstRows = (startListening: StartListening) =>
  startListening({
    predicate: (_action, state, before) =>
      state.storage.status === 'ready' &&
      (state.series !== before.series ||
        state.preferences.sortOrder !== before.preferences.sortOrder),
    effect: async (_action, api) => {
      api.cancelActiveListeners();
      await api.delay(QUIET_MS);
      const state = api.getState();
      const docs = selectSortedDocs(state, state.preferences.sortOrder);
      const firstIds =
        docs.length < MANY_SERIES
          ? []
          : docs
              .slice(0, FIRST_ROWS)
              .map(doc => doc.series.id)
              .sort();
      if (firstIds.join() !== state.preferences.firstIds.join()) {
        api.dispatch(preferencesChanged({ firstIds }));
      }
    },
  });
