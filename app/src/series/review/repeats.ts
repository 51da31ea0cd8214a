import { monthNumberOf, type Month } from '@monthcast/domain';
import { groupBy, uniqBy } from 'es-toolkit';
import type { ReadyForecast, YearlyLift } from '../../forecast/types';
import { valueAt } from '../../records/column';
import { writeRecords } from '../../records/write';
import type { SeriesDoc } from '../../types/seriesDoc';
import {
  formatChange,
  formatRounded,
  withSign,
} from '../../utils/formatNumber';
import { liveEventsOf, type Edit } from '../edits';

export const isYearly = (doc: SeriesDoc, eventId: string): boolean =>
  doc.eventRepeats.some(({ id, deleted }) => id === eventId && !deleted);

export const setYearly =
  (eventIds: readonly string[], yearly: boolean): Edit =>
  (doc, now) =>
    writeRecords(
      doc,
      'eventRepeats',
      eventIds
        .filter(id => isYearly(doc, id) !== yearly)
        .map(id => ({ id, seriesId: doc.series.id, deleted: !yearly })),
      now,
    );

export const yearlyLiftIn = (
  forecast: ReadyForecast | null,
  month: Month,
): YearlyLift | undefined =>
  forecast?.yearlyLifts.find(
    ({ monthNumber }) => monthNumber === monthNumberOf(month),
  );

/** "+160%", or "+500" where the month would otherwise be 0. */
export const wordLift = ({ factor, extra }: YearlyLift): string =>
  extra > 0 ? withSign(extra, formatRounded) : formatChange(100 * (factor - 1));

/**
 * The events of a calendar month that was tagged in several years, each time on
 * the same side of its baseline, and does not repeat. Empty if there is none.
 */
export const repeatCandidatesOf = (
  doc: SeriesDoc,
  forecast: ReadyForecast,
): SeriesDoc['events'] => {
  const sides = new Map(
    forecast.baselines.map(({ month, corrected }) => [
      month,
      Math.sign((valueAt(doc.observations, month) ?? corrected) - corrected),
    ]),
  );
  const events = liveEventsOf(doc).filter(
    ({ month }) => sides.get(month) && !yearlyLiftIn(forecast, month),
  );
  return (
    Object.values(
      groupBy(
        events,
        ({ month }) => `${monthNumberOf(month)} ${sides.get(month)}`,
      ),
    ).find(alike => uniqBy(alike, ({ month }) => month).length > 1) ?? []
  );
};
