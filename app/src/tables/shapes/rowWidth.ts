import { textOf, type Row } from '../cells/cell';
import { refuse } from '../halt';
import { quote } from '../wording';

/** An unquoted 1,200 becomes two cells, and would come in as 1. */
export const checkRowWidths = (rows: readonly Row[], width: number): void => {
  const wide = rows.find(
    ({ cells }) => cells.length > width && cells.slice(width).some(Boolean),
  );
  if (wide) {
    throw refuse(
      'brokenRow',
      `Row ${wide.number}: ${quote(wide.cells.map(textOf).join(','))} has more cells than the table has columns. Put quotation marks around any figure or name with a comma in it.`,
    );
  }
};
