import { LIMITS, type Steps } from '@monthcast/domain';
import { spellUnit } from '../cells/units';
import { refuse } from '../halt';
import type { FaultCode, FoundSeries, SetAsideReason } from '../types';
import { quote, shorten } from '../wording';
import { judge } from './judge';
import type { Line } from './line';
import { uniqueNames } from './names';
import { tally } from './tally';

const isFault = (
  reason: SetAsideReason | null,
): reason is SetAsideReason & { code: FaultCode } =>
  reason?.code === 'negativeMonth' ||
  reason?.code === 'notANumber' ||
  reason?.code === 'valueTooLarge';

export const refuseWithoutFigures = () =>
  refuse(
    'noFigures',
    'The table has dates, but no figures to go with them. Add a column or row of plain numbers, such as 1200 or 1,200.50.',
  );

/** The series of a whole file. A fault refuses it only if no other is left. */
export function* buildSeries(
  lines: readonly Line[],
  sourceName: string,
): Steps<{ series: FoundSeries[]; notes: string[] }> {
  yield 0;
  const names = uniqueNames(lines, sourceName);
  // With nothing under them, the totals are what the user came for.
  const onlyTotals = lines.every(line => line.total === 'certain');
  const series: FoundSeries[] = [];
  const reasons: (SetAsideReason | null)[] = [];
  const notes: string[] = [];

  for (const [at, line] of lines.entries()) {
    const tallied = yield* tally(line);
    if (!tallied) {
      continue;
    }
    const { reason, choices } = judge(line, tallied);
    reasons.push(reason);
    if (choices.length === 0) {
      notes.push(`${quote(names[at])} is left out. ${reason?.message}`);
      continue;
    }
    const kindOfPart = reason ? 'setAside' : 'ordinary';
    series.push({
      name: names[at],
      unit: shorten(
        line.unit || spellUnit(line.figures.units[0] ?? ''),
        LIMITS.unitLength,
      ),
      start: choices[0].start,
      values: choices[0].values,
      kind: line.total === 'certain' && !onlyTotals ? 'total' : kindOfPart,
      reason,
      choices,
    });
  }
  if (reasons.every(isFault)) {
    const [fault] = reasons;
    throw fault ? refuse(fault.code, fault.message) : refuseWithoutFigures();
  }
  if (series.length === 0) {
    throw refuseWithoutFigures();
  }
  return { series, notes };
}
