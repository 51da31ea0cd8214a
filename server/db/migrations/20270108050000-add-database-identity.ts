import type { RunnableMigration } from 'umzug';
import type { Sql } from '../sql';

// The cluster, the database in it, and the timeline, which changes when a
// replica is promoted or a point in time is recovered. A standby has no current
// timeline, and a managed service may withhold a part, so each may be absent.
const LOCATION = `
CREATE FUNCTION database_location() RETURNS text[] LANGUAGE plpgsql AS $$
DECLARE
  query text;
  part text;
  parts text[];
BEGIN
  FOREACH query IN ARRAY ARRAY[
    'SELECT system_identifier FROM pg_control_system()',
    'SELECT oid FROM pg_database WHERE datname = current_database()',
    'SELECT left(pg_walfile_name(pg_current_wal_lsn()), 8)'
  ] LOOP
    BEGIN
      EXECUTE query INTO part;
    EXCEPTION WHEN insufficient_privilege OR feature_not_supported
      OR object_not_in_prerequisite_state THEN
      part := NULL;
    END;
    parts := array_append(parts, part);
  END LOOP;
  RETURN parts;
END $$;`;

// A restore writes the row anew, so its xmin no longer equals written_by. There
// is no key, so that a data-only restore adds its row instead of skipping it.
const TABLE = `
CREATE TABLE database_identity (
  location text[] NOT NULL DEFAULT database_location(),
  written_by xid NOT NULL DEFAULT pg_current_xact_id()::xid
);
ALTER TABLE database_identity REPLICA IDENTITY FULL;`;

// A dump of an earlier schema is a copy too, and gets no row. Only in the
// original did one transaction both create the log of migrations and write to
// it, and yet write no user's rows.
const FIRST_ROW = `
INSERT INTO database_identity SELECT WHERE EXISTS (
  SELECT FROM migrations log
  JOIN pg_attribute ON attrelid = log.tableoid AND pg_attribute.xmin = log.xmin
  WHERE NOT EXISTS (SELECT FROM accounts WHERE accounts.xmin = log.xmin)
    AND NOT EXISTS (SELECT FROM memberships WHERE memberships.xmin = log.xmin)
);`;

const UP = [LOCATION, TABLE, FIRST_ROW].join('\n');

const DOWN = `
DROP TABLE database_identity;
DROP FUNCTION database_location;
`;

export const addDatabaseIdentity: RunnableMigration<Sql> = {
  name: '20270108050000-add-database-identity',
  up: ({ context }) => context.execute(UP),
  down: ({ context }) => context.execute(DOWN),
};
