import { latestAllowedStamp } from '@monthcast/domain';
import { ApiError } from './apiError';
import type { FeedPosition } from './repository';
import type { AccountRow } from './rows';

const VERSIONS_PER_MS = 1000;

/**
 * At least 1 ms later than all that these accounts have seen. While they are
 * locked, that gives each of them versions in commit order, whatever the clocks
 * do. It is never before `now`, so versions go on rising after a restore.
 */
export const nextVersion = (now: number, accounts: AccountRow[]): number =>
  accounts.reduce(
    (version, account) => Math.max(version, account.version + VERSIONS_PER_MS),
    now * VERSIONS_PER_MS,
  );

/** When a write happened, by a clock that never runs backwards. */
export const timeOf = (version: number): number =>
  Math.floor(version / VERSIONS_PER_MS);

/**
 * A write raises this by at least 1 ms for every member of what it changed. So
 * they can replace any stored record with its stamp + 1, even one that was
 * accepted while the server's clock ran ahead.
 */
export const latestStampFor = (account: AccountRow, now: number): number =>
  latestAllowedStamp(Math.max(now, timeOf(account.version) + 1));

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
