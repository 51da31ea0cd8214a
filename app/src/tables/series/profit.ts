import type { Steps } from '@monthcast/domain';
import { sumBy } from 'es-toolkit';
import { isProfitLine } from '../cells/headings';
import { countOf, groupBy, upTo } from '../lists';
import type { Line } from './line';

/** How a line counts in its table's profit line. */
export interface ProfitShare {
  sign: 1 | -1;
  of: Line;
}

/** A profit survives a month that was retyped afterwards. */
const AGREEING_SHARE = 0.8;
/** With more sections, only the likely signs are tried. */
const MOST_TRIED_IN_FULL = 10;
const INCOME = /\b(income|revenues?|sales|turnover)\b/i;
const COST = /\b(costs?|expenses?|tax(es)?)\b/i;

const labelOf = ({ item, measure }: Line): string => item || measure;

const valueAt = ({ start, months }: Line, index: number): number =>
  Number.isFinite(months[index - start]) ? months[index - start] : 0;

/** Which sections are added: as their names say, the first few, or any of them. */
const guessesFor = (names: readonly string[]): boolean[][] => [
  names.map(name => INCOME.test(name) && !COST.test(name)),
  ...upTo(Math.min(names.length, MOST_TRIED_IN_FULL)).map(last =>
    names.map((_, at) => at <= last),
  ),
  ...upTo(names.length <= MOST_TRIED_IN_FULL ? 2 ** names.length : 0).map(
    bits => names.map((_, at) => Math.floor(bits / 2 ** at) % 2 === 0),
  ),
];

/** Undefined unless the sections, each added or subtracted, make the profit. */
const addedIn = (
  sections: readonly Line[][],
  profit: Line,
): boolean[] | undefined => {
  const lineCount = sections.flat().length;
  const months = profit.months.flatMap((target, at) => {
    const sums = sections.map(lines =>
      sumBy(lines, line => valueAt(line, profit.start + at)),
    );
    const size = sumBy(sums, Math.abs);
    // Each line may have been rounded for show.
    const slack = Math.min(lineCount / 2, size / 1000);
    return Number.isFinite(target) && size > 0 ? { target, sums, slack } : [];
  });
  const names = sections.map(([line]) => line.category || labelOf(line));
  return guessesFor(names).find(
    added =>
      countOf(
        months,
        ({ target, sums, slack }) =>
          Math.abs(
            sumBy(sums, (value, at) => (added[at] ? value : -value)) - target,
          ) <= slack,
      ) >= Math.max(1, months.length * AGREEING_SHARE),
  );
};

/** For a profit and loss report, how each line counts in its last profit line. */
export function* profitSharesOf(
  lines: readonly Line[],
): Steps<Map<Line, ProfitShare>> {
  const shares = new Map<Line, ProfitShare>();
  for (const peers of groupBy(lines, line => line.peers)) {
    const profits = peers
      .filter(
        line =>
          line.total === 'certain' &&
          [labelOf(line), ...line.labels].some(isProfitLine),
      )
      .reverse();
    const parts = peers
      .slice(0, Math.max(0, peers.indexOf(profits[0])))
      .filter(({ total, mapped }) => total === 'none' && mapped.taken);
    const sections = groupBy(
      upTo(parts.length),
      at => parts[at].category || at,
    ).map(places => places.map(at => parts[at]));
    for (const profit of sections.length > 1 ? profits : []) {
      const added = addedIn(sections, profit);
      yield 0;
      if (added) {
        sections.forEach((section, at) =>
          section.forEach(line =>
            shares.set(line, { sign: added[at] ? 1 : -1, of: profit }),
          ),
        );
        break;
      }
    }
  }
  return shares;
}
