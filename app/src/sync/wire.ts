import {
  KIND_RULES,
  type Month,
  type RecordKind,
  type SyncedRecord,
} from '@monthcast/domain';
import { omit } from 'es-toolkit';
import type { Fields } from '../records/content';
import { Mark, type HeldRecord, type MonthKind } from '../types/records';

/** A record as a push carries it. Only a month needs its `seriesId` given. */
export const toWire = (
  kind: RecordKind,
  record: HeldRecord,
  seriesId: string,
): Pick<SyncedRecord, 'id'> & Fields => {
  if ('id' in record) {
    return {
      ...omit(record, ['mark', 'unsent', 'unknown']),
      ...record.unknown,
    };
  }
  const { idOf, valueField = 'value' } = KIND_RULES[kind as MonthKind];
  const { month, value, updatedAt } = record;
  const fields = { seriesId, month, [valueField]: value };
  return { id: idOf!(fields as never), ...fields, updatedAt, deleted: false };
};

/** The server's copy of a record, as a device holds it. */
export const fromWire = (
  kind: RecordKind,
  record: SyncedRecord,
): HeldRecord => {
  const { layout, valueField = 'value' } = KIND_RULES[kind];
  const fields = record as SyncedRecord & Fields;
  return layout === 'months'
    ? {
        month: fields.month as Month,
        value: record.deleted ? null : (fields[valueField] as number | null),
        updatedAt: record.updatedAt,
        mark: Mark.synced,
      }
    : { ...record, mark: Mark.synced };
};
