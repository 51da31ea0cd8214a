import type { Steps } from '@monthcast/domain';
import {
  classesBy,
  classesOf,
  labelsOf,
  refine,
  type Classes,
  type Labels,
} from '../columns/labels';
import { columnsAs } from '../columns/mapped';
import { contextOf, type Table } from '../layout/table';
import { bestOf, countOf } from '../lists';
import { idsOf, type Mapping, type Role } from '../mapping';
import type { Profile, Survey } from './profiles';

/** A column of labels that has no role yet. */
export type Candidate = Pick<Profile, 'id' | 'heading' | 'kind'> &
  Labels & { carried: boolean };

export function* readCandidates(
  table: Table,
  mapping: Mapping,
  { rows, profiles }: Survey,
  test: (profile: Profile) => boolean = () => true,
): Steps<Candidate[]> {
  const free = idsOf(mapping, 'ignored');
  const labels = profiles.filter(
    ({ id, kind }) => kind !== 'figures' && free.includes(id),
  );
  const [dates] = columnsAs(table, mapping, 'date', 'year');
  const inner = dates ?? labels[labels.length - 1];
  const candidates: Candidate[] = [];
  for (const profile of labels.filter(test)) {
    const { column, run } = profile;
    // An outline writes a group once, and leaves it out of the rows below.
    const carried =
      column.position < inner?.column.position &&
      run[0] !== '' &&
      countOf(rows, column.cellAt) <= rows.length * (table.across ? 0.75 : 0.5);
    candidates.push({
      ...profile,
      carried,
      ...(yield* labelsOf({ column, carried })),
    });
  }
  return candidates;
}

/** The sections as a candidate, for a table that gives its dates again under each. */
export function* sectionsOf(table: Table): Steps<Candidate> {
  const column = contextOf(table, 'Section');
  const { id, heading } = column;
  return {
    id,
    heading,
    kind: 'text',
    carried: false,
    ...(yield* labelsOf({ column })),
  };
}

const MOST_KEY_COLUMNS = 4;

/**
 * Adds the fewest columns that tell apart the rows of one date. A column must
 * settle more repeats than it makes series, which a remark or an invoice number
 * does not.
 */
export function* extendKey(
  start: readonly Candidate[],
  candidates: readonly Candidate[],
  rows: number[],
  slots: Classes,
): Steps<Candidate[]> {
  const key = [...start];
  const gain = Math.min(2, slots.count * 0.75);
  let told = classesBy(rows, key, slots);
  while (told.count < rows.length && key.length < MOST_KEY_COLUMNS) {
    const series = classesBy(rows, key);
    const trials = [];
    for (const labels of candidates) {
      const classes = refine(told, rows, labels);
      const added = refine(series, rows, labels).count - series.count;
      if (classes.count - told.count >= Math.max(1, added * gain)) {
        trials.push({ labels, classes });
      }
      yield 0;
    }
    const best = bestOf(trials, ({ labels, classes }) => [
      classes.count,
      labels.kind === 'text',
      -labels.count,
    ]);
    if (!best) {
      break;
    }
    key.push(best.labels);
    told = best.classes;
  }
  return key;
}

export function* labelsAs(
  table: Table,
  mapping: Mapping,
  ...roles: Role[]
): Steps<Labels[]> {
  const columns: Labels[] = [];
  for (const mapped of columnsAs(table, mapping, ...roles)) {
    columns.push(yield* labelsOf(mapped));
  }
  return columns;
}

/** The classes of the rows that share a date, a key and a currency. */
export function* slotsOf(
  table: Table,
  mapping: Mapping,
  { rows, dates }: Survey,
): Steps<Classes> {
  const key = yield* labelsAs(table, mapping, 'key', 'currency');
  return classesBy(rows, key, classesOf(rows, dates));
}
