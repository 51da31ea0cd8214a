import { inBatches, type Steps } from '@monthcast/domain';
import { memoize } from 'es-toolkit';
import { textOf } from '../cells/cell';
import { holdsTotalWord, isBareTotal, isProfitLine } from '../cells/headings';
import { dayOf, monthOf } from '../cells/packedDate';
import { columnsAs } from '../columns/mapped';
import { CONTEXT_IDS, isPlainColumn, type Table } from '../layout/table';
import { idsOf, type Mapping } from '../mapping';
import type { Leads } from './leads';

// A quick test that rules out most labels before the slower search for a word.
const MAY_HOLD_TOTAL = /tota|s[ou]m|gesamt|razem|[итв][тс][ое]го|合/i;

/** The suspects whose figure is the sum of their block, run, day or month. */
function* summingRows(
  { blockOf }: Table,
  suspects: ReadonlySet<number>,
  figures: Float64Array,
  dates: Float64Array,
): Steps<number[]> {
  const parts = new Map<string, { sum: number; count: number }>();
  const scopesOfSuspects = new Map<number, string[]>();
  let run = 0;
  yield* inBatches(figures.length, at => {
    const scopes = [
      `block ${blockOf[at]}`,
      `run ${run}`,
      `day ${dates[at]}`,
      `month ${monthOf(dates[at])}`,
    ];
    if (suspects.has(at)) {
      scopesOfSuspects.set(at, scopes);
      run++;
    } else if (Number.isFinite(figures[at])) {
      scopes.forEach(scope => {
        const { sum = 0, count = 0 } = parts.get(scope) ?? {};
        parts.set(scope, { sum: sum + figures[at], count: count + 1 });
      });
    }
  });
  const isTotalOf = (at: number, scope: string) => {
    const { sum = NaN, count = 0 } = parts.get(scope) ?? {};
    // An undated row may merely repeat the figure above it.
    return Math.abs(sum - figures[at]) < 0.05 && (count > 1 || dates[at] > 0);
  };
  return [...scopesOfSuspects].flatMap(([at, scopes]) =>
    scopes.some(scope => isTotalOf(at, scope)) ? at : [],
  );
}

/**
 * The rows that total others, and would count them twice. A suspect has no
 * date, only a month among days, no label under a date that stands above it, or
 * a word such as Total. Its figure has to bear that out, since a payee can be
 * called Total.
 */
export function* findTotalRows(
  table: Table,
  mapping: Mapping,
  { values, dates, columnOf }: Leads,
): Steps<number[]> {
  const checksDated =
    mapping.grain !== 'month' && mapping.skips.includes('total');
  const labels = checksDated
    ? columnsAs(table, mapping, 'key', 'name', 'group', 'status', 'ignored')
        .map(({ column }) => column)
        .filter(isPlainColumn)
    : [];
  const amongDays = checksDated && mapping.grain === 'days';
  const isDatedAbove =
    labels.length > 0 && idsOf(mapping, 'date')[0] === CONTEXT_IDS.Month;
  const mentionsTotal = memoize(
    (text: string) => MAY_HOLD_TOTAL.test(text) && holdsTotalWord(text),
  );
  const suspects = new Set<number>();
  const certain = new Set<number>();
  yield* inBatches(values.length, at => {
    if (values[at] && (!dates[at] || (amongDays && dayOf(dates[at]) === 0))) {
      suspects.add(at);
    }
    if (
      isDatedAbove &&
      values[at] &&
      !labels.some(({ cellAt }) => cellAt(at))
    ) {
      suspects.add(at);
    }
    for (let turn = 0; turn < labels.length; turn++) {
      const text = textOf(labels[turn].cellAt(at));
      if (table.across && (isBareTotal(text) || isProfitLine(text))) {
        certain.add(at);
        suspects.add(at);
      } else if (text[0] > '9' && mentionsTotal(text)) {
        suspects.add(at);
      }
    }
  });

  const totals = new Set(certain);
  for (const figures of new Set([...suspects].map(columnOf))) {
    const summing = yield* summingRows(table, suspects, figures, dates);
    summing
      .filter(at => columnOf(at) === figures)
      .forEach(at => totals.add(at));
  }
  return [...totals];
}
