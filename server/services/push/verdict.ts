import {
  beatsServerCopy,
  latestAllowedStamp,
  type PushResult,
} from '@monthcast/domain';
import type { Usage } from '../repository';

interface Synced {
  updatedAt: number;
  deleted: boolean;
}

/**
 * Tombstones do not count against a limit that users see. This bounds what
 * adding and deleting can pile up before the purge.
 */
export const withRoomForTombstones = (live: number): Usage => ({
  live,
  stored: 10 * live,
});

const isLive = (record?: Synced) => Number(record?.deleted === false);

/** Whether storing `record` could pass a limit, which makes it worth a count. */
export const takesRoom = (record: Synced, stored?: Synced): boolean =>
  !stored || isLive(record) > isLive(stored);

/**
 * Decides on a record that its sender may write. If it applies, it is added to
 * `usage`, which may be missing only where nothing takes room.
 */
export const verdictOn = <Pushed extends Synced>(
  record: Pushed,
  stored: Pushed | undefined,
  { now, usage, quota }: { now: number; usage?: Usage; quota: Usage },
): PushResult<Pushed> => {
  if (record.updatedAt > latestAllowedStamp(now)) {
    return { status: 'clock' };
  }
  if (stored && !beatsServerCopy(record, stored)) {
    return { status: 'stale', record: stored };
  }
  if (usage) {
    const liveGain = isLive(record) - isLive(stored);
    if (
      (liveGain > 0 && usage.live >= quota.live) ||
      (!stored && usage.stored >= quota.stored)
    ) {
      return { status: 'limit' };
    }
    usage.live += liveGain;
    usage.stored += stored ? 0 : 1;
  }
  return { status: 'applied' };
};
