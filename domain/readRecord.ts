import { isPlainObject, omitBy, pickBy } from 'es-toolkit';
import {
  KIND_RULES,
  type RecordKind,
  type RecordsByKind,
  type SyncedRecord,
} from './kinds';

/**
 * A record as a device reads it. `unknown` has the fields, and the values of
 * known fields, that only a newer version understands. They are sent back with
 * the record, so that editing it erases none of them.
 */
export type Received<Fields> = Fields & CarryingRecord;

interface CarryingRecord extends SyncedRecord {
  unknown?: Record<string, unknown>;
}

/** Reads a record from the server. Null if this version cannot use it at all. */
export const readRecord = <Kind extends RecordKind>(
  kind: Kind,
  input: unknown,
): Received<RecordsByKind[Kind]> | null => {
  const { schema, layout, fallbacks = {} } = KIND_RULES[kind];
  const { data, error } = schema.safeParse(input);
  // A month is one number, and never gains a field.
  if (layout === 'months' || !isPlainObject(input)) {
    return data ?? null;
  }
  const isRefused = (_value: unknown, field: PropertyKey): boolean =>
    error?.issues.some(({ path }) => path[0] === field) ?? false;
  const record =
    data ??
    schema.safeParse({ ...input, ...pickBy(fallbacks, isRefused) }).data;
  if (!record) {
    return null;
  }
  const unknown = omitBy(
    input,
    (value, field) => field in schema.shape && !isRefused(value, field),
  );
  return Object.keys(unknown).length > 0 ? { ...record, unknown } : record;
};
