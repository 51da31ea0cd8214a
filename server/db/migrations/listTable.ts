const PARENT_TABLES = { series: 'series', account: 'accounts' };

/** Creates the table of a list kind. Migrations that have run fix this text. */
export const listTable = (
  name: string,
  parent: keyof typeof PARENT_TABLES,
  columns: string,
): string => `
CREATE TABLE ${name} (
  ${parent}_id uuid NOT NULL REFERENCES ${PARENT_TABLES[parent]} ON DELETE CASCADE,
  id uuid NOT NULL,
  updated_at bigint NOT NULL CHECK (updated_at >= 0),
  received_at bigint NOT NULL,
  version bigint NOT NULL,
  deleted boolean NOT NULL,
  ${columns},
  PRIMARY KEY (${parent}_id, id)
);
CREATE INDEX ${name}_tombstones ON ${name} (received_at) WHERE deleted;`;
