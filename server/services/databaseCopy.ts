import type { Context } from './types';

type Database = Pick<Context, 'repository'>;

export const COPY_NOTICE = `The database at DATABASE_URL is a copy: it has been restored, moved, upgraded or failed over to. Nothing is served until you say whether it lost anything.

If it may lack even one write, as a backup or a lagging replica does, or if you are not sure, run this. Everyone signs in again, devices upload what they hold, and owners share again:

  npm run after-restore -w server

If it has every write, because the server was stopped before the copy was made or the replica was synchronous, run this. Users notice nothing:

  npm run after-move -w server`;

export const isUnconfirmedCopy = ({ repository }: Database) =>
  repository.run(store => store.identity.isCopy());

/** For a copy that lost nothing. */
export const confirmAfterMove = ({ repository }: Database) =>
  repository.transaction(store => store.identity.confirm());

/**
 * A backup brings back tokens, codes and memberships that may have been ended
 * since, and lacks edits that devices believe to be synced. This withdraws all
 * that access, and makes every device offer its data again.
 */
export const resetAfterRestore = ({ repository }: Database) =>
  repository.transaction(async store => {
    await store.series.unshareAll();
    await store.accounts.replaceEveryCloudId();
    await store.memberships.removeEditors();
    await store.sessions.removeExpired(Number.MAX_SAFE_INTEGER);
    await store.challenges.removeExpired(Number.MAX_SAFE_INTEGER);
    await store.identity.confirm();
  });
