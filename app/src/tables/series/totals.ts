import type { Steps } from '@monthcast/domain';
import { monthOf } from '../cells/packedDate';
import { groupBy } from '../lists';
import type { Line } from './line';

const addTo = (sums: Map<number, number>, line: Line): void =>
  line.figures.values.forEach((value, at) => {
    if (Number.isFinite(value)) {
      const month = monthOf(line.dates[at]);
      sums.set(month, (sums.get(month) ?? 0) + value);
    }
  });

// A total survives a part that was retyped or emptied afterwards.
const AGREEING_SHARE = 0.8;

/** Whether some run of the lines next to `peers[at]` adds up to it. */
const addsUp = (peers: readonly Line[], at: number, step: 1 | -1): boolean => {
  const total = new Map<number, number>();
  addTo(total, peers[at]);
  const targets = [...total].filter(([, value]) => value !== 0);
  const needed = Math.max(1, targets.length * AGREEING_SHARE);
  const parts = new Map<number, number>();

  for (let next = at + step; peers[next]; next += step) {
    if (peers[next].total === 'certain') {
      continue;
    }
    addTo(parts, peers[next]);
    let agreeing = 0;
    let passed = 0;
    for (const [month, target] of targets) {
      const sum = parts.get(month) ?? 0;
      // Each part may have been rounded for show.
      const slack = Math.min(Math.abs(next - at) / 2, Math.abs(target) / 100);
      agreeing += Math.abs(sum - target) <= slack ? 1 : 0;
      passed += sum / target > 2 ? 1 : 0;
    }
    if (agreeing >= needed || passed >= targets.length) {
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
