import type { Steps } from '@monthcast/domain';
import {
  holdsTotalWord,
  isBareTotal,
  isProfitLine,
  subjectOfTotal,
} from '../cells/headings';
import { countOf, groupBy } from '../lists';
import type { Line } from './line';

/** What a label says about being a total. "Total care feed" need not be one. */
export type TotalSign = 'certain' | 'ifItAddsUp' | 'none';

/** Judges a row by its labels. "Total Income" closes a section "Income". */
export const totalSignerFor = (sections: readonly string[]) => {
  const subjects = new Set(sections.map(subjectOfTotal));
  return (labels: readonly string[]): TotalSign => {
    const totals = labels.filter(
      label => holdsTotalWord(label) || isProfitLine(label),
    );
    const isCertain = (label: string) =>
      isBareTotal(label) ||
      isProfitLine(label) ||
      (subjectOfTotal(label) !== '' && subjects.has(subjectOfTotal(label)));
    if (totals.some(isCertain)) {
      return 'certain';
    }
    return totals.length > 0 || labels.length === 0 ? 'ifItAddsUp' : 'none';
  };
};

// A total survives a part that was retyped or emptied afterwards.
const AGREEING_SHARE = 0.8;

/** Whether some run of the lines next to `peers[at]` adds up to it. */
const addsUp = (peers: readonly Line[], at: number, step: 1 | -1): boolean => {
  const targets = peers[at].months
    .map((value, place) => [peers[at].start + place, value])
    .filter(([, value]) => value !== 0 && Number.isFinite(value));
  const needed = Math.max(1, targets.length * AGREEING_SHARE);
  const sums = targets.map(() => 0);

  for (let next = at + step; peers[next]; next += step) {
    const { total, start, months } = peers[next];
    if (total === 'certain') {
      continue;
    }
    targets.forEach(([month], place) => {
      sums[place] += Number.isFinite(months[month - start])
        ? months[month - start]
        : 0;
    });
    const agreeing = countOf(targets, ([, target], place) => {
      // Each part may have been rounded for show.
      const slack = Math.min(Math.abs(next - at) / 2, Math.abs(target) / 100);
      return Math.abs(sums[place] - target) <= slack;
    });
    if (
      agreeing >= needed ||
      targets.every(([, target], place) => sums[place] / target > 2)
    ) {
      return agreeing >= needed;
    }
  }
  return false;
};

/** Decides by arithmetic the lines whose label only suggests a total. */
export function* settleTotals(lines: readonly Line[]): Steps<void> {
  for (const peers of groupBy(lines, line => line.peers)) {
    for (const [at, line] of peers.entries()) {
      if (line.total === 'ifItAddsUp') {
        const isTotal = addsUp(peers, at, -1) || addsUp(peers, at, 1);
        line.total = isTotal ? 'certain' : 'none';
        yield 0;
      }
    }
  }
}
