import type { z } from 'zod';
import {
  groupMemberSchema,
  groupSchema,
  groupTargetSchema,
} from './groupRecords';
import {
  monthKeyId,
  observationId,
  overrideId,
  pairId,
  SETTINGS_ID,
  targetId,
} from './ids';
import { LIMITS } from './limits';
import {
  observationSchema,
  overrideSchema,
  targetSchema,
} from './monthRecords';
import {
  accountSettingsSchema,
  monthSoFarSchema,
  planningSettingsSchema,
} from './planningRecords';
import { eventSchema, seriesSchema, type Role } from './records';
import {
  eventRepeatSchema,
  overrideNoteSchema,
  reviewSchema,
  savedForecastSchema,
} from './reviewRecords';
import { DEFAULT_HORIZON, DEFAULT_SETTINGS } from './settings';

/** What every synced record has. */
export interface SyncedRecord {
  id: string;
  updatedAt: number;
  deleted: boolean;
}

export type Scope = 'series' | 'account';

/**
 * How a kind's records are held: the one record of a series itself, a number
 * for each month, or a list whose deleted records stay as tombstones.
 */
export type Layout = 'single' | 'months' | 'list';

interface KindRules<Fields, In extends Scope, As extends Layout> {
  schema: z.ZodType<Fields> & { shape: z.ZodRawShape };
  belongsTo: In;
  layout: As;
  /** The least role that may write it. */
  writer: Role;
  /** The most that one series, or one account, may hold. */
  limit: number;
  /** What users call one of them. */
  noun: string;
  /** The id, where it follows from other fields. */
  idOf?(record: NoInfer<Omit<Fields, keyof SyncedRecord>>): string;
  /** For `months`: the field that holds the number. */
  valueField?: string;
  /** Fields whose change alone does not bring a deleted record back. */
  minorFields?: string[];
  /** The first copy stays, whatever the stamps. It can only be deleted. */
  writeOnce?: true;
  /** Read in place of a value that only a newer version knows. */
  fallbacks?: NoInfer<Partial<Fields>>;
}

const kind = <Fields extends SyncedRecord, In extends Scope, As extends Layout>(
  rules: KindRules<Fields, In, As>,
) => rules;

/**
 * Every kind of record, by its name on the wire and in the order of sending.
 * Marks, merging, sync, storage, backup and the server's rules run over this.
 */
const KINDS = {
  series: kind({
    schema: seriesSchema,
    belongsTo: 'series',
    layout: 'single',
    writer: 'owner',
    limit: LIMITS.series,
    noun: 'setting',
    minorFields: ['horizon'],
    fallbacks: { ...DEFAULT_SETTINGS, horizon: DEFAULT_HORIZON },
  }),
  observations: kind({
    schema: observationSchema,
    belongsTo: 'series',
    layout: 'months',
    writer: 'editor',
    limit: LIMITS.monthsPerSeries,
    noun: 'value',
    idOf: ({ seriesId, month }) => observationId(seriesId, month),
    valueField: 'value',
  }),
  overrides: kind({
    schema: overrideSchema,
    belongsTo: 'series',
    layout: 'months',
    writer: 'editor',
    limit: LIMITS.overridesPerSeries,
    noun: 'override',
    idOf: ({ seriesId, month }) => overrideId(seriesId, month),
    valueField: 'override',
  }),
  events: kind({
    schema: eventSchema,
    belongsTo: 'series',
    layout: 'list',
    writer: 'editor',
    limit: LIMITS.eventsPerSeries,
    noun: 'event',
    fallbacks: { kind: 'special' },
  }),
  targets: kind({
    schema: targetSchema,
    belongsTo: 'series',
    layout: 'months',
    writer: 'owner',
    limit: LIMITS.targetsPerSeries,
    noun: 'target',
    idOf: ({ seriesId, month }) => targetId(seriesId, month),
    valueField: 'value',
  }),
  planningSettings: kind({
    schema: planningSettingsSchema,
    belongsTo: 'series',
    layout: 'list',
    writer: 'owner',
    limit: 1,
    noun: 'planning setting',
    idOf: () => SETTINGS_ID,
    fallbacks: { pattern: 'none', totalRule: null },
  }),
  monthsSoFar: kind({
    schema: monthSoFarSchema,
    belongsTo: 'series',
    layout: 'list',
    writer: 'editor',
    limit: LIMITS.monthsSoFarPerSeries,
    noun: 'so-far figure',
    idOf: ({ month }) => monthKeyId(month),
  }),
  savedForecasts: kind({
    schema: savedForecastSchema,
    belongsTo: 'series',
    layout: 'list',
    writer: 'editor',
    limit: LIMITS.monthsPerSeries,
    noun: 'saved forecast',
    idOf: ({ month }) => monthKeyId(month),
    writeOnce: true,
  }),
  reviews: kind({
    schema: reviewSchema,
    belongsTo: 'series',
    layout: 'list',
    writer: 'editor',
    limit: LIMITS.monthsPerSeries,
    noun: 'review',
    idOf: ({ month }) => monthKeyId(month),
  }),
  eventRepeats: kind({
    schema: eventRepeatSchema,
    belongsTo: 'series',
    layout: 'list',
    writer: 'editor',
    limit: LIMITS.eventsPerSeries,
    noun: 'yearly repeat',
  }),
  overrideNotes: kind({
    schema: overrideNoteSchema,
    belongsTo: 'series',
    layout: 'list',
    writer: 'editor',
    limit: LIMITS.overridesPerSeries,
    noun: 'note',
    idOf: ({ month }) => monthKeyId(month),
  }),
  accountSettings: kind({
    schema: accountSettingsSchema,
    belongsTo: 'account',
    layout: 'list',
    writer: 'owner',
    limit: 1,
    noun: 'year setting',
    idOf: () => SETTINGS_ID,
  }),
  groups: kind({
    schema: groupSchema,
    belongsTo: 'account',
    layout: 'list',
    writer: 'owner',
    limit: LIMITS.groups,
    noun: 'group',
    fallbacks: { totalRule: null },
  }),
  groupMembers: kind({
    schema: groupMemberSchema,
    belongsTo: 'account',
    layout: 'list',
    writer: 'owner',
    limit: LIMITS.groupMembers,
    noun: 'group member',
    idOf: ({ groupId, memberId }) => pairId(groupId, memberId),
  }),
  groupTargets: kind({
    schema: groupTargetSchema,
    belongsTo: 'account',
    layout: 'list',
    writer: 'owner',
    limit: LIMITS.groupTargets,
    noun: 'group target',
    idOf: ({ groupId, month }) => targetId(groupId, month),
  }),
};

type Kinds = typeof KINDS;

export type RecordKind = keyof Kinds;

export type RecordsByKind = {
  [Kind in RecordKind]: z.output<Kinds[Kind]['schema']>;
};

/** The kinds whose rules have these values. */
export type KindWhere<Rules> = {
  [Kind in RecordKind]: Kinds[Kind] extends Rules ? Kind : never;
}[RecordKind];

/** The Series record, and what belongs to it. */
export type SeriesKind = KindWhere<{ belongsTo: 'series' }>;
export type ChildKind = Exclude<SeriesKind, 'series'>;
export type AccountKind = KindWhere<{ belongsTo: 'account' }>;

/** The table, typed so that code which is generic in the kind can index it. */
export const KIND_RULES: {
  [Kind in RecordKind]: KindRules<RecordsByKind[Kind], Scope, Layout>;
} = KINDS;

export const RECORD_KINDS = Object.keys(KINDS) as RecordKind[];

export const isAccountKind = (name: RecordKind): name is AccountKind =>
  KINDS[name].belongsTo === 'account';

export const ACCOUNT_KINDS = RECORD_KINDS.filter(isAccountKind);

export const SERIES_KINDS = RECORD_KINDS.filter(
  (name): name is SeriesKind => !isAccountKind(name),
);

export const CHILD_KINDS = SERIES_KINDS.filter(name => name !== 'series');

export const mayWrite = (role: Role | undefined, name: RecordKind): boolean =>
  role === 'owner' || role === KINDS[name].writer;

/** Whether the first of two copies of a record stays, whatever their stamps. */
export const firstStays = (name: RecordKind, ...copies: object[]): boolean =>
  KIND_RULES[name].writeOnce === true &&
  copies.every(copy => !Reflect.get(copy, 'deleted'));

/** An object with an entry for each of the kinds. */
export const byKind = <Kind extends RecordKind, Value>(
  kinds: readonly Kind[],
  valueOf: (name: Kind) => Value,
): Record<Kind, Value> => {
  const values = {} as Record<Kind, Value>;
  for (const name of kinds) {
    values[name] = valueOf(name);
  }
  return values;
};
