import { inBatches, type Steps } from '@monthcast/domain';
import { sameName, textOf, tidy } from '../cells/cell';
import type { Column } from '../layout/table';
import { once } from './once';

/** Rows sorted into classes, numbered from 0 in order of first appearance. */
export interface Classes {
  ofRow: number[];
  count: number;
}

/** A column of names. Case and spacing do not tell two of them apart. */
export interface Labels extends Classes {
  /** The first spelling of each class. */
  texts: string[];
}

export const labelAt = (labels: Labels, at: number): string =>
  labels.texts[labels.ofRow[at]];

const numberIn = <Key>(numbers: Map<Key, number>, key: Key): number => {
  const known = numbers.get(key);
  if (known === undefined) {
    numbers.set(key, numbers.size);
  }
  return known ?? numbers.size - 1;
};

const readLabels = once(function* ({
  cellCount,
  cellAt,
  exact,
}: Pick<Column, 'cellCount' | 'cellAt' | 'exact'>): Steps<Labels> {
  const bySpelling = new Map<string, number>();
  const byName = new Map<string, number>();
  const texts: string[] = [];
  const ofRow: number[] = [];
  yield* inBatches(cellCount, at => {
    const written = textOf(cellAt(at));
    let number = bySpelling.get(written);
    if (number === undefined) {
      const text = exact ? written : tidy(written);
      number = numberIn(byName, exact ? text : sameName(text));
      texts[number] ??= text;
      bySpelling.set(written, number);
    }
    ofRow.push(number);
  });
  return { texts, ofRow, count: texts.length };
});

export function* labelsOf({
  column,
  carried = false,
}: {
  column: Pick<Column, 'cellCount' | 'cellAt' | 'exact'>;
  carried?: boolean;
}): Steps<Labels> {
  const labels = yield* readLabels(column);
  let latest = 0;
  const carry = (number: number) =>
    (latest = labels.texts[number] ? number : latest);
  return carried ? { ...labels, ofRow: labels.ofRow.map(carry) } : labels;
}

/** The classes of `rows` by any whole numbers, which are given for every row. */
export const classesOf = (
  rows: readonly number[],
  numbers: readonly number[],
): Classes => {
  const seen = new Map<number, number>();
  const ofRow = rows.map(row => numberIn(seen, numbers[row]));
  return { ofRow, count: seen.size };
};

/** Splits the classes of `rows` wherever their labels differ. */
export const refine = (
  classes: Classes,
  rows: readonly number[],
  labels: Classes,
): Classes => {
  const pairs = new Map<number, number>();
  const ofRow = rows.map((row, at) =>
    numberIn(pairs, classes.ofRow[at] * labels.count + labels.ofRow[row]),
  );
  return { ofRow, count: pairs.size };
};

/** The classes of the rows that agree in all these labels. */
export const classesBy = (
  rows: readonly number[],
  key: readonly Classes[],
  within: Classes = { ofRow: new Array(rows.length).fill(0), count: 1 },
): Classes =>
  key.reduce((classes, labels) => refine(classes, rows, labels), within);

/** The rows of each of those classes. */
export const rowsBy = (rows: number[], key: readonly Classes[]): number[][] => {
  if (key.length === 0) {
    return [rows];
  }
  const { ofRow, count } = classesBy(rows, key);
  const groups = Array.from({ length: count }, (): number[] => []);
  ofRow.forEach((number, at) => groups[number].push(rows[at]));
  return groups;
};
