import { combineCopies, withoutShownCopy } from '../records/copies';
import type { SeriesDoc } from '../types/seriesDoc';
import { changeSeries } from './edits';
import { isOfOtherAccount, isOwner } from './rights';

/** Whether deleting the series here deletes it in the cloud too. */
export const isDeletedEverywhere = (
  doc: SeriesDoc,
  accountId: string | null,
): boolean => isOwner(doc, accountId) && doc.link?.sent === true;

/** What the device holds afterwards: a tombstone to send, if one is needed. */
export const afterDeletion = (
  doc: SeriesDoc,
  accountId: string | null,
  now: number,
): SeriesDoc | undefined =>
  isDeletedEverywhere(doc, accountId)
    ? changeSeries({ deleted: true })(doc, now)
    : withoutShownCopy(doc);

/** Puts a removed copy back beside those that the device holds by now. */
export const withCopyBack = (
  held: SeriesDoc | undefined,
  removed: SeriesDoc,
  accountId: string | null,
): SeriesDoc => {
  const copy = { ...removed, otherCopies: [] };
  if (!held) {
    return copy;
  }
  if (!copy.link || copy.link.accountId === held.link?.accountId) {
    return held;
  }
  return isOfOtherAccount(copy, accountId)
    ? combineCopies(held, copy)
    : combineCopies(copy, held);
};
