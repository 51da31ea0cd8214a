import { withProgress, type Month, type Steps } from '@monthcast/domain';
import { invariant } from 'es-toolkit';
import type { Forecast } from '../../forecast/types';
import { groupTargetsOf } from '../../series/group/records';
import { groupTimelineOf } from '../../series/group/timeline';
import { groupTotalSteps } from '../../series/group/total';
import type { Group } from '../../series/group/tree';
import type { SeriesDoc } from '../../types/seriesDoc';
import {
  selectFreshTotal,
  selectGroupTree,
  selectMemberFinder,
  type GroupFigures,
} from '../selectors/groups';
import { selectAccountDoc } from '../selectors/ownership';
import type { AppThunk, RootState } from '../types';
import { cachedForecastSteps } from './forecasts';
import { currentMonth } from './time';

export type Figures = ReturnType<typeof figuresFrom>;

/** Every figure of some series and their groups, as they were at one moment. */
const figuresFrom = (
  state: RootState,
  forecasts: ReadonlyMap<SeriesDoc, Forecast>,
  thisMonth: Month,
) => ({
  forecastOf: (doc: SeriesDoc) => forecasts.get(doc),

  /** All of the group's series must be among them. */
  *groupSteps(group: Group): Steps<GroupFigures> {
    const total =
      selectFreshTotal(state, group.id) ??
      (yield* groupTotalSteps(
        selectGroupTree(state).leavesOf(group.id),
        selectMemberFinder(state),
        doc => forecasts.get(doc),
      ));
    invariant(total, 'A member of the group was not forecast.');
    const targets = groupTargetsOf(
      selectAccountDoc(state).groupTargets,
      group.id,
    );
    return {
      total,
      timeline: groupTimelineOf(group, total, targets, thisMonth),
    };
  },
});

/** Forecasts those of the series that have no fresh forecast. Yields the share that is done. */
export const figuresSteps = (
  state: RootState,
  docs: readonly SeriesDoc[],
): AppThunk<Steps<Figures>> =>
  function* (dispatch) {
    const forecasts = new Map<SeriesDoc, Forecast>();
    for (const doc of docs) {
      const { forecast } = yield* withProgress(
        dispatch(cachedForecastSteps(doc)),
        () => forecasts.size / docs.length,
      );
      yield forecasts.set(doc, forecast).size / docs.length;
    }
    return figuresFrom(state, forecasts, dispatch(currentMonth()));
  };
