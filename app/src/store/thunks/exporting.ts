import type { Steps } from '@monthcast/domain';
import { exportRowsOf } from '../../series/exportRows';
import type { ShareOutcome } from '../../services/types';
import { EXPORT_HEADER, writeExportRows } from '../../tables';
import type { SliceOptions } from '../../utils/runInSlices';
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

    function* write(append: (text: string) => void): Steps<void> {
      append(EXPORT_HEADER);
      for (const [at, doc] of docs.entries()) {
        const { forecast } = yield* dispatch(cachedForecastSteps(doc));
        const rows = exportRowsOf(doc, forecast, selectHorizon(state, doc));
        yield* writeExportRows(rows, append);
        yield (at + 1) / docs.length;
      }
    }

    const title =
      docs.length === 1
        ? docs[0].series.name
        : `Monthcast ${dispatch(currentMonth())}`;
    return dispatch(shareTextFile(title, 'csv', write, options));
  };
