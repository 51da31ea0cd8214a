import type { ModelAttributeColumnOptions } from 'sequelize';
import type { Table } from './models/columns';
import type { Sql } from './sql';

// Statements about many rows, written from a model's columns. The rows travel
// as one JSON parameter, where `bulkCreate` would build an instance of each and
// escape every value into the text.

export interface ColumnInfo {
  /** As the code names it, quoted. */
  attribute: string;
  /** As the table names it. */
  field: string;
  type: string;
  isKey: boolean;
}

export const columnsOf = <Row extends object>(
  table: Table<Row>,
  except: string[] = [],
): ColumnInfo[] =>
  Object.entries<ModelAttributeColumnOptions>(table.getAttributes())
    .filter(([name]) => !except.includes(name))
    .map(([name, { field = name, type, primaryKey = false }]) => ({
      attribute: `"${name}"`,
      field,
      type: String(type),
      isKey: primaryKey,
    }));

const list = (columns: ColumnInfo[], write: (column: ColumnInfo) => string) =>
  columns.map(write).join(', ');

const fieldList = (columns: ColumnInfo[]) =>
  list(columns, ({ field }) => field);

export const selectList = (columns: ColumnInfo[]): string =>
  list(columns, ({ field, attribute }) => `stored.${field} AS ${attribute}`);

/** The JSON rows in `$1` as a table named `given`. */
export const givenRows = (columns: ColumnInfo[]): string =>
  `json_to_recordset($1) AS given (${list(
    columns,
    ({ attribute, type }) => `${attribute} ${type}`,
  )})`;

const insertion = <Row extends object>(
  table: Table<Row>,
  rows: object[],
  common: object = {},
) => {
  const commonNames = Object.keys(common);
  const own = columnsOf(table, commonNames);
  const all = columnsOf(table);
  const valueOf = ({ attribute, type }: ColumnInfo) => {
    const index = commonNames.findIndex(name => `"${name}"` === attribute);
    return index < 0 ? attribute : `$${index + 2}::${type}`;
  };
  return {
    text: `INSERT INTO ${table.tableName} AS stored (${fieldList(all)})
      SELECT ${list(all, valueOf)} FROM ${givenRows(own)}`,
    bind: [JSON.stringify(rows), ...Object.values(common)],
    columns: all,
  };
};

export const insertRows = async <Row extends object>(
  sql: Sql,
  table: Table<Row>,
  rows: Row[],
) => {
  if (rows.length > 0) {
    const { text, bind } = insertion(table, rows);
    await sql.execute(text, bind);
  }
};

/** Inserts or replaces. `common` holds the values that all the rows share. */
export const saveRows = async <Row extends object, Common extends object>(
  sql: Sql,
  table: Table<Row & Common>,
  rows: Row[],
  common?: Common,
) => {
  if (rows.length === 0) {
    return;
  }
  const { text, bind, columns } = insertion(table, rows, common);
  const keys = fieldList(columns.filter(({ isKey }) => isKey));
  const updates = list(
    columns.filter(({ isKey }) => !isKey),
    ({ field }) => `${field} = excluded.${field}`,
  );
  await sql.execute(
    `${text} ON CONFLICT (${keys}) DO UPDATE SET ${updates}`,
    bind,
  );
};

/** Returns, locked, the row that has `row`'s value in a unique field. */
export const lockOrAdd = async <Row extends object>(
  sql: Sql,
  table: Table<Row>,
  row: Row,
  uniqueField: string,
): Promise<Row> => {
  const { text, bind, columns } = insertion(table, [row]);
  // The update changes nothing, but DO NOTHING would neither lock nor return.
  const [stored] = await sql.select<Row>(
    `${text} ON CONFLICT (${uniqueField})
      DO UPDATE SET ${uniqueField} = excluded.${uniqueField}
      RETURNING ${selectList(columns)}`,
    bind,
  );
  return stored;
};
