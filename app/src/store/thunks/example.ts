import type { Month } from '@monthcast/domain';
import { exampleBusiness } from '../../series/example';
import { deleteGroups } from '../../series/group/records';
import { selectExampleDocs, selectExampleGroups } from '../selectors/example';
import type { AppThunk } from '../types';
import { editAccount, editAccountWithUndo } from './accountDoc';
import { createSeries, deleteSeries } from './series';

/** Returns the thunk that undoes it. */
export const removeExample = (): AppThunk<AppThunk> => (dispatch, getState) => {
  const groupIds = selectExampleGroups(getState()).map(({ id }) => id);
  const seriesIds = selectExampleDocs(getState()).map(doc => doc.series.id);
  const undoGroups = dispatch(editAccountWithUndo(deleteGroups(groupIds)));
  const undoSeries = dispatch(deleteSeries(seriesIds));
  return () => {
    dispatch(undoSeries);
    dispatch(undoGroups);
  };
};

/** Takes the place of what is left of an earlier one. Returns the id of its sales. */
export const addExample =
  (lastMonth: Month, thisYear: Month): AppThunk<string> =>
  dispatch => {
    dispatch(removeExample());
    const { sales, costs, makeGroups } = exampleBusiness(lastMonth, thisYear);
    const [salesId, ...costIds] = [sales, ...costs].map(({ fields, edits }) =>
      dispatch(createSeries(fields, edits)),
    );
    dispatch(editAccount(makeGroups(salesId, costIds)));
    return salesId;
  };
