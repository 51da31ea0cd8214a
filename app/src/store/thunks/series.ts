import { LIMITS, toPlainText } from '@monthcast/domain';
import { v4 as uuid } from 'uuid';
import { cellsOf } from '../../series/column';
import {
  changeSeries,
  liveEventsOf,
  newDoc,
  putEvent,
  setValues,
  type Edit,
  type NewSeries,
} from '../../series/edits';
import { settingsOf } from '../../series/forecastInput';
import { canEdit, isOwner } from '../../series/rights';
import { isOfOtherAccount } from '../../sync/link';
import type { SeriesDoc } from '../../types/seriesDoc';
import { formatCount } from '../../utils/formatNumber';
import { Refusal } from '../../utils/refusal';
import { selectDoc, selectSeriesCount } from '../selectors/series';
import { selectAccountId } from '../selectors/sync';
import { preferencesChanged } from '../slices/preferencesSlice';
import { seriesPut, seriesRemoved } from '../slices/seriesSlice';
import { rowOf } from '../table';
import type { AppThunk } from '../types';

/** The time to stamp an edit with: the device's, corrected to the server's. */
export const stampTime =
  (): AppThunk<number> =>
  (_dispatch, getState, { services }) =>
    Math.round(services.clock.now() + getState().sync.saved.clockOffsetMs);

export const checkRoomFor =
  (newSeriesCount: number): AppThunk =>
  (_dispatch, getState) => {
    const total = selectSeriesCount(getState()) + newSeriesCount;
    if (newSeriesCount > 0 && total > LIMITS.series) {
      throw new Refusal(
        `Monthcast holds at most ${formatCount(LIMITS.series)} series.`,
      );
    }
  };

/** Returns the new series' id. `edits` fill it before it is first stored. */
export const createSeries =
  (
    fields: Omit<NewSeries, 'id' | 'technique'>,
    edits: readonly Edit[] = [],
  ): AppThunk<string> =>
  (dispatch, getState) => {
    dispatch(checkRoomFor(1));
    const now = dispatch(stampTime());
    const id = uuid();
    const technique = getState().preferences.newSeriesTechnique;
    const blank = newDoc({ ...fields, id, technique }, now);
    dispatch(seriesPut([edits.reduce((doc, edit) => edit(doc, now), blank)]));
    return id;
  };

/** The same figures under a new id, as a series of the user's own. */
export const copySeries = (doc: SeriesDoc): AppThunk<string> => {
  const { unit, startMonth, horizon } = doc.series;
  const name = toPlainText(
    `Copy of ${doc.series.name}`.slice(0, LIMITS.nameLength),
  );
  return createSeries({ name, unit, startMonth }, [
    changeSeries({ ...settingsOf(doc.series), horizon }),
    setValues('observations', cellsOf(doc.observations)),
    setValues('overrides', cellsOf(doc.overrides)),
    ...liveEventsOf(doc).map(event => putEvent({ ...event, id: uuid() })),
  ]);
};

const checkRights = (before: SeriesDoc, after: SeriesDoc): void => {
  if (!canEdit(before)) {
    throw new Refusal('This copy is read-only. Join it again to edit it.');
  }
  if (!isOwner(before) && after.series !== before.series) {
    throw new Refusal('Only the owner can change this series’ settings.');
  }
};

/**
 * Applies the edit to all of the series or, throwing a `Refusal`, to none.
 * Tells whether anything changed.
 */
export const editSeries =
  (ids: string | readonly string[], edit: Edit): AppThunk<boolean> =>
  (dispatch, getState) => {
    const now = dispatch(stampTime());
    const edited = [ids].flat().flatMap(id => {
      const before = selectDoc(getState(), id);
      if (!before) {
        throw new Refusal(
          'That series is no longer here, so nothing was saved.',
        );
      }
      const after = edit(before, now);
      if (after === before) {
        return [];
      }
      checkRights(before, after);
      return [after];
    });
    if (edited.length > 0) {
      dispatch(seriesPut(edited));
    }
    return edited.length > 0;
  };

/**
 * Deletes the series that the user owns. One that the server knows stays as a
 * tombstone, to be sent, unless it is another account's: that one only leaves
 * this device. Returns the thunk that undoes it.
 */
export const deleteSeries =
  (ids: readonly string[]): AppThunk<AppThunk> =>
  (dispatch, getState) => {
    const now = dispatch(stampTime());
    const tombstones = ids
      .flatMap(id => selectDoc(getState(), id) ?? [])
      .filter(isOwner)
      .map(doc => changeSeries({ deleted: true })(doc, now));
    const accountId = selectAccountId(getState());
    const isSent = (doc: SeriesDoc) =>
      doc.link !== null && !isOfOtherAccount(doc, accountId);
    const dropped = tombstones.filter(doc => !isSent(doc));
    dispatch(seriesPut(tombstones.filter(isSent)));
    dispatch(seriesRemoved(dropped.map(doc => doc.series.id)));

    return () => {
      const revive = changeSeries({ deleted: false });
      const later = dispatch(stampTime());
      const { series } = getState();
      dispatch(
        seriesPut(
          tombstones.map(doc =>
            revive(rowOf(series, doc.series.id) ?? doc, later),
          ),
        ),
      );
    };
  };

export const setHorizon =
  (doc: SeriesDoc, horizon: number): AppThunk =>
  (dispatch, getState) => {
    const { id } = doc.series;
    if (isOwner(doc)) {
      dispatch(editSeries(id, changeSeries({ horizon })));
      return;
    }
    const { localHorizons } = getState().preferences;
    dispatch(
      preferencesChanged({
        localHorizons: { ...localHorizons, [id]: horizon },
      }),
    );
  };
