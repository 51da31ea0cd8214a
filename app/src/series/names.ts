import { LIMITS, toPlainText, type Series } from '@monthcast/domain';
import { weakMapMemoize } from '@reduxjs/toolkit';
import type { SeriesDoc } from '../types/seriesDoc';
import { foldText } from '../utils/foldText';
import { sortedBy } from '../utils/sortedBy';

/** Numbers are padded, so that "Item 9" comes before "Item 10". */
export const sortKeyOf = weakMapMemoize(({ name }: Series) =>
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

const searchTextOf = weakMapMemoize(({ name, unit }: Series) =>
  foldText(`${name} ${unit}`),
);

/** A series is found when its name or unit holds every word of the search. */
export const matchesSearch = (search: string) => {
  const words = foldText(search).split(' ').filter(Boolean);
  return (doc: SeriesDoc): boolean =>
    words.every(word => searchTextOf(doc.series).includes(word));
};
