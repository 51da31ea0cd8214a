import { exportRowsOf } from '../../series/exportRows';
import type { ShareOutcome } from '../../services/types';
import { writeExportCsv, type ExportRow, type Progress } from '../../tables';
import {
  runInSlices,
  withProgress,
  type SliceOptions,
} from '../../utils/runInSlices';
import { selectHorizon } from '../selectors/forecasts';
import { selectDocsByName } from '../selectors/seriesList';
import type { AppThunk } from '../types';
import { cachedForecastSteps } from './forecasts';
import { shareTextFile } from './shareOut';
import { currentMonth } from './time';

/** Sends these series, or all, through the share sheet as one CSV file. */
export const exportCsv =
  (
    ids: readonly string[] | 'all',
    options?: SliceOptions,
  ): AppThunk<Promise<ShareOutcome>> =>
  async (dispatch, getState) => {
    const state = getState();
    const wanted = new Set(ids === 'all' ? [] : ids);
    const docs = selectDocsByName(state).filter(
      doc => ids === 'all' || wanted.has(doc.series.id),
    );

    function* steps(): Progress<string> {
      const rows: ExportRow[] = [];
      for (const [at, doc] of docs.entries()) {
        const done = at / docs.length / 2;
        const { forecast } = yield* withProgress(
          dispatch(cachedForecastSteps(doc)),
          () => done,
        );
        rows.push(...exportRowsOf(doc, forecast, selectHorizon(state, doc)));
        yield done;
      }
      return yield* withProgress(
        writeExportCsv(rows),
        written => (1 + written) / 2,
      );
    }

    const title =
      docs.length === 1
        ? docs[0].series.name
        : `Monthcast ${dispatch(currentMonth())}`;
    return dispatch(
      shareTextFile(title, 'csv', await runInSlices(steps(), options)),
    );
  };
