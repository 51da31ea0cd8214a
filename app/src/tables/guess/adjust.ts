import type { Steps } from '@monthcast/domain';
import type { Table } from '../layout/table';
import { idsOf, withRoleFor, type Mapping, type Role } from '../mapping';
import { slotsOf } from './candidates';
import { guessDates, settleDateOrder } from './dates';
import { guessMapping, settle } from './guessMapping';
import { guessNames } from './names';
import { surveyOf } from './profiles';
import { takeMain, takeOneFigure } from './taken';

/** Carries a user's change of mapping through to what depends on it. */
export function* adjustMapping(
  table: Table,
  before: Mapping,
  after: Mapping,
): Steps<Mapping> {
  const changed = (role: Role) =>
    idsOf(before, role).join() !== idsOf(after, role).join();
  const datesIn = ({ columns }: Mapping) =>
    columns.find(({ role }) => role === 'date');
  // Nothing else could be guessed well from rows that had no date.
  if (datesIn(after) && datesIn(before)?.carried !== datesIn(after)?.carried) {
    return yield* guessMapping(table, after);
  }
  const isRedated =
    changed('date') ||
    changed('endDate') ||
    changed('day') ||
    before.dateOrder !== after.dateOrder;
  let mapping = after;
  if (changed('date') && idsOf(after, 'date').length > 0) {
    mapping = yield* guessDates(table, withRoleFor(mapping, 'endDate', []));
  }
  if (isRedated || changed('key')) {
    const survey = yield* surveyOf(
      table,
      yield* settleDateOrder(table, mapping),
    );
    if (changed('key')) {
      mapping = withRoleFor(withRoleFor(mapping, 'name', []), 'group', []);
      mapping = yield* guessNames(table, mapping, survey);
      const take = idsOf(mapping, 'key').length > 0 ? takeOneFigure : takeMain;
      mapping =
        survey.ofDays && !table.across ? take(mapping, survey) : mapping;
    }
    if (before.grain === after.grain) {
      const repeats =
        (yield* slotsOf(table, mapping, survey)).count < survey.rows.length;
      const ofMonths = repeats ? 'monthRows' : 'month';
      mapping = { ...mapping, grain: survey.ofDays ? 'days' : ofMonths };
    }
  }
  return yield* settle(table, mapping);
}
