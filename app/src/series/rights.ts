import type { Role } from '@monthcast/domain';
import type { SeriesDoc } from '../types/seriesDoc';

// Rights are those of whoever is signed in or, while nobody is, of the last
// account that was. `accountId` is null on a device that has had none.

export const isOfOtherAccount = (
  doc: SeriesDoc,
  accountId: string | null,
): boolean =>
  accountId !== null && doc.link !== null && doc.link.accountId !== accountId;

export const roleOf = (doc: SeriesDoc): Role => doc.link?.role ?? 'owner';

/** May change values, events and overrides. */
export const canEdit = (doc: SeriesDoc, accountId: string | null): boolean =>
  !isOfOtherAccount(doc, accountId) && !doc.link?.readOnly;

/** May also rename, tune, plan, share and delete the series. */
export const isOwner = (doc: SeriesDoc, accountId: string | null): boolean =>
  canEdit(doc, accountId) && roleOf(doc) === 'owner';

/** Why the series cannot be edited, worded for the user; null if it can. */
export const whyReadOnly = (
  doc: SeriesDoc,
  accountId: string | null,
): string | null => {
  if (canEdit(doc, accountId)) {
    return null;
  }
  return isOfOtherAccount(doc, accountId)
    ? 'This series belongs to another account, so it is read-only. To edit it, sign in with that account.'
    : 'This copy is read-only. To edit it, join again with a new code from its owner.';
};
