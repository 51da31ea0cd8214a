import { randomUUID } from 'node:crypto';
import {
  addMonths,
  DEFAULT_HORIZON,
  DEFAULT_SETTINGS,
  observationId,
  overrideId,
  type Month,
  type Observation,
  type Override,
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

export const monthsOf = (seriesId: string, count: number): Observation[] =>
  Array.from({ length: count }, (_, step) => anObservation(seriesId, step));
