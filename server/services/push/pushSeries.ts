import { LIMITS, type PushResult, type Series } from '@monthcast/domain';
import { toSeriesRecord } from '../seriesView';
import { NO_SHARE_CODE, type SeriesWrite } from '../seriesWrite';
import type { Entries } from './entries';
import { takesRoom, verdictOn, withRoomForTombstones } from './verdict';

const QUOTA = withRoomForTombstones(LIMITS.series);

const apply = (write: SeriesWrite, record: Series) => {
  const stored = write.seriesOf(record.id);
  // The server alone sets the owner and the code, whatever the record says.
  const { shareCode, shareCodeExpiresAt } =
    stored && !record.deleted ? stored : NO_SHARE_CODE;
  write.putSeries({
    ...record,
    ownerId: write.caller.id,
    shareCode,
    shareCodeExpiresAt,
    shared: stored?.shared ?? false,
    purgedThrough: stored?.purgedThrough ?? 0,
    receivedAt: write.now,
  });

  if (!stored) {
    write.admitCaller(record.id, 'owner');
  } else if (record.deleted) {
    write
      .membersOf(record.id)
      .filter(({ role }) => role === 'editor')
      .forEach(editor => write.endMembership(editor, 'deleted'));
  }
};

/** `revived` says that a deleted series came back, with its old children. */
export const pushSeries = async (
  write: SeriesWrite,
  entries: Entries<Series>,
): Promise<{ results: PushResult<Series>[]; revived: boolean }> => {
  const { store, now, caller } = write;
  const grows = entries.records.some(record =>
    takesRoom(record, write.seriesOf(record.id)),
  );
  const usage = grows ? await store.series.usage(caller.id) : undefined;
  let revived = false;

  const results = entries.judge(record => {
    if (write.ownMembership(record.id)?.endReason) {
      return { status: 'gone' };
    }
    const row = write.seriesOf(record.id);
    if (row && row.ownerId !== caller.id) {
      return { status: 'forbidden' };
    }
    const stored = row && toSeriesRecord(row, 'owner', now);
    const result = verdictOn(record, stored, { now, usage, quota: QUOTA });
    if (result.status === 'applied') {
      apply(write, record);
      if (stored?.deleted && !record.deleted) {
        write.resend(record.id);
        revived = true;
      }
    }
    return result;
  });
  return { results, revived };
};
