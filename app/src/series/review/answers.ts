import { LIMITS, type Month } from '@monthcast/domain';
import { difference } from 'es-toolkit';
import { isPromotion } from '../../forecast';
import type { ForecastEvent } from '../../forecast/types';
import { valueAt } from '../../records/column';
import type { SeriesDoc } from '../../types/seriesDoc';
import { Refusal } from '../../utils/refusal';
import {
  addEvent,
  changeEvent,
  inTurn,
  liveEventsOf,
  type Edit,
} from '../edits';
import { firstMonthOf, historyMonthsOf } from '../history';
import { changePlanning, planningOf } from '../planning';
import { roleOf } from '../rights';
import { setActuals } from '../soFar';
import { markReviewed } from './marks';
import { setYearly } from './repeats';

/** What can be said of an odd month, or of several in a row. */
export type Answer =
  | 'closed'
  | 'promotion'
  | 'oneOff'
  | 'yearly'
  | 'newNormal'
  | 'discontinued'
  | 'right'
  | 'asEntered';

const TAGS = {
  closed: { kind: 'special', label: 'Out of stock or closed' },
  promotion: { kind: 'pastPromo', label: 'Promotion' },
  oneOff: { kind: 'special', label: 'One-off' },
  yearly: { kind: 'special', label: 'Yearly event' },
} as const;

type Tag = (typeof TAGS)[keyof typeof TAGS];

const eventsIn = (doc: SeriesDoc, months: readonly Month[]) =>
  liveEventsOf(doc).filter(({ month }) => months.includes(month));

export const removeNewNormals =
  (months: readonly Month[]): Edit =>
  (doc, now) =>
    changePlanning({
      newNormals: difference(planningOf(doc).newNormals, months),
    })(doc, now);

/** An answer takes the place of an earlier one. Events that the user has named stay. */
const withoutEarlier =
  (months: readonly Month[]): Edit =>
  (doc, now) =>
    inTurn([
      ...eventsIn(doc, months)
        .filter(event =>
          Object.values(TAGS).some(({ label }) => label === event.label),
        )
        .map(({ id }) => changeEvent(id, { deleted: true })),
      ...(roleOf(doc) === 'owner' ? [removeNewNormals(months)] : []),
    ])(doc, now);

/** Leaves alone each month that has such an event already. */
const tag =
  (
    months: readonly Month[],
    { kind, label }: Tag,
    counts: (event: ForecastEvent) => boolean,
  ): Edit =>
  (doc, now) =>
    inTurn(
      months
        .filter(month => !eventsIn(doc, [month]).some(counts))
        .map(month => addEvent(month, kind, label)),
    )(doc, now);

const tagAnew = (months: readonly Month[], wanted: Tag): Edit =>
  inTurn([
    withoutEarlier(months),
    tag(
      months,
      wanted,
      event => isPromotion(event) === (wanted.kind !== 'special'),
    ),
  ]);

const fillWithZeros =
  (months: readonly Month[]): Edit =>
  (doc, now) =>
    setActuals(
      months
        .filter(month => valueAt(doc.observations, month) === null)
        .map(month => ({ month, value: 0 })),
    )(doc, now);

const repeatEvents =
  (months: readonly Month[]): Edit =>
  (doc, now) =>
    setYearly(
      eventsIn(doc, months).map(({ id }) => id),
      true,
    )(doc, now);

const addNewNormal =
  (month: Month): Edit =>
  (doc, now) => {
    const newNormals = [...planningOf(doc).newNormals, month].sort();
    if (newNormals.length > LIMITS.newNormalsPerSeries) {
      throw new Refusal(
        `A series can have at most ${LIMITS.newNormalsPerSeries} new normals. Take one back in Events first.`,
      );
    }
    return changePlanning({ newNormals })(doc, now);
  };

const discontinue: Edit = (doc, now) => {
  const sold = historyMonthsOf(doc).filter(month =>
    valueAt(doc.observations, month),
  );
  return changePlanning({ lastMonthOnSale: sold.at(-1) ?? firstMonthOf(doc) })(
    doc,
    now,
  );
};

const EDITS: Record<Answer, (months: readonly Month[]) => Edit[]> = {
  closed: months => [fillWithZeros(months), tagAnew(months, TAGS.closed)],
  promotion: months => [tagAnew(months, TAGS.promotion)],
  oneOff: months => [tagAnew(months, TAGS.oneOff)],
  yearly: months => [
    tag(months, TAGS.yearly, () => true),
    repeatEvents(months),
  ],
  newNormal: months => [withoutEarlier(months), addNewNormal(months[0])],
  discontinued: () => [discontinue],
  right: () => [],
  asEntered: months => [markReviewed(months, true)],
};

/** Every answer also marks its months as reviewed. */
export const answerWith = (answer: Answer, months: readonly Month[]): Edit =>
  inTurn([...EDITS[answer](months), markReviewed(months)]);
