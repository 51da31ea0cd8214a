import {
  isMonth,
  KIND_RULES,
  type RecordKind,
  type TotalRule,
  type YearlyPattern,
} from '@monthcast/domain';
import { lowerCase, lowerFirst, upperFirst } from 'es-toolkit';
import { EVENT_KIND_NAMES, TECHNIQUE_NAMES } from '../../config/labels';
import { isLive } from '../../records/access';
import { changedNames, fieldsOf, type Fields } from '../../records/content';
import {
  isNewerInBackup,
  type Difference,
  type Preference,
} from '../../records/differences';
import { patternName } from '../../series/patternWording';
import { wordSoFar } from '../../series/soFar';
import { TOTAL_RULE_NAMES } from '../../series/year/wording';
import type { HeldRecord } from '../../types/records';
import { CALENDAR, formatMonth, formatMonthName } from '../../utils/formatDate';
import { formatExact } from '../../utils/formatNumber';
import type { ChipProps } from '../Chip';

/** Where a field's own name does not read well, or its value needs none. */
const FIELD_LABELS: Record<string, string> = {
  smaWindow: 'SMA window',
  upliftPct: 'uplift %',
  technique: '',
  kind: '',
  label: '',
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

const isEmpty = (value: unknown): boolean => (value ?? '') === '';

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

/** What tells a record from the other copy of it, whose row names `month`. */
const wordRecord = (
  record: HeldRecord,
  other: HeldRecord | undefined,
  month: unknown,
): string => {
  if (!('id' in record)) {
    return record.value === null ? 'no value' : formatExact(record.value);
  }
  const fields = liveFieldsOf(record);
  const others: Fields = { month, ...liveFieldsOf(other) };
  const words = changedNames(others, fields)
    .filter(name => name in FIELD_WORDS || !/^(id|deleted)$|Id$/.test(name))
    .filter(name => !(isEmpty(fields[name]) && isEmpty(others[name])))
    .map(name => wordField(name, fields[name]));
  return record.deleted ? 'deleted' : words.join(', ') || 'nothing set';
};

/** For the kinds that hold several settings in one record. */
const RECORD_NOUNS: Partial<Record<RecordKind, string>> = {
  series: 'settings',
  planningSettings: 'planning settings',
  accountSettings: 'pin and first month',
};

const CHIPS = {
  added: { label: 'Added', accent: 'green' },
  changes: { label: 'Changes', accent: 'amber' },
  stays: { label: 'Stays' },
} satisfies Record<string, ChipProps>;

/** A row: the record as it would be after restoring, over its other copy. */
export const describeDifference = (
  difference: Difference,
  prefer: Preference,
) => {
  const { kind, here, saved } = difference;
  const month = 'month' in saved && isMonth(saved.month) ? saved.month : null;
  const noun = RECORD_NOUNS[kind] ?? KIND_RULES[kind].noun;
  const title = upperFirst(
    [month && formatMonth(month), kind !== 'observations' && noun]
      .filter(Boolean)
      .join(' '),
  );
  const backups = wordRecord(saved, here, month);
  const ours = here ? wordRecord(here, saved, month) : 'nothing';
  if (prefer === 'backup' || isNewerInBackup(difference)) {
    const chip = here ? CHIPS.changes : CHIPS.added;
    return { title, chip, value: upperFirst(backups), caption: `Now: ${ours}` };
  }
  return {
    title,
    chip: CHIPS.stays,
    value: upperFirst(ours),
    caption: `Backup: ${backups}`,
  };
};
