import { inBatches, type Steps } from '@monthcast/domain';
import { sameName } from '../cells/cell';
import { labelsOf } from '../columns/labels';
import { columnsAs } from '../columns/mapped';
import type { Table } from '../layout/table';
import type { Mapping } from '../mapping';

/** The rows that the mapping leaves out or subtracts for what a cell says. */
export function* treatRows(
  table: Table,
  mapping: Mapping,
): Steps<{ skipped: number[]; subtracted: number[] }> {
  const rows = { skip: [] as number[], subtract: [] as number[] };
  for (const status of columnsAs(table, mapping)) {
    if (status.treatments.length > 0) {
      const { texts, ofRow } = yield* labelsOf(status);
      const byText = new Map(status.treatments);
      const treatments = texts.map(
        text => byText.get(sameName(text)) ?? 'count',
      );
      yield* inBatches(ofRow.length, at => {
        const treatment = treatments[ofRow[at]];
        if (treatment !== 'count') {
          rows[treatment].push(at);
        }
      });
    }
  }
  return { skipped: rows.skip, subtracted: rows.subtract };
}
