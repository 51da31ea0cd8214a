import { combineCopies } from '../../records/copies';
import { followNewIds } from '../../series/group/records';
import { withNewIds } from '../../series/import/memories';
import {
  reviseInSteps,
  type Revised,
  type Revision,
} from '../../series/revision';
import type { SeriesDoc } from '../../types/seriesDoc';
import { displaced } from '../../utils/displaced';
import { runInSlices, type SliceOptions } from '../../utils/runInSlices';
import { selectAccountDoc } from '../selectors/ownership';
import { memoriesSet } from '../slices/importMemoriesSlice';
import { seriesPut, seriesRemoved } from '../slices/seriesSlice';
import { noticesAdded } from '../slices/syncSlice';
import { rowOf } from '../table';
import type { AppThunk } from '../types';
import { putAccountDoc } from './accountDoc';
import { stampTime } from './time';

export const commitChanges =
  (changes: readonly Revised[]): AppThunk =>
  (dispatch, getState) => {
    const docs = changes.flatMap(({ doc }) => doc ?? []);
    const newIds = new Map<string, string>();
    for (const { seriesId, moved } of changes) {
      if (moved) {
        const held = rowOf(getState().series, moved.series.id);
        docs.push(held ? combineCopies(held, moved) : moved);
        newIds.set(seriesId, moved.series.id);
      }
    }
    const removedIds = changes.flatMap(change =>
      change.doc ? [] : change.seriesId,
    );
    const notices = changes.flatMap(({ notice }) => notice ?? []);
    dispatch(seriesPut(docs));
    dispatch(seriesRemoved(removedIds));
    dispatch(noticesAdded(notices));
    if (newIds.size > 0) {
      const groups = selectAccountDoc(getState());
      const now = dispatch(stampTime());
      dispatch(putAccountDoc(followNewIds(newIds)(groups, now)));
      dispatch(memoriesSet(withNewIds(getState().importMemories, newIds)));
    }
  };

/** Works the revisions out in slices, and dispatches `commit` with the result. */
export const revise =
  <Result>(
    revisions: readonly Revision[],
    commit: (changes: Revised[]) => AppThunk<Result>,
    options?: SliceOptions,
  ): AppThunk<Promise<Result>> =>
  (dispatch, getState) =>
    runInSlices(
      reviseInSteps(
        revisions,
        id => rowOf(getState().series, id),
        changes => dispatch(commit(changes)),
      ),
      options,
    );

/** Applies a change that is quick, or leaves nearly every series as it is. */
export const changeAll =
  (change: (doc: SeriesDoc) => SeriesDoc): AppThunk =>
  (dispatch, getState) => {
    const { rows } = getState().series;
    dispatch(seriesPut(displaced(rows.map(change), rows)));
  };
