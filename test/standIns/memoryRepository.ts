import { randomUUID } from 'node:crypto';
import { byKind, CHILD_KINDS, KIND_RULES } from '@monthcast/domain';
import {
  keyAttributeOf,
  parentAttributeOf,
} from '../../server/db/models/records';
import { NESTED_KINDS } from '../../server/services/nestedKinds';
import type { Repository, Store } from '../../server/services/repository';
import { createTables, TABLE_NAMES } from './memoryTables';

const update = (table, rows, change) =>
  table.save(rows.map(row => ({ ...row, ...change() })));

const lockOrAdd = (table, unique) => async row => {
  const [stored] = table.where(other => other[unique] === row[unique]);
  if (!stored) {
    table.save([row]);
  }
  return stored ?? row;
};

const removeExpired = table => async now =>
  table.remove(table.where(row => row.expiresAt <= now));

const usageOf = rows => ({
  live: rows.filter(row => !row.deleted).length,
  stored: rows.length,
});

const compareText = (a, b) => Number(a > b) - Number(a < b);
const compareFeed = (a, b) =>
  a.version - b.version || compareText(a.seriesId, b.seriesId);

const deletedBy = cutoff => row => row.deleted && row.receivedAt <= cutoff;
const newCloudId = () => ({ cloudId: randomUUID() });

const accessStore = ({
  accounts,
  sessions,
  challenges,
  attempts,
  subscriptions,
}) => ({
  accounts: {
    find: async ids => accounts.getEach(ids),
    lock: async ids => accounts.getEach(ids),
    lockOrAdd: lockOrAdd(accounts, 'email'),
    save: async rows => accounts.save(rows),
    replaceCloudId: async id =>
      update(accounts, accounts.getEach([id]), newCloudId),
    replaceEveryCloudId: async () =>
      update(accounts, accounts.where(), newCloudId),
    remove: async id => {
      accounts.remove([{ id }]);
      for (const table of [sessions, subscriptions]) {
        table.remove(table.where(row => row.accountId === id));
      }
    },
  },
  sessions: {
    find: async tokenHash => sessions.get(tokenHash),
    add: async row => sessions.save([row]),
    extend: async (tokenHash, expiresAt) =>
      update(sessions, sessions.getEach([tokenHash]), () => ({ expiresAt })),
    remove: async tokenHash => sessions.remove([{ tokenHash }]),
    removeExpired: removeExpired(sessions),
  },
  challenges: {
    lock: async id => challenges.get(id),
    save: async row => challenges.save([row]),
    remove: async id => challenges.remove([{ id }]),
    removeExpired: removeExpired(challenges),
  },
  attempts: {
    lockOrAdd: lockOrAdd(attempts, 'keyHash'),
    save: async row => attempts.save([row]),
    removeExpired: removeExpired(attempts),
  },
  subscriptions: {
    ofAccount: async id => subscriptions.where(row => row.accountId === id),
    lock: async id => subscriptions.get(id),
    lockOrAdd: lockOrAdd(subscriptions, 'id'),
    lockDue: async (now, limit) =>
      subscriptions
        .where(row => (row.nextCheckAt ?? Infinity) <= now)
        .slice(0, limit),
    save: async rows => subscriptions.save(rows),
  },
});

const seriesStore = ({ series, memberships, ...tables }) => ({
  series: {
    find: async ids => series.getEach(ids),
    findByShareCode: async code =>
      series.where(row => row.shareCode === code)[0] ?? null,
    lock: async ids => series.getEach(ids),
    usage: async id => {
      const held = memberships.where(
        row => row.accountId === id && !row.endReason,
      );
      return usageOf(series.getEach(held.map(row => row.seriesId)));
    },
    deletedBy: async (cutoff, limit) =>
      series
        .where(deletedBy(cutoff))
        .slice(0, limit)
        .map(row => row.id),
    add: async rows => series.save(rows),
    save: async rows => series.save(rows),
    remove: async ids => {
      series.remove(series.getEach(ids));
      for (const table of CHILD_KINDS.map(kind => tables[kind])) {
        table.remove(ids.flatMap(table.inGroup));
      }
    },
    unshareAll: async () =>
      update(series, series.where(), () => ({
        shared: false,
        shareCode: null,
        shareCodeExpiresAt: null,
      })),
  },
  memberships: {
    ofSeries: async (ids, accountId) =>
      ids
        .flatMap(memberships.inGroup)
        .filter(row => !row.endReason || row.accountId === accountId),
    feed: async (id, after, limit) =>
      memberships
        .where(row => row.accountId === id && compareFeed(row, after) > 0)
        .sort(compareFeed)
        .slice(0, limit),
    save: async rows => memberships.save(rows),
    remove: async (accountId, ids) =>
      memberships.remove(ids.map(seriesId => ({ seriesId, accountId }))),
    removeEditors: async () =>
      memberships.remove(memberships.where(row => row.role === 'editor')),
  },
});

const changedIn = (table, { parentId, after }) =>
  table.inGroup(parentId).filter(row => row.version > after);

const recordTable = (kind, table) => {
  const parent = parentAttributeOf(kind);
  const key = keyAttributeOf(kind);
  const fields = Object.keys(KIND_RULES[kind].schema.shape);
  const toRow = ({ parentId, record }) => ({ ...record, [parent]: parentId });
  const fromRow = row => ({
    parentId: row[parent],
    authorId: row.authorId,
    record: Object.fromEntries(fields.map(field => [field, row[field]])),
  });
  return {
    findMatching: async given =>
      given.flatMap(nested => table.matching(toRow(nested)) ?? []).map(fromRow),
    findChanged: async ranges =>
      ranges.flatMap(range =>
        changedIn(table, range)
          .sort((a, b) => compareText(a[key], b[key]))
          .map(fromRow),
      ),
    save: async (given, arrival) =>
      update(table, given.map(toRow), () => arrival),
    removeAll: async parentId => table.remove(table.inGroup(parentId)),
    parentsWithTombstones: async (cutoff, limit) => {
      const ids = table.where(deletedBy(cutoff)).map(row => row[parent]);
      return [...new Set(ids)].slice(0, limit);
    },
    removeTombstones: async (ids, cutoff) =>
      ids.flatMap(parentId => {
        const rows = table.inGroup(parentId).filter(deletedBy(cutoff));
        table.remove(rows);
        const count = rows.length;
        const latestStamp = Math.max(...rows.map(row => row.updatedAt));
        return count > 0 ? { parentId, count, latestStamp } : [];
      }),
  };
};

const recordStore = tables => ({
  records: byKind(NESTED_KINDS, kind => recordTable(kind, tables[kind])),
  countChanged: async ranges =>
    ranges.map(range =>
      byKind(CHILD_KINDS, kind => changedIn(tables[kind], range).length),
    ),
});

/**
 * The server's repository over Maps. One piece of work runs at a time, which
 * stands in for every lock, so races are only tested on PostgreSQL.
 */
export const createMemoryDatabase = () => {
  let undoLog = [];
  const tables = createTables(undo => undoLog.push(undo));
  const store: Store = {
    ...accessStore(tables),
    ...seriesStore(tables),
    ...recordStore(tables),
    identity: { isCopy: async () => false, confirm: async () => {} },
  };

  let queue = Promise.resolve();
  const run = work => {
    const result = queue.then(() => {
      undoLog = [];
      return work(store);
    });
    queue = result.catch(() => {});
    return result;
  };
  const rollBack = error => {
    undoLog.reverse().forEach(undo => undo());
    throw error;
  };
  const repository: Repository = {
    run,
    snapshot: run,
    transaction: work => run(() => work(store).catch(rollBack)),
  };

  return {
    repository,
    dump: () =>
      run(async () =>
        Object.fromEntries(
          TABLE_NAMES.map(name => [name, tables[name].where()]),
        ),
      ),
    load: dump =>
      run(async () => {
        for (const name of TABLE_NAMES) {
          tables[name].remove(tables[name].where());
          tables[name].save(dump[name] ?? []);
        }
      }),
    close: async () => {},
  };
};
