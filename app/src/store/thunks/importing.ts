import { v4 as uuid } from 'uuid';
import { valueAt } from '../../series/column';
import { newDoc, setValues } from '../../series/edits';
import {
  differencesOf,
  type Difference,
  type PlannedImport,
} from '../../series/importPlan';
import { canEdit } from '../../series/rights';
import { checkFileSize, openFile, openText } from '../../tables';
import type { SeriesDoc } from '../../types/seriesDoc';
import { Refusal } from '../../utils/refusal';
import type { SliceOptions } from '../../utils/runInSlices';
import { selectDocs } from '../selectors/series';
import { sourceChosen } from '../slices/importSlice';
import { preferencesChanged } from '../slices/preferencesSlice';
import type { AppThunk } from '../types';
import { changeInBulk, type BulkChange } from './bulk';
import { checkRoomFor, deleteSeries } from './series';
import { saveNow } from './storage';

/** Resolves to whether a file was picked. One that is too large is not read. */
export const pickTable =
  (): AppThunk<Promise<boolean>> =>
  async (dispatch, _getState, { services }) => {
    const file = await services.filePicker.pick();
    if (file) {
      const source =
        checkFileSize(file.sizeBytes ?? 0) ??
        (await openFile(file.name, await file.read()));
      dispatch(sourceChosen(source));
    }
    return file !== null;
  };

/** Cells without a heading get a name that no series has, so they update none. */
export const pasteTable =
  (text: string): AppThunk =>
  (dispatch, getState) => {
    const names = selectDocs(getState()).map(doc => doc.series.name);
    const isTaken = (name: string) =>
      names.some(taken => taken.startsWith(name));
    let name = 'Pasted figures';
    for (let count = 2; isTaken(name); count++) {
      name = `Pasted figures (${count})`;
    }
    dispatch(sourceChosen(openText(text, name)));
  };

const isWritable = (doc: SeriesDoc | undefined): doc is SeriesDoc =>
  doc !== undefined && !doc.series.deleted && canEdit(doc);

/** Puts back each month that still holds what was imported. */
const reverting = ([seriesId, differences]: [
  string,
  Difference[],
]): BulkChange => ({
  seriesId,
  apply: (doc, now) => {
    if (!isWritable(doc)) {
      return doc;
    }
    const entries = differences
      .filter(({ month, value }) => valueAt(doc.observations, month) === value)
      .map(({ month, before }) => ({ month, value: before }));
    return setValues('observations', entries)(doc, now);
  },
});

/** Imports all of the series or none. Resolves to the thunk that undoes it. */
export const importSeries =
  (
    plans: readonly PlannedImport[],
    options?: SliceOptions,
  ): AppThunk<Promise<AppThunk<Promise<void>>>> =>
  async (dispatch, getState) => {
    dispatch(checkRoomFor(plans.filter(plan => !plan.target).length));
    const technique = getState().preferences.newSeriesTechnique;
    const overwritten = new Map<string, Difference[]>();

    const changes = plans.map(({ incoming, target }): BulkChange => {
      const { name, unit, start: startMonth } = incoming;
      const id = target?.series.id ?? uuid();
      const apply: BulkChange['apply'] = (stored, now) => {
        const doc = target
          ? stored
          : newDoc({ id, name, unit, startMonth, technique }, now);
        if (!isWritable(doc)) {
          throw new Refusal(
            `“${name}” can no longer be edited, so nothing was imported.`,
          );
        }
        const differences = differencesOf(incoming, doc.observations);
        if (target) {
          overwritten.set(id, differences);
        }
        return setValues('observations', differences)(doc, now);
      };
      return { seriesId: id, apply };
    });
    const { added } = await dispatch(changeInBulk(changes, options));

    const undo = async () => {
      await dispatch(changeInBulk([...overwritten].map(reverting)));
      dispatch(deleteSeries(added));
    };
    if (!(await dispatch(saveNow()))) {
      await undo();
      throw new Refusal(
        'This device couldn’t save the import, so nothing was imported. Free some space and try again.',
      );
    }
    if (added.length > 0) {
      dispatch(preferencesChanged({ lastOpenedId: added[0] }));
    }
    return undo;
  };
