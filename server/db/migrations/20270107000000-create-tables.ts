import type { RunnableMigration } from 'umzug';
import type { Sql } from '../sql';

const MONTH = `text COLLATE "C" NOT NULL`;
const isMonth = (column: string) =>
  `CHECK (${column} BETWEEN '1900-01' AND '2199-12' AND ${column} LIKE '____-__')`;

const CHILD_COLUMNS = `
  series_id uuid NOT NULL REFERENCES series ON DELETE CASCADE,
  id uuid NOT NULL,
  updated_at bigint NOT NULL CHECK (updated_at >= 0),
  received_at bigint NOT NULL,
  version bigint NOT NULL,
  month ${MONTH} ${isMonth('month')},
  deleted boolean NOT NULL`;

const UP = `
CREATE TABLE accounts (
  id uuid PRIMARY KEY,
  email text NOT NULL UNIQUE,
  cloud_id uuid NOT NULL,
  version bigint NOT NULL
);

CREATE TABLE sessions (
  token_hash text PRIMARY KEY,
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  created_at bigint NOT NULL,
  expires_at bigint NOT NULL
);
CREATE INDEX sessions_by_account ON sessions (account_id);
CREATE INDEX sessions_by_expiry ON sessions (expires_at);

CREATE TABLE challenges (
  id uuid PRIMARY KEY,
  email text NOT NULL,
  code_hash text NOT NULL,
  tries integer NOT NULL CHECK (tries >= 0),
  expires_at bigint NOT NULL
);

CREATE TABLE attempts (
  key_hash text PRIMARY KEY,
  times jsonb NOT NULL,
  expires_at bigint NOT NULL
);

CREATE TABLE subscriptions (
  id text PRIMARY KEY,
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  platform text NOT NULL CHECK (platform IN ('ios', 'android')),
  receipt text NOT NULL,
  expires_at bigint NOT NULL,
  revoked boolean NOT NULL,
  checked_at bigint NOT NULL,
  next_check_at bigint
);
CREATE INDEX subscriptions_by_account ON subscriptions (account_id);
CREATE INDEX subscriptions_by_next_check ON subscriptions (next_check_at);

CREATE TABLE series (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES accounts,
  name text NOT NULL CHECK (length(name) BETWEEN 1 AND 60),
  unit text NOT NULL CHECK (length(unit) <= 20),
  start_month ${MONTH} ${isMonth('start_month')},
  technique text NOT NULL CHECK (technique IN ('auto', 'blend', 'sma', 'hw')),
  sma_window integer NOT NULL CHECK (sma_window BETWEEN 2 AND 12),
  alpha double precision NOT NULL CHECK (alpha BETWEEN 0 AND 1),
  beta double precision NOT NULL CHECK (beta BETWEEN 0 AND 1),
  gamma double precision NOT NULL CHECK (gamma BETWEEN 0 AND 1),
  seasonal boolean NOT NULL,
  outlier_correction boolean NOT NULL,
  horizon integer NOT NULL CHECK (horizon BETWEEN 1 AND 24),
  share_code text,
  share_code_expires_at bigint,
  shared boolean NOT NULL,
  purged_through bigint NOT NULL,
  updated_at bigint NOT NULL CHECK (updated_at >= 0),
  received_at bigint NOT NULL,
  deleted boolean NOT NULL,
  CHECK ((share_code IS NULL) = (share_code_expires_at IS NULL))
);
CREATE INDEX series_by_owner ON series (owner_id, deleted);
CREATE UNIQUE INDEX series_by_share_code ON series (share_code)
  WHERE share_code IS NOT NULL;
CREATE INDEX series_tombstones ON series (received_at) WHERE deleted;

-- An ended membership outlives its series, so series_id has no foreign key.
CREATE TABLE memberships (
  series_id uuid NOT NULL,
  account_id uuid NOT NULL REFERENCES accounts,
  role text NOT NULL CHECK (role IN ('owner', 'editor')),
  joined_at bigint NOT NULL,
  end_reason text CHECK (end_reason IN ('revoked', 'left', 'deleted')),
  version bigint NOT NULL,
  whole_version bigint NOT NULL CHECK (whole_version <= version),
  PRIMARY KEY (series_id, account_id)
);
CREATE INDEX memberships_feed ON memberships (account_id, version, series_id);
CREATE INDEX memberships_joined ON memberships (account_id)
  WHERE role = 'editor' AND end_reason IS NULL;
CREATE UNIQUE INDEX memberships_one_owner ON memberships (series_id)
  WHERE role = 'owner' AND end_reason IS NULL;

-- A series has few enough children that its changes are found through the
-- primary key. An index on version would only slow every write.
CREATE TABLE observations (
  ${CHILD_COLUMNS},
  value double precision CHECK (value BETWEEN 0 AND 1e15),
  PRIMARY KEY (series_id, month)
);

CREATE TABLE overrides (
  ${CHILD_COLUMNS},
  override double precision CHECK (override BETWEEN 0 AND 1e15),
  PRIMARY KEY (series_id, month)
);

CREATE TABLE events (
  ${CHILD_COLUMNS},
  kind text NOT NULL CHECK (kind IN ('pastPromo', 'futurePromo', 'special')),
  label text NOT NULL CHECK (length(label) <= 100),
  uplift_pct double precision CHECK (uplift_pct >= -100),
  PRIMARY KEY (series_id, id)
);
CREATE INDEX events_tombstones ON events (received_at) WHERE deleted;
`;

const DOWN = `
DROP TABLE events, overrides, observations, memberships, series,
  subscriptions, attempts, challenges, sessions, accounts;
`;

export const createTables: RunnableMigration<Sql> = {
  name: '20270107000000-create-tables',
  up: ({ context }) => context.execute(UP),
  down: ({ context }) => context.execute(DOWN),
};
