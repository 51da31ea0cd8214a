import { likelyHeadlineOf } from '../../series/headline';
import { selectActingId, selectOwnDocs } from '../selectors/ownership';
import { selectChosenHeadline } from '../selectors/planning';
import { preferencesChanged } from '../slices/preferencesSlice';
import type { StartListening } from '../types';

/** Earlier choices are kept, so that undoing a deletion brings one back. */
const CHOICES_KEPT = 8;

/** Chooses a series for the home screen once, so that it never changes by itself. */
export const chooseHeadline = (startListening: StartListening) =>
  startListening({
    predicate: (_action, state, before) =>
      state.storage.status === 'ready' &&
      (state.series !== before.series ||
        selectActingId(state) !== selectActingId(before)),
    effect: (_action, { dispatch, getState }) => {
      const state = getState();
      const doc =
        !selectChosenHeadline(state) && likelyHeadlineOf(selectOwnDocs(state));
      if (doc) {
        const ids = [...state.preferences.headlineIds, doc.series.id];
        dispatch(preferencesChanged({ headlineIds: ids.slice(-CHOICES_KEPT) }));
      }
    },
  });
