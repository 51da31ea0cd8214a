import { monthKeyId, type Month } from '@monthcast/domain';
import { monthRecordAt, valueAt } from '../../records/column';
import { writeRecords } from '../../records/write';
import type { SeriesDoc } from '../../types/seriesDoc';
import { deleteOfMonths, liveEventsOf, type Edit } from '../edits';

/** The months that have been looked at, and still have the value that was seen. */
export const reviewsOf = (doc: SeriesDoc): SeriesDoc['reviews'] =>
  doc.reviews.filter(
    ({ month, value, deleted }) =>
      !deleted && value === valueAt(doc.observations, month),
  );

export const isReviewed = (doc: SeriesDoc, month: Month): boolean =>
  reviewsOf(doc).some(review => review.month === month);

/** It is reviewed, or was tagged once it had its value. */
export const isExplained = (doc: SeriesDoc, month: Month): boolean => {
  const actual = monthRecordAt(doc.observations, month);
  return (
    isReviewed(doc, month) ||
    liveEventsOf(doc).some(
      event =>
        event.month === month && actual && event.updatedAt >= actual.updatedAt,
    )
  );
};

/** Without `asEntered`, a month that is used as entered stays so. */
export const markReviewed =
  (months: readonly Month[], asEntered?: boolean): Edit =>
  (doc, now) =>
    writeRecords(
      doc,
      'reviews',
      months.map(month => ({
        id: monthKeyId(month),
        seriesId: doc.series.id,
        month,
        value: valueAt(doc.observations, month),
        asEntered:
          asEntered ??
          reviewsOf(doc).some(one => one.month === month && one.asEntered),
        deleted: false,
      })),
      now,
    );

export const unmarkReviewed = (month: Month): Edit =>
  deleteOfMonths('reviews', [month]);
