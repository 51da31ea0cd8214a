import type { Sequelize } from 'sequelize';
import type {
  AccountRow,
  AttemptsRow,
  ChallengeRow,
  SessionRow,
  SubscriptionRow,
} from '../../services/rows';
import {
  bigint,
  defineTable,
  flag,
  integer,
  json,
  key,
  nullable,
  text,
  uuid,
} from './columns';

/** Who may call the server. Constraints and indexes are in the migrations. */
export const defineAccessModels = (sequelize: Sequelize) => ({
  Account: defineTable<AccountRow>(sequelize, 'accounts', {
    id: key(uuid()),
    email: text(),
    cloudId: uuid(),
    version: bigint(),
    recordsVersion: bigint(),
    wholeVersion: bigint(),
    purgedThrough: bigint(),
    usage: json(),
    seriesUsage: json(),
  }),
  Session: defineTable<SessionRow>(sequelize, 'sessions', {
    tokenHash: key(text()),
    accountId: uuid(),
    createdAt: bigint(),
    expiresAt: bigint(),
  }),
  Challenge: defineTable<ChallengeRow>(sequelize, 'challenges', {
    id: key(uuid()),
    email: text(),
    codeHash: text(),
    tries: integer(),
    expiresAt: bigint(),
  }),
  Attempts: defineTable<AttemptsRow>(sequelize, 'attempts', {
    keyHash: key(text()),
    times: json(),
    expiresAt: bigint(),
  }),
  Subscription: defineTable<SubscriptionRow>(sequelize, 'subscriptions', {
    id: key(text()),
    accountId: uuid(),
    platform: text(),
    receipt: text(),
    expiresAt: bigint(),
    revoked: flag(),
    renewal: nullable(text()),
    checkedAt: bigint(),
    nextCheckAt: nullable(bigint()),
  }),
});

export type AccessModels = ReturnType<typeof defineAccessModels>;
