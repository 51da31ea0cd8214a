import type { Series } from '@monthcast/domain';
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

const searchTextOf = weakMapMemoize(({ name, unit }: Series) =>
  foldText(`${name} ${unit}`),
);

/** A series is found when its name or unit holds every word of the search. */
export const matchesSearch = (search: string) => {
  const words = foldText(search).split(' ').filter(Boolean);
  return (doc: SeriesDoc): boolean =>
    words.every(word => searchTextOf(doc.series).includes(word));
};
