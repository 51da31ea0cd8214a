import {
  KIND_RULES,
  LIMITS,
  type RecordKind,
  type Scope,
  type SyncedRecord,
} from '@monthcast/domain';
import type { AccountRow, ParentRow, SeriesRow, Usage } from './rows';

export const NO_USAGE: Usage = { live: 0, stored: 0 };

export const plus = (a: Usage, b: Usage): Usage => ({
  live: a.live + b.live,
  stored: a.stored + b.stored,
});

export const minus = (a: Usage, b: Usage): Usage =>
  plus(a, { live: -b.live, stored: -b.stored });

/** Neither a tombstone nor a cleared month. */
export const isLive = (kind: RecordKind, record: SyncedRecord): boolean => {
  const { valueField } = KIND_RULES[kind];
  const isCleared = valueField && Reflect.get(record, valueField) === null;
  return !record.deleted && !isCleared;
};

export const usageOfRecord = (
  kind: RecordKind,
  record: SyncedRecord | undefined,
): Usage =>
  record ? { live: Number(isLive(kind, record)), stored: 1 } : NO_USAGE;

const usageWithin = ({ usage }: ParentRow): Usage =>
  Object.values(usage).reduce(plus, NO_USAGE);

/** Of the Series record and its children. Nothing in a deleted series is live. */
export const usageOfSeries = (row: SeriesRow | undefined): Usage => {
  if (!row) {
    return NO_USAGE;
  }
  const { live, stored } = usageWithin(row);
  return { live: row.deleted ? 0 : live + 1, stored: stored + 1 };
};

/**
 * Stored records for each live one that a limit allows. It bounds what adding
 * and deleting can pile up before the purge. An account's own records get less
 * room, because a pull sends them in one reply.
 */
const STORED_PER_LIVE: Record<Scope, number> = { series: 10, account: 2 };

/** What adds nothing always fits, even where the quota is already exceeded. */
const fits = (usage: Usage, gain: Usage, quota: Usage): boolean =>
  gain.live <= Math.max(0, quota.live - usage.live) &&
  gain.stored <= Math.max(0, quota.stored - usage.stored);

export const fitsKindLimit = (kind: RecordKind, usage: Usage, gain: Usage) => {
  const { limit, layout, belongsTo } = KIND_RULES[kind];
  return fits(usage, gain, {
    live: limit,
    // The calendar bounds the months.
    stored: layout === 'months' ? Infinity : limit * STORED_PER_LIVE[belongsTo],
  });
};

export const usageOfAccount = (owner: AccountRow): Usage =>
  plus(owner.seriesUsage, usageWithin(owner));

export const fitsAccountLimit = (usage: Usage, gain: Usage) =>
  fits(usage, gain, {
    live: LIMITS.records,
    stored: LIMITS.records * STORED_PER_LIVE.account,
  });
