import { mayWrite } from '@monthcast/domain';
import { overKinds, putRecords, recordsOf } from '../records/access';
import { changeRecords, queueAll } from '../records/marks';
import { Mark } from '../types/records';
import type { CloudLink, SeriesDoc } from '../types/seriesDoc';
import { withFields } from '../utils/withFields';

export const withLink = (
  doc: SeriesDoc,
  changes: Partial<CloudLink>,
): SeriesDoc =>
  withFields(doc, { link: doc.link && withFields(doc.link, changes) });

/** The server has accepted or sent it, and is not known to have lost it. */
export const isInCloud = (doc: SeriesDoc): boolean =>
  doc.series.ownerId !== null;

/** Someone else is a member, or can become one with a code that is out. */
export const isOpenToOthers = (doc: SeriesDoc): boolean =>
  doc.link?.shared === true || doc.series.shareCode !== null;

const outOfCloud = (doc: SeriesDoc): SeriesDoc =>
  withFields(doc, {
    series: withFields(doc.series, { ownerId: null, shareCode: null }),
  });

/** Ties a series that has no account to this one, if someone is signed in. */
export const bindTo = (doc: SeriesDoc, accountId: string | null): SeriesDoc => {
  if (doc.link || accountId === null) {
    return doc;
  }
  const role = doc.restoredAs ?? 'owner';
  const link = { accountId, role, shared: false, readOnly: false, sent: false };
  const bound = { ...doc, link };
  // An editor who sent the Series record to a server that had lost it would
  // become its owner.
  return role === 'owner'
    ? bound
    : changeRecords(bound, (_record, kind) => !mayWrite(role, kind), {
        mark: Mark.synced,
      });
};

/** An owner's series whose account is deleted, for another account to claim. */
export const unbind = (doc: SeriesDoc): SeriesDoc => ({
  ...queueAll(outOfCloud(doc)),
  link: null,
  restoredAs: 'owner',
});

/** A series whose cloud copy is gone, and with it every membership. */
export const cutOff = (doc: SeriesDoc): SeriesDoc =>
  withLink(outOfCloud(doc), {
    shared: false,
    readOnly: doc.link?.role === 'editor',
  });

/** The shown copy's records, as those of the series that has this id. */
export const withSeriesId = (doc: SeriesDoc, seriesId: string): SeriesDoc =>
  overKinds<SeriesDoc>(
    { ...doc, series: { ...doc.series, id: seriesId }, otherCopies: [] },
    (moved, kind) =>
      putRecords(
        moved,
        kind,
        recordsOf(doc, kind)
          .filter(record => 'seriesId' in record)
          .map(record => ({ ...record, seriesId })),
      ),
  );
