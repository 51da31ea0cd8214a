import { inBatches, type Steps } from '@monthcast/domain';
import { readAmount } from '../cells/amount';
import type { Column } from '../layout/table';
import type { DecimalMark } from '../mapping';
import { once } from './once';

/** Stands for text among figures, and spoils any total that it is added to. */
export const UNREADABLE = Infinity;

export interface Figures {
  /** NaN for an empty cell. Hermes fills a typed array several times faster. */
  values: Float64Array;
  /** The empty one first. */
  units: string[];
  /** Each cell's place in `units`. */
  unitOf: Uint8Array;
  /** Where "1.234" or "1,234" stands, which `values` holds as 1234. */
  ambiguous: { at: number; mark: DecimalMark }[];
  /** How many cells show each mark to be the decimal one. */
  proofs: Record<DecimalMark, number>;
  /** The largest number under 1000 that is written with no mark at all. */
  largestUnmarked: number;
}

export const figuresOf = once(function* ({
  cellCount,
  cellAt,
}: Pick<Column, 'cellCount' | 'cellAt'>): Steps<Figures> {
  const figures: Figures = {
    values: new Float64Array(cellCount),
    units: [''],
    unitOf: new Uint8Array(cellCount),
    ambiguous: [],
    proofs: { '.': 0, ',': 0 },
    largestUnmarked: 0,
  };
  const { values, units, unitOf, ambiguous, proofs } = figures;
  yield* inBatches(cellCount, at => {
    const amount = readAmount(cellAt(at));
    if (typeof amount === 'string') {
      values[at] = amount === 'empty' ? NaN : UNREADABLE;
      return;
    }
    const { value, unit, provenMark, ambiguousMark } = amount;
    values[at] = value;
    if (unit !== '') {
      const known = units.indexOf(unit);
      unitOf[at] = known < 0 ? units.push(unit) - 1 : known;
    }
    if (ambiguousMark) {
      ambiguous.push({ at, mark: ambiguousMark });
    } else if (provenMark) {
      proofs[provenMark]++;
    } else if (value < 1000 && value > figures.largestUnmarked) {
      figures.largestUnmarked = value;
    }
  });
  return figures;
});

/** The values once the decimal mark is known. */
export const valuesWith = (
  { values, ambiguous }: Figures,
  decimalMark: DecimalMark | null,
): Float64Array => {
  const settled = ambiguous.length > 0 ? values.slice() : values;
  ambiguous.forEach(({ at, mark }) => {
    settled[at] /= mark === decimalMark ? 1000 : 1;
  });
  return settled;
};
