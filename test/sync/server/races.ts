import { setTimeout as sleep } from 'node:timers/promises';
import { connect } from '../../../dev/postgres';

/** Takes a lock from outside the server, to stop its work at a chosen point. */
export const holdLock = async (databaseUrl, statement, values = []) => {
  const client = await connect(databaseUrl);
  await client.query('BEGIN');
  await client.query(statement, values);
  const serverSessions = async (select, where = 'true') => {
    await client.query('SELECT pg_stat_clear_snapshot()');
    const { rows } = await client.query(
      `SELECT ${select} FROM pg_stat_activity
      WHERE datname = current_database() AND application_name = 'monthcast' AND ${where}`,
    );
    return rows;
  };
  return {
    untilWaiting: async count => {
      while (
        (await serverSessions('pid', "wait_event_type = 'Lock'")).length < count
      ) {
        await sleep(10);
      }
    },
    /** What PostgreSQL does to its sessions when it shuts down. */
    terminateServerSessions: () => serverSessions('pg_terminate_backend(pid)'),
    release: () => client.end(),
  };
};

const keyOf = ({ seriesId, month }) => `${seriesId} ${month}`;

/** The latest of these observations for each month, as values by key. */
export const latestValues = observations =>
  Object.fromEntries(
    observations
      .toSorted((a, b) => a.updatedAt - b.updatedAt)
      .map(record => [keyOf(record), record.value]),
  );

/** A device that only reads, and never asks twice for what its cursor passed. */
export const createReader = () => {
  let cursor = 0;
  const reader = {
    values: {},
    pagesTurned: 0,
    catchUp: async user => {
      cursor = await user.pullPages(cursor, ({ changes, nextPage }) => {
        Object.assign(
          reader.values,
          latestValues(changes.flatMap(change => change.observations)),
        );
        reader.pagesTurned += nextPage ? 1 : 0;
      });
      return reader.values;
    },
  };
  return reader;
};
