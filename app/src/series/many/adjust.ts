import {
  inBatches,
  LIMITS,
  mapInSteps,
  monthToIndex,
  type Month,
  type Steps,
} from '@monthcast/domain';
import { clamp, sumBy } from 'es-toolkit';
import { memberValueAt } from '../../forecast';
import { valueAt } from '../../records/column';
import type { MonthValue } from '../../types/records';
import { formatRounded, roundEstimate } from '../../utils/formatNumber';
import { sortedBy } from '../../utils/sortedBy';
import { monthsOfStretch, type Stretch } from '../stretch';
import { signOf, sumOver, type BatchPart, type Sign } from './batch';

export type Adjustment = Stretch & {
  sign: Sign;
  /** Months that have an override stay as they are. */
  holdsOverrides: boolean;
};

/** One series' final value in one month. */
interface Cell {
  part: BatchPart;
  month: Month;
  final: number;
  override: number | null;
}

export interface AdjustmentPlan {
  /** The overrides to write or clear, by series. */
  entries: Map<string, MonthValue[]>;
  /** The batch's total over the months. It is null after a clearing. */
  before: number;
  after: number | null;
  /** The overrides that these months have already. */
  overridden: Cell[];
  /** Series with no forecast for any of the months. */
  unforecast: BatchPart[];
  /** Why it cannot be done. */
  problem: string | null;
}

const sizeOf = ({ part, final }: Cell): number => Math.abs(part.factor) * final;

const scaled = (value: number): number =>
  clamp(roundEstimate(value), 0, LIMITS.value);

/**
 * Round figures that come to exactly `ratio` times the cells' total. Each takes on
 * the rounding of the smaller ones before it, and the largest is not rounded.
 */
function* scaleExactly(
  cells: readonly Cell[],
  ratio: number,
): Steps<Map<Cell, number>> {
  const ordered = sortedBy(cells, sizeOf);
  const values = new Map<Cell, number>();
  let carried = 0;
  yield* inBatches(ordered.length, at => {
    const cell = ordered[at];
    const factor = Math.abs(cell.part.factor);
    const exact = cell.final * ratio + carried / factor;
    const value =
      at < ordered.length - 1
        ? scaled(Math.max(0, exact))
        : clamp(Number(exact.toPrecision(15)), 0, LIMITS.value);
    carried = (exact - value) * factor;
    values.set(cell, value);
  });
  return values;
}

function* scaleEach(
  cells: readonly Cell[],
  ratio: number,
): Steps<Map<Cell, number>> {
  const values = new Map<Cell, number>();
  yield* inBatches(cells.length, at =>
    values.set(cells[at], scaled(cells[at].final * ratio)),
  );
  return values;
}

const cellsOf = (part: BatchPart, months: readonly Month[]): Cell[] =>
  months.flatMap(month => {
    const index = monthToIndex(month);
    const final =
      index < part.member.next ? null : memberValueAt(part.member, index);
    return typeof final === 'number'
      ? { part, month, final, override: valueAt(part.doc.overrides, month) }
      : [];
  });

const problemOf = (ratio: number, fixed: number, sign: Sign): string | null => {
  if (ratio >= 0 && Number.isFinite(ratio)) {
    return null;
  }
  return Number.isFinite(ratio)
    ? `With these series at 0, the total is still ${formatRounded(fixed)}. Enter that or ${sign > 0 ? 'more' : 'less'}.`
    : 'These months have no forecast above 0 that can be changed.';
};

/** Scales every final value on one side in proportion, as ordinary overrides. */
export function* adjustmentSteps(
  parts: readonly BatchPart[],
  adjustment: Adjustment,
): Steps<AdjustmentPlan> {
  const months = monthsOfStretch(adjustment);
  const chosen = parts.filter(
    part => part.editable && signOf(part) === adjustment.sign,
  );
  const cellsByPart = yield* mapInSteps(chosen, part => cellsOf(part, months));
  const cells = cellsByPart.flat();
  const overridden = cells.filter(({ override }) => override !== null);
  const before = sumOver(parts, months);
  const plan: AdjustmentPlan = {
    entries: new Map(),
    before,
    after: null,
    overridden,
    unforecast: chosen.filter(
      ({ member }, at) =>
        cellsByPart[at].length === 0 &&
        member.next <= monthToIndex(months[months.length - 1]),
    ),
    problem: null,
  };
  const write = ({ part, month }: Cell, value: number | null) =>
    plan.entries.set(part.id, [
      ...(plan.entries.get(part.id) ?? []),
      { month, value },
    ]);

  if (adjustment.mode === 'clear') {
    overridden.forEach(cell => write(cell, null));
    return plan;
  }
  const free = cells.filter(
    cell =>
      sizeOf(cell) > 0 &&
      (cell.override === null || !adjustment.holdsOverrides),
  );
  const movable = adjustment.sign * sumBy(free, sizeOf);
  const fixed = before - movable;
  const isPercent = adjustment.mode === 'percent';
  const wanted = isPercent
    ? movable * (1 + adjustment.percent / 100)
    : adjustment.value - fixed;
  const ratio =
    Math.abs(wanted) < Math.abs(movable) * 1e-12 ? 0 : wanted / movable;
  const problem = problemOf(ratio, fixed, adjustment.sign);
  if (problem || ratio === 1) {
    return { ...plan, after: problem ? null : before, problem };
  }
  const values = yield* (isPercent ? scaleEach : scaleExactly)(free, ratio);
  let after = fixed;
  yield* inBatches(free.length, at => {
    const value = values.get(free[at]) ?? free[at].final;
    write(free[at], value);
    after += free[at].part.factor * value;
  });
  return { ...plan, after };
}
