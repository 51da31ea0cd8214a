import type { RunnableMigration } from 'umzug';
import type { Sql } from '../sql';

const UP = `
ALTER TABLE subscriptions ADD COLUMN renewal text
  CHECK (renewal IN ('automatic', 'cancelled', 'paymentFailed'));
`;

const DOWN = 'ALTER TABLE subscriptions DROP COLUMN renewal;';

export const addRenewal: RunnableMigration<Sql> = {
  name: '20270108060000-add-renewal',
  up: ({ context }) => context.execute(UP),
  down: ({ context }) => context.execute(DOWN),
};
