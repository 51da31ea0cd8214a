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

export const tableTools = <Row extends object>(idOf: (row: Row) => string) => ({
  put: (table: Table<Row>, incoming: readonly Row[]): Table<Row> => {
    const rows = table.rows.slice();
    let { positions } = table;
    for (const row of incoming) {
      const id = idOf(row);
      if (!(id in positions)) {
        positions =
          positions === table.positions ? { ...positions } : positions;
        positions[id] = rows.length;
      }
      // Immer does not walk into a frozen row, which saves it every month.
      rows[positions[id]] = Object.freeze(row);
    }
    return { rows, positions };
  },

  remove: (table: Table<Row>, ids: readonly string[]): Table<Row> => {
    const removed = new Set(ids);
    const rows = table.rows.filter(row => !removed.has(idOf(row)));
    const positions = Object.fromEntries(
      rows.map((row, at) => [idOf(row), at]),
    );
    return { rows, positions };
  },

  /** The rows that were added, replaced or removed. */
  changedIds: (before: Table<Row>, after: Table<Row>): string[] => {
    const put = after.rows.filter(
      (row, at) => row !== before.rows[at] && row !== rowOf(before, idOf(row)),
    );
    const removed =
      before.positions === after.positions
        ? []
        : before.rows.filter(row => !(idOf(row) in after.positions));
    return put.concat(removed).map(idOf);
  },
});
