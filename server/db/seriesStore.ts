import { Op } from 'sequelize';
import type { Store } from '../services/repository';
import type { Usage } from '../services/rows';
import { columnsOf, insertRows, saveRows, selectList } from './bulk';
import type { SeriesModels } from './models/series';
import { LOCKED_IN_ORDER, queriesOf } from './queries';
import { unlessEmpty, type Sql } from './sql';

// Deleting a series ends its editors' memberships, so all joined ones are live.
const USAGE = `
  SELECT owned.live + joined.count AS live, owned.stored + joined.count AS stored
  FROM (
    SELECT count(*) FILTER (WHERE NOT deleted) AS live, count(*) AS stored
    FROM series WHERE owner_id = $1
  ) owned, (
    SELECT count(*) FROM memberships
    WHERE account_id = $1 AND role = 'editor' AND end_reason IS NULL
  ) joined`;

export const createSeriesStore = (
  sql: Sql,
  { Series, Membership }: SeriesModels,
): Pick<Store, 'series' | 'memberships'> => {
  const series = queriesOf(sql, Series);
  const memberships = queriesOf(sql, Membership);
  return {
    series: {
      find: unlessEmpty(id => series.find({ id })),
      findByShareCode: shareCode => series.findOne({ shareCode }),
      lock: unlessEmpty(id => series.find({ id }, LOCKED_IN_ORDER)),
      usage: async accountId =>
        (await sql.select<Usage>(USAGE, [accountId]))[0],
      deletedBy: async (cutoff, limit) => {
        const where = { deleted: true, receivedAt: { [Op.lte]: cutoff } };
        return (await series.find(where, { limit })).map(({ id }) => id);
      },
      // In id order, like locks: an insert waits for a rival with the same id.
      add: rows =>
        insertRows(
          sql,
          Series,
          rows.toSorted((a, b) => (a.id < b.id ? -1 : 1)),
        ),
      save: rows => saveRows(sql, Series, rows),
      remove: async id => {
        if (id.length > 0) {
          await series.remove({ id });
        }
      },
      unshareAll: () =>
        series.update(
          { [Op.or]: [{ shared: true }, { shareCode: { [Op.ne]: null } }] },
          { shared: false, shareCode: null, shareCodeExpiresAt: null },
        ),
    },
    memberships: {
      ofSeries: unlessEmpty((seriesId, accountId) =>
        memberships.find({
          seriesId,
          [Op.or]: [{ endReason: null }, ...(accountId ? [{ accountId }] : [])],
        }),
      ),
      feed: (accountId, { version, seriesId }, limit) =>
        sql.select(
          `SELECT ${selectList(columnsOf(Membership))} FROM memberships stored
          WHERE account_id = $1 AND (version, series_id) > ($2, $3)
          ORDER BY version, series_id LIMIT $4`,
          [accountId, version, seriesId, limit],
        ),
      save: rows => saveRows(sql, Membership, rows),
      remove: (accountId, seriesId) =>
        memberships.remove({ accountId, seriesId }),
      removeEditors: () => memberships.remove({ role: 'editor' }),
    },
  };
};
