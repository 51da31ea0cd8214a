import { inBatches, type Steps } from '@monthcast/domain';
import {
  figuresOf,
  UNREADABLE,
  valuesWith,
  type Figures,
} from '../columns/figures';
import { labelAt, labelsOf } from '../columns/labels';
import type { Mapped } from '../columns/mapped';
import { ask } from '../halt';
import {
  filledCellsOf,
  placeOf,
  type Column,
  type Table,
} from '../layout/table';
import type { Mapping, Method } from '../mapping';
import { spellPlace } from '../wording';
import { datesOf } from './dating';
import { withoutFloatError } from './tally';

/** A column of figures, with a value and a date for each cell. */
export interface Measure extends Mapped {
  figures: Figures;
  values: Float64Array;
  dates: Float64Array;
}

const askForMark = (table: Table, column: Column, figures: Figures) => {
  const [{ at, mark }] = figures.ambiguous;
  const whole = figures.values[at];
  return ask(
    `${spellPlace(placeOf(table, column, at))} reads two ways. Does the ${mark === '.' ? 'point' : 'comma'} separate thousands, or is it the decimal mark?`,
    [
      {
        label: `Thousands: ${whole}`,
        changes: { decimalMark: mark === '.' ? ',' : '.' },
      },
      {
        label: `Decimals: about ${(whole / 1000).toFixed(1)}`,
        changes: { decimalMark: mark },
      },
    ],
  );
};

export function* readMeasures(
  table: Table,
  mapping: Mapping,
  columns: readonly Mapped[],
): Steps<Measure[]> {
  const measures: Measure[] = [];
  let rowDates: Float64Array | undefined;
  for (const mapped of columns) {
    const { column } = mapped;
    const dates = column.spread
      ? yield* datesOf(table, mapping, column)
      : (rowDates ??= yield* datesOf(table, mapping, column));
    const figures = yield* figuresOf(column);
    if (figures.ambiguous.length > 0 && !mapping.decimalMark) {
      throw askForMark(table, column, figures);
    }
    const values = valuesWith(figures, mapping.decimalMark);
    measures.push({ ...mapped, figures, values, dates });
  }
  return measures;
}

/** What a cell's part in its month depends on, besides its own figure. */
export interface Factors {
  mapping: Mapping;
  quantity: Measure | undefined;
  /** The amount that is taken. */
  main: Measure | undefined;
  orders: Mapped | undefined;
  /** Rows, such as refunds. */
  subtracted: number[];
}

/** What each cell adds to its month. */
export function* contributionsOf(
  { column, role, values }: Measure,
  method: Method,
  { mapping, quantity, main, orders, subtracted }: Factors,
): Steps<Float64Array> {
  let result = values;
  function* change(to: (value: number, at: number) => number): Steps<void> {
    const changed = result.slice();
    yield* inBatches(changed.length, at => {
      changed[at] = Number.isFinite(changed[at])
        ? to(changed[at], at)
        : changed[at];
    });
    result = changed;
  }
  const quantities =
    quantity?.values.length === values.length ? quantity.values : null;

  if (method === 'timesQuantity' && quantities) {
    // A refund may have a minus on its price, its quantity or both.
    yield* change((price, at) => {
      const sign = price < 0 || quantities[at] < 0 ? -1 : 1;
      return quantities[at] === UNREADABLE
        ? UNREADABLE
        : sign * Math.abs(price * quantities[at]);
    });
    if (mapping.grain === 'month') {
      yield* change(withoutFloatError);
    }
  }
  if (method === 'oncePerOrder' && orders && !column.spread) {
    const labels = yield* labelsOf(orders);
    const counted = new Set<string>();
    yield* change((value, at) => {
      const order = labelAt(labels, at);
      const isAgain = order !== '' && counted.has(`${value} ${order}`);
      counted.add(`${value} ${order}`);
      return isAgain ? 0 : value;
    });
  }
  if (subtracted.length > 0) {
    // Where the main amount has a minus, the other amounts are signed too.
    const rows = subtracted.filter(
      row => role !== 'amount' || !main || !(main.values[row] < 0),
    );
    const cells = new Set(filledCellsOf(column, rows, values));
    yield* change((value, at) => (cells.has(at) ? -Math.abs(value) : value));
  }
  if (method === 'positives' || method === 'negatives') {
    const sign = method === 'positives' ? 1 : -1;
    yield* change(value => Math.max(0, sign * value));
  }
  return result;
}
