import { createSelector } from '@reduxjs/toolkit';
import type { SeriesDoc } from '../../types/seriesDoc';
import { rowOf } from '../table';
import type { RootState } from '../types';

/** Undefined for a series that is deleted or gone. */
export const selectDoc = (
  state: RootState,
  id: string,
): SeriesDoc | undefined => {
  const doc = rowOf(state.series, id);
  return doc?.series.deleted ? undefined : doc;
};

export const selectDocsOf = (
  state: RootState,
  ids: Iterable<string>,
): SeriesDoc[] => [...ids].flatMap(id => selectDoc(state, id) ?? []);

export const selectDocs = createSelector(
  [(state: RootState) => state.series.rows],
  rows => rows.filter(doc => !doc.series.deleted),
);

export const selectSeriesCount = (state: RootState): number =>
  selectDocs(state).length;

/** The series that was opened last. */
export const selectCurrentDoc = (state: RootState): SeriesDoc | undefined =>
  selectDoc(state, state.preferences.lastOpenedId ?? '');
