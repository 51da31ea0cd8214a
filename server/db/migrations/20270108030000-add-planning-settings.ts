import type { RunnableMigration } from 'umzug';
import type { Sql } from '../sql';

const UP = `
CREATE TABLE planning_settings (
  series_id uuid NOT NULL REFERENCES series ON DELETE CASCADE,
  id uuid NOT NULL,
  updated_at bigint NOT NULL CHECK (updated_at >= 0),
  received_at bigint NOT NULL,
  version bigint NOT NULL,
  deleted boolean NOT NULL,
  pattern jsonb,
  PRIMARY KEY (series_id, id)
);
CREATE INDEX planning_settings_tombstones ON planning_settings (received_at)
  WHERE deleted;
`;

const DOWN = 'DROP TABLE planning_settings;';

export const addPlanningSettings: RunnableMigration<Sql> = {
  name: '20270108030000-add-planning-settings',
  up: ({ context }) => context.execute(UP),
  down: ({ context }) => context.execute(DOWN),
};
