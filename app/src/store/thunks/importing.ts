import type { Month } from '@monthcast/domain';
import { compact, difference, sumBy } from 'es-toolkit';
import { v4 as uuid } from 'uuid';
import { valueAt } from '../../records/column';
import { inTurn, type Edit } from '../../series/edits';
import { groupEditOf, groupPlanOf } from '../../series/import/groupPlan';
import { withMemories } from '../../series/import/memories';
import { entriesOf } from '../../series/import/months';
import type { PlannedImport, PlannedRow } from '../../series/import/plan';
import { applyPlanChanges } from '../../series/import/plans';
import { memoriesOf, type Preview } from '../../series/import/remember';
import { changePlanning } from '../../series/planning';
import { savingForecasts } from '../../series/review/saved';
import type { Revision } from '../../series/revision';
import { canEdit } from '../../series/rights';
import { setActuals, setSoFar } from '../../series/soFar';
import type { PickedFile } from '../../services/types';
import {
  checkFileSize,
  LARGEST_FILE_BYTES,
  openFiles,
  openText,
} from '../../tables';
import type { AccountDoc } from '../../types/accountDoc';
import { Refusal } from '../../utils/refusal';
import type { SliceOptions } from '../../utils/runInSlices';
import { selectGroupTree } from '../selectors/groups';
import { selectMayRemember } from '../selectors/importing';
import { selectActingId } from '../selectors/ownership';
import { selectDocs } from '../selectors/series';
import { memoriesSet } from '../slices/importMemoriesSlice';
import { candidatesAdded, candidatesRemoved } from '../slices/importOfferSlice';
import { cellsPasted, sourceChosen } from '../slices/importSlice';
import { preferencesChanged } from '../slices/preferencesSlice';
import type { AppThunk } from '../types';
import { changeInBulk, type BulkResult } from './bulk';
import { standingOf } from './forecasts';
import { checkRoomFor } from './limits';
import { seriesMaker } from './series';
import { currentMonth, stampTime } from './time';

/** Null when the user cancels. */
export const pickFile =
  (): AppThunk<Promise<PickedFile | null>> =>
  (_dispatch, _getState, { services }) =>
    services.filePicker.pick();

/** Empty when the user cancels. */
export const pickFiles =
  (): AppThunk<Promise<PickedFile[]>> =>
  (_dispatch, _getState, { services }) =>
    services.filePicker.pickMany();

/** Reads no more than it takes to know that the files are too large. */
const readFiles = async (files: readonly PickedFile[]) => {
  const contents = [];
  let room = LARGEST_FILE_BYTES + 1;
  for (const { name, read } of files) {
    const bytes = room > 0 ? await read(0, room) : new Uint8Array();
    room -= bytes.length;
    contents.push({ name, bytes });
  }
  return contents;
};

/** Opens files for the preview. Those that are known to be too large are not read. */
export const chooseTables =
  (files: readonly PickedFile[]): AppThunk<Promise<void>> =>
  async dispatch => {
    const source =
      checkFileSize(sumBy(files, file => file.sizeBytes ?? 0)) ??
      (await openFiles(await readFiles(files)));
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
    dispatch(cellsPasted(openText(text, name)));
  };

interface Imported extends Pick<BulkResult, 'undo'> {
  /** One for each plan. */
  ids: string[];
  /** The latest month that is over and whose forecast it saved. */
  closedMonth: Month | undefined;
}

/** Imports all of the series or none. */
export const importSeries =
  (
    plans: readonly PlannedImport[],
    options?: SliceOptions,
    editGroups?: (ids: readonly string[]) => Edit<AccountDoc>,
  ): AppThunk<Promise<Imported>> =>
  async (dispatch, getState) => {
    const series = plans.filter(plan => !plan.target).length;
    const records =
      series +
      sumBy(plans, plan => plan.newCount + Number(plan.soFar !== null));
    dispatch(checkRoomFor({ series, records }));
    const makeSeries = dispatch(seriesMaker());
    const now = dispatch(stampTime());

    const revisions = plans.map(
      ({
        incoming,
        target,
        soFar,
        totalRule,
        plans: planned = [],
      }): Revision => {
        const { name, unit, start: startMonth } = incoming;
        const id = target?.series.id ?? uuid();
        const revise: Revision['revise'] = held => {
          const doc = target
            ? held
            : makeSeries({ id, name, unit, startMonth });
          const accountId = selectActingId(getState());
          if (!doc || doc.series.deleted || !canEdit(doc, accountId)) {
            throw new Refusal(
              `“${name}” can no longer be edited, so nothing was imported.`,
            );
          }
          const edits = compact([
            setActuals(entriesOf(incoming)),
            soFar &&
              valueAt(doc.observations, soFar.month) === null &&
              setSoFar(soFar),
            !target && totalRule && changePlanning({ totalRule }),
            applyPlanChanges(planned),
          ]);
          return {
            doc: savingForecasts(inTurn(edits), dispatch(standingOf(doc)))(
              doc,
              now,
            ),
          };
        };
        return { seriesId: id, revise };
      },
    );
    const ids = revisions.map(({ seriesId }) => seriesId);
    const editAccount = editGroups && (() => editGroups(ids));
    const unsavedMessage =
      'This device couldn’t save the import, so nothing was imported. Free some space and try again.';
    const { changes, undo } = await dispatch(
      changeInBulk({ revisions, editAccount, unsavedMessage }, options),
    );
    const firstAdded = changes.find(change => !change.before);
    if (firstAdded) {
      dispatch(preferencesChanged({ lastOpenedId: firstAdded.seriesId }));
    }

    dispatch(candidatesAdded(ids));
    const thisMonth = dispatch(currentMonth());
    const closedMonth = changes
      .flatMap(({ before, doc }) =>
        difference(doc?.savedForecasts ?? [], before?.savedForecasts ?? []),
      )
      .flatMap(({ month }) => (month < thisMonth ? month : []))
      .sort()
      .pop();
    return {
      ids,
      closedMonth,
      undo: () => {
        dispatch(candidatesRemoved(ids));
        return dispatch(undo);
      },
    };
  };

/** Imports and groups what is ticked, and remembers how. */
export const confirmImport =
  (
    preview: Preview,
    options?: SliceOptions,
  ): AppThunk<Promise<Omit<Imported, 'ids'>>> =>
  async (dispatch, getState) => {
    const mayRemember = selectMayRemember(getState());
    const rows = preview.rows.filter(({ ticked }) => ticked);
    const places = new Map(rows.map((row, at) => [row, at]));
    const finderIn = (ids: readonly string[]) => (row: PlannedRow) =>
      ids[places.get(row) ?? -1];
    const editGroups = groupEditOf(
      groupPlanOf(preview, selectGroupTree(getState())),
    );
    const { ids, closedMonth, undo } = await dispatch(
      importSeries(
        rows,
        options,
        editGroups ? made => editGroups(finderIn(made)) : undefined,
      ),
    );
    const learned = memoriesOf(preview, finderIn(ids), dispatch(stampTime()));
    const before = getState().importMemories;
    dispatch(memoriesSet(withMemories(before, learned.filter(mayRemember))));
    return {
      closedMonth,
      undo: () => {
        dispatch(memoriesSet(before));
        return dispatch(undo);
      },
    };
  };
