import { byKind } from '@monthcast/domain';
import {
  keyAttributeOf,
  parentAttributeOf,
} from '../../server/db/models/records';
import { NESTED_KINDS } from '../../server/services/nestedKinds';

const whole = () => '';

/** For each table, a row's group and its key within the group. */
const LAYOUT = {
  accounts: [whole, row => row.id],
  sessions: [whole, row => row.tokenHash],
  challenges: [whole, row => row.id],
  attempts: [whole, row => row.keyHash],
  subscriptions: [whole, row => row.id],
  series: [whole, row => row.id],
  memberships: [row => row.seriesId, row => row.accountId],
  ...byKind(NESTED_KINDS, kind =>
    [parentAttributeOf(kind), keyAttributeOf(kind)].map(
      name => row => row[name],
    ),
  ),
};

/** In an order that foreign keys allow. */
export const TABLE_NAMES = Object.keys(LAYOUT);

/** Rows are copied in and out, and each write reports how to undo it. */
const createTable = ([groupOf, keyOf], onWrite) => {
  const groups = new Map();
  const copy = row => ({ ...row });
  const get = (key, group = '') => {
    const row = groups.get(group)?.get(key);
    return row ? copy(row) : null;
  };
  const set = (like, row) => {
    const group = groups.get(groupOf(like)) ?? new Map();
    groups.set(groupOf(like), group);
    if (row) {
      group.set(keyOf(like), row);
    } else {
      group.delete(keyOf(like));
    }
  };
  const matching = like => get(keyOf(like), groupOf(like));
  const write = (like, row) => {
    const before = matching(like);
    onWrite(() => set(like, before));
    set(like, row);
  };

  return {
    get,
    getEach: keys => keys.flatMap(key => get(key) ?? []),
    matching,
    inGroup: group => [...(groups.get(group)?.values() ?? [])].map(copy),
    where: (test = _row => true) =>
      [...groups.values()]
        .flatMap(group => [...group.values()].filter(test))
        .map(copy),
    save: rows => rows.forEach(row => write(row, copy(row))),
    remove: rows => rows.forEach(row => write(row, null)),
  };
};

export const createTables = onWrite =>
  Object.fromEntries(
    TABLE_NAMES.map(name => [name, createTable(LAYOUT[name], onWrite)]),
  );
