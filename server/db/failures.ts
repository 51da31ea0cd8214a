import { BaseError, ConnectionError } from 'sequelize';

const driverErrorOf = (error: unknown) =>
  error instanceof BaseError && 'original' in error
    ? (error.original as { code?: string; severity?: string } | undefined)
    : undefined;

/** A taken key, a serialisation failure or a deadlock. */
const LOST_RACE = /^(23505|40001|40P01)$/;

/**
 * A broken connection, exhausted resources, a shutdown, a lock wait or idle
 * transaction that timed out, or a standby that takes no writes.
 */
const OUTAGE = /^(08...|53...|57...|55P03|25P03|25006)$/;

/** No such table, or no such function. */
const MISSING_FROM_SCHEMA = /^(42P01|42883)$/;

const hasCode = (codes: RegExp) => (error: unknown) =>
  codes.test(driverErrorOf(error)?.code ?? '');

export const isLostRace = hasCode(LOST_RACE);

export const isMissingFromSchema = hasCode(MISSING_FROM_SCHEMA);

export const isOutage = (error: unknown): boolean => {
  const cause = driverErrorOf(error);
  // Without a severity it came from the socket, and not from PostgreSQL.
  return (
    error instanceof ConnectionError ||
    (cause !== undefined && (!cause.severity || OUTAGE.test(cause.code ?? '')))
  );
};
