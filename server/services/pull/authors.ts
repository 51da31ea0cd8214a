import {
  CHILD_KINDS,
  type Author,
  type Authorship,
  type ChildKind,
  type SeriesKind,
} from '@monthcast/domain';
import { groupBy, keyBy, uniq } from 'es-toolkit';
import type { Store, Stored } from '../repository';
import type { MembershipRow } from '../rows';
import { maySeeAddress } from '../seriesView';
import type { FeedItem } from './page';

/** The records that a pull sends of one series, by kind. */
type Sent = Record<ChildKind, Stored<{ id: string }>[]>;

/** By author, the ids of what the reader is not known to have written. */
const writtenByOthers = ({ membership, row }: FeedItem, sent: Sent) => {
  const wrote = new Map<string | null, Authorship['wrote']>();
  const note = (authorId: string | null, kind: SeriesKind, id: string) => {
    if (authorId === null ? row?.shared : authorId !== membership.accountId) {
      const ids = wrote.get(authorId) ?? {};
      wrote.set(authorId, ids);
      (ids[kind] ??= []).push(id);
    }
  };
  if (row) {
    note(row.ownerId, 'series', row.id);
  }
  for (const kind of CHILD_KINDS) {
    sent[kind].forEach(({ authorId, record }) =>
      note(authorId, kind, record.id),
    );
  }
  return wrote;
};

/** For each item, who wrote its records, as its reader may know them. */
export const loadAuthors = async (
  store: Store,
  items: FeedItem[],
  sentOf: (seriesId: string) => Sent,
): Promise<Authorship[][]> => {
  const written = items.map(item =>
    writtenByOthers(item, sentOf(item.membership.seriesId)),
  );
  const members = await store.memberships.ofSeries(
    items
      .filter((_, at) => written[at].size > 0)
      .map(({ membership }) => membership.seriesId),
  );
  const accounts = keyBy(
    await store.accounts.find(uniq(members.map(({ accountId }) => accountId))),
    ({ id }) => id,
  );
  const membersOf = groupBy(members, ({ seriesId }) => seriesId);

  const authorOf = (reader: MembershipRow, authorId: string): Author =>
    membersOf[reader.seriesId]?.some(
      member => member.accountId === authorId && maySeeAddress(reader, member),
    )
      ? { email: accounts[authorId].email }
      : 'member';

  return items.map(({ membership }, at) =>
    [...written[at]].map(([authorId, wrote]) => ({
      author: authorId === null ? 'unknown' : authorOf(membership, authorId),
      wrote,
    })),
  );
};
