import { ensureString } from 'ensure-string';
import { toPortable, withBackup } from '../../series/backup';
import { BACKUP_KIND, backupFormat } from '../../services/storage/backupFormat';
import type { ShareOutcome } from '../../services/types';
import { Refusal } from '../../utils/refusal';
import {
  mapInSteps,
  runInSlices,
  type SliceOptions,
} from '../../utils/runInSlices';
import { selectDocs, selectSeriesCount } from '../selectors/series';
import { preferencesChanged } from '../slices/preferencesSlice';
import type { AppThunk } from '../types';
import { changeInBulk, type BulkChange } from './bulk';
import { shareTextFile } from './shareOut';
import { currentDay } from './time';

/** Above the backup of a device that is full to every limit. */
const LARGEST_MEGABYTES = 200;

const UNREADABLE = {
  damaged:
    'That file isn’t a Monthcast backup, or it is damaged. Nothing was changed.',
  newerVersion:
    'That backup is from a newer Monthcast. Update the app, then restore it.',
};

export const backUp =
  (options?: SliceOptions): AppThunk<Promise<ShareOutcome>> =>
  async (dispatch, getState) => {
    const state = getState();
    const text = backupFormat.encode({
      kind: BACKUP_KIND,
      newSeriesTechnique: state.preferences.newSeriesTechnique,
      series: await runInSlices(
        mapInSteps(selectDocs(state), toPortable),
        options,
      ),
    });
    return dispatch(
      shareTextFile(`${BACKUP_KIND} ${dispatch(currentDay())}`, 'json', text),
    );
  };

export interface Restored {
  addedCount: number;
  updatedCount: number;
}

/** Merges the backup that the user picks. Null if they pick none. */
export const restoreBackup =
  (options?: SliceOptions): AppThunk<Promise<Restored | null>> =>
  async (dispatch, getState, { services }) => {
    const file = await services.filePicker.pick();
    if (!file) {
      return null;
    }
    if ((file.sizeBytes ?? 0) > LARGEST_MEGABYTES * 2 ** 20) {
      throw new Refusal(
        `That file is over ${LARGEST_MEGABYTES} MB, which is too large for a backup.`,
      );
    }
    const backup = backupFormat.decode(ensureString(await file.read()));
    if (!backup.ok) {
      throw new Refusal(UNREADABLE[backup.reason]);
    }
    const { series, newSeriesTechnique } = backup.value;
    const deviceWasEmpty = selectSeriesCount(getState()) === 0;
    const changes = series.map((saved): BulkChange => ({
      seriesId: saved.series.id,
      apply: (ours, now) => withBackup(ours, saved, now),
    }));
    const { added, updated } = await dispatch(changeInBulk(changes, options));
    // A device that is in use has made its own, newer choice.
    if (deviceWasEmpty) {
      dispatch(preferencesChanged({ newSeriesTechnique }));
    }
    return { addedCount: added.length, updatedCount: updated.length };
  };
