import { LIMITS } from '@monthcast/domain';
import { sumBy } from 'es-toolkit';
import { isSeriesDoc, type Doc } from '../../records/access';
import { tallyOf } from '../../records/marks';
import { formatCount } from '../../utils/formatNumber';
import { Refusal } from '../../utils/refusal';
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

/** What the documents count against the device's limits. */
export const sizeOf = (docs: Docs): Size => {
  const live = docs.filter(
    (doc): doc is Doc => !!doc && !(isSeriesDoc(doc) && doc.series.deleted),
  );
  return {
    series: live.filter(isSeriesDoc).length,
    records: sumBy(live, doc => tallyOf(doc).live),
  };
};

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
    const grown = (['series', 'records'] as const).filter(
      measure => growth[measure] > 0,
    );
    if (grown.length === 0) {
      return;
    }
    const { series, accountDocs } = getState();
    const size = sizeOf([...series.rows, ...accountDocs]);
    const full = grown.find(
      measure =>
        size[measure] + growth[measure] >
        Math.max(LIMITS[measure], atLeast?.[measure] ?? 0),
    );
    if (full) {
      throw new Refusal(
        `Monthcast holds at most ${formatCount(LIMITS[full])} ${REFUSALS[full]}`,
      );
    }
  };
