import { sumBy } from 'es-toolkit';
import { displaced } from '../utils/displaced';

/**
 * Rows by id. Replacing a row copies only the array, which at thousands of
 * rows is far cheaper than copying an object with as many keys.
 */
export interface Table<Row> {
  rows: Row[];
  positions: Record<string, number>;
}

export const emptyTable = <Row>(): Table<Row> => ({ rows: [], positions: {} });

export const rowOf = <Row>(table: Table<Row>, id: string): Row | undefined =>
  table.rows[table.positions[id]];

// Immer does not walk into what is frozen, which spares it every row and month.
export const tableTools = <Row extends object>(idOf: (row: Row) => string) => ({
  put: (table: Table<Row>, incoming: readonly Row[]): Table<Row> => {
    if (incoming.length === 0) {
      return table;
    }
    const rows = table.rows.slice();
    let { positions } = table;
    for (const row of incoming) {
      const id = idOf(row);
      if (!(id in positions)) {
        positions =
          positions === table.positions ? { ...positions } : positions;
        positions[id] = rows.length;
      }
      rows[positions[id]] = row;
    }
    return Object.freeze({ rows, positions });
  },

  remove: (table: Table<Row>, ids: readonly string[]): Table<Row> => {
    if (ids.length === 0) {
      return table;
    }
    const removed = new Set(ids);
    const rows = table.rows.filter(row => !removed.has(idOf(row)));
    const positions = Object.fromEntries(
      rows.map((row, at) => [idOf(row), at]),
    );
    return Object.freeze({ rows, positions });
  },
});

/** Gives the function that sums over rows, counting only those that changed. */
export const runningTotal = <Row>(countOf: (row: Row) => number) => {
  let counted: readonly Row[] = [];
  let total = 0;
  return (rows: readonly Row[]): number => {
    total +=
      sumBy(displaced(rows, counted), countOf) -
      sumBy(displaced(counted, rows), countOf);
    counted = rows;
    return total;
  };
};
