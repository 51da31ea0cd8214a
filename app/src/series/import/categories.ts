import { LIMITS } from '@monthcast/domain';
import { group } from 'd3-array';
import { compact, sumBy, uniq } from 'es-toolkit';
import { shorten } from '../../tables';
import { foldText } from '../../utils/foldText';
import type { Offers } from './offers';
import type { PlannedRow } from './plan';

/** Rows of a file that belong together, and can be added up. */
export interface Category {
  name: string;
  unit: string;
  rows: PlannedRow[];
  /** −1 if its rows mostly count against the profit, so that its own total is positive. */
  sign: number;
}

const CURRENCY_SIGN = /[$€£¥₹]/;

const unitOf = ({ target, offer }: PlannedRow): string =>
  target?.series.unit ?? offer.unit;

export const unitsIn = (rows: readonly PlannedRow[]): string[] =>
  uniq(compact(rows.map(unitOf)));

/** Averages do not add up, and neither do money in and money out. */
export const canBeMember = ({ offer, ticked }: PlannedRow): boolean =>
  ticked &&
  offer.kind !== 'total' &&
  offer.method !== 'average' &&
  offer.method !== 'bySign';

const splitBy = (
  rows: readonly PlannedRow[],
  keyOf: (row: PlannedRow) => string,
): PlannedRow[][] => [...group(rows, keyOf).values()];

const signOf = (rows: readonly PlannedRow[]): number =>
  sumBy(
    rows,
    ({ offer }) =>
      offer.factor * (1 + sumBy(offer.values, value => value ?? 0)),
  ) < 0
    ? -1
    : 1;

/** One for each text of the group column, and within that each measure and unit. */
export const categoriesOf = (
  rows: readonly PlannedRow[],
  { tables }: Offers,
): Category[] =>
  splitBy(
    rows.filter(row => canBeMember(row) && row.offer.group !== ''),
    ({ offer }) => foldText(offer.group),
  ).flatMap(alike => {
    const measures = splitBy(
      alike,
      ({ offer }) => `${offer.columnId} ${offer.profitName}`,
    );
    return measures.flatMap(measured => {
      const [{ offer }] = measured;
      const column = tables[offer.tableAt].outline.columns.find(
        ({ id }) => id === offer.columnId,
      );
      const measure = measures.length > 1 && column ? ` - ${column.name}` : '';
      const [first = '', ...others] = unitsIn(measured);
      // A report may print its currency on some rows only.
      const isAlike =
        others.length === 0 &&
        (offer.profitName !== null || CURRENCY_SIGN.test(first));
      const parts = isAlike ? [measured] : splitBy(measured, unitOf);
      return parts.map(part => {
        const [unit = ''] = unitsIn(part);
        const suffix = measure + (parts.length > 1 && unit ? ` (${unit})` : '');
        return {
          name: shorten(offer.group + suffix, LIMITS.nameLength),
          unit,
          rows: part,
          sign: signOf(part),
        };
      });
    });
  });
