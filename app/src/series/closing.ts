import { monthsBetween, type Month } from '@monthcast/domain';
import type { SeriesDoc } from '../types/seriesDoc';
import { isDiscontinued } from './planning';
import { isReviewed } from './review/marks';
import { canEdit } from './rights';
import { earlyActualOf, soFarOf } from './soFar';

/** It is on sale and can be typed in. */
const isKeptUp = (doc: SeriesDoc, accountId: string | null): boolean =>
  canEdit(doc, accountId) && !isDiscontinued(doc);

/** It has values from before the month, and none for it. */
export const lacksMonth = (doc: SeriesDoc, month: Month): boolean => {
  const { start, values } = doc.observations;
  const at = monthsBetween(start, month);
  const firstActualAt = values.findIndex(value => value !== null);
  return (
    (values[at] ?? null) === null && firstActualAt >= 0 && firstActualAt < at
  );
};

/** Closing the month asks for it: it has no value, or one from before it ended. */
export const needsClosing = (
  doc: SeriesDoc,
  month: Month,
  accountId: string | null,
): boolean =>
  isKeptUp(doc, accountId) &&
  ((lacksMonth(doc, month) && !isReviewed(doc, month)) ||
    Boolean(soFarOf(doc, month) ?? earlyActualOf(doc, month)));
