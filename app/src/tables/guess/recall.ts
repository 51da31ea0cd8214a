import type { Steps } from '@monthcast/domain';
import { isFigure } from '../cells/amount';
import { gistOf } from '../cells/titles';
import { sampleOf } from '../columns/sample';
import { likenessOf, type Table } from '../layout/table';
import { bestOf } from '../lists';
import {
  GRAINS,
  holdsFigures,
  idsOf,
  type ColumnMapping,
  type Mapping,
  type Method,
  type Role,
} from '../mapping';
import { guessMapping, settle } from './guessMapping';
import { surveyOf } from './profiles';
import { takeOneFigure } from './taken';

/** How tables with these headings were read last time. */
export interface KnownLayout {
  layout: string[];
  /** The file's name without dates, which tells two sources of one layout apart. */
  file: string;
  mapping: Mapping;
}

const fileOf = ({ blocks }: Table): string => gistOf(blocks[0].sheet.file);

/**
 * What is worth knowing next time. A column that is empty, or has one word and
 * no use, says nothing yet. A year or a faulty row belongs to this file alone.
 */
export const knownLayoutOf = (table: Table, mapping: Mapping): KnownLayout => ({
  layout: table.layout,
  file: fileOf(table),
  mapping: {
    ...mapping,
    columns: mapping.columns.filter(({ role, treatments }, at) => {
      const cells = [...new Set(sampleOf(table.columns[at]))];
      const isUsed =
        treatments.length > 0 || (role !== 'ignored' && role !== 'status');
      return isUsed || cells.length > 1 || cells.some(isFigure);
    }),
    skips: mapping.skips.filter(skip => skip === 'total'),
    year: null,
  },
});

/** The first known layout that has most of the table's headings, its dates and its keys. */
export const recognise = <Known extends KnownLayout>(
  table: Table,
  known: readonly Known[],
): Known | undefined => {
  const ids = new Set(table.columns.map(({ id }) => id));
  const fits = ({ layout, mapping }: Known) =>
    mapping.across === table.across &&
    likenessOf(layout, table.layout) > (table.headerRow > 0 ? 0.5 : 0.99) &&
    [...idsOf(mapping, 'date'), ...idsOf(mapping, 'key')].every(id =>
      ids.has(id),
    ) &&
    (!mapping.used ||
      mapping.columns.some(
        column => holdsFigures(column) && ids.has(column.id),
      ));
  return bestOf(known.filter(fits), ({ layout, file }) => [
    likenessOf(layout, table.layout),
    file === fileOf(table),
  ]);
};

/** Roles that a new column must not take, as they would change what rows belong to. */
const SETTLED_ROLES: readonly Role[] = ['endDate', 'key', 'name', 'group'];

/** Methods that only become possible once a file has a column in that role. */
const NEEDED_ROLES: Partial<Record<Method, Role>> = {
  oncePerOrder: 'order',
  timesQuantity: 'quantity',
};

/** Gives the function that settles a column between this file's guess and last time. */
const columnRecaller = (last: Mapping) => {
  const known = new Map(last.columns.map(column => [column.id, column]));
  const roles = new Set(last.columns.map(({ role }) => role));
  const takesAll =
    last.grain === 'month' ||
    last.columns.filter(holdsFigures).every(({ taken }) => taken);

  return (guess: ColumnMapping, isSource: boolean): ColumnMapping => {
    const before = known.get(guess.id);
    if (
      guess.role === 'key' &&
      !isSource &&
      roles.has('key') &&
      last.grain === 'month' &&
      (before?.role ?? 'ignored') === 'ignored'
    ) {
      // It now tells two rows apart, and the series keep the key that they had.
      return { ...guess, role: 'name' };
    }
    if (!before) {
      const isFree =
        isSource || !roles.has('key') || !SETTLED_ROLES.includes(guess.role);
      return {
        ...guess,
        role: isFree ? guess.role : 'ignored',
        taken: guess.taken && takesAll,
      };
    }
    const treatments = [
      ...new Map([...guess.treatments, ...before.treatments]),
    ];
    const needed = NEEDED_ROLES[guess.method];
    const hasLearned =
      before.role === 'ignored'
        ? treatments.length > before.treatments.length ||
          (guess.role === 'order' && !roles.has('order'))
        : before.method === 'sum' &&
          holdsFigures(before) &&
          needed !== undefined &&
          !roles.has(needed);
    const { role, method } = hasLearned ? guess : before;
    return {
      ...before,
      role,
      method,
      carried: before.carried || guess.carried,
      treatments,
    };
  };
};

/** Last time's mapping, with a guess for each column or status that is new. */
export function* recallMapping(table: Table, last: Mapping): Steps<Mapping> {
  const guessed = yield* guessMapping(table, last);
  const recall = columnRecaller(last);
  const mapping: Mapping = {
    ...last,
    headerRow: table.headerRow,
    columns: guessed.columns.map((guess, at) =>
      recall(guess, table.columns[at].position < 0),
    ),
    grain:
      GRAINS[
        Math.max(...[last, guessed].map(({ grain }) => GRAINS.indexOf(grain)))
      ],
    skips: [...last.skips, ...guessed.skips.filter(skip => skip === 'copy')],
  };
  const splitsNewOrders =
    idsOf(mapping, 'key').length > 0 &&
    idsOf(mapping, 'order').length > idsOf(last, 'order').length &&
    mapping.columns.some(
      ({ taken, method }) => taken && method === 'oncePerOrder',
    );
  return yield* settle(
    table,
    splitsNewOrders
      ? takeOneFigure(mapping, yield* surveyOf(table, mapping))
      : mapping,
  );
}
