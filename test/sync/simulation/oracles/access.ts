import assert from 'node:assert/strict';
import { KIND_RULES } from '@monthcast/domain';
import { PULL, PUSH } from '../../support/relay';
import {
  ACCOUNT_DOC,
  kindOf,
  pushedRecords,
  SERIES,
  wasJudged,
} from '../views';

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

  const applySeries = (accountId, seriesId, { deleted }) => {
    if (!known.has(seriesId) || known.get(seriesId).purged) {
      known.set(seriesId, { ownerId: accountId, editors: new Set() });
    }
    const series = ownedBy(accountId, seriesId);
    series.deleted = deleted;
    if (series.deleted) {
      series.editors.clear();
      series.code = null;
    }
  };

  const checkResult = (accountId, { docId: seriesId, key, values, result }) => {
    if (key === SERIES && result.status === 'applied') {
      applySeries(accountId, seriesId, values);
    }
    const member = isMember(accountId, seriesId);
    const isOwners = KIND_RULES[kindOf(key)].writer === 'owner';
    if (wasJudged(result)) {
      assert(member, 'A non-member wrote to or read from a series.');
      assert(!isOwners || ownedBy(accountId, seriesId));
    } else if (result.status === 'gone') {
      assert(!member || isDeleted(seriesId), 'A member was turned out.');
    } else if (result.status === 'forbidden') {
      assert(isOwners && known.get(seriesId).ownerId !== accountId);
    } else {
      assert.match(result.status, member ? /clock/ : /clock|noSeries/);
    }
  };

  const routes = {
    [PULL]: ({ accountId, reply }) => {
      const { changes, removed } = reply.body;
      for (const { series, role } of changes) {
        assert(isMember(accountId, series.id), 'A non-member pulled a series.');
        const owns = known.get(series.id).ownerId === accountId;
        assert.equal(role, owns ? 'owner' : 'editor');
        assert(owns || !series.shareCode, 'An editor was shown the code.');
      }
      for (const { seriesId } of removed) {
        assert(!isMember(accountId, seriesId), 'A member was turned out.');
      }
    },
    [PUSH]: call =>
      pushedRecords(call)
        .filter(({ docId }) => docId !== ACCOUNT_DOC)
        .forEach(record => checkResult(call.accountId, record)),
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
    served: call => routes[call.route]?.(call),
    /** Every deleted series has outlived its 90 days. */
    purge: () =>
      known.forEach(series => {
        series.purged = series.deleted;
      }),
  };
};
