import type { Sequelize } from 'sequelize';
import type { Observation, Override, SeriesEvent } from '@monthcast/domain';
import type { Arrival } from '../../services/repository';
import {
  bigint,
  defineTable,
  double,
  flag,
  key,
  nullable,
  text,
  uuid,
} from './columns';

const childColumns = () => ({
  seriesId: key(uuid()),
  updatedAt: bigint(),
  deleted: flag(),
  receivedAt: bigint(),
  version: bigint(),
});

const monthColumns = () => ({
  ...childColumns(),
  id: uuid(),
  month: key(text()),
});

export const defineChildModels = (sequelize: Sequelize) => ({
  Observation: defineTable<Observation & Arrival>(sequelize, 'observations', {
    ...monthColumns(),
    value: nullable(double()),
  }),
  Override: defineTable<Override & Arrival>(sequelize, 'overrides', {
    ...monthColumns(),
    override: nullable(double()),
  }),
  Event: defineTable<SeriesEvent & Arrival>(sequelize, 'events', {
    ...childColumns(),
    id: key(uuid()),
    month: text(),
    kind: text(),
    label: text(),
    upliftPct: nullable(double()),
  }),
});

export type ChildModels = ReturnType<typeof defineChildModels>;
