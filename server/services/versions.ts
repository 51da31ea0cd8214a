import { ApiError } from './apiError';
import type { FeedPosition } from './repository';
import type { AccountRow } from './rows';

/**
 * Later than all that these accounts have seen. While they are locked, that
 * gives each of them versions in commit order, whatever the clocks do. Time is
 * mixed in only so that versions go on rising after a backup is restored.
 */
export const nextVersion = (now: number, accounts: AccountRow[]): number =>
  accounts.reduce(
    (version, account) => Math.max(version, account.version + 1),
    now * 1000,
  );

/** The place after every membership of this version. */
export const positionAfter = (version: number): FeedPosition => ({
  version,
  seriesId: 'ffffffff-ffff-ffff-ffff-ffffffffffff',
});

/**
 * A cursor that the account has not reached was given out by a copy that is
 * lost: a backup has been restored, and the cloud ids are not yet replaced.
 */
export const requireSameCloud = (
  account: AccountRow,
  { cloudId, since = 0 }: { cloudId: string; since?: number },
) => {
  if (account.cloudId !== cloudId || since > account.version) {
    throw new ApiError(
      'CLOUD_RESET',
      'The cloud copy was erased or restored since this device last synced.',
    );
  }
};
