import {
  beatsServerCopy,
  firstStays,
  type PushResult,
  type RecordKind,
  type SyncedRecord,
} from '@monthcast/domain';

/** Decides on a record that its sender may write. */
export const verdictOn = <Pushed extends SyncedRecord>(
  kind: RecordKind,
  record: Pushed,
  stored: Pushed | undefined,
  { latestStamp, hasRoom }: { latestStamp: number; hasRoom: boolean },
): PushResult<Pushed> => {
  if (record.updatedAt > latestStamp) {
    return { status: 'clock' };
  }
  if (
    stored &&
    (firstStays(kind, stored, record) || !beatsServerCopy(record, stored))
  ) {
    return { status: 'stale', record: stored };
  }
  return { status: hasRoom ? 'applied' : 'limit' };
};
