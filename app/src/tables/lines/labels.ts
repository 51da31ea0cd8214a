import { inBatches, type Steps } from '@monthcast/domain';
import { sameName, tidy } from '../cells/cell';
import {
  holdsItemWord,
  holdsTotalWord,
  isBareTotal,
  isDescriptionHeading,
  isItemHeading,
  isProfitLine,
} from '../cells/headings';
import { bestOf } from '../lists';
import type { TotalSign } from '../series/line';

/** Rows sorted into classes, numbered from 0 in order of first appearance. */
interface Classes {
  ofRow: number[];
  count: number;
}

/** A column of names. Case and spacing do not tell two of them apart. */
export interface Labels extends Classes {
  column: number;
  heading: string;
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

export function* readLabels(
  { column, heading }: { column: number; heading: string },
  rowCount: number,
  textOf: (at: number) => string,
): Steps<Labels> {
  const bySpelling = new Map<string, number>();
  const byName = new Map<string, number>();
  const texts: string[] = [];
  const ofRow: number[] = [];
  yield* inBatches(rowCount, at => {
    const written = textOf(at);
    let number = bySpelling.get(written);
    if (number === undefined) {
      const text = tidy(written);
      number = numberIn(byName, sameName(text));
      texts[number] ??= text;
      bySpelling.set(written, number);
    }
    ofRow.push(number);
  });
  return { column, heading, texts, ofRow, count: texts.length };
}

/** The classes of rows that agree in both. `numbers` may be any whole ones. */
export const cross = (
  numbers: readonly number[],
  classes: Classes,
): Classes => {
  const pairs = new Map<number, number>();
  const ofRow = numbers.map((number, at) =>
    numberIn(pairs, number * classes.count + classes.ofRow[at]),
  );
  return { ofRow, count: pairs.size };
};

/** The column that names the items, by its heading: a code before a name. */
export const itemLabels = (columns: readonly Labels[]): Labels | undefined =>
  bestOf(
    columns.filter(({ heading }) => isItemHeading(heading)),
    ({ count, heading, texts }) => [
      holdsItemWord(heading),
      count > 1 || texts[0] !== '',
      !isDescriptionHeading(heading),
      count,
    ],
  );

const MOST_KEY_COLUMNS = 4;

/**
 * Adds the fewest columns to `key` that tell apart the rows of one slot: one
 * month of a long table, or one year of a pivot.
 */
export function* extendKey(
  key: readonly Labels[],
  candidates: readonly Labels[],
  slots: readonly number[],
): Steps<Labels[]> {
  const chosen = [...key];
  let told: Classes = key.reduce<Classes>(
    (classes, labels) => cross(classes.ofRow, labels),
    { ofRow: [...slots], count: new Set(slots).size },
  );
  while (told.count < slots.length && chosen.length < MOST_KEY_COLUMNS) {
    const trials = [];
    for (const labels of candidates.filter(one => !chosen.includes(one))) {
      trials.push({ labels, classes: cross(told.ofRow, labels) });
      yield 0;
    }
    const best = bestOf(trials, ({ labels, classes }) => [
      classes.count,
      -labels.count,
    ]);
    if (!best || best.classes.count === told.count) {
      break;
    }
    chosen.push(best.labels);
    told = best.classes;
  }
  return chosen.sort((a, b) => a.column - b.column);
}

/** A code says little in a list of series, so its description follows it. */
export const withDescription = (
  key: readonly Labels[],
  columns: readonly Labels[],
): Labels[] => {
  const code = key.find(({ heading }) => isItemHeading(heading));
  if (!code || key.some(({ heading }) => isDescriptionHeading(heading))) {
    return [...key];
  }
  const description = columns.find(
    labels =>
      isDescriptionHeading(labels.heading) &&
      cross(code.ofRow, labels).count === code.count,
  );
  return key.flatMap(labels =>
    labels === code && description ? [code, description] : labels,
  );
};

const totalSignOfLabel = (label: string): TotalSign => {
  if (isBareTotal(label) || isProfitLine(label)) {
    return 'certain';
  }
  return holdsTotalWord(label) ? 'ifItAddsUp' : 'none';
};

export const totalSignOf = (labels: readonly string[]): TotalSign =>
  bestOf(labels.map(totalSignOfLabel), sign => [
    sign === 'certain',
    sign !== 'none',
  ]) ?? 'none';
