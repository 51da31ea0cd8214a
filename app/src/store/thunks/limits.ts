import { LIMITS } from '@monthcast/domain';
import { compact, mapValues, sumBy } from 'es-toolkit';
import { isSeriesDoc, type Doc } from '../../records/access';
import { tallyOf } from '../../records/marks';
import { formatCount } from '../../utils/formatNumber';
import { Refusal } from '../../utils/refusal';
import { runningTotal } from '../table';
import type { AppThunk } from '../types';

export interface Size {
  series: number;
  records: number;
}

type Docs = readonly (Doc | undefined)[];

const REFUSALS: Record<keyof Size, string> = {
  series: 'series.',
  records:
    'values and other entries in all. Delete some series, or leave out old months.',
};

const isDeleted = (doc: Doc): boolean => isSeriesDoc(doc) && doc.series.deleted;

const COUNT_IN: Record<keyof Size, (doc: Doc) => number> = {
  series: doc => Number(isSeriesDoc(doc) && !isDeleted(doc)),
  records: doc => (isDeleted(doc) ? 0 : tallyOf(doc).live),
};

const TOTAL_IN_SERIES = mapValues(COUNT_IN, count => runningTotal(count));

/** What the documents count against the device's limits. */
export const sizeOf = (docs: Docs): Size =>
  mapValues(COUNT_IN, count => sumBy(compact(docs), count));

export const growthOf = (before: Docs, after: Docs): Size => {
  const [from, to] = [sizeOf(before), sizeOf(after)];
  return {
    series: to.series - from.series,
    records: to.records - from.records,
  };
};

/** Refuses growth past the device's limits, or past `atLeast` if that is more. */
export const checkRoomFor =
  (growth: Size, atLeast?: Size): AppThunk =>
  (_dispatch, getState) => {
    const { series, accountDocs } = getState();
    const heldNow = (measure: keyof Size) =>
      TOTAL_IN_SERIES[measure](series.rows) +
      sumBy(accountDocs, COUNT_IN[measure]);
    const full = (['series', 'records'] as const).find(
      measure =>
        growth[measure] > 0 &&
        heldNow(measure) + growth[measure] >
          Math.max(LIMITS[measure], atLeast?.[measure] ?? 0),
    );
    if (full) {
      throw new Refusal(
        `Monthcast holds at most ${formatCount(LIMITS[full])} ${REFUSALS[full]}`,
      );
    }
  };
