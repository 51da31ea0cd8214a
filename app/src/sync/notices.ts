import type { Removal } from '@monthcast/domain';
import { withoutShownCopy } from '../records/copies';
import { unsentCountOf } from '../records/marks';
import type { Outcome } from '../series/revision';
import type { SeriesDoc } from '../types/seriesDoc';
import type { SyncNotice } from '../types/syncNotice';
import { formatCount } from '../utils/formatNumber';

const noticeOf = (
  { series }: SeriesDoc,
  reason: SyncNotice['reason'],
  droppedEdits: number,
): SyncNotice => ({
  reason,
  firstName: series.name,
  seriesCount: 1,
  droppedEdits,
});

/** The series leaves. Someone who deleted it here needs no telling. */
export const removal = (
  doc: SeriesDoc,
  reason: Removal['reason'],
): Outcome => ({
  doc: withoutShownCopy(doc),
  notice: doc.series.deleted
    ? undefined
    : noticeOf(doc, reason, unsentCountOf(doc)),
});

export const revival = (doc: SeriesDoc): Outcome => ({
  doc,
  notice: noticeOf(doc, 'revived', 0),
});

/** There is one notice for each reason. */
export const withNotice = (
  notices: SyncNotice[],
  notice: SyncNotice,
): SyncNotice[] => {
  const earlier = notices.find(({ reason }) => reason === notice.reason);
  return [
    ...notices.filter(other => other !== earlier),
    earlier
      ? {
          ...earlier,
          seriesCount: earlier.seriesCount + notice.seriesCount,
          droppedEdits: earlier.droppedEdits + notice.droppedEdits,
        }
      : notice,
  ];
};

const NEWS: Record<SyncNotice['reason'], [one: string, many: string]> = {
  deleted: [
    'was removed because it was deleted elsewhere',
    'were removed because they were deleted elsewhere',
  ],
  revoked: [
    'was removed because it is no longer shared with you',
    'were removed because they are no longer shared with you',
  ],
  left: [
    'was removed because you left it',
    'were removed because you left them',
  ],
  revived: [
    'was deleted, but changed or restored afterwards, so it is back. If it was shared, you may need to share it again',
    'were deleted, but changed or restored afterwards, so they are back. If they were shared, you may need to share them again',
  ],
};

const wordDropped = (count: number): string =>
  count === 1
    ? ' 1 change that had not synced was dropped.'
    : ` ${formatCount(count)} changes that had not synced were dropped.`;

export const wordNotice = ({
  reason,
  firstName,
  seriesCount,
  droppedEdits,
}: SyncNotice): string => {
  const [one, many] = NEWS[reason];
  const news =
    seriesCount === 1
      ? `“${firstName}” ${one}.`
      : `“${firstName}” and ${formatCount(seriesCount - 1)} more ${many}.`;
  return droppedEdits === 0 ? news : news + wordDropped(droppedEdits);
};
