import { inBatches, type Steps } from '@monthcast/domain';
import { cellAt, placeAt, textAt, type Sheet } from '../cells/cell';
import type { Period } from '../cells/period';
import { monthOf } from '../cells/packedDate';
import { columnOfHeading, withoutFormulaGuard } from '../exportFormat';
import { checkSeriesCount } from '../limits';
import { refuseBadDate, settleDates } from '../lines/dates';
import { readFigures, settleDecimalMark } from '../lines/figures';
import { periodReaderFor } from '../lines/periodReader';
import { groupBy } from '../lists';
import type { Line } from '../series/line';
import type { Answers } from '../types';

const SAMPLE_ROWS = 50;

/** Two series may share a name: the second starts where a month comes again. */
const splitAtRepeats = (picks: number[], months: number[]): number[][] => {
  if (new Set(picks.map(at => months[at])).size === picks.length) {
    return [picks];
  }
  const parts: number[][] = [];
  picks.forEach((at, place) => {
    if (place === 0 || months[at] <= months[picks[place - 1]]) {
      parts.push([]);
    }
    parts[parts.length - 1].push(at);
  });
  return parts;
};

/**
 * Reads the app's own export. Nothing is inferred: a series called "Total" is
 * a series, and one with a value every third month is not quarterly data.
 */
export function* readOwnExport(sheet: Sheet, answers: Answers): Steps<Line[]> {
  const [name, unit, month, actual] = (
    ['Series', 'Unit', 'Month', 'Actual'] as const
  ).map(heading => columnOfHeading(sheet.rows[0].cells, heading));
  const rows = sheet.rows.slice(1).filter(row => cellAt(row, actual));
  const placeOf = (at: number) => placeAt(rows[at], month);
  const { read } = periodReaderFor(
    rows.slice(0, SAMPLE_ROWS).map(row => cellAt(row, month)),
    'Month',
  );
  const periods: Period[] = [];
  // Runs of rows with the same name and unit, which are quicker to group.
  const runs: number[][] = [];
  const isAsAbove = (at: number, column: number) =>
    at > 0 && rows[at].cells[column] === rows[at - 1].cells[column];
  yield* inBatches(rows.length, at => {
    const period = read(cellAt(rows[at], month));
    if (!period) {
      throw refuseBadDate(placeOf(at));
    }
    periods.push(period);
    if (!isAsAbove(at, name) || !isAsAbove(at, unit)) {
      runs.push([]);
    }
    runs[runs.length - 1].push(at);
  });
  const dates = settleDates(periods, placeOf, answers);
  const months = dates.map(monthOf);
  const labelAt = (at: number, column: number) =>
    withoutFormulaGuard(textAt(rows[at], column));
  const series = groupBy(
    runs,
    ([at]) => `${labelAt(at, name)}\n${labelAt(at, unit)}`,
  ).flatMap(group => splitAtRepeats(group.flat(), months));
  checkSeriesCount(series.length);

  const lines: Line[] = [];
  for (const picks of series) {
    lines.push({
      item: labelAt(picks[0], name),
      measure: '',
      scopes: [],
      unit: labelAt(picks[0], unit),
      total: 'none',
      peers: '',
      dates: picks.map(at => dates[at]),
      figures: yield* readFigures(
        picks.length,
        at => cellAt(rows[picks[at]], actual),
        at => rows[picks[at]].number,
      ),
      summed: false,
      caution: null,
      quantities: null,
    });
  }
  // Commas mean that no spreadsheet with a decimal comma has saved it since.
  yield* settleDecimalMark(
    lines.map(line => line.figures),
    {},
    sheet.commaSeparated ? { decimalMark: '.' } : answers,
  );
  return lines;
}
