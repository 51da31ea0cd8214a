import type { RunnableMigration } from 'umzug';
import type { Sql } from '../sql';
import { listTable } from './listTable';

const UP = [
  'ALTER TABLE planning_settings ADD total_rule text;',
  'ALTER TABLE groups ADD total_rule text;',
  listTable(
    'months_so_far',
    'series',
    `month text COLLATE "C" NOT NULL
      CHECK (month BETWEEN '1900-01' AND '2199-12' AND month LIKE '____-__'),
    so_far jsonb NOT NULL`,
  ),
  listTable(
    'account_settings',
    'account',
    `pinned_id uuid,
    year_start bigint NOT NULL CHECK (year_start BETWEEN 1 AND 12)`,
  ),
].join('\n');

const DOWN = `
DROP TABLE months_so_far, account_settings;
ALTER TABLE planning_settings DROP total_rule;
ALTER TABLE groups DROP total_rule;
`;

export const addYears: RunnableMigration<Sql> = {
  name: '20270111000000-add-years',
  up: ({ context }) => context.execute(UP),
  down: ({ context }) => context.execute(DOWN),
};
