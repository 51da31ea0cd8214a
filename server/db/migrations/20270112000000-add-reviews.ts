import type { RunnableMigration } from 'umzug';
import type { Sql } from '../sql';
import { listTable } from './listTable';

const MONTH = `month text COLLATE "C" NOT NULL
    CHECK (month BETWEEN '1900-01' AND '2199-12' AND month LIKE '____-__')`;

const OLD_TABLES = [
  'observations',
  'overrides',
  'events',
  'targets',
  'planning_settings',
  'months_so_far',
  'account_settings',
  'groups',
  'group_members',
  'group_targets',
];

/** It has no foreign key, as a record outlives its author's account. */
const AUTHOR = 'author_id uuid';

const UP = [
  `ALTER TABLE planning_settings
     ADD new_normals jsonb NOT NULL DEFAULT '[]', ADD last_month_on_sale text;`,
  ...OLD_TABLES.map(table => `ALTER TABLE ${table} ADD ${AUTHOR};`),
  listTable(
    'saved_forecasts',
    'series',
    `${AUTHOR}, ${MONTH},
  generated double precision,
  uplift_pct double precision,
  overridden boolean NOT NULL,
  final double precision NOT NULL,
  range jsonb,
  outlook jsonb`,
  ),
  listTable(
    'reviews',
    'series',
    `${AUTHOR}, ${MONTH}, value double precision, as_entered boolean NOT NULL`,
  ),
  listTable('event_repeats', 'series', AUTHOR),
  listTable(
    'override_notes',
    'series',
    `${AUTHOR}, ${MONTH}, text text NOT NULL`,
  ),
].join('\n');

const DOWN = [
  'DROP TABLE saved_forecasts, reviews, event_repeats, override_notes;',
  'ALTER TABLE planning_settings DROP new_normals, DROP last_month_on_sale;',
  ...OLD_TABLES.map(table => `ALTER TABLE ${table} DROP author_id;`),
].join('\n');

export const addReviews: RunnableMigration<Sql> = {
  name: '20270112000000-add-reviews',
  up: ({ context }) => context.execute(UP),
  down: ({ context }) => context.execute(DOWN),
};
