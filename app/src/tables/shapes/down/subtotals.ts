import { inBatches, type Steps } from '@monthcast/domain';
import { roughValue } from '../../cells/amount';
import { cellAt, textAt } from '../../cells/cell';
import { holdsTotalWord } from '../../cells/headings';
import { monthOf } from '../../cells/packedDate';
import type { DatedRows } from './groups';

// A quick test that rules out most labels before the slower search for a word.
const MAY_HOLD_TOTAL = /tota|s[ou]m|gesamt|razem/i;

/**
 * The dated rows that total other rows, and would count them twice. The figure
 * has to agree with the label, since a payee can be called Total.
 */
export function* findDatedTotals({
  rows,
  dates,
  labels,
  measures,
}: DatedRows): Steps<Set<number>> {
  const suspects = new Set<number>();
  for (const { column } of labels) {
    yield* inBatches(rows.length, at => {
      const text = textAt(rows[at], column);
      if (MAY_HOLD_TOTAL.test(text) && holdsTotalWord(text)) {
        suspects.add(at);
      }
    });
  }
  const [first] = suspects;
  const measure = measures.find(({ column }) => cellAt(rows[first], column));
  if (!measure) {
    return new Set();
  }

  const valueAt = (at: number) => roughValue(cellAt(rows[at], measure.column));
  const sums = new Map<string, number>();
  const scopesOfSuspects = new Map<number, string[]>();
  let run = 0;
  yield* inBatches(rows.length, at => {
    const scopes = [
      'all',
      `run ${run}`,
      `day ${dates[at]}`,
      `month ${monthOf(dates[at])}`,
    ];
    if (suspects.has(at)) {
      scopesOfSuspects.set(at, scopes);
      run++;
    } else {
      const value = valueAt(at);
      scopes.forEach(scope => sums.set(scope, (sums.get(scope) ?? 0) + value));
    }
  });
  return new Set(
    [...suspects].filter(at =>
      scopesOfSuspects
        .get(at)
        ?.some(
          scope => Math.abs((sums.get(scope) ?? NaN) - valueAt(at)) < 0.05,
        ),
    ),
  );
}
