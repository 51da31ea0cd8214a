import { indexToMonth, monthToIndex, type Month } from '@monthcast/domain';
import { sumBy, uniq } from 'es-toolkit';
import { memberValueAt, nextIndexOf, type Forecast } from '../../forecast';
import { historyLengthOf } from '../../records/column';
import type { SeriesDoc } from '../../types/seriesDoc';
import { firstFutureMonthOf } from '../eventTiming';
import type { Part } from '../group/total';
import type { Term } from '../group/tree';
import { isDiscontinued } from '../planning';
import { totalRuleOf } from '../year/totalRule';

/** What a change for many series is about: a group's series, or a selection. */
export interface Batch {
  members: readonly Term[];
  /** Null if they have no total to speak of. */
  unit: string | null;
}

/** A series of a batch, with its forecast. */
export interface BatchPart extends Part {
  doc: SeriesDoc;
  forecast: Forecast;
  editable: boolean;
}

/** The series that are added, or those that are subtracted. */
export type Sign = 1 | -1;

export const signOf = ({ factor }: Pick<Term, 'factor'>): Sign =>
  factor < 0 ? -1 : 1;

/** Null while the user has yet to choose between two. */
export const soleSignOf = (
  members: readonly Pick<Term, 'factor'>[],
): Sign | null => {
  const [sign = 1, other] = uniq(members.map(signOf));
  return other ? null : sign;
};

/** A selection has a total only if its series share a unit, and add up over months. */
export const batchOfSelection = (docs: readonly SeriesDoc[]): Batch => {
  const [unit = '', ...others] = uniq(docs.map(doc => doc.series.unit));
  const addsUp =
    others.length === 0 && docs.every(doc => totalRuleOf(doc) === 'sum');
  return {
    members: docs.map(doc => ({ memberId: doc.series.id, factor: 1 })),
    unit: addsUp ? unit : null,
  };
};

/** The month after the last actual of half of these series. */
export const nextMonthOf = (docs: readonly SeriesDoc[]): Month =>
  indexToMonth(
    nextIndexOf(
      docs.map(doc => {
        const next = monthToIndex(firstFutureMonthOf(doc));
        return {
          first: next - historyLengthOf(doc.observations),
          next,
          end: isDiscontinued(doc) ? next : Infinity,
        };
      }),
    ),
  );

/** What the parts come to over some months. A month that is not known adds nothing. */
export const sumOver = (
  parts: readonly Part[],
  months: readonly Month[],
): number => {
  const indexes = months.map(monthToIndex);
  return sumBy(
    parts,
    ({ member, factor }) =>
      factor * sumBy(indexes, index => memberValueAt(member, index) ?? 0),
  );
};
