import { fn, Op } from 'sequelize';
import type { Store } from '../services/repository';
import { insertRows, lockOrAdd, saveRows } from './bulk';
import type { AccessModels } from './models/access';
import { LOCKED, LOCKED_IN_ORDER, queriesOf } from './queries';
import type { Sql } from './sql';

type AccessStore = Pick<
  Store,
  'accounts' | 'sessions' | 'challenges' | 'attempts' | 'subscriptions'
>;

const expiredBy = (now: number) => ({ expiresAt: { [Op.lte]: now } });

const newCloudId = () => ({ cloudId: fn('gen_random_uuid') });

export const createAccessStore = (
  sql: Sql,
  { Account, Session, Challenge, Attempts, Subscription }: AccessModels,
): AccessStore => {
  const accounts = queriesOf(sql, Account);
  const sessions = queriesOf(sql, Session);
  const challenges = queriesOf(sql, Challenge);
  const subscriptions = queriesOf(sql, Subscription);
  return {
    accounts: {
      find: id => accounts.find({ id }),
      lock: id => accounts.find({ id }, LOCKED_IN_ORDER),
      lockOrAdd: row => lockOrAdd(sql, Account, row, 'email'),
      save: rows => saveRows(sql, Account, rows),
      replaceCloudId: id => accounts.update({ id }, newCloudId()),
      replaceEveryCloudId: () => accounts.update({}, newCloudId()),
      remove: id => accounts.remove({ id }),
    },
    sessions: {
      find: tokenHash => sessions.findOne({ tokenHash }),
      add: row => insertRows(sql, Session, [row]),
      extend: (tokenHash, expiresAt) =>
        sessions.update({ tokenHash }, { expiresAt }),
      remove: tokenHash => sessions.remove({ tokenHash }),
      removeExpired: now => sessions.remove(expiredBy(now)),
    },
    challenges: {
      lock: id => challenges.findOne({ id }, LOCKED),
      save: row => saveRows(sql, Challenge, [row]),
      remove: id => challenges.remove({ id }),
      removeExpired: now => challenges.remove(expiredBy(now)),
    },
    attempts: {
      lockOrAdd: row => lockOrAdd(sql, Attempts, row, 'key_hash'),
      save: row => saveRows(sql, Attempts, [row]),
      removeExpired: now => queriesOf(sql, Attempts).remove(expiredBy(now)),
    },
    subscriptions: {
      ofAccount: accountId => subscriptions.find({ accountId }),
      lock: id => subscriptions.findOne({ id }, LOCKED),
      lockOrAdd: row => lockOrAdd(sql, Subscription, row, 'id'),
      lockDue: (now, limit) =>
        subscriptions.find(
          { nextCheckAt: { [Op.lte]: now } },
          { ...LOCKED, skipLocked: true, order: ['nextCheckAt'], limit },
        ),
      save: rows => saveRows(sql, Subscription, rows),
    },
  };
};
