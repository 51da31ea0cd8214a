import { max, min } from 'd3-array';
import { isText } from '../cells/amount';
import { filledTexts, textOf } from '../cells/cell';
import { isSubtotalLabel } from '../cells/headings';
import { isYear } from '../cells/year';
import { columnsAs } from '../columns/mapped';
import { refuse } from '../halt';
import type { Block } from '../layout/blocks';
import type { Table } from '../layout/table';
import { withColumn, type Mapping, type Skip } from '../mapping';
import type { LeftOutRows, Place, Remedy } from '../types';
import { quote, spellPlace } from '../wording';
import type { Leads } from './leads';

// Each check stops the reading at a faulty row, unless the mapping skips such.

const skipping = (mapping: Mapping, skip: Skip, label: string): Remedy => ({
  label,
  changes: { skips: [...mapping.skips, skip] },
});

const LEAVE_OUT = 'Leave out what has no date';

const refuseBadDate = (mapping: Mapping, place: Place) =>
  refuse(
    'badDate',
    `${spellPlace(place)} stands where a date belongs, and there is no such date. Write it like 2025-01-31 or Jan 2025, or leave it out.`,
    [skipping(mapping, 'undated', LEAVE_OUT)],
  );

export const checkHeadings = ({ blocks }: Table, mapping: Mapping): void => {
  const lost = blocks.find(block => block.lostMonth)?.lostMonth;
  if (lost && !mapping.skips.includes('undated')) {
    throw refuseBadDate(mapping, lost);
  }
};

/** Digits with at most one word, as opposed to a note above or below the table. */
const DATE_LIKE = /^(?=.*\d)[\d\s./-]*[^\d\s]{0,12}[\d\s:,./-]*$/;

/** Gives the reason for leaving out a row that has no date. Totals and footers need none. */
export const undatedCheckFor = (
  table: Table,
  mapping: Mapping,
  leads: Leads,
) => {
  const { rows, blockOf } = table;
  const [dates] = columnsAs(table, mapping, 'date');
  const datedSpans: { first: number; last: number }[] = [];
  leads.dates.forEach((date, at) => {
    if (date) {
      (datedSpans[blockOf[at]] ??= { first: at, last: at }).last = at;
    }
  });

  return (at: number): LeftOutRows['reason'] => {
    if (!leads.values[at] || !Number.isFinite(leads.values[at])) {
      return 'noFigure';
    }
    const row = rows[at].number;
    const text = dates ? textOf(dates.column.cellAt(at)) : '';
    const labels = DATE_LIKE.test(text) ? [text] : filledTexts(rows[at]);
    if (isYear(labels[0]) || labels.filter(isText).some(isSubtotalLabel)) {
      return 'total';
    }
    const span = datedSpans[blockOf[at]];
    const isFaulty =
      DATE_LIKE.test(text) || (span?.first < at && at < span.last);
    if (!dates || !isFaulty || mapping.skips.includes('undated')) {
      return 'undated';
    }
    throw text
      ? refuseBadDate(mapping, { row, text })
      : refuse(
          'badDate',
          `Row ${row} has figures but no date. Fill in its date, or leave it out.`,
          [
            {
              label: 'Take the date above',
              changes: withColumn(mapping, dates.id, { carried: true }),
            },
            skipping(mapping, 'undated', LEAVE_OUT),
          ],
        );
  };
};

const widestRowOf = ({ sheet, headerRows, rows }: Block): number =>
  (sheet.commaSeparated &&
    (max(headerRows, ({ cells }) => cells.length) ??
      min(rows, ({ cells }) =>
        cells.length > 1 ? cells.length : undefined,
      ))) ||
  Infinity;

/** An unquoted 1,200 becomes two cells, and would come in as 1. */
export const widthCheckFor = (
  { rows, blocks, blockOf }: Table,
  mapping: Mapping,
) => {
  const widths = blocks.map(widestRowOf);
  return (at: number): 'broken' | undefined => {
    const { number, cells } = rows[at];
    const width = widths[blockOf[at]];
    if (cells.length <= width || !cells.slice(width).some(Boolean)) {
      return undefined;
    }
    if (!mapping.skips.includes('broken')) {
      throw refuse(
        'brokenRow',
        `Row ${number}: ${quote(cells.map(textOf).join(','))} has more cells than the table has columns. Put quotation marks around any figure or name with a comma in it.`,
        [skipping(mapping, 'broken', 'Leave out such rows')],
      );
    }
    return 'broken';
  };
};
