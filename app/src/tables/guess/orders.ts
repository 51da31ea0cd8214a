import { textOf } from '../cells/cell';
import {
  holdsItemWord,
  isOrderHeading,
  isStatusHeading,
} from '../cells/headings';
import { countOf, upTo } from '../lists';
import { holdsFigures, idsOf, withColumn, type Mapping } from '../mapping';
import type { Profile, Survey } from './profiles';

/** The places in the first rows where an order goes on from the row above. */
export const laterLinesOf = (
  { run }: Profile,
  { rows, dates }: Survey,
): number[] =>
  upTo(run.length).filter(
    at =>
      at > 0 &&
      run[at] !== '' &&
      textOf(run[at]) === textOf(run[at - 1]) &&
      dates[rows[at]] === dates[rows[at - 1]],
  );

/**
 * An order of several lines gives its total, status and currency on the first
 * line alone, or repeats them on each.
 */
export const guessOrders = (mapping: Mapping, survey: Survey): Mapping => {
  const { profiles } = survey;
  const free = idsOf(mapping, 'ignored');
  // Its lines stand together, and its number never comes again.
  const orders = profiles.find(profile => {
    const later = laterLinesOf(profile, survey).length;
    return (
      free.includes(profile.id) &&
      !isStatusHeading(profile.heading) &&
      !holdsItemWord(profile.heading) &&
      later > 0 &&
      profile.run.every(cell => /\d/.test(textOf(cell))) &&
      new Set(profile.run.map(textOf)).size >=
        (profile.run.length - later) * 0.9
    );
  });
  const later = orders ? laterLinesOf(orders, survey) : [];
  const isBlank = ({ run }: Profile) => later.every(at => run[at] === '');
  const isRepeated = ({ values }: Profile) =>
    later.every(at => Object.is(values[at], values[at - 1]));
  const figures = profiles.filter(({ kind }) => kind === 'figures');
  if (!orders || figures.every(one => isBlank(one) || isRepeated(one))) {
    return mapping;
  }
  return profiles.reduce(
    (others, profile) => {
      const [mapped] = mapping.columns.filter(({ id }) => id === profile.id);
      if (!holdsFigures(mapped)) {
        const carried =
          isBlank(profile) &&
          countOf(profile.run, Boolean) + later.length === profile.run.length;
        return withColumn(others, profile.id, { carried });
      }
      const isOfOrder =
        isBlank(profile) ||
        (isRepeated(profile) &&
          (countOf(later, at => profile.values[at]) > 1 ||
            isOrderHeading(profile.heading)));
      return mapped.role === 'amount' && mapped.method === 'sum' && isOfOrder
        ? withColumn(others, profile.id, { method: 'oncePerOrder' })
        : others;
    },
    withColumn(mapping, orders.id, { role: 'order' }),
  );
};
