import { omitBy } from 'es-toolkit';
import type { FieldRecord, HeldRecord, MonthValue } from '../types/records';
import { changedFields } from '../utils/changedFields';

export type Fields = Record<string, unknown>;

/** What an edit says of a record: its key, and some or all of its fields. */
export type Content = MonthValue | ({ id: string } & Fields);

/** Set by sync or by the server, and never by an edit. */
const BOOKKEEPING = new Set([
  'updatedAt',
  'mark',
  'unsent',
  'unknown',
  'ownerId',
  'shareCode',
]);

export const fieldsOf = (record: FieldRecord): Fields =>
  omitBy<Fields>({ ...record }, (_value, name) => BOOKKEEPING.has(name));

export const contentOf = (record: HeldRecord): Content =>
  'id' in record ? { ...fieldsOf(record), id: record.id } : record;

/** The names of the fields that `changes` would change. */
export const changedNames = (fields: Fields, changes: Fields): string[] =>
  Object.keys(changedFields(fields, changes));

/** Whether two copies of a record look alike to their user. */
export const sameContent = (one: HeldRecord, other: HeldRecord): boolean =>
  'id' in one
    ? 'id' in other && changedNames(fieldsOf(one), fieldsOf(other)).length === 0
    : 'value' in other && one.value === other.value;
