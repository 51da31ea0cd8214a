import {
  idSchema,
  SYNC_LIMITS,
  type PulledSeries,
  type PullReply,
  type PullRequest,
} from '@monthcast/domain';
import { ApiError } from './apiError';
import { byId, bySeries } from './collections';
import type { ChangeRange, ChildKind, FeedPosition, Store } from './repository';
import type { MembershipRow, SeriesRow } from './rows';
import { toSeriesRecord, visibleShareCode } from './seriesView';
import { requireAccount } from './sessions';
import type { Context } from './types';
import { positionAfter, requireSameCloud } from './versions';

/** Series counted at a time. Those past the page's end are counted in vain. */
const FEED_BATCH = 50;

interface FeedItem {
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

const fromPageToken = (token: string): FeedPosition => {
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
  const rows = byId(await store.series.find(lasting.map(row => row.seriesId)));
  const items = memberships.map((membership): FeedItem => {
    const { seriesId, wholeVersion } = membership;
    const whole = wholeVersion > since;
    const range = { seriesId, after: whole ? 0 : since };
    return { membership, row: rows.get(seriesId), whole, range };
  });

  const live = items.filter(({ row }) => row && !row.deleted);
  const counts = await store.countChanged(live.map(({ range }) => range));
  live.forEach((item, index) => {
    item.counts = counts[index];
  });
  return items;
};

const sizeOf = ({ counts }: FeedItem) =>
  1 + (counts ? counts.observations + counts.events + counts.overrides : 0);

/** Chooses a page's series by counting, so that no more than a page is loaded. */
const planPage = async (
  store: Store,
  accountId: string,
  start: FeedPosition,
  since: number,
): Promise<{ items: FeedItem[]; nextPage: string | null }> => {
  const items: FeedItem[] = [];
  let position = start;
  let size = 0;
  let batch: MembershipRow[];
  do {
    batch = await store.memberships.feed(accountId, position, FEED_BATCH);
    for (const item of await measure(store, batch, since)) {
      if (size >= SYNC_LIMITS.pullRecords) {
        return { items, nextPage: toPageToken(position) };
      }
      items.push(item);
      position = item.membership;
      size += sizeOf(item);
    }
  } while (batch.length === FEED_BATCH);
  return { items, nextPage: null };
};

const loadChanges = async (
  store: Store,
  items: FeedItem[],
  now: number,
): Promise<PulledSeries[]> => {
  const load = async <Kind extends ChildKind>(kind: Kind) => {
    const changed = items.filter(({ counts }) => counts && counts[kind] > 0);
    return bySeries(
      await store.children[kind].findChanged(changed.map(item => item.range)),
    );
  };
  const observations = await load('observations');
  const events = await load('events');
  const overrides = await load('overrides');

  return items.flatMap(({ membership: { role }, row, whole }) => {
    if (!row) {
      return [];
    }
    return {
      series: toSeriesRecord(row, role, now),
      role,
      shared: row.shared,
      shareCodeExpiresAt: visibleShareCode(row, role, now).shareCodeExpiresAt,
      whole,
      purgedThrough: row.purgedThrough,
      observations: observations.get(row.id) ?? [],
      events: events.get(row.id) ?? [],
      overrides: overrides.get(row.id) ?? [],
    };
  });
};

/**
 * A series that changes between two pages moves to the end of the order and is
 * sent again. So the last page's snapshot has nothing that was not sent, and
 * its account version is a safe cursor.
 */
export const pull = async (
  { repository, clock }: Context,
  accountId: string,
  request: PullRequest,
): Promise<Omit<PullReply, 'serverTime'>> => {
  const { since, page } = request;
  const start = page ? fromPageToken(page) : positionAfter(since);

  const versionIn = async (store: Store) => {
    const account = requireAccount((await store.accounts.find([accountId]))[0]);
    requireSameCloud(account, request);
    return account.version;
  };

  // Most pulls find nothing new, which takes no transaction to see.
  if ((await repository.run(versionIn)) === since) {
    return { changes: [], removed: [], nextPage: null, cursor: since };
  }
  return repository.snapshot(async store => {
    const version = await versionIn(store);
    const { items, nextPage } = await planPage(store, accountId, start, since);
    return {
      changes: await loadChanges(store, items, clock.now()),
      removed: items.flatMap(({ membership: { seriesId, endReason } }) =>
        endReason ? { seriesId, reason: endReason } : [],
      ),
      nextPage,
      cursor: nextPage ? since : version,
    };
  });
};
