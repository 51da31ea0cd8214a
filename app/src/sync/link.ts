import type { CloudLink, SeriesDoc } from '../types/seriesDoc';
import { withFields } from '../utils/withFields';

export const withLink = (
  doc: SeriesDoc,
  changes: Partial<CloudLink>,
): SeriesDoc =>
  withFields(doc, { link: doc.link && withFields(doc.link, changes) });

/** While signed out (a null id), no series counts as another account's. */
export const isOfOtherAccount = (
  doc: SeriesDoc,
  accountId: string | null,
): boolean =>
  accountId !== null && doc.link !== null && doc.link.accountId !== accountId;

export const isSendable = (doc: SeriesDoc, accountId: string | null): boolean =>
  !isOfOtherAccount(doc, accountId) && !doc.link?.readOnly;

/**
 * Whether the server has ever accepted or sent this copy. Until then it may be
 * the only one, such as a copy from a backup, so no reply removes it.
 */
export const isAcknowledged = (doc: SeriesDoc): boolean =>
  doc.link !== null && doc.series.ownerId !== null;

/** Ties a series to the account that is about to push it for the first time. */
export const bindTo = (doc: SeriesDoc, accountId: string): SeriesDoc => ({
  ...doc,
  series: { ...doc.series, ownerId: null, shareCode: null },
  link: { accountId, role: 'owner', shared: false, readOnly: false },
});

/** A series whose cloud copy is gone, and with it every membership. */
export const cutOff = (doc: SeriesDoc): SeriesDoc =>
  withLink(
    withFields(doc, { series: withFields(doc.series, { shareCode: null }) }),
    { shared: false, readOnly: doc.link?.role === 'editor' },
  );
