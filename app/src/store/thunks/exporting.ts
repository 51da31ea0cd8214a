import { addMonths, type Steps } from '@monthcast/domain';
import { lastActualOf } from '../../records/column';
import { outlookLinesOf } from '../../reports/workbook/lines';
import { sheetsSteps } from '../../reports/workbook/sheets';
import type {
  ExportedSeries,
  WorkbookContents,
} from '../../reports/workbook/types';
import { exportRowsOf } from '../../series/exportRows';
import type { Group } from '../../series/group/tree';
import { timelineOf, type Timeline } from '../../series/year/timeline';
import { leadingYearOf, yearHolding } from '../../series/year/year';
import type { ShareOutcome } from '../../services/types';
import { exportHeaderOf, writeExportRows } from '../../tables';
import type { SeriesDoc } from '../../types/seriesDoc';
import {
  partOfJob,
  runInSlices,
  type SliceOptions,
} from '../../utils/runInSlices';
import { sortedBy } from '../../utils/sortedBy';
import { selectHorizon } from '../selectors/forecasts';
import {
  selectGroup,
  selectGroups,
  selectGroupTree,
  selectWithin,
} from '../selectors/groups';
import { selectYearStart } from '../selectors/planning';
import { selectDocsByName } from '../selectors/seriesList';
import type { AppThunk } from '../types';
import { figuresSteps } from './figures';
import { cachedForecastSteps } from './forecasts';
import { shareBytes, shareTextFile } from './shareOut';
import { currentMonth } from './time';

/** All series, some of them, or a group's. */
export type ExportScope = readonly string[] | 'all' | { groupId: string };

const scopeOf =
  (
    scope: ExportScope,
  ): AppThunk<{ docs: readonly SeriesDoc[]; groups: Group[]; title: string }> =>
  (dispatch, getState) => {
    const state = getState();
    const all = selectDocsByName(state);
    const title = `Monthcast ${dispatch(currentMonth())}`;
    if (scope === 'all') {
      return { docs: all, groups: selectGroups(state), title };
    }
    if ('groupId' in scope) {
      const { groupId } = scope;
      const { holdersOf } = selectGroupTree(state);
      return {
        docs: selectWithin(state, all, groupId),
        groups: selectGroups(state).filter(
          ({ id }) => id === groupId || holdersOf(id).has(groupId),
        ),
        title: selectGroup(state, groupId)?.name ?? title,
      };
    }
    const wanted = new Set(scope);
    const docs = all.filter(doc => wanted.has(doc.series.id));
    return {
      docs,
      groups: [],
      title: docs.length === 1 ? docs[0].series.name : title,
    };
  };

/** Sends the series through the share sheet as one CSV file. */
export const exportCsv =
  (
    scope: ExportScope,
    options?: SliceOptions,
  ): AppThunk<Promise<ShareOutcome>> =>
  async (dispatch, getState) => {
    const state = getState();
    const { docs, title } = dispatch(scopeOf(scope));
    const hasTargets = docs.some(doc => lastActualOf(doc.targets));

    function* write(append: (text: string) => void): Steps<void> {
      append(exportHeaderOf(hasTargets));
      for (const [at, doc] of docs.entries()) {
        const { forecast } = yield* dispatch(cachedForecastSteps(doc));
        const rows = exportRowsOf(
          doc,
          forecast,
          selectHorizon(state, doc),
          hasTargets,
        );
        yield* writeExportRows(rows, append);
        yield (at + 1) / docs.length;
      }
    }

    return dispatch(shareTextFile(title, 'csv', write, options));
  };

/** Sends the series, with their groups' subtotals, as an Excel workbook. */
export const exportWorkbook =
  (
    scope: ExportScope,
    options?: SliceOptions,
  ): AppThunk<Promise<ShareOutcome>> =>
  async (dispatch, getState) => {
    const state = getState();
    const { docs, groups, title } = dispatch(scopeOf(scope));
    const thisYear = yearHolding(
      dispatch(currentMonth()),
      selectYearStart(state),
    );

    function* contentsSteps(): Steps<WorkbookContents> {
      const figures = yield* dispatch(figuresSteps(state, docs));
      const series: ExportedSeries[] = [];
      for (const doc of docs) {
        const timeline = timelineOf(doc, figures.forecastOf(doc));
        series.push({
          doc,
          timeline,
          lastMonth: addMonths(
            timeline.nextMonth,
            selectHorizon(state, doc) - 1,
          ),
        });
        yield;
      }
      const timelines = new Map<string, Timeline>();
      for (const group of groups) {
        timelines.set(group.id, (yield* figures.groupSteps(group)).timeline);
      }
      const newest = sortedBy(
        series,
        ({ timeline }) => timeline.nextMonth,
      ).pop();
      return {
        series,
        lines: outlookLinesOf(series, selectGroupTree(state), timelines),
        year: newest ? leadingYearOf(newest.timeline, thisYear) : thisYear,
      };
    }

    const contents = await runInSlices(
      contentsSteps(),
      partOfJob(options, 0, 0.2),
    );
    const sheets = await runInSlices(
      sheetsSteps(contents),
      partOfJob(options, 0.2, 0.6),
    );
    const { writeWorkbook } = await import('../../reports/workbook/write');
    return dispatch(
      shareBytes(title, 'xlsx', await writeWorkbook(sheets), options),
    );
  };
