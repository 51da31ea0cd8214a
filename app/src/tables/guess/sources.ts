import type { Steps } from '@monthcast/domain';
import { extent, sum } from 'd3-array';
import { copiesIn } from '../apply/copies';
import { gistOf } from '../cells/titles';
import { labelsOf, rowsBy } from '../columns/labels';
import { contextOf, type Table } from '../layout/table';
import { countOf } from '../lists';
import { withColumn, type Mapping } from '../mapping';
import type { Survey } from './profiles';

/** How many rows are dated within the span of an earlier set of rows. */
const overlapOf = (
  rowSets: number[][],
  { dates }: Survey,
  { inside = false } = {},
): number => {
  const spans = rowSets.map(rows => extent(rows, row => dates[row]));
  return sum(rowSets, (rows, at) => {
    const [first = 0, last = 0] = spans[at];
    const earlier = spans.filter(
      ([from = 0, to = 0], other) => other < at && from <= last && to >= first,
    );
    return countOf(rows, row =>
      earlier.some(
        ([from = 0, to = 0]) =>
          from <= dates[row] && dates[row] <= to - Number(inside),
      ),
    );
  });
};

/**
 * Files, sheets and titled blocks with the same headings continue one another,
 * unless they cover the same dates or, files aside, are called differently.
 */
export function* guessSources(
  table: Table,
  mapping: Mapping,
  survey: Survey,
): Steps<Mapping> {
  if (table.blocks.length === 1) {
    return mapping;
  }
  const copies = yield* copiesIn(table);
  const byBlock = rowsBy(survey.rows, [
    { ofRow: table.blockOf, count: table.blocks.length },
  ]);
  // The day on which one export ends may go on in the next.
  const shared = overlapOf(byBlock, survey, { inside: true });
  const isCopy = new Set(copies);
  const fresh = overlapOf(
    byBlock.map(rows => rows.filter(row => !isCopy.has(row))),
    survey,
    { inside: true },
  );
  const areCopied = copies.length > 0 && fresh * 5 <= shared;
  let guessed: Mapping = areCopied
    ? { ...mapping, skips: [...mapping.skips, 'copy'] }
    : mapping;
  let rowSets = [survey.rows];

  for (const name of ['File', 'Sheet', 'Title'] as const) {
    const column = contextOf(table, name);
    const labels = yield* labelsOf({ column });
    const split = rowSets.map(rows => rowsBy(rows, [labels]));
    const differ = (parts: number[][]) =>
      name === 'File'
        ? !areCopied &&
          overlapOf(parts, survey) * 2 > parts.slice(1).flat().length
        : overlapOf(parts, survey) * 2 > parts.slice(1).flat().length ||
          (!survey.ofDays &&
            new Set(
              parts.map(([row]) => gistOf(labels.texts[labels.ofRow[row]])),
            ).size > 1);
    if (split.some(differ)) {
      guessed = withColumn(guessed, column.id, { role: 'key' });
      rowSets = split.flat();
    }
  }
  return guessed;
}
