import { runToEnd, type Steps } from '@monthcast/domain';
import { filledTexts } from '../cells/cell';
import { figuresOf, valuesWith, type Figures } from '../columns/figures';
import { columnsAs } from '../columns/mapped';
import type { Table } from '../layout/table';
import {
  DECIMAL_MARKS,
  FIGURE_ROLES,
  type DecimalMark,
  type Mapping,
} from '../mapping';

const otherMark = (mark: DecimalMark): DecimalMark =>
  mark === '.' ? ',' : '.';

const onlyMark = (
  marks: readonly (DecimalMark | null)[],
): DecimalMark | null =>
  marks.every(mark => mark === marks[0]) ? (marks[0] ?? null) : null;

const marksProvedBy = ({ proofs }: Figures, fewest = 1): DecimalMark[] =>
  DECIMAL_MARKS.filter(mark => proofs[mark] >= fewest);

/**
 * By the columns that are in doubt, where a stray cell does not outweigh the
 * rest, and then by all.
 */
export const provenMarkOf = (columns: readonly Figures[]): DecimalMark | null =>
  onlyMark(
    columns.flatMap(figures =>
      marksProvedBy(figures, figures.ambiguous.length || Infinity),
    ),
  ) ?? onlyMark(columns.flatMap(figures => marksProvedBy(figures)));

/** Beside 1.200, a number above this share of 1200 is nearer to it than to 1.2. */
const NEAR_SHARE = 1 / Math.sqrt(1000);

/**
 * What follows from the format. None writes both "812" and "1.200" for
 * decimals, and dollars and pounds take no decimal comma.
 */
const impliedMarkOf = (columns: readonly Figures[]): DecimalMark | null =>
  onlyMark(
    columns.flatMap(({ ambiguous, values, units, largestUnmarked }) => {
      const groupsByComma = units.includes('$') || units.includes('£');
      const telling = ambiguous.find(
        ({ at, mark }) =>
          (groupsByComma && mark === ',') ||
          (values[at] % 10 === 0 &&
            largestUnmarked > Math.abs(values[at]) * NEAR_SHARE),
      );
      return telling ? otherMark(telling.mark) : [];
    }),
  );

const SAMPLE_ROWS = 20;

/**
 * Where commas separate the cells, they are not the decimal mark. If the dates
 * are ISO too, a program wrote the file, and programs do not group by points.
 */
const habitualMarkOf = (
  table: Table,
  columns: readonly Figures[],
): DecimalMark | null => {
  const isByProgram = table.rows
    .slice(0, SAMPLE_ROWS)
    .flatMap(filledTexts)
    .some(text => /^\d{4}-\d\d-\d\d/.test(text));
  const isHabitual = ({ ambiguous, units, largestUnmarked }: Figures) =>
    ambiguous.every(({ mark }) => mark === ',') ||
    (isByProgram && largestUnmarked === 0 && units.length === 1);
  return table.blocks[0].sheet.commaSeparated &&
    columns.some(({ ambiguous }) => ambiguous.length > 0) &&
    columns.every(isHabitual)
    ? '.'
    : null;
};

export function* figuresIn(table: Table, mapping: Mapping): Steps<Figures[]> {
  const columns: Figures[] = [];
  for (const { column } of columnsAs(table, mapping, ...FIGURE_ROLES)) {
    columns.push(yield* figuresOf(column));
  }
  return columns;
}

/** The mark that the figures prove, or else the mapping's own, or else the likely one. */
export function* settleDecimalMark(
  table: Table,
  mapping: Mapping,
): Steps<Mapping> {
  const columns = yield* figuresIn(table, mapping);
  const isDisputed = columns.some(figures => marksProvedBy(figures).length > 0);
  const likely = () => impliedMarkOf(columns) ?? habitualMarkOf(table, columns);
  return {
    ...mapping,
    decimalMark:
      provenMarkOf(columns) ??
      mapping.decimalMark ??
      (isDisputed ? null : likely()),
  };
}

/** One line of cells as figures: NaN for an empty cell, and Infinity for text. */
export const figuresWith = (
  cells: readonly string[],
  usualMark: DecimalMark,
): number[] => {
  const figures = runToEnd(
    figuresOf({ cellCount: cells.length, cellAt: at => cells[at] }),
  );
  const mark = provenMarkOf([figures]) ?? impliedMarkOf([figures]) ?? usualMark;
  return Array.from(valuesWith(figures, mark));
};
