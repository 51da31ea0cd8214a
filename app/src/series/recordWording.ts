import {
  isMonth,
  KIND_RULES,
  type Month,
  type RecordKind,
  type TotalRule,
  type YearlyPattern,
} from '@monthcast/domain';
import { compact, lowerCase, lowerFirst, upperFirst } from 'es-toolkit';
import { EVENT_KIND_NAMES, TECHNIQUE_NAMES } from '../config/labels';
import { isLive } from '../records/access';
import { changedNames, fieldsOf, type Fields } from '../records/content';
import type { HeldRecord } from '../types/records';
import { CALENDAR, formatMonth, formatMonthName } from '../utils/formatDate';
import { formatList } from '../utils/formatNames';
import { formatExact } from '../utils/formatNumber';
import { patternName } from './patternWording';
import { wordSoFar } from './soFar';
import { TOTAL_RULE_NAMES } from './year/wording';

/** Where a field's own name does not read well, or its value needs none. */
const FIELD_LABELS: Record<string, string> = {
  smaWindow: 'SMA window',
  upliftPct: 'uplift %',
  technique: '',
  kind: '',
  label: '',
  text: '',
};

const VALUE_NAMES: Record<string, Record<string, string>> = {
  technique: TECHNIQUE_NAMES,
  kind: EVENT_KIND_NAMES,
};

const wordValue = (name: string, value: unknown): string => {
  if (typeof value === 'boolean') {
    return value ? 'on' : 'off';
  }
  if (typeof value === 'number') {
    return formatExact(value);
  }
  if (/month$/i.test(name) && isMonth(value)) {
    return formatMonth(value);
  }
  return VALUE_NAMES[name]?.[`${value}`] ?? `“${value}”`;
};

const isEmpty = (value: unknown): boolean => `${value ?? ''}` === '';

const wordPattern = (pattern: YearlyPattern | null): string => {
  if (pattern === null) {
    return 'no yearly pattern';
  }
  return `yearly pattern ${pattern === 'none' ? 'removed' : lowerFirst(patternName(pattern))}`;
};

/** For the fields that are more than a label and a value. */
const FIELD_WORDS: Record<string, (value: never) => string> = {
  pattern: wordPattern,
  soFar: wordSoFar,
  newNormals: (months: Month[]) =>
    months.length > 0
      ? `new normal from ${formatList(months.map(formatMonth))}`
      : 'no new normal',
  lastMonthOnSale: (month: Month | null) =>
    month ? `discontinued after ${formatMonth(month)}` : 'on sale',
  asEntered: (asEntered: boolean) =>
    asEntered ? 'used as entered' : 'reviewed',
  totalRule: (rule: TotalRule | null) =>
    `a year is ${rule ? lowerFirst(TOTAL_RULE_NAMES[rule]) : 'added up as the app guesses'}`,
  pinnedId: (id: string | null) => (id ? 'a pin' : 'no pin'),
  yearStart: (month: number) =>
    `years start in ${formatMonthName(CALENDAR[month - 1])}`,
};

const wordField = (name: string, value: unknown): string => {
  if (name in FIELD_WORDS) {
    return FIELD_WORDS[name](value as never);
  }
  const label = FIELD_LABELS[name] ?? lowerCase(name);
  return isEmpty(value)
    ? `no ${label || name}`
    : `${label} ${wordValue(name, value)}`.trim();
};

const liveFieldsOf = (record?: HeldRecord): Fields =>
  record && 'id' in record && isLive(record) ? fieldsOf(record) : {};

const isKeyField = (name: string): boolean => /^(id|deleted)$|Id$/.test(name);

/** What tells a record from the other copy of it, whose row names `month`. */
export const wordRecord = (
  record: HeldRecord,
  other: HeldRecord | undefined,
  month: unknown,
): string => {
  if (!('id' in record)) {
    return record.value === null ? 'no value' : formatExact(record.value);
  }
  if ('final' in record && !record.deleted) {
    return formatExact(Number(record.final));
  }
  const fields = liveFieldsOf(record);
  const others: Fields = { month, ...liveFieldsOf(other) };
  const words = changedNames(others, fields)
    .filter(name => name in FIELD_WORDS || !isKeyField(name))
    .filter(name => !(isEmpty(fields[name]) && isEmpty(others[name])))
    .map(name => wordField(name, fields[name]));
  const isMark = Object.keys(fields).every(isKeyField);
  return record.deleted
    ? 'deleted'
    : words.join(', ') || (isMark ? 'on' : 'nothing set');
};

/** For the kinds that hold several settings in one record. */
const RECORD_NOUNS: Partial<Record<RecordKind, string>> = {
  series: 'settings',
  planningSettings: 'planning settings',
  accountSettings: 'pin and first month',
};

export const monthOfRecord = (record: HeldRecord): Month | null =>
  'month' in record && isMonth(record.month) ? record.month : null;

/** "Sep 2027 override" */
export const titleOfRecord = (kind: RecordKind, record: HeldRecord): string => {
  const month = monthOfRecord(record);
  const noun = RECORD_NOUNS[kind] ?? KIND_RULES[kind].noun;
  return upperFirst(
    compact([
      month && formatMonth(month),
      kind !== 'observations' && noun,
    ]).join(' '),
  );
};
