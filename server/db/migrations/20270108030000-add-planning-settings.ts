import type { RunnableMigration } from 'umzug';
import type { Sql } from '../sql';
import { listTable } from './listTable';

const UP = listTable('planning_settings', 'series', 'pattern jsonb');

const DOWN = 'DROP TABLE planning_settings;';

export const addPlanningSettings: RunnableMigration<Sql> = {
  name: '20270108030000-add-planning-settings',
  up: ({ context }) => context.execute(UP),
  down: ({ context }) => context.execute(DOWN),
};
