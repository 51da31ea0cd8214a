import type { Steps } from '@monthcast/domain';
import { gapsBetween, goesBy } from '../apply/coverage';
import {
  holdsItemWord,
  isDescriptionHeading,
  isItemHeading,
  isStatusHeading,
  mayHeadEither,
} from '../cells/headings';
import { classesBy, labelAt, refine, type Classes } from '../columns/labels';
import type { Table } from '../layout/table';
import { bestOf, changesIn, countOf } from '../lists';
import { idsOf, withColumn, type Grain, type Mapping } from '../mapping';
import {
  extendKey,
  readCandidates,
  sectionsOf,
  slotsOf,
  type Candidate,
} from './candidates';
import type { Survey } from './profiles';
import { treatmentsOf } from './statuses';

// With more columns of labels than this, a table is a report that breaks each
// item down by country, device and the like, and nobody forecasts those.
const MOST_DIMENSIONS = 5;
/** The share of days on which each item has a row, if it is to be split unasked. */
const FULL_PANEL = 0.8;

/** The column that names the items, by its heading: a code before a name. */
const itemsAmong = (candidates: readonly Candidate[]): Candidate[] => {
  const item = bestOf(
    candidates.filter(({ heading }) => isItemHeading(heading)),
    ({ count, heading }) => [
      holdsItemWord(heading),
      !isDescriptionHeading(heading),
      count,
    ],
  );
  return item ? [item] : [];
};

/** Rows that share a month are a list. One stray month, or a block pasted twice, is a slip. */
const areRepeatsMeant = (
  { rows, dates }: Survey,
  told: Classes,
  others: readonly Candidate[],
): boolean => {
  const repeats = rows.length - told.count;
  const areItemised = others.some(
    labels =>
      rows.every(row => labelAt(labels, row)) &&
      refine(told, rows, labels).count > told.count,
  );
  const startsOver =
    others.length === 0 && changesIn(rows.map(row => dates[row])) >= told.count;
  return (
    (areItemised && repeats * 10 >= rows.length) ||
    (repeats > 1 && repeats * 4 >= rows.length && !startsOver)
  );
};

function* findKey(
  table: Table,
  mapping: Mapping,
  survey: Survey,
): Steps<{ key: Candidate[]; grain: Grain }> {
  const { rows, ofDays } = survey;
  const gaps = gapsBetween(survey.different);
  if (ofDays && !table.across && !goesBy(1, gaps, 1) && !goesBy(7, gaps, 1)) {
    return { key: [], grain: 'days' };
  }
  const slots = yield* slotsOf(table, mapping, survey);
  const all = yield* readCandidates(
    table,
    mapping,
    survey,
    ({ heading }) =>
      table.across ||
      !ofDays ||
      isItemHeading(heading) ||
      mayHeadEither(heading),
  );
  if (table.across) {
    // A remark beside each year of a pivot must not make a series of each.
    const isPivot = idsOf(mapping, 'year').length > 0;
    const leading = new Set(
      rows.map(row => all.find(labels => labelAt(labels, row))),
    );
    const items = itemsAmong(all);
    const start =
      items.length > 0 || isPivot ? items : all.filter(one => leading.has(one));
    return {
      key: yield* extendKey(
        start,
        isPivot ? [...all, yield* sectionsOf(table)] : all,
        rows,
        slots,
      ),
      grain: ofDays ? 'days' : 'month',
    };
  }

  const filled = (ofDays ? all : [...all, yield* sectionsOf(table)]).filter(
    labels => countOf(rows, row => labelAt(labels, row)) >= rows.length * 0.75,
  );
  if (ofDays) {
    const isFull = (count: number) =>
      rows.length >= FULL_PANEL * count * slots.count;
    const key = yield* extendKey(
      [],
      filled.filter(({ count }) => isFull(count)),
      rows,
      slots,
    );
    const isPanel =
      key.length > 0 &&
      isFull(classesBy(rows, key).count) &&
      classesBy(rows, key, slots).count === rows.length;
    return { key: isPanel ? key : [], grain: 'days' };
  }
  // One row a month whose item keeps changing is one series with a remark.
  const start = itemsAmong(filled).filter(labels => {
    const { ofRow, count } = classesBy(rows, [labels]);
    return slots.count < rows.length
      ? count < rows.length || slots.count === 1
      : changesIn(ofRow) < count && (count < rows.length || count === 1);
  });
  const isList =
    start.length > 0 &&
    (all.length > MOST_DIMENSIONS ||
      all.some(
        labels =>
          isStatusHeading(labels.heading) &&
          treatmentsOf(labels.heading, labels).length > 0,
      ));
  const key = isList ? start : yield* extendKey(start, filled, rows, slots);
  const told = classesBy(rows, key, slots);
  const others = all.filter(labels => !key.includes(labels));
  return told.count < rows.length &&
    (isList || areRepeatsMeant(survey, told, others))
    ? { key: start, grain: 'monthRows' }
    : { key, grain: 'month' };
}

/** Decides which rows make up a series, and whether they are added up. */
export function* guessKey(
  table: Table,
  mapping: Mapping,
  survey: Survey,
): Steps<Mapping> {
  const { key, grain } = yield* findKey(table, mapping, survey);
  return key.reduce(
    (others, { id, carried }) =>
      withColumn(others, id, { role: 'key', carried }),
    { ...mapping, grain },
  );
}
