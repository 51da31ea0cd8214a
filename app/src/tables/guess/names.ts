import type { Steps } from '@monthcast/domain';
import { textOf } from '../cells/cell';
import { isDescriptionHeading, isGroupHeading } from '../cells/headings';
import { classesBy, labelAt, refine } from '../columns/labels';
import { columnsAs } from '../columns/mapped';
import { contextOf, type Table } from '../layout/table';
import { idsOf, withColumn, withRoleFor, type Mapping } from '../mapping';
import { extendKey, labelsAs, readCandidates } from './candidates';
import type { Survey } from './profiles';

const isCode = (text: string): boolean => /^\S*\d\S*$/.test(text);

/** A code says little in a list of series, so its description follows it. */
export function* guessNames(
  table: Table,
  mapping: Mapping,
  survey: Survey,
): Steps<Mapping> {
  const { rows } = survey;
  const keys = columnsAs(table, mapping, 'key').filter(
    ({ column }) => column.position >= 0,
  );
  if (keys.length === 0 || rows.length === 0) {
    return mapping;
  }
  const series = classesBy(rows, yield* labelsAs(table, mapping, 'key'));
  // A description may have been edited part of the way through a list.
  const fixed = (yield* readCandidates(table, mapping, survey)).filter(
    labels =>
      labels.kind === 'text' &&
      refine(series, rows, labels).count <=
        series.count * 1.1 + Number(survey.ofDays),
  );
  const areCodes = keys.every(({ column }) =>
    isCode(textOf(column.cellAt(rows[0]))),
  );
  const isDescribed =
    keys.some(({ column }) => isDescriptionHeading(column.heading)) &&
    !areCodes;
  let names = isDescribed
    ? []
    : fixed.filter(({ heading }) => isDescriptionHeading(heading)).slice(0, 1);
  if (areCodes && names.length === 0) {
    const firsts = [
      ...new Map(series.ofRow.map((number, at) => [number, rows[at]])).values(),
    ];
    const wordy = fixed.filter(
      labels =>
        !isCode(labelAt(labels, rows[0])) && !isGroupHeading(labels.heading),
    );
    names = yield* extendKey([], wordy, firsts, classesBy(firsts, []));
    names = classesBy(firsts, names).count === firsts.length ? names : [];
  }
  const group = fixed.find(({ heading }) => isGroupHeading(heading));
  const named = withRoleFor(
    mapping,
    'name',
    names.map(({ id }) => id),
  );
  const sections = contextOf(table, 'Section');
  if (group) {
    return withColumn(named, group.id, {
      role: 'group',
      carried: group.carried,
    });
  }
  return table.across &&
    rows.some(sections.cellAt) &&
    idsOf(mapping, 'ignored').includes(sections.id)
    ? withColumn(named, sections.id, { role: 'group' })
    : named;
}
