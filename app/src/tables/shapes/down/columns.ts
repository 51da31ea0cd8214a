import type { Steps } from '@monthcast/domain';
import { isFigure, isText, readAmount, roughValue } from '../../cells/amount';
import { cellAt, textOf, type Cell, type Row } from '../../cells/cell';
import {
  isIdentifierHeading,
  isQuantityHeading,
  mayHeadEither,
} from '../../cells/headings';
import { cautionByMonth, cautionOfColumn } from '../../lines/caution';
import { bestOf, changesIn, countOf } from '../../lists';
import type { Caution } from '../../series/line';

export interface Column {
  column: number;
  heading: string;
  /** Its first cells that are not empty. */
  sample: Cell[];
}

interface DownColumns {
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

const countsByOne = ({ sample }: Column): boolean =>
  countOf(
    sample.slice(1),
    (cell, at) => Math.abs(roughValue(cell) - roughValue(sample[at])) === 1,
  ) >
  sample.length / 2;

const isRowCounter = ({ heading, sample }: Column): boolean =>
  /^(index|unnamed.*)?$/i.test(heading) &&
  roughValue(sample[0]) <= 1 &&
  sample.every((cell, at) => roughValue(cell) === roughValue(sample[0]) + at);

/** Codes have no decimals and no currency, whatever their heading says. */
const couldBeCode = (cell: Cell): boolean => {
  const amount = readAmount(cell);
  return (
    typeof amount === 'string' ||
    (Number.isInteger(amount.value) &&
      !amount.unit &&
      !/[.,]\d\d$/.test(textOf(cell)))
  );
};

const holdsCodes = (column: Column, datesRepeat: boolean): boolean => {
  const { heading, sample } = column;
  if (
    sample.some(cell => /^['="]*0\d+"?$/.test(textOf(cell))) ||
    /\bversion/i.test(heading)
  ) {
    return true;
  }
  return (
    isIdentifierHeading(heading) &&
    sample.every(couldBeCode) &&
    (!mayHeadEither(heading) ||
      datesRepeat ||
      countsByOne(column) ||
      changesIn(sample.map(textOf)) === 0)
  );
};

// Not read, but meant as figures: their column must be reported, not ignored.
const SCALED = /^\W*\d+[.,]\d+ ?(?:k|m|mn|bn|mio)\W*$|^\W*\d+ ?k\W*$/i;

/** Tells the columns of figures from those that name or number the rows. */
export function* sortColumns(
  rows: readonly Row[],
  headings: readonly string[],
  dateColumns: readonly number[],
  datesRepeat: boolean,
): Steps<DownColumns> {
  const measures: Column[] = [];
  const labels: Column[] = [];
  for (const [at, heading] of headings.entries()) {
    const sample = dateColumns.includes(at) ? [] : sampleColumn(rows, at);
    const column = { column: at, heading, sample };
    const figures = countOf(
      sample,
      cell => isFigure(cell) || SCALED.test(textOf(cell)),
    );
    const texts = figures === sample.length ? 0 : countOf(sample, isText);
    if (figures > 0 && figures >= texts && !holdsCodes(column, datesRepeat)) {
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

export const areUnsigned = (measures: readonly Column[]): boolean =>
  measures.every(({ sample }) => sample.every(cell => roughValue(cell) >= 0));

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
  summed: boolean,
): Caution | null => {
  if (!summed && !quantity) {
    return null;
  }
  const top = rows.slice(0, CAUTION_ROWS);
  const valuesOf = ({ column }: Column) =>
    top.map(row => roughValue(cellAt(row, column)));
  const caution = cautionOfColumn(
    measure.heading,
    valuesOf(measure),
    quantity ? valuesOf(quantity) : [],
  );
  return summed ? caution : cautionByMonth(caution, measure !== quantity);
};
