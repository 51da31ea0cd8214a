import { withoutShownCopy } from '../records/copies';
import type { SeriesDoc } from '../types/seriesDoc';
import { changeSeries } from './edits';
import { isOwner } from './rights';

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
