import { removalReasonSchema } from '@monthcast/domain';
import { z } from 'zod';
import { formatCount } from '../utils/formatNumber';
import type { Departure } from './revision';

/** All the series that left for one reason, until the user dismisses it. */
export const removalNoticeSchema = z.object({
  reason: removalReasonSchema,
  firstName: z.string(),
  seriesCount: z.int(),
  droppedEdits: z.int(),
});
export type RemovalNotice = z.infer<typeof removalNoticeSchema>;

export const withDeparture = (
  notices: RemovalNotice[],
  { reason, name, droppedEdits }: Departure,
): RemovalNotice[] => {
  if (reason === null) {
    return notices;
  }
  const earlier = notices.find(notice => notice.reason === reason);
  return [
    ...notices.filter(notice => notice !== earlier),
    {
      reason,
      firstName: earlier?.firstName ?? name,
      seriesCount: (earlier?.seriesCount ?? 0) + 1,
      droppedEdits: (earlier?.droppedEdits ?? 0) + droppedEdits,
    },
  ];
};

const CAUSES: Record<RemovalNotice['reason'], [one: string, many: string]> = {
  deleted: ['it was deleted elsewhere', 'they were deleted elsewhere'],
  revoked: [
    'it is no longer shared with you',
    'they are no longer shared with you',
  ],
  left: ['you left it', 'you left them'],
};

const wordDropped = (count: number): string =>
  count === 1
    ? ' 1 change that had not synced was dropped.'
    : ` ${formatCount(count)} changes that had not synced were dropped.`;

export const wordRemoval = ({
  reason,
  firstName,
  seriesCount,
  droppedEdits,
}: RemovalNotice): string => {
  const [one, many] = CAUSES[reason];
  const removed =
    seriesCount === 1
      ? `“${firstName}” was removed because ${one}.`
      : `“${firstName}” and ${formatCount(seriesCount - 1)} more were removed because ${many}.`;
  return droppedEdits === 0 ? removed : removed + wordDropped(droppedEdits);
};
