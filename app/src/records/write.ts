import { isMonth, KIND_RULES, type RecordKind } from '@monthcast/domain';
import { omit } from 'es-toolkit';
import {
  Mark,
  type FieldRecord,
  type HeldRecord,
  type MonthRecord,
} from '../types/records';
import { countOf } from '../utils/formatNumber';
import { Refusal } from '../utils/refusal';
import {
  finderOf,
  heldOf,
  isSeriesDoc,
  keyOf,
  layoutOf,
  putRecords,
  type Doc,
} from './access';
import { changedNames, fieldsOf, type Content, type Fields } from './content';

/** An edit beats the value that it replaces, even on a clock that is behind. */
export const stampAfter = (old: HeldRecord | undefined, now: number): number =>
  Math.max(now, (old?.updatedAt ?? 0) + 1);

const changeFields = (
  old: FieldRecord,
  changes: Fields,
  now: number,
): FieldRecord | null => {
  const fields = fieldsOf(old);
  const names = changedNames(fields, changes);
  if (names.length === 0) {
    return null;
  }
  const replaced = { ...old.unsent?.replaced };
  for (const name of names) {
    replaced[name] ??= [fields[name]];
  }
  return {
    ...old,
    ...changes,
    ...(old.unknown && { unknown: omit(old.unknown, names) }),
    updatedAt: stampAfter(old, now),
    mark: Mark.pending,
    unsent: { baseStamp: old.unsent?.baseStamp ?? old.updatedAt, replaced },
  };
};

/** Null if the record is as the content says already. */
const written = (
  old: HeldRecord | undefined,
  content: Content,
  now: number,
): HeldRecord | null => {
  const updatedAt = stampAfter(old, now);
  if ('id' in content) {
    return old
      ? changeFields(old as FieldRecord, content, now)
      : { deleted: false, ...content, updatedAt, mark: Mark.pending };
  }
  const { month, value } = content;
  return value === ((old as MonthRecord | undefined)?.value ?? null)
    ? null
    : { month, value, updatedAt, mark: Mark.pending };
};

/** Refuses a change that takes one kind's records past its limit. */
export const checkLimit = (before: Doc, after: Doc, kind: RecordKind): void => {
  const { limit, layout, noun } = KIND_RULES[kind];
  const sizeIn = (doc: Doc) => layoutOf(kind).size(heldOf(doc, kind));
  if (sizeIn(after) > Math.max(limit, sizeIn(before))) {
    const subject = isSeriesDoc(after)
      ? `“${after.series.name}”`
      : 'An account';
    throw new Refusal(
      layout === 'months'
        ? `${subject} would be too long: a series spans at most ${limit / 12} years.`
        : `${subject} can have at most ${countOf(limit, noun)}.`,
    );
  }
};

/**
 * A user's change to records of one kind, made at `now`. What it changes is
 * stamped and marked pending. If nothing is, it gives the same document.
 */
export const writeRecords = <D extends Doc>(
  doc: D,
  kind: RecordKind,
  contents: readonly Content[],
  now: number,
): D => {
  const find = finderOf(doc, kind);
  const records = contents
    .map(content => written(find(keyOf(content)), content, now))
    .filter(record => record !== null);
  if (records.some(record => 'month' in record && !isMonth(record.month))) {
    throw new Refusal('Months run from 1900 to 2199.');
  }
  const edited = putRecords(doc, kind, records);
  checkLimit(doc, edited, kind);
  return edited;
};
