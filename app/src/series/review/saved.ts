import {
  LIMITS,
  localMonthOf,
  monthKeyId,
  monthsBetween,
  monthsFrom,
  type Month,
  type SavedForecast,
} from '@monthcast/domain';
import { mapValues } from 'es-toolkit';
import type { Forecast } from '../../forecast/types';
import { emptyColumn, GAP_STAMP, valueAt } from '../../records/column';
import type { Content } from '../../records/content';
import { writeRecords } from '../../records/write';
import type { SeriesDoc } from '../../types/seriesDoc';
import { roundingFor } from '../../utils/formatNumber';
import { deleteOfMonths, type Edit } from '../edits';
import { firstFutureMonthOf } from '../eventTiming';
import { planOf } from '../plan';
import { timelineOf } from '../year/timeline';
import { totalOf } from '../year/totals';
import { yearHolding } from '../year/year';

export const savedForecastOf = (
  doc: SeriesDoc,
  month: Month,
): SavedForecast | undefined =>
  doc.savedForecasts.find(saved => saved.month === month && !saved.deleted);

/** What the final value would have been without an override. */
export const unadjustedOf = ({
  generated,
  upliftPct,
  overridden,
  final,
}: SavedForecast): number | null =>
  overridden ? generated && generated * (1 + (upliftPct ?? 0) / 100) : final;

/** A series as a visit or an import found it. */
export interface Standing {
  doc: SeriesDoc;
  /** Is called only if there is something to save. */
  forecastOf: () => Forecast;
  thisMonth: Month;
  yearStart: number;
}

/** No record says when a series was made, but its oldest stamp is no earlier. */
const monthMadeOf = ({ series, observations, overrides }: SeriesDoc): Month => {
  const stamps = [...observations.stamps, ...overrides.stamps].filter(
    stamp => stamp !== GAP_STAMP,
  );
  return localMonthOf(new Date(Math.min(series.updatedAt, ...stamps)));
};

/** The months that can have been forecast ahead: none is history, and none is still to come. */
const openMonthsOf = ({ doc, thisMonth }: Standing): Month[] => {
  const first = [firstFutureMonthOf(doc), monthMadeOf(doc)].sort()[1];
  return monthsFrom(first, Math.max(0, monthsBetween(first, thisMonth) + 1));
};

const recordsFor = (
  months: readonly Month[],
  { doc, forecastOf, yearStart }: Standing,
): Content[] => {
  const forecast = forecastOf();
  const timeline = timelineOf(doc, forecast);
  const round = roundingFor(doc.observations.values);
  const rows = planOf(
    { ...doc, overrides: emptyColumn(doc.series.startMonth) },
    forecast,
    LIMITS.horizon,
  )?.rows;
  return months.flatMap(month => {
    const row = rows?.find(one => one.month === month);
    const override = valueAt(doc.overrides, month);
    const final = override ?? (row && round(row.final));
    const first = yearHolding(month, yearStart);
    const year = totalOf(timeline, monthsFrom(first, 12));
    return final === undefined
      ? []
      : {
          id: monthKeyId(month),
          seriesId: doc.series.id,
          month,
          generated: row ? round(row.generated) : null,
          upliftPct: row?.upliftPct ?? null,
          overridden: override !== null,
          final,
          range: row?.range ? mapValues(row.range, round) : null,
          outlook: year && {
            first,
            rule: timeline.totalRule,
            value: round(year.value),
          },
          deleted: false,
        };
  });
};

/**
 * Makes an edit of actuals, and saves what stood for each month that it gives
 * its first. A month that loses its actual before it is over has not had one.
 */
export const savingForecasts =
  (edit: Edit, standing: Standing): Edit =>
  (doc, now) => {
    const edited = edit(doc, now);
    if (edited.observations === doc.observations) {
      return edited;
    }
    const has = (one: SeriesDoc, month: Month) =>
      valueAt(one.observations, month) !== null;
    const { thisMonth } = standing;
    const closed = openMonthsOf(standing).filter(
      month =>
        has(edited, month) && !has(doc, month) && !savedForecastOf(doc, month),
    );
    const reopened = has(edited, thisMonth) ? [] : [thisMonth];
    return writeRecords(
      deleteOfMonths('savedForecasts', reopened)(edited, now),
      'savedForecasts',
      closed.length > 0 ? recordsFor(closed, standing) : [],
      now,
    );
  };
