import type { Column, Table } from '../layout/table';
import type { ColumnMapping, Mapping, Role } from '../mapping';

export interface Mapped extends ColumnMapping {
  column: Column;
}

/** The columns in any of these roles, in the table's order. With no role, all. */
export const columnsAs = (
  table: Table,
  mapping: Mapping,
  ...roles: Role[]
): Mapped[] =>
  mapping.columns.flatMap((mapped, at) =>
    roles.length === 0 || roles.includes(mapped.role)
      ? { ...mapped, column: table.columns[at] }
      : [],
  );
