import {
  addMonths,
  DEFAULT_SETTINGS,
  mapInSteps,
  monthsFrom,
  type BorrowedPattern,
  type Steps,
} from '@monthcast/domain';
import { mean } from 'es-toolkit';
import { MIN_SEASONAL_ACTUALS, type ForecastRequest } from '../../forecast';
import { valueAt } from '../../records/column';
import type { SeriesDoc } from '../../types/seriesDoc';
import { actualCountOf } from '../forecastInput';
import { borrowSteps } from '../lending';
import { nextMonthOf } from '../many/batch';
import type { Group, Leaf } from './tree';

const MONTHS_LENT = 36;

/** A group, as far as its yearly pattern goes. */
export interface GroupLender {
  id: string;
  name: string;
  /** Its series that are old enough to show a season. There is at least one. */
  members: { doc: SeriesDoc; factor: number }[];
}

/** Null for a group that subtracts, or has only young series. */
export const groupLenderOf = (
  { id, name }: Group,
  leaves: readonly Leaf[],
  docOf: (id: string) => SeriesDoc | undefined,
): GroupLender | null => {
  const members = leaves.flatMap(({ memberId, factor }) => {
    const doc = docOf(memberId);
    return doc && actualCountOf(doc) >= MIN_SEASONAL_ACTUALS
      ? { doc, factor }
      : [];
  });
  return members.length > 0 && leaves.every(({ factor }) => factor > 0)
    ? { id, name, members }
    : null;
};

/**
 * The members' total. Each month is scaled up for those that have no actual in
 * it, so that a gap or a late start does not pass for a season.
 */
function* historySteps({
  members,
}: GroupLender): Steps<Pick<ForecastRequest, 'start' | 'values'>> {
  const next = nextMonthOf(members.map(({ doc }) => doc));
  const months = monthsFrom(addMonths(next, -MONTHS_LENT), MONTHS_LENT);
  const totals = months.map(() => ({ actual: 0, usual: 0 }));
  yield* mapInSteps(members, ({ doc, factor }) => {
    const values = months.map(month => valueAt(doc.observations, month));
    const usual = mean(values.filter(value => value !== null));
    values.forEach((value, at) => {
      totals[at].actual += factor * (value ?? 0);
      totals[at].usual += value === null ? 0 : factor * usual;
    });
  });
  const whole = Math.max(...totals.map(({ usual }) => usual));
  return {
    start: months[0],
    values: totals.map(({ actual, usual }) =>
      usual > 0 ? (actual * whole) / usual : null,
    ),
  };
}

const patterns = new WeakMap<GroupLender, BorrowedPattern | null>();

/** What a series would borrow from the group; null if its months show nothing. */
export function* groupPatternSteps(
  lender: GroupLender,
): Steps<BorrowedPattern | null> {
  let pattern = patterns.get(lender);
  if (pattern === undefined) {
    const history = yield* historySteps(lender);
    pattern = yield* borrowSteps(lender.name, {
      ...history,
      settings: DEFAULT_SETTINGS,
      events: [],
    });
    patterns.set(lender, pattern);
  }
  return pattern;
}
