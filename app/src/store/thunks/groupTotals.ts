import type { Steps } from '@monthcast/domain';
import { pick } from 'es-toolkit';
import { groupTotalSteps } from '../../series/group/total';
import { sortedBy } from '../../utils/sortedBy';
import { selectFreshForecast } from '../selectors/forecasts';
import {
  selectFreshTotal,
  selectGroupTree,
  selectMemberFinder,
} from '../selectors/groups';
import { groupTotalsSet } from '../slices/groupTotalsSlice';
import type { AppThunk } from '../types';

/** Adds up each group that has changed and whose members are all forecast, the smallest first. */
export const groupTotalsSteps = (): AppThunk<Steps<void>> =>
  function* (dispatch, getState) {
    const state = getState();
    const { groups, leavesOf } = selectGroupTree(state);
    const ids = [...groups.keys()];
    if (Object.keys(state.groupTotals).some(id => !groups.has(id))) {
      dispatch(groupTotalsSet(pick(state.groupTotals, ids)));
    }
    for (const id of sortedBy(ids, one => leavesOf(one).length)) {
      const total =
        !selectFreshTotal(state, id) &&
        (yield* groupTotalSteps(
          leavesOf(id),
          selectMemberFinder(state),
          doc => selectFreshForecast(state, doc)?.forecast,
        ));
      if (total) {
        dispatch(groupTotalsSet({ ...getState().groupTotals, [id]: total }));
      }
      yield;
    }
  };
