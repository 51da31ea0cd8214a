import {
  byKind,
  CHILD_KINDS,
  KIND_RULES,
  type RecordsByKind,
} from '@monthcast/domain';
import {
  NESTED_KINDS,
  type Nested,
  type NestedKind,
} from '../services/nestedKinds';
import type {
  Arrival,
  ChangeRange,
  RecordTable,
  Store,
  Stored,
} from '../services/repository';
import { columnsOf, givenRows, saveRows, selectList } from './bulk';
import type { Table } from './models/columns';
import {
  keyAttributeOf,
  parentAttributeOf,
  type RecordModels,
} from './models/records';
import { unlessEmpty, type Sql } from './sql';

// Records are read by LATERAL subqueries that PostgreSQL cannot flatten, and so
// by one index lookup for each parent or record. Given a plain join, the planner
// scans the whole table whenever its statistics lag behind a large upload.

const RANGES = `unnest($1::uuid[], $2::bigint[])
  WITH ORDINALITY AS wanted (parent_id, after, position)`;

const bindRanges = (ranges: ChangeRange[]) => [
  ranges.map(({ parentId }) => parentId),
  ranges.map(({ after }) => after),
];

const parentFieldOf = (kind: NestedKind) => `${KIND_RULES[kind].belongsTo}_id`;

const inRange = (kind: NestedKind) =>
  `${parentFieldOf(kind)} = wanted.parent_id AND version > wanted.after`;

const createRecordTable = <Kind extends NestedKind>(
  sql: Sql,
  kind: Kind,
  table: Table<Arrival>,
): RecordTable<RecordsByKind[Kind]> => {
  type Item = Stored<RecordsByKind[Kind]>;
  const { tableName } = table;
  const parentField = parentFieldOf(kind);
  const parentAttribute = parentAttributeOf(kind);
  const toRow = ({ parentId, record }: Nested<object>): object => ({
    ...record,
    [parentAttribute]: parentId,
  });

  /** The records that meet `condition`, for each row of `source`. */
  const findFor = async (
    source: string,
    condition: string,
    bind: unknown[],
  ) => {
    const serverOnly = Object.keys(table.getAttributes()).filter(
      name => !(name in KIND_RULES[kind].schema.shape),
    );
    const rows = await sql.select<Omit<Item, 'record'>>(
      `SELECT found.* FROM ${source}, LATERAL (
        SELECT ${parentField} AS "parentId", author_id AS "authorId",
           ${selectList(columnsOf(table, serverOnly))}
        FROM ${tableName} stored WHERE ${condition}
      ) found`,
      bind,
    );
    return rows.map(
      ({ parentId, authorId, ...record }) =>
        ({ parentId, authorId, record }) as Item,
    );
  };

  return {
    findMatching: unlessEmpty(given => {
      const keys = columnsOf(table).filter(({ isKey }) => isKey);
      const sameKey = keys
        .map(({ field, attribute }) => `stored.${field} = given.${attribute}`)
        .join(' AND ');
      return findFor(givenRows(keys), `${sameKey} LIMIT 1`, [
        JSON.stringify(given.map(toRow)),
      ]);
    }),
    findChanged: unlessEmpty(ranges =>
      findFor(
        RANGES,
        `${inRange(kind)} ORDER BY ${keyAttributeOf(kind)}`,
        bindRanges(ranges),
      ),
    ),
    save: (given, arrival) => saveRows(sql, table, given.map(toRow), arrival),
    removeAll: parentId =>
      sql.execute(`DELETE FROM ${tableName} WHERE ${parentField} = $1`, [
        parentId,
      ]),
    parentsWithTombstones: async (cutoff, limit) => {
      const rows = await sql.select<{ id: string }>(
        `SELECT DISTINCT ${parentField} AS id FROM ${tableName}
        WHERE deleted AND received_at <= $1 LIMIT $2`,
        [cutoff, limit],
      );
      return rows.map(({ id }) => id);
    },
    removeTombstones: (parentIds, cutoff) =>
      sql.select(
        `WITH removed AS (
          DELETE FROM ${tableName}
          WHERE ${parentField} = ANY($1) AND deleted AND received_at <= $2
          RETURNING ${parentField} AS "parentId", updated_at
        )
        SELECT "parentId", count(*), max(updated_at) AS "latestStamp"
        FROM removed GROUP BY "parentId"`,
        [parentIds, cutoff],
      ),
  };
};

export const createRecordStore = (
  sql: Sql,
  models: RecordModels,
): Pick<Store, 'records' | 'countChanged'> => ({
  records: byKind(NESTED_KINDS, kind =>
    createRecordTable(sql, kind, models[kind]),
  ) as Store['records'],
  countChanged: unlessEmpty(ranges => {
    const counts = CHILD_KINDS.map(
      kind => `(
        SELECT count(*) FROM ${models[kind].tableName} WHERE ${inRange(kind)}
      ) AS "${kind}"`,
    );
    return sql.select(
      `SELECT ${counts.join()} FROM ${RANGES} ORDER BY position`,
      bindRanges(ranges),
    );
  }),
});
