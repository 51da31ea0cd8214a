import {
  mapInSteps,
  monthNumberOf,
  type Month,
  type Steps,
} from '@monthcast/domain';
import { compact, groupBy, uniq } from 'es-toolkit';
import { isPromotion } from '../../forecast';
import { valueAt } from '../../records/column';
import { liveEventsOf } from '../../series/edits';
import { firstFutureMonthOf } from '../../series/eventTiming';
import { overrideNoteOf } from '../../series/overrides';
import { planningOf } from '../../series/planning';
import type { WeightedDoc } from '../../series/review/record';
import { isYearly } from '../../series/review/repeats';
import { isSettled } from '../../series/year/totals';
import type { Year } from '../../series/year/year';
import type { SeriesDoc } from '../../types/seriesDoc';
import { formatMonth } from '../../utils/formatDate';
import {
  formatChange,
  formatCount,
  formatValue,
  withUnit,
} from '../../utils/formatNumber';
import { joinSentences } from '../../utils/joinSentences';
import { sortedBy } from '../../utils/sortedBy';
import type { ReportSection } from '../types';

interface Assumption {
  month: Month;
  what: string;
  /** Left out where several series share the assumption. */
  amount?: string;
  note: string;
  name: string;
}

const eventsOf = (
  doc: SeriesDoc,
  months: readonly Month[],
): Omit<Assumption, 'name'>[] =>
  liveEventsOf(doc).flatMap(event => {
    const yearly = isYearly(doc, event.id);
    const month = months.find(one =>
      yearly
        ? one >= event.month &&
          monthNumberOf(one) === monthNumberOf(event.month)
        : one === event.month,
    );
    const isComing = event.month >= firstFutureMonthOf(doc);
    const uplift =
      isComing && event.upliftPct !== null
        ? ` ${formatChange(event.upliftPct)}`
        : '';
    const kind = yearly
      ? 'Yearly event'
      : isPromotion(event)
        ? 'Promotion'
        : 'Special event';
    return month
      ? {
          month,
          what: kind + uplift,
          note: event.label === kind ? '' : event.label,
        }
      : [];
  });

/** Overrides count only while their month has no actual. */
const assumptionsOf = (
  doc: SeriesDoc,
  months: readonly Month[],
): Assumption[] => {
  const { newNormals, lastMonthOnSale } = planningOf(doc);
  const next = firstFutureMonthOf(doc);
  return [
    ...eventsOf(doc, months),
    ...months.flatMap(month => {
      const override = month >= next ? valueAt(doc.overrides, month) : null;
      return override === null
        ? []
        : {
            month,
            what: 'Override',
            amount: withUnit(formatValue(override), doc.series.unit),
            note: overrideNoteOf(doc, month),
          };
    }),
    ...newNormals.map(month => ({ month, what: 'New normal', note: '' })),
    ...(lastMonthOnSale
      ? [{ month: lastMonthOnSale, what: 'Last month on sale', note: '' }]
      : []),
  ].map(one => ({ ...one, name: doc.series.name }));
};

/** What people have told the forecast. What several series share is said once. */
export function* assumptionsSectionSteps(
  members: readonly WeightedDoc[],
  year: Year,
): Steps<ReportSection> {
  const all = (yield* mapInSteps(members, ({ doc }) =>
    assumptionsOf(doc, year.months),
  )).flat();
  const alike = Object.values(
    groupBy(all, ({ month, what, note }) =>
      JSON.stringify([month, what, note]),
    ),
  );
  const isGroup = members.length > 1;
  const rows = sortedBy(alike, ([{ month }]) => month).map(same => {
    const [{ month, what, amount, note }] = same;
    const names = uniq(same.map(({ name }) => name));
    return [
      formatMonth(month),
      ...(isGroup
        ? [names.length > 1 ? `${formatCount(names.length)} series` : names[0]]
        : []),
      amount && same.length === 1 ? `${what} of ${amount}` : what,
      note,
    ];
  });
  return {
    title: 'Assumptions',
    paragraphs: compact([
      joinSentences(
        year.total &&
          !isSettled(year.total) &&
          'Forecasts carry on the level, trend and season of past months.',
        year.total?.range &&
          'A likely range is made to hold the outcome about 8 times in 10.',
        rows.length === 0 && 'No event or override applies to this year.',
      ),
    ]),
    table:
      rows.length === 0
        ? undefined
        : {
            headings: ['Month', ...(isGroup ? ['Series'] : []), 'What', 'Note'],
            widths: [1, ...(isGroup ? [2] : []), 2.2, 2.6],
            figures: [],
            rows,
          },
  };
}
