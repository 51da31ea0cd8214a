import { toPortable, toPortableAccount } from '../../series/backup';
import {
  memoriesAbout,
  withMemories,
  withNewIds,
} from '../../series/import/memories';
import {
  mergedIdsOf,
  restoreAccount,
  revisionsOfRestore,
  type RestoreChoices,
} from '../../series/restore';
import { planRestore, type RestorePlan } from '../../series/restorePlan';
import {
  BACKUP_KIND,
  readBackup,
  writeBackup,
} from '../../services/storage/backupFile';
import type { PickedFile, ShareOutcome } from '../../services/types';
import { runInSlices, type SliceOptions } from '../../utils/runInSlices';
import {
  selectAccountDoc,
  selectActingId,
  selectEditableDocs,
  selectOwnDocs,
} from '../selectors/ownership';
import { selectSeriesCount } from '../selectors/series';
import { selectAccountId } from '../selectors/sync';
import { memoriesSet } from '../slices/importMemoriesSlice';
import { preferencesChanged } from '../slices/preferencesSlice';
import type { AppThunk } from '../types';
import { changeInBulk, type BulkResult } from './bulk';
import { sizeOf } from './limits';
import { shareTextFile } from './shareOut';
import { currentDay, stampTime } from './time';

/** Other accounts' series stay out, or restoring it would hand them over. */
export const backUp =
  (options?: SliceOptions): AppThunk<Promise<ShareOutcome>> =>
  (dispatch, getState) => {
    const state = getState();
    const series = selectOwnDocs(state);
    const { month, day } = dispatch(currentDay());
    const backup = {
      newSeriesTechnique: state.preferences.newSeriesTechnique,
      account: toPortableAccount(selectAccountDoc(state)),
      imports: memoriesAbout(state.importMemories, series),
      series,
    };
    return dispatch(
      shareTextFile(
        `${BACKUP_KIND} ${month}-${String(day).padStart(2, '0')}`,
        'json',
        append => writeBackup(backup, toPortable, append),
        options,
      ),
    );
  };

/** Reads a backup and compares it with the device. It stores nothing. */
export const previewRestore =
  (file: PickedFile, options?: SliceOptions): AppThunk<Promise<RestorePlan>> =>
  async (dispatch, getState) => {
    const backup = await readBackup(file, options);
    const state = getState();
    const device = {
      docs: state.series.rows,
      mergeable: selectEditableDocs(state),
      accountDoc: selectAccountDoc(state),
      accountId: selectActingId(state),
      now: dispatch(stampTime()),
    };
    return runInSlices(planRestore(backup, device), {
      signal: options?.signal,
      onProgress: () => options?.onProgress?.(1),
    });
  };

export interface Restored extends Pick<BulkResult, 'undo'> {
  addedCount: number;
  updatedCount: number;
}

export const restoreBackup =
  (
    plan: RestorePlan,
    choices: RestoreChoices,
    options?: SliceOptions,
  ): AppThunk<Promise<Restored>> =>
  async (dispatch, getState) => {
    const state = getState();
    const revisions = revisionsOfRestore(plan, {
      ...choices,
      signedInId: selectAccountId(state),
      accountId: selectActingId(state),
      now: dispatch(stampTime()),
    });
    const { changes, undo } = await dispatch(
      changeInBulk(
        {
          revisions,
          editAccount: made => restoreAccount(plan, choices, made),
          // Whatever a device has backed up, an empty one takes.
          roomFor: sizeOf([plan.account, ...plan.series].map(one => one.saved)),
          unsavedMessage:
            'This device couldn’t save the backup’s series, so nothing was restored. Free some space and try again.',
        },
        options,
      ),
    );
    // A device that is in use has made its own, newer choice.
    const { newSeriesTechnique } =
      selectSeriesCount(state) === 0 ? plan : state.preferences;
    dispatch(preferencesChanged({ newSeriesTechnique }));

    const restored = withNewIds(
      plan.imports,
      mergedIdsOf(plan, choices, changes),
    );
    dispatch(memoriesSet(withMemories(getState().importMemories, restored)));

    const updatedCount = sizeOf(changes.map(change => change.before)).series;
    return {
      addedCount: changes.length - updatedCount,
      updatedCount,
      undo: async () => {
        const { newSeriesTechnique: earlier } = state.preferences;
        dispatch(preferencesChanged({ newSeriesTechnique: earlier }));
        await dispatch(undo);
        dispatch(memoriesSet(state.importMemories));
      },
    };
  };
