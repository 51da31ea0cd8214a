import { inBatches, type Steps } from '@monthcast/domain';
import { isText } from '../cells/amount';
import { sameName, textOf } from '../cells/cell';
import { findYear } from '../cells/year';
import { labelAt, labelsOf, rowsBy, type Labels } from '../columns/labels';
import { columnsAs, type Mapped } from '../columns/mapped';
import { contextOf, isPlainColumn, type Table } from '../layout/table';
import { groupBy } from '../lists';
import type { Mapping } from '../mapping';
import { BLANK_NAME } from '../series/names';
import { totalSignerFor, type TotalSign } from '../series/totals';
import { joinParts } from '../wording';
import type { Measure } from './measures';

/** The rows that make one series of each measure. */
export interface Item {
  rows: number[];
  key: string;
  name: string;
  group: string;
  /** Its group or, where sections nest, the widest of them. */
  category: string;
  /** The texts of its row, in a table that has one for each month. */
  labels: string[];
  total: TotalSign;
}

type Labelled = Mapped & Labels;

/** Of a column of years, what else its cells say: "Tea" of "Tea 2024". */
function* readLabelled(mapped: Mapped): Steps<Labelled> {
  const { cellCount, cellAt } = mapped.column;
  const restAt = (at: number) => findYear(textOf(cellAt(at)))?.rest ?? '';
  const labels = yield* labelsOf(
    mapped.role === 'year' ? { column: { cellCount, cellAt: restAt } } : mapped,
  );
  return { ...mapped, ...labels };
}

/**
 * Rows of one key that share a month are different items if their names or
 * groups differ. With months across, each row is one in any case.
 */
const splitNamesakes = (
  rows: number[],
  details: readonly Labels[],
  slotOf: (row: number) => string,
  eachRow: boolean,
): number[][] => {
  if (rows.length === 1 || new Set(rows.map(slotOf)).size === rows.length) {
    return [rows];
  }
  return rowsBy(rows, details).flatMap(alike => {
    const uses = new Map<string, number>();
    return groupBy(alike, row => {
      const use = eachRow ? (uses.get(slotOf(row)) ?? 0) : 0;
      uses.set(slotOf(row), use + 1);
      return use;
    });
  });
};

const ITEMS_PER_BATCH = 50;

export function* readItems(
  table: Table,
  mapping: Mapping,
  kept: number[],
  { column: { spread }, dates }: Measure,
): Steps<Item[]> {
  const columns: Labelled[] = [];
  for (const mapped of columnsAs(
    table,
    mapping,
    'key',
    'name',
    'group',
    'year',
  )) {
    if (mapped.role !== 'year' || table.across) {
      columns.push(yield* readLabelled(mapped));
    }
  }
  const inRole = (...roles: string[]) =>
    columns.filter(({ role }) => roles.includes(role));
  const [keys, naming] = [inRole('key', 'year'), inRole('key', 'year', 'name')];
  const [details, groups] = [inRole('name', 'group'), inRole('group')];
  const eachRow = table.across && inRole('year').length === 0;
  const slotOf = (row: number) =>
    `${table.blockOf[row]} ${dates[spread ? spread.starts[row] : row]}`;
  const isMonthly = mapping.grain === 'month';
  const rowSets = rowsBy(kept, keys)
    .flatMap(rows =>
      isMonthly && (eachRow || details.length > 0)
        ? splitNamesakes(rows, details, slotOf, eachRow)
        : [rows],
    )
    .sort(([one], [other]) => one - other);

  const describing = columnsAs(
    table,
    mapping,
    'key',
    'name',
    'group',
    'ignored',
  )
    .map(({ column }) => column)
    .filter(column => isMonthly && isPlainColumn(column));
  const sections = contextOf(table, 'Section');
  const totalSignOf = totalSignerFor(
    table.across ? (yield* labelsOf({ column: sections })).texts : [],
  );
  const isKeyed = inRole('key').length > 0;

  const items: Item[] = [];
  yield* inBatches(
    rowSets.length,
    at => {
      const rows = rowSets[at];
      const last = rows[rows.length - 1];
      const textsOf = (labels: readonly Labels[]) =>
        labels.map(one => labelAt(one, last));
      const labels = describing
        .map(column => column.cellAt(last))
        .filter(isText)
        .map(textOf);
      const name = keys.length > 0 ? joinParts(textsOf(naming)) : '';
      const words = table.across && labels.length > 0 ? labels : textsOf(keys);
      const group = keys.length > 0 ? textsOf(groups).join('') : '';
      items.push({
        rows,
        key: sameName(textsOf(keys).join('\n')),
        name:
          name || (eachRow && joinParts(labels)) || (isKeyed ? BLANK_NAME : ''),
        group,
        category:
          group && groups[0].id === sections.id
            ? table.widestSectionAt(last)
            : group,
        labels,
        total:
          isKeyed && !mapping.literal
            ? totalSignOf(words.filter(Boolean))
            : 'none',
      });
    },
    ITEMS_PER_BATCH,
  );
  return items;
}
