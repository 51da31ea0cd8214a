import {
  SERIES_KINDS,
  type Author,
  type PulledSeries,
  type SeriesKind,
} from '@monthcast/domain';
import { finderOf, isLive, keyOf } from '../records/access';
import { changedNames, fieldsOf, sameContent } from '../records/content';
import { isInCloud, withLink } from '../series/link';
import { outsideChangesOf, withOutsideChanges } from '../series/outsideChanges';
import type { Outcome } from '../series/revision';
import type { OutsideChange } from '../types/outsideChange';
import { Mark, type HeldRecord } from '../types/records';
import type { SeriesDoc } from '../types/seriesDoc';
import type { RecordLists } from './serverCopies';
import { toWire } from './wire';

/** Null for a record that this account wrote. */
type AuthorFinder = (kind: SeriesKind, record: HeldRecord) => Author | null;

/** Nobody types these, so a change to one is no news. */
const UNLISTED: SeriesKind[] = ['savedForecasts', 'reviews'];
const LISTED = SERIES_KINDS.filter(kind => !UNLISTED.includes(kind));

export const authorFinderOf = ({
  authors,
  series,
}: PulledSeries): AuthorFinder => {
  const byKey = new Map(
    authors.flatMap(({ author, wrote }) =>
      Object.entries(wrote).flatMap(([kind, ids]) =>
        ids.map(id => [kind + id, author] as const),
      ),
    ),
  );
  return (kind, record) =>
    byKey.size === 0
      ? null
      : (byKey.get(kind + toWire(kind, record, series.id).id) ?? null);
};

/** Whether the merged record lacks something that was entered here and not sent. */
const isLost = (before: HeldRecord, after: HeldRecord): boolean =>
  before.mark === Mark.pending &&
  (!('id' in before && 'id' in after && before.unsent) ||
    changedNames(fieldsOf(before), fieldsOf(after)).some(
      name => name in before.unsent!.replaced,
    ));

/** Notes what merging the server's copies has made of `held`. */
export const noteOutsideChanges = (
  held: SeriesDoc,
  outcome: Outcome,
  copies: RecordLists,
  authorOf: AuthorFinder,
): Outcome => {
  const { doc } = outcome;
  // All of a series that is restored, or uploaded again, counts as unsent, though
  // nobody has just typed it.
  if (
    !doc ||
    doc.link?.accountId !== held.link?.accountId ||
    held.restoredAs ||
    !isInCloud(held) ||
    held.series.deleted
  ) {
    return outcome;
  }
  const news = LISTED.filter(kind => held[kind] !== doc[kind]).flatMap(kind => {
    const [findBefore, findAfter] = [held, doc].map(one => finderOf(one, kind));
    return (copies[kind] ?? []).flatMap((copy): OutsideChange[] => {
      const before = findBefore(keyOf(copy)) ?? null;
      const after = findAfter(keyOf(copy));
      if (!after || (before && sameContent(before, after))) {
        return [];
      }
      const author = authorOf(kind, copy);
      const lost = before !== null && isLost(before, after);
      return lost || (author !== null && author !== 'unknown')
        ? [{ kind, before, after, author, lost }]
        : [];
    });
  });
  return news.length === 0
    ? outcome
    : {
        ...outcome,
        doc: withOutsideChanges(doc, outsideChangesOf(held), news),
      };
};

export const noteOverrideAuthors = (
  doc: SeriesDoc,
  { overrides = [] }: RecordLists,
  authorOf: AuthorFinder,
): SeriesDoc => {
  const noted = overrides.flatMap(record => {
    const author = isLive(record) && authorOf('overrides', record);
    return author
      ? [[keyOf(record), { author, updatedAt: record.updatedAt }] as const]
      : [];
  });
  return noted.length === 0
    ? doc
    : withLink(doc, {
        overrideAuthors: {
          ...doc.link?.overrideAuthors,
          ...Object.fromEntries(noted),
        },
      });
};
