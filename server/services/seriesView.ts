import type { Role, Series } from '@monthcast/domain';
import type { MembershipRow, SeriesRow } from './rows';
import { NO_SHARE_CODE } from './write';

export const hasValidShareCode = (row: SeriesRow, now: number): boolean =>
  row.shareCodeExpiresAt !== null && row.shareCodeExpiresAt > now;

/** Only the owner is shown the code, and only while it works. */
export const visibleShareCode = (row: SeriesRow, role: Role, now: number) =>
  role === 'owner' && hasValidShareCode(row, now)
    ? { shareCode: row.shareCode, shareCodeExpiresAt: row.shareCodeExpiresAt }
    : NO_SHARE_CODE;

/** The Series record as a member with this role may see it. */
export const toSeriesRecord = (
  row: SeriesRow,
  role: Role,
  now: number,
): Series => ({
  id: row.id,
  ownerId: row.ownerId,
  name: row.name,
  unit: row.unit,
  startMonth: row.startMonth,
  technique: row.technique,
  smaWindow: row.smaWindow,
  alpha: row.alpha,
  beta: row.beta,
  gamma: row.gamma,
  seasonal: row.seasonal,
  outlierCorrection: row.outlierCorrection,
  horizon: row.horizon,
  shareCode: visibleShareCode(row, role, now).shareCode,
  updatedAt: row.updatedAt,
  deleted: row.deleted,
});

/** Editors need not know each other, so their addresses are not passed on. */
export const maySeeAddress = (
  reader: MembershipRow,
  member: MembershipRow,
): boolean =>
  reader.role === 'owner' ||
  member.role === 'owner' ||
  member.accountId === reader.accountId;
