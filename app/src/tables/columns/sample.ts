import { readAmount } from '../cells/amount';
import type { Cell } from '../cells/cell';
import type { Column } from '../layout/table';

// Neighbouring cells, as every nth could keep meeting the same one of n items.
const STRETCHES = 4;
const STRETCH_CELLS = 12;

const takeSample = (column: Column, picks?: readonly number[]): Cell[] => {
  const count = picks?.length ?? column.cellCount;
  const sample: Cell[] = [];
  let lastEmpty: Cell = '';
  let at = 0;
  for (let stretch = 1; stretch <= STRETCHES; stretch++) {
    for (; at < count && sample.length < stretch * STRETCH_CELLS; at++) {
      const cell = column.cellAt(picks ? picks[at] : at);
      if (cell === '' || cell === lastEmpty || readAmount(cell) === 'empty') {
        lastEmpty = cell || lastEmpty;
      } else {
        sample.push(cell);
      }
    }
    at = Math.max(at, Math.floor((count * stretch) / STRETCHES));
  }
  return sample;
};

const samples = new WeakMap<Column, Cell[]>();

/** Cells that hold a value, from all over the column or over `picks` of it. */
export const sampleOf = (column: Column, picks?: readonly number[]): Cell[] => {
  // Finding out that a column is empty takes a pass over it.
  const sample = samples.get(column) ?? takeSample(column);
  samples.set(column, sample);
  return picks && picks.length < column.cellCount && sample.length > 0
    ? takeSample(column, picks)
    : sample;
};
