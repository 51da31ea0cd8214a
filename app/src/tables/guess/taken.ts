import type { Steps } from '@monthcast/domain';
import { max, median } from 'd3-array';
import { textOf } from '../cells/cell';
import {
  isHomeAmountHeading,
  isRevenueHeading,
  isSalesHeading,
  isSideAmountHeading,
} from '../cells/headings';
import { rowsBy } from '../columns/labels';
import { CONTEXT_IDS, type Table } from '../layout/table';
import { bestOf, countOf } from '../lists';
import {
  addsUp,
  holdsFigures,
  idsOf,
  withColumns,
  withRole,
  type ColumnMapping,
  type Mapping,
  type Role,
} from '../mapping';
import { labelsAs } from './candidates';
import { laterLinesOf } from './orders';
import {
  differentIn,
  isWhole,
  sizeOf,
  type Profile,
  type Survey,
} from './profiles';

type Figure = Profile & ColumnMapping;

const figuresIn = ({ columns }: Mapping, { profiles }: Survey): Figure[] => {
  const byId = new Map(profiles.map(profile => [profile.id, profile]));
  return columns.filter(holdsFigures).flatMap(column => {
    const profile = byId.get(column.id);
    return profile ? { ...profile, ...column } : [];
  });
};

/** 0 or 1, or a few other small numbers that include 0. */
const isFlag = ({ sample, values, role }: Figure): boolean =>
  role === 'amount' &&
  sample.length >= 12 &&
  sample.every(cell => /^[0-3]$/.test(textOf(cell))) &&
  values.includes(0) &&
  values.some(Boolean);

const taking = (mapping: Mapping, wanted: Figure[], all: Figure[]): Mapping => {
  const ids = new Set(
    (wanted.length > 0 ? wanted : all.slice(0, 1)).map(({ id }) => id),
  );
  return withColumns(mapping, ({ id }) => ({ taken: ids.has(id) }));
};

/** A table with a row for each month, week or day is wanted for all that adds up. */
export function* takeReport(
  table: Table,
  mapping: Mapping,
  survey: Survey,
): Steps<Mapping> {
  const figures = figuresIn(mapping, survey);
  const isMonthly = mapping.grain === 'month';
  const hasQuantity = figures.some(({ role }) => role === 'quantity');
  const hasAmount = figures.some(({ role }) => role === 'amount');
  const key = table.across ? [] : yield* labelsAs(table, mapping, 'key');
  const items = rowsBy(survey.rows, key).filter(rows => rows.length > 2);
  const describesItems = ({ column: { cellAt, spread } }: Figure) =>
    !spread &&
    items.length > 1 &&
    items.every(rows =>
      rows.every(row => textOf(cellAt(row)) === textOf(cellAt(rows[0]))),
    );
  // With one figure a month nothing is added up, so a rate or a price on its
  // own is a series like any other.
  const isSeries = (one: Figure) =>
    isMonthly
      ? !hasQuantity || one.method === 'sum' || one.method === 'last'
      : (one.method === 'sum' && !isFlag(one)) ||
        (one.method === 'timesQuantity' && !hasAmount);
  return withColumns(
    taking(
      mapping,
      figures.filter(one => isSeries(one) && !describesItems(one)),
      figures,
    ),
    ({ method }) =>
      isMonthly && method !== 'timesQuantity' ? { method: 'sum' } : {},
  );
}

/** Debits and credits, of which each row has one. */
const alternate = (one: Profile, other: Profile): boolean =>
  one.values.every((value, at) => !value || !other.values[at]) &&
  countOf(one.values, (value, at) => value || other.values[at]) >
    one.values.length * 0.9;

/** A list is wanted for its main amount and its quantity, or else its count of rows. */
export const takeMain = (mapping: Mapping, survey: Survey): Mapping => {
  const figures = figuresIn(mapping, survey);
  if (figures.length === 0) {
    return withRole(mapping, CONTEXT_IDS.Rows, 'amount');
  }
  const amounts = figures.filter(
    one =>
      one.role === 'amount' &&
      addsUp(one.method) &&
      sizeOf(one) > 0 &&
      !isFlag(one),
  );
  const prices = figures.filter(
    ({ role }) => role === 'price' && mapping.grain === 'days',
  );
  const hasOneCurrency = ({ currencyId }: Figure) =>
    survey.profiles.every(
      one => one.id !== currencyId || differentIn(one).length === 1,
    );
  const largest =
    max(
      amounts.filter(({ heading }) => isSalesHeading(heading)),
      sizeOf,
    ) ?? 0;
  const main = bestOf([...amounts, ...prices], one => [
    !isSideAmountHeading(one.heading),
    one.role === 'amount' && isSalesHeading(one.heading),
    // Money, as opposed to an age or a number of days.
    one.role === 'price' ||
      !one.sample.every(isWhole) ||
      (median(one.values) ?? 0) > 100,
    one.role === 'amount',
    hasOneCurrency(one),
    isHomeAmountHeading(one.heading),
    sizeOf(one) * 2 > largest,
    isRevenueHeading(one.heading),
    sizeOf(one),
  ]);
  const partner = amounts.find(
    one => main && !isSideAmountHeading(one.heading) && alternate(main, one),
  );
  const wanted = figures.filter(
    one => one === main || one === partner || one.role === 'quantity',
  );
  const flags = new Set(figures.filter(isFlag).map(({ id }) => id));
  return withColumns(
    taking(mapping, wanted, figures),
    ({ id, method, taken }) => {
      if (id === main?.id && method === 'average') {
        // Without a quantity, each row sold one at that price.
        return { role: 'amount', method: 'sum' };
      }
      return !taken && flags.has(id) ? { role: 'ignored' } : {};
    },
  );
};

/**
 * A list that is split takes one figure. An order's total cannot be shared out
 * among its products, so they take price × quantity.
 */
export const takeOneFigure = (mapping: Mapping, survey: Survey): Mapping => {
  const profilesAs = (role: Role) =>
    survey.profiles.filter(({ id }) => idsOf(mapping, role).includes(id));
  const later = profilesAs('order').flatMap(orders =>
    laterLinesOf(orders, survey),
  );
  const splitsOrders = profilesAs('key').some(({ run }) =>
    later.some(at => run[at] !== '' && textOf(run[at]) !== textOf(run[at - 1])),
  );
  const usable = mapping.columns.filter(
    ({ method }) => method !== 'oncePerOrder' || !splitsOrders,
  );
  const amounts = usable.filter(
    ({ taken, role }) => taken && role !== 'quantity',
  );
  const substitute =
    usable.find(
      ({ role, method }) => role === 'price' && method === 'timesQuantity',
    ) ?? usable.find(({ role }) => role === 'quantity');
  const chosen = amounts.length > 0 ? amounts : [substitute];
  return withColumns(mapping, column => ({ taken: chosen.includes(column) }));
};
