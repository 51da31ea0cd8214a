import { textOf } from '../cells/cell';
import { isCurrencyHeading, isUnitHeading } from '../cells/headings';
import { isCurrency } from '../cells/units';
import { wordsOf } from '../cells/words';
import { columnsAs } from '../columns/mapped';
import type { Table } from '../layout/table';
import { bestOf, countOf } from '../lists';
import {
  FIGURE_ROLES,
  withColumns,
  withRoleFor,
  type Mapping,
} from '../mapping';
import type { Profile } from './profiles';

const holdsUnits = ({ kind, heading, sample }: Profile): boolean =>
  kind === 'text' &&
  (isCurrencyHeading(heading) ||
    isUnitHeading(heading) ||
    countOf(sample.map(textOf), isCurrency) > sample.length * 0.75);

/** Beside months, a lone column of currencies names the rows. */
export const guessCurrencies = (
  table: Table,
  mapping: Mapping,
  profiles: readonly Profile[],
): Mapping =>
  table.across && countOf(profiles, ({ kind }) => kind !== 'figures') === 1
    ? mapping
    : withRoleFor(
        mapping,
        'currency',
        profiles.filter(holdsUnits).map(({ id }) => id),
      );

/**
 * Gives each column of figures the currency that shares most words with it, or
 * else the nearest. A quantity takes only a unit of measure.
 */
export const pairCurrencies = (table: Table, mapping: Mapping): Mapping => {
  const figures = columnsAs(table, mapping, ...FIGURE_ROLES);
  const currencies = columnsAs(table, mapping, 'currency').map(
    ({ column }) => column,
  );
  const hasQuantity = figures.some(({ role }) => role === 'quantity');
  const pairs = figures.map(({ id, role, column, currencyId }) => {
    const words = wordsOf(column.heading).split(' ');
    const best = bestOf(
      currencies.filter(({ heading }) =>
        isUnitHeading(heading)
          ? role === 'quantity' || !hasQuantity
          : role !== 'quantity',
      ),
      other => [
        other.id === currencyId,
        countOf(wordsOf(other.heading).split(' '), word =>
          words.includes(word),
        ),
        -Math.abs(other.position - column.position - 0.1),
      ],
    );
    return [id, { currencyId: best?.id ?? null }] as const;
  });
  const byId = new Map(pairs);
  return withColumns(mapping, ({ id }) => byId.get(id));
};
