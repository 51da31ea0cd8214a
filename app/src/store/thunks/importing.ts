import { sumBy } from 'es-toolkit';
import { v4 as uuid } from 'uuid';
import { setValues } from '../../series/edits';
import { differencesOf, type PlannedImport } from '../../series/importPlan';
import type { Revision } from '../../series/revision';
import { canEdit } from '../../series/rights';
import type { PickedFile } from '../../services/types';
import {
  checkFileSize,
  LARGEST_FILE_BYTES,
  openFiles,
  openText,
} from '../../tables';
import { Refusal } from '../../utils/refusal';
import type { SliceOptions } from '../../utils/runInSlices';
import { selectActingId } from '../selectors/ownership';
import { selectDocs } from '../selectors/series';
import { candidatesAdded, candidatesRemoved } from '../slices/importOfferSlice';
import { sourceChosen } from '../slices/importSlice';
import { preferencesChanged } from '../slices/preferencesSlice';
import type { AppThunk } from '../types';
import { changeInBulk, type BulkResult } from './bulk';
import { checkRoomFor } from './limits';
import { seriesMaker } from './series';
import { stampTime } from './time';

/** Null when the user cancels. */
export const pickFile =
  (): AppThunk<Promise<PickedFile | null>> =>
  (_dispatch, _getState, { services }) =>
    services.filePicker.pick();

/** Opens a file for the preview. One that is too large is not read. */
export const chooseTable =
  (file: PickedFile): AppThunk<Promise<void>> =>
  async dispatch => {
    const source =
      checkFileSize(file.sizeBytes ?? 0) ??
      (await openFiles([
        { name: file.name, bytes: await file.read(0, LARGEST_FILE_BYTES + 1) },
      ]));
    dispatch(sourceChosen(source));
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

/** Imports all of the series or none. Resolves to the thunk that undoes it. */
export const importSeries =
  (
    plans: readonly PlannedImport[],
    options?: SliceOptions,
  ): AppThunk<Promise<BulkResult['undo']>> =>
  async (dispatch, getState) => {
    const series = plans.filter(plan => !plan.target).length;
    const records = series + sumBy(plans, plan => plan.newCount);
    dispatch(checkRoomFor({ series, records }));
    const makeSeries = dispatch(seriesMaker());
    const now = dispatch(stampTime());

    const revisions = plans.map(({ incoming, target }): Revision => {
      const { name, unit, start: startMonth } = incoming;
      const id = target?.series.id ?? uuid();
      const revise: Revision['revise'] = held => {
        const doc = target ? held : makeSeries({ id, name, unit, startMonth });
        const accountId = selectActingId(getState());
        if (!doc || doc.series.deleted || !canEdit(doc, accountId)) {
          throw new Refusal(
            `“${name}” can no longer be edited, so nothing was imported.`,
          );
        }
        const differences = differencesOf(incoming, doc.observations);
        return { doc: setValues('observations', differences)(doc, now) };
      };
      return { seriesId: id, revise };
    });
    const unsavedMessage =
      'This device couldn’t save the import, so nothing was imported. Free some space and try again.';
    const { changes, undo } = await dispatch(
      changeInBulk({ revisions, unsavedMessage }, options),
    );
    const firstAdded = changes.find(change => !change.before);
    if (firstAdded) {
      dispatch(preferencesChanged({ lastOpenedId: firstAdded.seriesId }));
    }
    const ids = revisions.map(({ seriesId }) => seriesId);
    dispatch(candidatesAdded(ids));
    return () => {
      dispatch(candidatesRemoved(ids));
      return dispatch(undo);
    };
  };
