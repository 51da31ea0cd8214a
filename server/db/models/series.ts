import type { Sequelize } from 'sequelize';
import type { MembershipRow, SeriesRow } from '../../services/rows';
import {
  bigint,
  defineTable,
  double,
  flag,
  integer,
  json,
  key,
  nullable,
  text,
  uuid,
} from './columns';

export const defineSeriesModels = (sequelize: Sequelize) => ({
  Series: defineTable<SeriesRow>(sequelize, 'series', {
    id: key(uuid()),
    ownerId: uuid(),
    name: text(),
    unit: text(),
    startMonth: text(),
    technique: text(),
    smaWindow: integer(),
    alpha: double(),
    beta: double(),
    gamma: double(),
    seasonal: flag(),
    outlierCorrection: flag(),
    horizon: integer(),
    shareCode: nullable(text()),
    shareCodeExpiresAt: nullable(bigint()),
    shared: flag(),
    usage: json(),
    purgedThrough: bigint(),
    updatedAt: bigint(),
    receivedAt: bigint(),
    deleted: flag(),
  }),
  Membership: defineTable<MembershipRow>(sequelize, 'memberships', {
    seriesId: key(uuid()),
    accountId: key(uuid()),
    role: text(),
    joinedAt: bigint(),
    endReason: nullable(text()),
    version: bigint(),
    wholeVersion: bigint(),
    revivedVersion: bigint(),
  }),
});

export type SeriesModels = ReturnType<typeof defineSeriesModels>;
