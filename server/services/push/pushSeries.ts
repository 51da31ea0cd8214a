import { mayWrite, type PushResult, type Series } from '@monthcast/domain';
import type { SeriesRow } from '../rows';
import { toSeriesRecord } from '../seriesView';
import {
  fitsAccountLimit,
  fitsKindLimit,
  minus,
  NO_USAGE,
  plus,
  usageOfAccount,
  usageOfRecord,
  usageOfSeries,
} from '../usage';
import { timeOf } from '../versions';
import { NO_SHARE_CODE, type Write } from '../write';
import type { Entries } from './entries';
import { verdictOn } from './verdict';

const refusalOf = (write: Write, record: Series) => {
  const membership = write.ownMembership(record.id);
  const row = write.seriesOf(record.id);
  if (membership?.endReason) {
    // Once nobody holds the id, an act later than the end starts a new series.
    const startsAnew =
      !row && !record.deleted && record.updatedAt > timeOf(membership.version);
    return startsAnew ? null : 'gone';
  }
  return row && !mayWrite(membership?.role, 'series') ? 'forbidden' : null;
};

const toRow = (write: Write, record: Series): SeriesRow => {
  const stored = write.seriesOf(record.id);
  // The server alone sets the owner and the code, whatever the record says.
  const { shareCode, shareCodeExpiresAt } =
    stored && !record.deleted ? stored : NO_SHARE_CODE;
  return {
    ...record,
    ownerId: stored?.ownerId ?? write.caller.id,
    shareCode,
    shareCodeExpiresAt,
    shared: stored?.shared ?? false,
    usage: stored?.usage ?? {},
    purgedThrough: stored?.purgedThrough ?? 0,
    receivedAt: write.now,
  };
};

const apply = (write: Write, row: SeriesRow) => {
  const { id } = row;
  const stored = write.seriesOf(id);
  const wasDeleted = stored?.deleted || write.ownMembership(id)?.endReason;
  write.putSeries(row);
  if (!stored) {
    write.admitCaller(id, 'owner');
  }
  if (row.deleted) {
    write
      .membersOf(id)
      .filter(({ role }) => role === 'editor')
      .forEach(editor => write.endMembership(editor, 'deleted'));
  } else if (wasDeleted) {
    const { version } = write;
    write.announce(id, { wholeVersion: version, revivedVersion: version });
  }
};

/** What the record adds to the number of the account's series. */
const gainInSeries = (write: Write, record: Series) =>
  minus(
    usageOfRecord('series', record),
    usageOfRecord('series', write.seriesOf(record.id)),
  );

/** `revived` says that a deleted series came back, with its old children. */
export const pushSeries = async (
  write: Write,
  entries: Entries<Series>,
  latestStamp: number,
): Promise<{ results: PushResult<Series>[]; revived: boolean }> => {
  const grows = entries.records
    .map(record => gainInSeries(write, record))
    .some(({ live, stored }) => live > 0 || stored > 0);
  let held = grows ? await write.store.series.usage(write.caller.id) : NO_USAGE;
  let revived = false;

  const results = entries.judge(record => {
    const status = refusalOf(write, record);
    if (status) {
      return { status };
    }
    const before = write.seriesOf(record.id);
    const after = toRow(write, record);
    const seriesGain = gainInSeries(write, record);
    const recordGain = minus(usageOfSeries(after), usageOfSeries(before));
    const hasRoom =
      fitsKindLimit('series', held, seriesGain) &&
      fitsAccountLimit(usageOfAccount(write.caller), recordGain);
    const stored = before && toSeriesRecord(before, 'owner', write.now);
    const result = verdictOn('series', record, stored, {
      latestStamp,
      hasRoom,
    });
    if (result.status === 'applied') {
      apply(write, after);
      held = plus(held, seriesGain);
      revived ||= Boolean(before?.deleted) && !after.deleted;
    }
    return result;
  });
  return { results, revived };
};
