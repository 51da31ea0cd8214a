import type { RunnableMigration } from 'umzug';
import type { Sql } from '../sql';
import { listTable } from './listTable';

const TABLES = [
  `CREATE TABLE targets (
    LIKE observations INCLUDING ALL,
    FOREIGN KEY (series_id) REFERENCES series ON DELETE CASCADE
  );`,
  listTable(
    'groups',
    'account',
    `name text NOT NULL CHECK (length(name) BETWEEN 1 AND 60),
    unit text NOT NULL CHECK (length(unit) <= 20)`,
  ),
  // A group's records may arrive before it or outlive it, so group_id and
  // member_id have no foreign key.
  listTable(
    'group_members',
    'account',
    `group_id uuid NOT NULL,
    member_id uuid NOT NULL,
    factor double precision NOT NULL CHECK (factor BETWEEN -1e15 AND 1e15)`,
  ),
  listTable(
    'group_targets',
    'account',
    `group_id uuid NOT NULL,
    month text COLLATE "C" NOT NULL
      CHECK (month BETWEEN '1900-01' AND '2199-12' AND month LIKE '____-__'),
    value double precision NOT NULL CHECK (value BETWEEN -1e15 AND 1e15)`,
  ),
];

const COLUMNS = `
ALTER TABLE series ADD usage jsonb NOT NULL DEFAULT '{}';
ALTER TABLE memberships ADD revived_version bigint NOT NULL DEFAULT 0;
ALTER TABLE accounts
  ADD usage jsonb NOT NULL DEFAULT '{}',
  ADD series_usage jsonb NOT NULL DEFAULT '{"live": 0, "stored": 0}',
  ADD records_version bigint NOT NULL DEFAULT 0,
  ADD whole_version bigint NOT NULL DEFAULT 0,
  ADD purged_through bigint NOT NULL DEFAULT 0;

-- Every write of a record saves a membership. Without this default, a process
-- that does not keep the counters fails there instead of making them wrong.
ALTER TABLE memberships ALTER revived_version DROP DEFAULT;`;

const countOf = (table: string, isLive: string) => `
  SELECT series_id, '${table}' AS kind, jsonb_build_object(
    'live', count(*) FILTER (WHERE ${isLive}), 'stored', count(*)
  ) AS counts
  FROM ${table} GROUP BY series_id`;

const COUNTERS = `
UPDATE series SET usage = counted.usage FROM (
  SELECT series_id, jsonb_object_agg(kind, counts) AS usage FROM (
    ${countOf('observations', 'NOT deleted AND value IS NOT NULL')} UNION ALL
    ${countOf('overrides', 'NOT deleted AND override IS NOT NULL')} UNION ALL
    ${countOf('events', 'NOT deleted')}
  ) kinds GROUP BY series_id
) counted WHERE id = counted.series_id;

UPDATE accounts SET series_usage = counted.usage FROM (
  SELECT owner_id, jsonb_build_object(
    'live', coalesce(sum(1 + children.live) FILTER (WHERE NOT deleted), 0),
    'stored', sum(1 + children.stored)
  ) AS usage
  FROM series, LATERAL (
    SELECT coalesce(sum((value ->> 'live')::bigint), 0) AS live,
      coalesce(sum((value ->> 'stored')::bigint), 0) AS stored
    FROM jsonb_each(series.usage)
  ) children GROUP BY owner_id
) counted WHERE id = counted.owner_id;`;

const UP = [...TABLES, COLUMNS, COUNTERS].join('\n');

const DOWN = `
DROP TABLE targets, groups, group_members, group_targets;
ALTER TABLE series DROP usage;
ALTER TABLE memberships DROP revived_version;
ALTER TABLE accounts DROP usage, DROP series_usage, DROP records_version,
  DROP whole_version, DROP purged_through;
`;

export const addTargetsAndGroups: RunnableMigration<Sql> = {
  name: '20270108000000-add-targets-and-groups',
  up: ({ context }) => context.execute(UP),
  down: ({ context }) => context.execute(DOWN),
};
