import { randomUUID } from 'node:crypto';
import {
  addMonths,
  DEFAULT_HORIZON,
  DEFAULT_SETTINGS,
  monthKeyId,
  observationId,
  overrideId,
  pairId,
  SETTINGS_ID,
  targetId,
  type BorrowedPattern,
  type Month,
  type Observation,
  type Override,
  type RecordsByKind,
  type SavedForecast,
  type Series,
  type SeriesEvent,
} from '@monthcast/domain';

// Valid wire records for tests and benchmarks. `step` counts months from the
// series' start.

const START_MONTH: Month = '2020-01';
const FRESH = { updatedAt: 1000, deleted: false };

export const aSeries = (fields: Partial<Series> = {}): Series => ({
  id: randomUUID(),
  ownerId: null,
  name: 'Lawn care',
  unit: 'USD',
  startMonth: START_MONTH,
  ...DEFAULT_SETTINGS,
  horizon: DEFAULT_HORIZON,
  shareCode: null,
  ...FRESH,
  ...fields,
});

const monthOf = (
  seriesId: string,
  step: number,
  idOf: typeof observationId,
) => {
  const month = addMonths(START_MONTH, step);
  return { id: idOf(seriesId, month), seriesId, month, ...FRESH };
};

export const anObservation = (
  seriesId: string,
  step: number,
  fields: Partial<Observation> = {},
): Observation => ({
  ...monthOf(seriesId, step, observationId),
  value: 100 + step,
  ...fields,
});

export const anOverride = (
  seriesId: string,
  step: number,
  fields: Partial<Override> = {},
): Override => ({
  ...monthOf(seriesId, step, overrideId),
  override: 500,
  ...fields,
});

export const anEvent = (
  seriesId: string,
  fields: Partial<SeriesEvent> = {},
): SeriesEvent => ({
  ...monthOf(seriesId, 0, () => randomUUID()),
  kind: 'pastPromo',
  label: 'Spring sale',
  upliftPct: null,
  ...fields,
});

export const aTarget = (
  seriesId: string,
  step: number,
  fields: Partial<RecordsByKind['targets']> = {},
): RecordsByKind['targets'] => ({
  ...monthOf(seriesId, step, targetId),
  value: 900,
  ...fields,
});

export const aBorrowedPattern = (
  sourceName = 'Garden centre',
): BorrowedPattern => ({
  sourceName,
  factors: [0, 0.1 + 0.2, 0.7, 1, 1.5, 2, 2.5, 1.5, 1, 0.75, 0.5, 0.25],
});

export const somePlanningSettings = (
  seriesId: string,
  fields: Partial<RecordsByKind['planningSettings']> = {},
): RecordsByKind['planningSettings'] => ({
  id: SETTINGS_ID,
  seriesId,
  pattern: aBorrowedPattern(),
  totalRule: 'last',
  newNormals: ['2021-03'],
  lastMonthOnSale: '2024-06',
  ...FRESH,
  ...fields,
});

export const aMonthSoFar = (
  seriesId: string,
  step: number,
  fields: Partial<RecordsByKind['monthsSoFar']> = {},
): RecordsByKind['monthsSoFar'] => ({
  ...monthOf(seriesId, step, (_, month) => monthKeyId(month)),
  soFar: { value: 0.1 + 0.2, day: 14 },
  ...fields,
});

export const aSavedForecast = (
  seriesId: string,
  step: number,
  fields: Partial<SavedForecast> = {},
): SavedForecast => ({
  ...monthOf(seriesId, step, (_, month) => monthKeyId(month)),
  generated: 110.25,
  upliftPct: null,
  overridden: true,
  final: 140,
  range: { low: 99.5, high: 121 },
  outlook: { first: START_MONTH, rule: 'sum', value: 1400 },
  ...fields,
});

export const aReview = (
  seriesId: string,
  step: number,
  fields: Partial<RecordsByKind['reviews']> = {},
): RecordsByKind['reviews'] => ({
  ...monthOf(seriesId, step, (_, month) => monthKeyId(month)),
  value: 100 + step,
  asEntered: false,
  ...fields,
});

export const anOverrideNote = (
  seriesId: string,
  step: number,
  fields: Partial<RecordsByKind['overrideNotes']> = {},
): RecordsByKind['overrideNotes'] => ({
  ...monthOf(seriesId, step, (_, month) => monthKeyId(month)),
  text: 'Hotel order',
  ...fields,
});

export const someAccountSettings = (
  fields: Partial<RecordsByKind['accountSettings']> = {},
): RecordsByKind['accountSettings'] => ({
  id: SETTINGS_ID,
  pinnedId: null,
  yearStart: 4,
  ...FRESH,
  ...fields,
});

export const aGroup = (
  fields: Partial<RecordsByKind['groups']> = {},
): RecordsByKind['groups'] => ({
  id: randomUUID(),
  name: 'Profit',
  unit: 'USD',
  totalRule: null,
  ...FRESH,
  ...fields,
});

export const aGroupMember = (
  groupId: string,
  memberId: string,
  fields: Partial<RecordsByKind['groupMembers']> = {},
): RecordsByKind['groupMembers'] => ({
  id: pairId(groupId, memberId),
  groupId,
  memberId,
  factor: -1.25,
  ...FRESH,
  ...fields,
});

export const aGroupTarget = (
  groupId: string,
  step: number,
  fields: Partial<RecordsByKind['groupTargets']> = {},
): RecordsByKind['groupTargets'] => {
  const { id, month } = monthOf(groupId, step, targetId);
  return { id, groupId, month, value: -40.5, ...FRESH, ...fields };
};

export const monthsOf = (seriesId: string, count: number): Observation[] =>
  Array.from({ length: count }, (_, step) => anObservation(seriesId, step));
