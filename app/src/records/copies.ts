import type { SeriesDoc } from '../types/seriesDoc';
import { unsentCountOf } from './marks';
import { mergeDocs } from './merge';

// Two members of a series may use one device. Each then has a copy, so that
// neither's unsent edits are sent as the other's. One copy is shown.

const copiesOf = (doc: SeriesDoc): SeriesDoc[] => [
  { ...doc, otherCopies: [] },
  ...doc.otherCopies,
];

const showing = (shown: SeriesDoc, copies: SeriesDoc[]): SeriesDoc => ({
  ...shown,
  otherCopies: copies.filter(copy => copy !== shown),
});

/** Shows the account's copy, if it has one that is set aside. */
export const showCopyOf = (doc: SeriesDoc, accountId: string): SeriesDoc => {
  const own = doc.otherCopies.find(copy => copy.link?.accountId === accountId);
  return own ? showing(own, copiesOf(doc)) : doc;
};

/** What stays on the device once the shown copy goes. */
export const withoutShownCopy = ({
  otherCopies,
}: SeriesDoc): SeriesDoc | undefined =>
  otherCopies.length > 0 ? showing(otherCopies[0], otherCopies) : undefined;

/** An editor's copy with nothing unsent can always be pulled again. */
const isIrreplaceable = (copy: SeriesDoc): boolean =>
  copy.link?.role !== 'editor' || unsentCountOf(copy) > 0;

const addCopy = (doc: SeriesDoc, copy: SeriesDoc): SeriesDoc => {
  if (!doc.link || !copy.link || doc.link.accountId === copy.link.accountId) {
    return { ...mergeDocs(doc, copy), link: doc.link ?? copy.link };
  }
  return isIrreplaceable(copy)
    ? { ...doc, otherCopies: [...doc.otherCopies, copy] }
    : doc;
};

/** Two documents of one series as one: merged, or set aside by account. */
export const combineCopies = (shown: SeriesDoc, other: SeriesDoc): SeriesDoc =>
  copiesOf(other).reduce(addCopy, shown);
