import { inBatches, type Steps } from '@monthcast/domain';
import { filledTexts, type Row } from '../cells/cell';
import type { PackedDate } from '../cells/packedDate';
import type { Table } from '../layout/table';
import { groupBy } from '../lists';
import type { Mapping } from '../mapping';
import type { LeftOutRows } from '../types';
import { shorten } from '../wording';
import { copiesIn } from './copies';
import { checkHeadings, undatedCheckFor, widthCheckFor } from './faultyRows';
import { leadsOf } from './leads';
import type { Measure } from './measures';
import { treatRows } from './statuses';
import { findTotalRows } from './totalRows';

type Reason = LeftOutRows['reason'];

/** What becomes of each row. */
interface SortedRows {
  kept: number[];
  subtracted: number[];
  /** The rows that show which days the table holds, whatever their status. */
  dated: number[];
  /** The first and last date of each file. */
  fileSpans: [PackedDate, PackedDate][];
  leftOut: LeftOutRows[];
}

const MOST_EXAMPLES = 3;
const LONGEST_EXAMPLE = 120;

const summarise = (rows: { row: Row; reason: Reason }[]): LeftOutRows[] =>
  groupBy(rows, ({ reason }) => reason).map(group => ({
    reason: group[0].reason,
    count: group.length,
    examples: group.slice(0, MOST_EXAMPLES).map(({ row }) => ({
      row: row.number,
      text: shorten(filledTexts(row).join(', '), LONGEST_EXAMPLE),
    })),
  }));

/** Gives every row a place. One with figures and no excuse stops the reading. */
export function* sortRows(
  table: Table,
  mapping: Mapping,
  measures: readonly Measure[],
): Steps<SortedRows> {
  checkHeadings(table, mapping);
  const { rows, blocks, blockOf } = table;
  const { skipped, subtracted } = yield* treatRows(table, mapping);
  const reasons = new Map<number, Reason>(skipped.map(at => [at, 'status']));
  const leads = yield* leadsOf(table, measures);
  const totals = yield* findTotalRows(table, mapping, leads);
  totals.forEach(at => reasons.set(at, 'total'));
  const copies = mapping.skips.includes('copy') ? yield* copiesIn(table) : [];
  copies.forEach(at => reasons.set(at, 'copy'));

  const whyUndated = undatedCheckFor(table, mapping, leads);
  const whyBroken = widthCheckFor(table, mapping);
  const sorted: SortedRows = {
    kept: [],
    subtracted,
    dated: [],
    fileSpans: [],
    leftOut: [],
  };
  const leftOut = blocks
    .flatMap(({ titles }) => titles)
    .map(row => ({ row, reason: 'heading' as Reason }));
  yield* inBatches(rows.length, at => {
    const isDated = leads.dates[at] > 0;
    const reason =
      reasons.get(at) ?? (isDated ? whyBroken(at) : whyUndated(at));
    if (isDated && (!reason || reason === 'status')) {
      const date = leads.dates[at];
      const span = (sorted.fileSpans[blocks[blockOf[at]].sheet.fileAt] ??= [
        date,
        date,
      ]);
      span[0] = date < span[0] ? date : span[0];
      span[1] = date > span[1] ? date : span[1];
      sorted.dated.push(at);
    }
    if (reason) {
      leftOut.push({ row: rows[at], reason });
    } else {
      sorted.kept.push(at);
    }
  });
  return { ...sorted, leftOut: summarise(leftOut) };
}
