import { isFigure, isText, roughValue } from '../../cells/amount';
import { cellAt, textOf, type Cell, type Row } from '../../cells/cell';
import { isIdentifierHeading, isQuantityHeading } from '../../cells/headings';
import { cautionOfColumn } from '../../lines/caution';
import { bestOf, countOf } from '../../lists';
import type { Caution } from '../../series/line';
import type { Work } from '../../work';

export interface Column {
  column: number;
  heading: string;
  /** Its first cells that are not empty. */
  sample: Cell[];
}

export interface DownColumns {
  measures: Column[];
  labels: Column[];
}

const SAMPLE_CELLS = 40;
const CAUTION_ROWS = 200;

export const sampleColumn = (rows: readonly Row[], column: number): Cell[] => {
  const sample: Cell[] = [];
  for (let at = 0; at < rows.length && sample.length < SAMPLE_CELLS; at++) {
    if (rows[at].cells[column]) {
      sample.push(rows[at].cells[column]);
    }
  }
  return sample;
};

const isRowCounter = ({ heading, sample }: Column): boolean =>
  /^(index|unnamed.*)?$/i.test(heading) &&
  roughValue(sample[0]) <= 1 &&
  sample.every((cell, at) => roughValue(cell) === roughValue(sample[0]) + at);

/** Codes have no decimals and no currency, whatever their heading says. */
const holdsCodes = (column: Column): boolean => {
  const texts = column.sample.filter(isFigure).map(textOf);
  const areBare = texts.every(text => /^[#'="]*\d+(\.0)?"?$/.test(text));
  return (
    (areBare && texts.some(text => /^\D*0\d/.test(text))) ||
    (isIdentifierHeading(column.heading) &&
      (areBare || /version/i.test(column.heading)))
  );
};

/** Tells the columns of figures from those that name or number the rows. */
export function* sortColumns(
  rows: readonly Row[],
  headings: readonly string[],
  dateColumns: readonly number[],
): Work<DownColumns> {
  const measures: Column[] = [];
  const labels: Column[] = [];
  for (const [at, heading] of headings.entries()) {
    const sample = dateColumns.includes(at) ? [] : sampleColumn(rows, at);
    const column = { column: at, heading, sample };
    const figures = countOf(sample, isFigure);
    const texts = figures === sample.length ? 0 : countOf(sample, isText);
    if (figures > 0 && figures >= texts && !holdsCodes(column)) {
      measures.push(column);
    } else if (figures + texts > 0) {
      labels.push(column);
    }
    yield 0;
  }
  if (measures.length > 1 && isRowCounter(measures[0])) {
    measures.shift();
  }
  return { measures, labels };
}

/** "Quantity" before "Refunded quantity". */
export const quantityColumnOf = (measures: readonly Column[]) =>
  bestOf(
    measures.filter(({ heading }) => isQuantityHeading(heading)),
    ({ heading }) => [-heading.length],
  );

export const cautionOfMeasure = (
  rows: readonly Row[],
  measure: Column,
  quantity: Column | undefined,
): Caution | null => {
  const top = rows.slice(0, CAUTION_ROWS);
  const valuesOf = ({ column }: Column) =>
    top.map(row => roughValue(cellAt(row, column)));
  return cautionOfColumn(
    measure.heading,
    valuesOf(measure),
    quantity ? valuesOf(quantity) : [],
  );
};
