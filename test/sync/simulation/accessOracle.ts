import assert from 'node:assert/strict';
import { PULL, PUSH } from '../support/relay';
import { NAME, pushedRecords, wasJudged } from './views';

/**
 * Keeps its own list of members, from the calls in the order that the server
 * took them, and holds every reply to it.
 */
export const createAccessOracle = () => {
  const known = new Map();

  const isMember = (accountId, seriesId) => {
    const series = known.get(seriesId);
    return (
      series !== undefined &&
      !series.purged &&
      (series.ownerId === accountId || series.editors.has(accountId))
    );
  };
  const isDeleted = seriesId => known.get(seriesId).deleted;

  const ownedBy = (accountId, seriesId) => {
    const series = known.get(seriesId);
    assert.equal(series.ownerId, accountId, 'Someone acted as the owner.');
    return series;
  };

  const applySeries = (accountId, { seriesId, value }) => {
    if (!known.has(seriesId)) {
      known.set(seriesId, { ownerId: accountId, editors: new Set() });
    }
    const series = ownedBy(accountId, seriesId);
    series.deleted = value === null;
    if (series.deleted) {
      series.editors.clear();
      series.code = null;
    }
  };

  // Each gives the series that its reply entitles the device to remove.
  const routes = {
    [PULL]: ({ accountId, reply }) => {
      const { changes, removed } = reply.body;
      for (const { series } of changes) {
        assert(isMember(accountId, series.id), 'A non-member pulled a series.');
        assert(!series.shareCode || ownedBy(accountId, series.id));
      }
      for (const { seriesId } of removed) {
        assert(!isMember(accountId, seriesId), 'A member was turned out.');
      }
      return [
        ...changes.flatMap(({ series }) => (series.deleted ? series.id : [])),
        ...removed.map(({ seriesId }) => seriesId),
      ];
    },
    [PUSH]: call =>
      pushedRecords(call).flatMap(record => {
        const { seriesId, key, result } = record;
        if (key === NAME && result.status === 'applied') {
          applySeries(call.accountId, record);
        }
        const member = isMember(call.accountId, seriesId);
        if (wasJudged(result)) {
          assert(member, 'A non-member wrote to or read from a series.');
          return isDeleted(seriesId) ? seriesId : [];
        }
        if (result.status === 'gone') {
          assert(!member || isDeleted(seriesId), 'A member was turned out.');
          return seriesId;
        }
        assert.match(result.status, /clock|noSeries/);
        return [];
      }),
    'POST /share/create': ({ accountId, body, reply }) => {
      ownedBy(accountId, body.seriesId).code = reply.body.shareCode;
    },
    'POST /share/join': ({ accountId, body, reply }) => {
      const series = known.get(reply.body.seriesId);
      assert.equal(body.shareCode, series.code, 'A void code let someone in.');
      if (series.ownerId !== accountId) {
        series.editors.add(accountId);
      }
    },
    'POST /share/revoke': ({ accountId, body: { seriesId, userId } }) => {
      if (known.get(seriesId).editors.delete(userId) && userId !== accountId) {
        ownedBy(accountId, seriesId).code = null;
      }
    },
  };

  return {
    known,
    isMember,
    served: call => routes[call.route]?.(call) ?? [],
  };
};
