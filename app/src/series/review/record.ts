import {
  addMonths,
  FIRST_MONTH,
  type Month,
  type SavedForecast,
} from '@monthcast/domain';
import { groupBy, meanBy, sumBy } from 'es-toolkit';
import { leanOf } from '../../forecast';
import type { TypicalMiss } from '../../forecast/trackRecord/types';
import { valueAt } from '../../records/column';
import type { SeriesDoc } from '../../types/seriesDoc';
import { sortedBy } from '../../utils/sortedBy';
import { unadjustedOf } from './saved';

/** A series, and what it is multiplied by in a total. */
export interface WeightedDoc {
  doc: SeriesDoc;
  factor: number;
}

/** Older months say little about how forecasts do today. */
const MONTHS_SCORED = 12;

interface Closed {
  saved: SavedForecast;
  actual: number;
  factor: number;
}

const closedOf = (
  members: readonly WeightedDoc[],
  counts: (saved: SavedForecast) => boolean,
): Closed[] =>
  members.flatMap(({ doc, factor }) =>
    doc.savedForecasts.flatMap(saved => {
      const actual =
        !saved.deleted && counts(saved)
          ? valueAt(doc.observations, saved.month)
          : null;
      return actual === null ? [] : { saved, actual, factor };
    }),
  );

/** Every miss counts by its amount, so a large series weighs more than a small one. */
const missOf = (
  closed: readonly Closed[],
  forecastOf: (saved: SavedForecast) => number,
) => {
  const meanOf = (amountOf: (one: Closed) => number) =>
    meanBy(closed, one => Math.abs(one.factor) * amountOf(one));
  const miss = meanOf(({ saved, actual }) =>
    Math.abs(forecastOf(saved) - actual),
  );
  const bias = meanOf(({ saved, actual }) => forecastOf(saved) - actual);
  const size = meanOf(({ actual }) => actual);
  return {
    miss,
    missPct: size > 0 ? (100 * miss) / size : null,
    lean: leanOf(bias, miss, size),
  };
};

export interface OverrideRecord {
  count: number;
  helpedCount: number;
  /** The average miss of the overridden months, without the overrides and with them. */
  before: TypicalMiss;
  after: TypicalMiss;
}

const inYearTo = (last: Month) => {
  const first = addMonths(last, 1 - MONTHS_SCORED);
  return ({ month }: { month: Month }) => month >= first && month <= last;
};

/** Of the year up to `last`. Null if no override replaced a forecast in it. */
export const overrideRecordOf = (
  members: readonly WeightedDoc[],
  last: Month,
): OverrideRecord | null => {
  const isRecent = inYearTo(last);
  const closed = closedOf(
    members,
    saved => saved.overridden && saved.generated !== null && isRecent(saved),
  );
  const without = (saved: SavedForecast) => unadjustedOf(saved) ?? saved.final;
  return closed.length === 0
    ? null
    : {
        count: closed.length,
        helpedCount: closed.filter(
          ({ saved, actual }) =>
            Math.abs(saved.final - actual) < Math.abs(without(saved) - actual),
        ).length,
        before: missOf(closed, without),
        after: missOf(closed, saved => saved.final),
      };
};

/** One month, added up over the members that have both its saved forecast and its actual. */
export interface SavedMonth {
  month: Month;
  actual: number;
  final: number;
  /** What `final` would have been without overrides; null where there was no forecast. */
  unadjusted: number | null;
  overridden: boolean;
  seriesCount: number;
}

const addUp = (closed: readonly Closed[]): SavedMonth => ({
  month: closed[0].saved.month,
  actual: sumBy(closed, ({ actual, factor }) => factor * actual),
  final: sumBy(closed, ({ saved, factor }) => factor * saved.final),
  unadjusted: closed.some(({ saved }) => saved.generated !== null)
    ? sumBy(
        closed,
        ({ saved, factor }) => factor * (unadjustedOf(saved) ?? saved.final),
      )
    : null,
  overridden: closed.some(({ saved }) => saved.overridden),
  seriesCount: closed.length,
});

export const savedMonthOf = (
  members: readonly WeightedDoc[],
  month: Month,
): SavedMonth | null => {
  const closed = closedOf(members, saved => saved.month === month);
  return closed.length > 0 ? addUp(closed) : null;
};

/** How the latest year of saved forecasts did. Null if none has its actual. */
export const savedRecordOf = (members: readonly WeightedDoc[]) => {
  const all = closedOf(members, () => true);
  if (all.length === 0) {
    return null;
  }
  const last = all.reduce(
    (latest, { saved: { month } }) => (month > latest ? month : latest),
    FIRST_MONTH,
  );
  const isRecent = inYearTo(last);
  const closed = all.filter(({ saved }) => isRecent(saved));
  return {
    ...missOf(closed, saved => saved.final),
    /** The latest first. */
    months: sortedBy(
      Object.values(groupBy(closed, ({ saved }) => saved.month)).map(addUp),
      ({ month }) => month,
    ).reverse(),
    overrides: overrideRecordOf(members, last),
  };
};

export type SavedRecord = NonNullable<ReturnType<typeof savedRecordOf>>;

export const figuresOfSaved = (months: readonly SavedMonth[]): number[] =>
  months.flatMap(({ actual, final, unadjusted }) => [
    actual,
    final,
    unadjusted ?? final,
  ]);
