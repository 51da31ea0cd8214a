import { KIND_RULES, mayWrite, SERIES_KINDS } from '@monthcast/domain';
import { v4 as uuid } from 'uuid';
import { undoChange } from '../../records/undo';
import {
  afterDeletion,
  isDeletedEverywhere,
  withCopyBack,
} from '../../series/deletion';
import {
  changeSeries,
  copyRecordsOf,
  inTurn,
  newDoc,
  type Edit,
  type NewSeries,
} from '../../series/edits';
import { settingsOf } from '../../series/forecastInput';
import { bindTo } from '../../series/link';
import { nameForCopy } from '../../series/names';
import {
  isOfOtherAccount,
  isOwner,
  roleOf,
  whyReadOnly,
} from '../../series/rights';
import type { SeriesDoc } from '../../types/seriesDoc';
import { Refusal } from '../../utils/refusal';
import { selectActingId } from '../selectors/ownership';
import { selectDoc, selectDocs } from '../selectors/series';
import { selectAccountId } from '../selectors/sync';
import { preferencesChanged } from '../slices/preferencesSlice';
import { seriesPut } from '../slices/seriesSlice';
import { recordsEdited } from '../slices/syncSlice';
import { rowOf } from '../table';
import type { AppThunk, RootState } from '../types';
import { checkRoomFor, growthOf } from './limits';
import { commitChanges } from './revisions';
import { stampTime } from './time';

/** Gives the maker of new, empty series. They belong to whoever is signed in. */
export const seriesMaker =
  (): AppThunk<(fields: Omit<NewSeries, 'technique'>) => SeriesDoc> =>
  (dispatch, getState) => {
    const now = dispatch(stampTime());
    const accountId = selectAccountId(getState());
    const technique = getState().preferences.newSeriesTechnique;
    return fields => bindTo(newDoc({ ...fields, technique }, now), accountId);
  };

/** Returns the new series' id. `edits` fill it before it is first stored. */
export const createSeries =
  (
    fields: Omit<NewSeries, 'id' | 'technique'>,
    edits: readonly Edit[] = [],
  ): AppThunk<string> =>
  dispatch => {
    const id = uuid();
    const blank = dispatch(seriesMaker())({ ...fields, id });
    const filled = inTurn(edits)(blank, dispatch(stampTime()));
    dispatch(checkRoomFor(growthOf([], [filled])));
    dispatch(seriesPut([filled]));
    dispatch(recordsEdited());
    return id;
  };

/** The same figures under a new id, as a series of the user's own. */
export const copySeries =
  (doc: SeriesDoc): AppThunk<string> =>
  (dispatch, getState) => {
    const { unit, startMonth, horizon } = doc.series;
    const name = nameForCopy(doc.series.name, selectDocs(getState()));
    return dispatch(
      createSeries({ name, unit, startMonth }, [
        changeSeries({ ...settingsOf(doc.series), horizon }),
        copyRecordsOf(doc),
      ]),
    );
  };

const requireDoc = (state: RootState, id: string): SeriesDoc => {
  const doc = selectDoc(state, id);
  if (!doc) {
    throw new Refusal('That series is no longer here, so nothing was saved.');
  }
  return doc;
};

const checkRights = (
  before: SeriesDoc,
  after: SeriesDoc,
  accountId: string | null,
): void => {
  const readOnly = whyReadOnly(before, accountId);
  if (readOnly) {
    throw new Refusal(readOnly);
  }
  const barred = SERIES_KINDS.find(
    kind => before[kind] !== after[kind] && !mayWrite(roleOf(before), kind),
  );
  if (barred) {
    throw new Refusal(
      `Only the owner can change this series’ ${KIND_RULES[barred].noun}s.`,
    );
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
      const before = requireDoc(getState(), id);
      const after = edit(before, now);
      if (after === before) {
        return [];
      }
      checkRights(before, after, selectActingId(getState()));
      return { before, after };
    });
    if (edited.length === 0) {
      return false;
    }
    const docs = edited.map(({ after }) => after);
    dispatch(
      checkRoomFor(
        growthOf(
          edited.map(({ before }) => before),
          docs,
        ),
      ),
    );
    dispatch(seriesPut(docs));
    dispatch(recordsEdited());
    return true;
  };

/** As `editSeries`, but returns the thunk that undoes it. */
export const editWithUndo =
  (id: string, edit: Edit): AppThunk<AppThunk> =>
  (dispatch, getState, { traffic }) => {
    const before = requireDoc(getState(), id);
    dispatch(editSeries(id, edit));
    const after = requireDoc(getState(), id);
    const handled = traffic.watch();
    return () => {
      const synced = handled('pulled', id) || handled('pushed', id);
      dispatch(
        editSeries(id, (doc, now) =>
          undoChange(doc, { before, after, synced, now }),
        ),
      );
    };
  };

/**
 * Deletes series that the user owns, and removes this device's copy of another
 * account's. Returns the thunk that undoes it.
 */
export const deleteSeries =
  (ids: readonly string[]): AppThunk<AppThunk> =>
  (dispatch, getState) => {
    const now = dispatch(stampTime());
    const accountId = selectActingId(getState());
    const changes = ids
      .flatMap(id => selectDoc(getState(), id) ?? [])
      .filter(
        doc => isOwner(doc, accountId) || isOfOtherAccount(doc, accountId),
      )
      .map(before => ({
        seriesId: before.series.id,
        before,
        doc: afterDeletion(before, accountId, now),
      }));
    dispatch(commitChanges(changes));
    dispatch(recordsEdited());

    return () => {
      const revive = changeSeries({ deleted: false });
      const later = dispatch(stampTime());
      const docs = changes.map(({ seriesId, before, doc }) => {
        const tombstone = isDeletedEverywhere(before, accountId) && doc;
        const held = rowOf(getState().series, seriesId);
        const back = withCopyBack(held, tombstone || before, accountId);
        return tombstone ? revive(back, later) : back;
      });
      dispatch(seriesPut(docs));
      dispatch(recordsEdited());
    };
  };

export const setHorizon =
  (doc: SeriesDoc, horizon: number): AppThunk =>
  (dispatch, getState) => {
    const { id } = doc.series;
    if (isOwner(doc, selectActingId(getState()))) {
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
