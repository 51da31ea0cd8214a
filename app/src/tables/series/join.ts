import type { Steps } from '@monthcast/domain';
import { sameName } from '../cells/cell';
import { wordsOf } from '../cells/headings';
import { monthNumberOfName } from '../cells/monthNames';
import { monthOf } from '../cells/packedDate';
import { refuseRepeat } from '../lines/cadence';
import type { Figures } from '../lines/figures';
import { groupBy } from '../lists';
import type { Line } from './line';

/** "Sales 2023" and "Sales 2024" are one scope, and so are "Jan" and "Feb". */
export const withoutPeriods = (scope: string): string =>
  wordsOf(scope.replace(/\d+/g, ' '))
    .split(' ')
    .filter(word => word !== 'fy' && !monthNumberOfName(word))
    .join(' ');

const concatenate = (parts: readonly Figures[]): Figures => ({
  ...parts[0],
  values: parts.flatMap(part => part.values),
  units: [...new Set(parts.flatMap(part => part.units))],
  firstText: parts.find(part => part.firstText)?.firstText ?? null,
  placeOf: at => {
    let part = 0;
    let offset = at;
    while (offset >= parts[part].values.length) {
      offset -= parts[part++].values.length;
    }
    return parts[part].placeOf(offset);
  },
});

/** The first month for which two of the lines have a figure. */
const findOverlap = (lines: readonly Line[]) => {
  const owners = new Map<number, { line: Line; at: number }>();
  for (const line of lines) {
    for (const [at, value] of line.figures.values.entries()) {
      if (Number.isNaN(value)) {
        continue;
      }
      const month = monthOf(line.dates[at]);
      const owner = owners.get(month) ?? { line, at };
      if (owner.line !== line) {
        return refuseRepeat(
          line.dates[at],
          owner.line.figures.placeOf(owner.at),
          line.figures.placeOf(at),
        );
      }
      owners.set(month, owner);
    }
  }
  return null;
};

const joined = (lines: readonly Line[]): Line => {
  const quantities = lines.flatMap(line => line.quantities ?? []);
  return {
    ...lines[0],
    dates: lines.flatMap(line => line.dates),
    figures: concatenate(lines.map(line => line.figures)),
    summed: lines.some(line => line.summed),
    until: Math.max(...lines.map(line => line.until ?? -Infinity)),
    quantities:
      quantities.length === lines.length ? concatenate(quantities) : null,
  };
};

/**
 * Makes one line of the stretches of one series: a row, a block or a sheet for
 * each year. Lines that share a month stay apart, except within one table,
 * where a year given twice is a slip.
 */
export function* joinStretches(
  lines: readonly Line[],
  within: 'table' | 'file',
): Steps<Line[]> {
  const several = (group: Line[]) => group.length > 1;
  const namesakes = groupBy(lines, line =>
    sameName(`${line.item}\n${line.measure}`),
  )
    .filter(several)
    .flatMap(group =>
      groupBy(group, line => line.scopes.map(withoutPeriods).join('\n')),
    )
    .filter(several);
  yield 0;
  const replacements = new Map<Line, Line[]>();
  for (const group of namesakes) {
    const overlap = findOverlap(group);
    const staggered = group.some(line => line.dates[0] !== group[0].dates[0]);
    if (!overlap) {
      group.forEach((line, at) =>
        replacements.set(line, at === 0 ? [joined(group)] : []),
      );
    } else if (staggered && within === 'table') {
      throw overlap;
    }
    yield 0;
  }
  return lines.flatMap(line => replacements.get(line) ?? line);
}
