import { isFigure } from '../cells/amount';
import { textOf, tidy, type Cell, type Row } from '../cells/cell';
import { isSummary } from '../cells/headings';
import { readPeriod, type Period } from '../cells/period';
import { periodReaderFor } from '../columns/periods';

/** A column that is headed by a month or a day. */
export interface MonthHeading {
  column: number;
  period: Period;
  /** The heading's other words: "Qty" of "Jan 2024 Qty". */
  measure: string;
}

const MOST_WORDS = 6;

/** A month with words before or after it. "Jan - Dec 2024" is not one. */
const readWithMeasure = (cell: Cell): Omit<MonthHeading, 'column'> | null => {
  const words = textOf(cell)
    .split(/[\s_()]+/)
    .filter(Boolean);
  if (words.length < 2 || words.length > MOST_WORDS || isFigure(cell)) {
    return null;
  }
  for (let count = words.length - 1; count > 0; count--) {
    for (const [date, rest] of [
      [words.slice(0, count), words.slice(count)],
      [words.slice(-count), words.slice(0, -count)],
    ]) {
      const period = readPeriod(date.join(' '));
      if (period) {
        const measure = tidy(rest.join(' ')).replace(/^[–-] | ?[:–-]$/g, '');
        const spansMore = /\d/.test(measure) || rest.some(readPeriod);
        return spansMore || isSummary(measure) ? null : { period, measure };
      }
    }
  }
  return null;
};

export const readMonthHeadings = ({ cells }: Row): MonthHeading[] => {
  const read = periodReaderFor(cells, textOf(cells.find(Boolean) ?? ''));
  const headings = cells.flatMap((cell, column) => {
    const period = read(cell);
    const heading = period ? { period, measure: '' } : readWithMeasure(cell);
    return heading ? { column, ...heading } : [];
  });
  // Beside real months, "Set" and "Launch Jan 2024" are ordinary headings.
  const counts = new Map<string, number>();
  const sortOf = ({ period, measure }: MonthHeading) => period.kind + measure;
  headings
    .map(sortOf)
    .forEach(sort => counts.set(sort, (counts.get(sort) ?? 0) + 1));
  const recurring = headings.filter(one => counts.get(sortOf(one)) !== 1);
  return recurring.length > 0
    ? recurring
    : headings.filter(({ period }) => period.kind === 'date');
};
