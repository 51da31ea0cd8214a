import { LIMITS, toPlainText, type Series } from '@monthcast/domain';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { shorten } from '../tables';
import type { SeriesDoc } from '../types/seriesDoc';
import { foldText } from '../utils/foldText';
import { sortedBy } from '../utils/sortedBy';

type Named = Pick<Series, 'name' | 'unit'>;

/** Numbers are padded, so that "Item 9" comes before "Item 10". */
export const sortKeyOf = weakMapMemoize(({ name }: Named) =>
  foldText(name).replace(/\d+/g, digits => digits.padStart(12, '0')),
);

export const sortedByName = (docs: readonly SeriesDoc[]): SeriesDoc[] =>
  sortedBy(docs, doc => sortKeyOf(doc.series));

/** The series of this name in any letter case, which is how an import matches. */
export const namesakesIn = (
  docs: readonly SeriesDoc[],
  name: string,
): SeriesDoc[] => {
  const wanted = toPlainText(name).toLowerCase();
  return docs.filter(({ series }) => series.name.toLowerCase() === wanted);
};

/** "Copy of Tea" or, where that is taken, "Copy 2 of Tea". */
export const nameForCopy = (
  name: string,
  docs: readonly SeriesDoc[],
): string => {
  for (let count = 1; ; count++) {
    const copy = count === 1 ? 'Copy' : `Copy ${count}`;
    const candidate = `${copy} of ${name}`.slice(0, LIMITS.nameLength);
    if (namesakesIn(docs, candidate).length === 0) {
      return toPlainText(candidate);
    }
  }
};

const searchTextOf = weakMapMemoize(({ name, unit }: Named) =>
  foldText(`${name} ${unit}`),
);

/** A series or a group is found when its name or unit holds every word of the search. */
export const finderFor = (search: string) => {
  const words = foldText(search).split(' ').filter(Boolean);
  return (named: Named): boolean =>
    words.every(word => searchTextOf(named).includes(word));
};

export const matchesSearch = (search: string) => {
  const isFound = finderFor(search);
  return (doc: SeriesDoc): boolean => isFound(doc.series);
};

/** The name itself or, where that is taken, "Tea (2)". */
export const unusedName = (
  name: string,
  isUsed: (name: string) => boolean,
): string => {
  let unused = name;
  for (let count = 2; isUsed(unused); count++) {
    const suffix = ` (${count})`;
    unused = shorten(name, LIMITS.nameLength - suffix.length) + suffix;
  }
  return unused;
};
