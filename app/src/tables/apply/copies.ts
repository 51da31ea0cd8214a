import { inBatches, type Steps } from '@monthcast/domain';
import { textOf } from '../cells/cell';
import { once } from '../columns/once';
import { CONTEXT_IDS, type Table } from '../layout/table';

/**
 * The rows that an earlier file holds too, as when two exports overlap. Equal
 * rows within one file are separate sales.
 */
export const copiesIn = once(function* (table: Table): Steps<number[]> {
  const { rows, blocks, blockOf } = table;
  const fileOf = (at: number) => blocks[blockOf[at]].sheet.fileAt;
  const seen = new Map<
    string,
    { fileAt: number; count: number; most: number }
  >();
  const isUndated = blocks[0].datePosition === undefined;
  // An order's status may have moved on between two exports.
  const lasting = table.columns.filter(
    ({ id, position, heading }) =>
      (position >= 0 || (id === CONTEXT_IDS.Month && isUndated)) &&
      !/status/i.test(heading),
  );
  const copies: number[] = [];
  const isOneFile = rows.length === 0 || fileOf(0) === fileOf(rows.length - 1);
  yield* inBatches(
    isOneFile || lasting.some(({ spread }) => spread) ? 0 : rows.length,
    at => {
      const content = lasting
        .map(({ cellAt }) => textOf(cellAt(at)))
        .join('\n');
      const fileAt = fileOf(at);
      let known = seen.get(content) ?? { fileAt, count: 0, most: 0 };
      if (known.fileAt !== fileAt) {
        known = { fileAt, count: 0, most: Math.max(known.most, known.count) };
      }
      if (known.count++ < known.most) {
        copies.push(at);
      }
      seen.set(content, known);
    },
  );
  return copies;
});
