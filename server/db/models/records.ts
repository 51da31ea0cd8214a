import { byKind, KIND_RULES, monthSchema } from '@monthcast/domain';
import { mapValues, snakeCase } from 'es-toolkit';
import type { Sequelize } from 'sequelize';
import { z } from 'zod';
import { NESTED_KINDS, type NestedKind } from '../../services/nestedKinds';
import type { Arrival } from '../../services/repository';
import {
  bigint,
  defineTable,
  double,
  flag,
  json,
  key,
  nullable,
  text,
  uuid,
  type Column,
} from './columns';

const columnOf = (field: z.core.$ZodType): Column => {
  if (field instanceof z.ZodDefault) {
    return columnOf(field.unwrap());
  }
  if (field instanceof z.ZodNullable) {
    return nullable(columnOf(field.unwrap()));
  }
  if (field instanceof z.ZodNumber) {
    return field.format === 'safeint' ? bigint() : double();
  }
  if (field instanceof z.ZodBoolean) {
    return flag();
  }
  if (field instanceof z.ZodUUID) {
    return uuid();
  }
  const isText =
    field === monthSchema ||
    field instanceof z.core.$ZodString ||
    field instanceof z.ZodEnum;
  return isText ? text() : json();
};

/** `seriesId` or `accountId`. */
export const parentAttributeOf = (kind: NestedKind) =>
  `${KIND_RULES[kind].belongsTo}Id`;

/** What tells a record from the others of its kind and parent. */
export const keyAttributeOf = (kind: NestedKind) =>
  KIND_RULES[kind].layout === 'months' ? 'month' : 'id';

const defineRecordModel = (sequelize: Sequelize, kind: NestedKind) => {
  const columns = mapValues(KIND_RULES[kind].schema.shape, columnOf);
  const keyAttribute = keyAttributeOf(kind);
  return defineTable<Arrival>(sequelize, snakeCase(kind), {
    ...columns,
    [parentAttributeOf(kind)]: key(uuid()),
    [keyAttribute]: key(columns[keyAttribute]),
    receivedAt: bigint(),
    version: bigint(),
    authorId: nullable(uuid()),
  });
};

/** A table for each kind, with a column for each field of its schema. */
export const defineRecordModels = (sequelize: Sequelize) =>
  byKind(NESTED_KINDS, kind => defineRecordModel(sequelize, kind));

export type RecordModels = ReturnType<typeof defineRecordModels>;
