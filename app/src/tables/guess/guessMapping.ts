import type { Steps } from '@monthcast/domain';
import { gapsBetween, goesBy } from '../apply/coverage';
import type { Table } from '../layout/table';
import { ignoredColumn, withColumn, type Mapping } from '../mapping';
import { slotsOf } from './candidates';
import { guessCurrencies, pairCurrencies } from './currencies';
import { guessDates, settleDateOrder } from './dates';
import { settleDecimalMark } from './decimalMark';
import { guessFigures } from './figures';
import { guessKey } from './keys';
import { guessNames } from './names';
import { guessOrders } from './orders';
import { surveyOf, type Survey } from './profiles';
import { guessSigns } from './signs';
import { guessSources } from './sources';
import { guessStatuses } from './statuses';
import { takeMain, takeReport } from './taken';

export const blankMapping = ({
  headerRow,
  across,
  columns,
}: Table): Mapping => ({
  headerRow,
  across,
  used: true,
  columns: columns.map(({ id }) => ignoredColumn(id)),
  grain: 'month',
  skips: ['total'],
  dateOrder: null,
  decimalMark: null,
  fiscalYear: null,
  year: null,
  literal: false,
});

/** Whether each series has one row for each month, week or day. */
function* isReport(
  table: Table,
  mapping: Mapping,
  survey: Survey,
): Steps<boolean> {
  if (table.across || mapping.grain !== 'days') {
    return mapping.grain !== 'monthRows';
  }
  const gaps = gapsBetween(survey.different);
  return (
    (goesBy(1, gaps) || goesBy(7, gaps)) &&
    (yield* slotsOf(table, mapping, survey)).count >= survey.rows.length * 0.95
  );
}

/** Fills in what follows from the roles: currencies, the date order and the decimal mark. */
export function* settle(table: Table, mapping: Mapping): Steps<Mapping> {
  const ordered = yield* settleDateOrder(table, pairCurrencies(table, mapping));
  return yield* settleDecimalMark(table, ordered);
}

/** The mapping's column of dates and its answers to questions, and nothing else. */
const datingOf = (
  table: Table,
  { columns, dateOrder, decimalMark, fiscalYear }: Mapping,
): Mapping => {
  const dates = columns.find(({ role }) => role === 'date');
  const blank = { ...blankMapping(table), dateOrder, decimalMark, fiscalYear };
  return dates ? withColumn(blank, dates.id, dates) : blank;
};

/** Of `known`, it keeps how the rows are dated. */
export function* guessMapping(
  table: Table,
  known = blankMapping(table),
): Steps<Mapping> {
  let mapping = yield* settleDateOrder(
    table,
    yield* guessDates(table, datingOf(table, known)),
  );
  const survey = yield* surveyOf(table, mapping);
  mapping = yield* guessSources(table, mapping, survey);
  mapping = guessCurrencies(table, mapping, survey.profiles);
  mapping = yield* guessKey(table, mapping, survey);
  mapping = pairCurrencies(table, guessFigures(mapping, survey));
  mapping = (yield* isReport(table, mapping, survey))
    ? yield* takeReport(table, mapping, survey)
    : takeMain(mapping, survey);
  if (mapping.grain !== 'month' && !table.across) {
    mapping = yield* guessStatuses(table, guessOrders(mapping, survey), survey);
    mapping = yield* guessSigns(table, mapping, survey);
  }
  return yield* settle(table, yield* guessNames(table, mapping, survey));
}
