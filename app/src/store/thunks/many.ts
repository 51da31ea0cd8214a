import type { Steps } from '@monthcast/domain';
import type { Edit } from '../../series/edits';
import { partOf } from '../../series/group/total';
import { adjustmentSteps, type Adjustment } from '../../series/many/adjust';
import type { Batch, BatchPart, Sign } from '../../series/many/batch';
import {
  isAffected,
  shareEvent,
  type EventChange,
} from '../../series/many/events';
import { setOverrides } from '../../series/overrides';
import type { Revision } from '../../series/revision';
import { canEdit } from '../../series/rights';
import type { CachedForecast } from '../../types/cachedForecast';
import { Refusal } from '../../utils/refusal';
import { runInSlices, type SliceOptions } from '../../utils/runInSlices';
import { selectCachedForecast } from '../selectors/forecasts';
import { selectMemberFinder } from '../selectors/groups';
import { selectActingId } from '../selectors/ownership';
import type { AppThunk } from '../types';
import { changeInBulk, type BulkResult } from './bulk';
import { cachedForecastSteps, keepForecasts } from './forecasts';
import { stampTime } from './time';

/** A batch's series with their forecasts, which are made now if need be. */
export const batchPartsSteps = ({
  members,
}: Batch): AppThunk<Steps<BatchPart[]>> =>
  function* (dispatch, getState) {
    const docOf = selectMemberFinder(getState());
    const accountId = selectActingId(getState());
    const results: CachedForecast[] = [];
    const parts: BatchPart[] = [];
    for (const { memberId, factor } of members) {
      const doc = docOf(memberId);
      if (doc) {
        const cached = yield* dispatch(cachedForecastSteps(doc));
        const { forecast } = cached;
        results.push(cached);
        parts.push({
          ...partOf(doc, forecast, factor),
          doc,
          forecast,
          editable: canEdit(doc, accountId),
        });
      }
      yield;
    }
    dispatch(
      keepForecasts(
        results.filter(
          ({ seriesId, inputKey }) =>
            selectCachedForecast(getState(), seriesId)?.inputKey !== inputKey,
        ),
      ),
    );
    return parts;
  };

/** Edits each of the series or, rejecting with a `Refusal`, none. */
export const editEach =
  (
    edits: Iterable<readonly [seriesId: string, edit: Edit]>,
    options?: SliceOptions,
    mayEdit = canEdit,
  ): AppThunk<Promise<BulkResult>> =>
  (dispatch, getState) => {
    const now = dispatch(stampTime());
    const revisions = [...edits].map(([seriesId, edit]): Revision => ({
      seriesId,
      revise: doc => {
        if (
          !doc ||
          doc.series.deleted ||
          !mayEdit(doc, selectActingId(getState()))
        ) {
          throw new Refusal(
            'A series is no longer yours to change, so nothing was saved.',
          );
        }
        return { doc: edit(doc, now) };
      },
    }));
    return dispatch(changeInBulk({ revisions }, options));
  };

/** Worked out afresh, so that it lands on its total whatever has changed since the preview. */
export const adjustMany =
  (batch: Batch, adjustment: Adjustment): AppThunk<Promise<BulkResult>> =>
  async dispatch => {
    const parts = await runInSlices(dispatch(batchPartsSteps(batch)));
    const { entries, problem } = await runInSlices(
      adjustmentSteps(parts, adjustment),
    );
    if (problem) {
      throw new Refusal(problem);
    }
    return dispatch(
      editEach([...entries].map(([id, months]) => [id, setOverrides(months)])),
    );
  };

/** Goes to the editable series on one side, or to all that have the event that it replaces. */
export const changeSharedEvent =
  (
    { members }: Batch,
    sign: Sign | null,
    change: EventChange,
  ): AppThunk<Promise<BulkResult>> =>
  (dispatch, getState) => {
    const docOf = selectMemberFinder(getState());
    const accountId = selectActingId(getState());
    const ids = members
      .filter(({ memberId, factor }) => {
        const doc = docOf(memberId);
        return (
          doc &&
          canEdit(doc, accountId) &&
          isAffected({ doc, factor }, sign, change)
        );
      })
      .map(({ memberId }) => memberId);
    return dispatch(editEach(ids.map(id => [id, shareEvent(change)])));
  };
