import type {
  Arrival,
  ChangeRange,
  ChildTable,
  Store,
} from '../services/repository';
import { columnsOf, givenRows, saveRows, selectList } from './bulk';
import type { ChildModels } from './models/children';
import type { Table } from './models/columns';
import { unlessEmpty, type Sql } from './sql';

// Every read here is a LATERAL subquery that PostgreSQL cannot flatten, and so
// one index lookup for each series or record. Given a plain join, the planner
// scans the whole table whenever its statistics lag behind a large upload.

const RANGES = `unnest($1::uuid[], $2::bigint[])
  WITH ORDINALITY AS wanted (series_id, after, position)`;
const IN_RANGE = 'series_id = wanted.series_id AND version > wanted.after';

const bindRanges = (ranges: ChangeRange[]) => [
  ranges.map(({ seriesId }) => seriesId),
  ranges.map(({ after }) => after),
];

const createChildTable = <Child extends object>(
  sql: Sql,
  table: Table<Child & Arrival>,
): ChildTable<Child> => {
  const recordColumns = () => columnsOf(table, ['version', 'receivedAt']);
  const records = () =>
    `SELECT ${selectList(recordColumns())} FROM ${table.tableName} stored`;
  return {
    findMatching: unlessEmpty(given => {
      const keys = recordColumns().filter(({ isKey }) => isKey);
      const sameKey = keys
        .map(({ field, attribute }) => `stored.${field} = given.${attribute}`)
        .join(' AND ');
      return sql.select(
        `SELECT found.* FROM ${givenRows(keys)},
          LATERAL (${records()} WHERE ${sameKey} LIMIT 1) found`,
        [JSON.stringify(given)],
      );
    }),
    findChanged: unlessEmpty(ranges =>
      sql.select(
        `SELECT found.* FROM ${RANGES},
          LATERAL (${records()} WHERE ${IN_RANGE} ORDER BY month) found`,
        bindRanges(ranges),
      ),
    ),
    usage: unlessEmpty(seriesIds =>
      sql.select(
        `SELECT counted.*
        FROM unnest($1::uuid[]) WITH ORDINALITY AS wanted (series_id, position),
          LATERAL (
            SELECT count(*) FILTER (WHERE NOT deleted) AS live, count(*) AS stored
            FROM ${table.tableName} WHERE series_id = wanted.series_id
          ) counted
        ORDER BY position`,
        [seriesIds],
      ),
    ),
    save: (given, arrival) => saveRows(sql, table, given, arrival),
  };
};

export const createChildStore = (
  sql: Sql,
  { Observation, Event, Override }: ChildModels,
): Pick<Store, 'children' | 'countChanged' | 'eventTombstones'> => ({
  children: {
    observations: createChildTable(sql, Observation),
    events: createChildTable(sql, Event),
    overrides: createChildTable(sql, Override),
  },
  countChanged: unlessEmpty(ranges =>
    sql.select(
      `SELECT
        (SELECT count(*) FROM observations WHERE ${IN_RANGE}) AS observations,
        (SELECT count(*) FROM events WHERE ${IN_RANGE}) AS events,
        (SELECT count(*) FROM overrides WHERE ${IN_RANGE}) AS overrides
      FROM ${RANGES} ORDER BY position`,
      bindRanges(ranges),
    ),
  ),
  eventTombstones: {
    seriesIds: async (cutoff, limit) => {
      const rows = await sql.select<{ id: string }>(
        `SELECT DISTINCT series_id AS id FROM events
        WHERE deleted AND received_at <= $1 LIMIT $2`,
        [cutoff, limit],
      );
      return rows.map(({ id }) => id);
    },
    remove: (seriesIds, cutoff) =>
      sql.select(
        `WITH removed AS (
          DELETE FROM events
          WHERE series_id = ANY($1) AND deleted AND received_at <= $2
          RETURNING series_id, updated_at
        )
        SELECT series_id AS "seriesId", max(updated_at) AS "updatedAt"
        FROM removed GROUP BY series_id`,
        [seriesIds, cutoff],
      ),
  },
});
