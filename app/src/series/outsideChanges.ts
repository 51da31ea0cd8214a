import type { Author, Month, SeriesKind } from '@monthcast/domain';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { memoize } from 'es-toolkit';
import { finderOf, isLive, keyOf } from '../records/access';
import { monthRecordAt } from '../records/column';
import { contentOf, sameContent } from '../records/content';
import { removalOf } from '../records/undo';
import { writeRecords } from '../records/write';
import type { OutsideChange } from '../types/outsideChange';
import type { SeriesDoc } from '../types/seriesDoc';
import type { Edit } from './edits';
import { withLink } from './link';

const keyOfChange = ({ kind, after }: OutsideChange): string =>
  kind + keyOf(after);

/** Those whose record is still as the change left it. */
export const outsideChangesOf = weakMapMemoize(
  (doc: SeriesDoc): OutsideChange[] => {
    const finder = memoize((kind: SeriesKind) => finderOf(doc, kind));
    return (doc.link?.changes ?? []).filter(({ kind, after }) => {
      const held = finder(kind)(keyOf(after));
      return held && sameContent(held, after);
    });
  },
);

const changesNothing = ({ before, after }: OutsideChange): boolean =>
  before && isLive(before) ? sameContent(before, after) : !isLive(after);

/** Changes in a row to one record make one, from the first's old value. */
export const withOutsideChanges = (
  doc: SeriesDoc,
  earlier: readonly OutsideChange[],
  news: readonly OutsideChange[],
): SeriesDoc => {
  const changes = new Map(earlier.map(change => [keyOfChange(change), change]));
  for (const change of news) {
    const { before, lost } = changes.get(keyOfChange(change)) ?? change;
    changes.set(keyOfChange(change), { ...change, before, lost });
  }
  return withLink(doc, {
    changes: [...changes.values()].filter(change => !changesNothing(change)),
  });
};

/** Puts the old record back, as a new edit. */
export const restoreChange =
  ({ kind, before, after }: OutsideChange): Edit =>
  (doc, now) =>
    writeRecords(
      doc,
      kind,
      [before ? contentOf(before) : removalOf(after)],
      now,
    );

/** Null for an override that this account wrote. */
export const overrideAuthorOf = (
  doc: SeriesDoc,
  month: Month,
): Author | null => {
  const noted = doc.link?.overrideAuthors?.[month];
  return noted &&
    noted.updatedAt === monthRecordAt(doc.overrides, month)?.updatedAt
    ? noted.author
    : null;
};

export const nameAuthor = (author: Exclude<Author, 'unknown'>): string =>
  author === 'member' ? 'another member' : author.email;
