import { keyBy, sum } from 'es-toolkit';
import {
  idSchema,
  SYNC_LIMITS,
  type ChildKind,
  type PullRequest,
} from '@monthcast/domain';
import { ApiError } from '../apiError';
import type { ChangeRange, FeedPosition, Store } from '../repository';
import type { MembershipRow, SeriesRow } from '../rows';

/** Series counted at a time. Those past the page's end are counted in vain. */
const FEED_BATCH = 50;

export interface FeedItem {
  membership: MembershipRow;
  /** Missing once the membership has ended. */
  row?: SeriesRow;
  whole: boolean;
  range: ChangeRange;
  /** Missing where no children are sent. */
  counts?: Record<ChildKind, number>;
}

const toPageToken = ({ version, seriesId }: FeedPosition) =>
  `${version}_${seriesId}`;

export const fromPageToken = (token: string): FeedPosition => {
  const [, version, seriesId] = /^(\d{1,16})_(.+)$/.exec(token) ?? [];
  if (!idSchema.safeParse(seriesId).success) {
    throw new ApiError('BAD_REQUEST', 'page: Send a nextPage as it was given.');
  }
  return { version: Number(version), seriesId };
};

const measure = async (
  store: Store,
  memberships: MembershipRow[],
  since: number,
): Promise<FeedItem[]> => {
  const lasting = memberships.filter(({ endReason }) => !endReason);
  const rows = keyBy(
    await store.series.find(lasting.map(row => row.seriesId)),
    ({ id }) => id,
  );
  const items = memberships.map((membership): FeedItem => {
    const { seriesId, wholeVersion } = membership;
    const whole = wholeVersion > since;
    const range = { parentId: seriesId, after: whole ? 0 : since };
    return { membership, row: rows[seriesId], whole, range };
  });

  const live = items.filter(({ row }) => row && !row.deleted);
  const counts = await store.countChanged(live.map(({ range }) => range));
  live.forEach((item, index) => {
    item.counts = counts[index];
  });
  return items;
};

const sizeOf = ({ counts }: FeedItem) =>
  1 + (counts ? sum(Object.values(counts)) : 0);

/** Chooses a page's series by counting, so that no more than a page is loaded. */
export const planPage = async (
  store: Store,
  accountId: string,
  start: FeedPosition,
  { since, limit = Infinity }: PullRequest,
): Promise<{ items: FeedItem[]; nextPage: string | null }> => {
  const items: FeedItem[] = [];
  let position = start;
  let size = 0;
  let batch: MembershipRow[];
  do {
    batch = await store.memberships.feed(accountId, position, FEED_BATCH);
    for (const item of await measure(store, batch, since)) {
      if (size >= Math.min(limit, SYNC_LIMITS.pullRecords)) {
        return { items, nextPage: toPageToken(position) };
      }
      items.push(item);
      position = item.membership;
      size += sizeOf(item);
    }
  } while (batch.length === FEED_BATCH);
  return { items, nextPage: null };
};
