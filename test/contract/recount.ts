import { ACCOUNT_KINDS, CHILD_KINDS, KIND_RULES } from '@monthcast/domain';

const NONE = { live: 0, stored: 0 };

const countRows = (dump, kind, parentField, parentId) => {
  const rows = dump[kind].filter(row => row[parentField] === parentId);
  const live = rows.filter(
    row => !row.deleted && row[KIND_RULES[kind].valueField] !== null,
  );
  return { live: live.length, stored: rows.length };
};

/** Holds every counter in a dump to a count of its rows. */
export const expectRightCounters = dump => {
  const kept = {};
  const counted = {};
  const compare = (parent, parentField, kind) => {
    const name = `${kind} of ${parent.id}`;
    kept[name] = parent.usage[kind] ?? NONE;
    counted[name] = countRows(dump, kind, parentField, parent.id);
    return counted[name];
  };

  for (const account of dump.accounts) {
    ACCOUNT_KINDS.forEach(kind => compare(account, 'accountId', kind));
    const total = { ...NONE };
    for (const series of dump.series.filter(
      row => row.ownerId === account.id,
    )) {
      const children = CHILD_KINDS.map(kind =>
        compare(series, 'seriesId', kind),
      );
      for (const { live, stored } of [{ live: 1, stored: 1 }, ...children]) {
        total.live += series.deleted ? 0 : live;
        total.stored += stored;
      }
    }
    kept[account.id] = account.seriesUsage;
    counted[account.id] = total;
  }
  expect(kept).toEqual(counted);
};
