import { inBatches, type Steps } from '@monthcast/domain';
import { readAmount } from '../cells/amount';
import { textOf, type Cell } from '../cells/cell';
import { ask } from '../halt';
import type { Answers, DecimalMark, Place } from '../types';
import { spellPlace } from '../wording';

/** Stands for text among figures, and spoils any total that it is added to. */
const UNREADABLE = Infinity;

/** The cells of one row or column, each parsed once. */
export interface Figures {
  /** NaN for an empty cell. */
  values: number[];
  placeOf: (at: number) => Place;
  units: string[];
  firstText: Place | null;
  /** Where "1.234" or "1,234" stands, held as 1234 until the mark is settled. */
  ambiguous: { at: number; mark: DecimalMark }[];
  proved: DecimalMark[];
  proofCount: number;
  /** A number from 1 to 999 is written with no mark at all. */
  hasSmallWhole: boolean;
}

export function* readFigures(
  count: number,
  cellOf: (at: number) => Cell,
  rowOf: (at: number) => number,
): Steps<Figures> {
  const figures: Figures = {
    values: [],
    placeOf: at => ({ row: rowOf(at), text: textOf(cellOf(at)) }),
    units: [],
    firstText: null,
    ambiguous: [],
    proved: [],
    proofCount: 0,
    hasSmallWhole: false,
  };
  const { values, units, ambiguous, proved } = figures;
  yield* inBatches(count, at => {
    const amount = readAmount(cellOf(at));
    if (amount === 'empty') {
      values.push(NaN);
      return;
    }
    if (amount === 'text') {
      values.push(UNREADABLE);
      figures.firstText ??= figures.placeOf(at);
      return;
    }
    const { value, unit, provenMark, ambiguousMark } = amount;
    values.push(value);
    if (unit !== '' && !units.includes(unit)) {
      units.push(unit);
    }
    if (ambiguousMark) {
      ambiguous.push({ at, mark: ambiguousMark });
    } else if (!provenMark) {
      figures.hasSmallWhole ||= value > 0 && value < 1000;
    } else {
      figures.proofCount++;
      if (!proved.includes(provenMark)) {
        proved.push(provenMark);
      }
    }
  });
  return figures;
}

const otherMark = (mark: DecimalMark): DecimalMark =>
  mark === '.' ? ',' : '.';

const onlyMark = (marks: readonly DecimalMark[]): DecimalMark | undefined =>
  marks.every(mark => mark === marks[0]) ? marks[0] : undefined;

/**
 * Marks that follow from how a line is formatted. No format writes both "812"
 * and "1.200" for decimals, and dollars and pounds take no decimal comma.
 */
const impliedMarks = (line: Figures): DecimalMark[] => {
  const groupsByComma = line.units.includes('$') || line.units.includes('£');
  const telling = line.ambiguous.find(
    ({ at, mark }) =>
      (groupsByComma && mark === ',') ||
      (line.hasSmallWhole && line.values[at] % 10 === 0),
  );
  return telling ? [otherMark(telling.mark)] : [];
};

const askForMark = (line: Figures, at: number, mark: DecimalMark) => {
  const example = line.placeOf(at);
  const whole = line.values[at];
  const name = mark === '.' ? 'point' : 'comma';
  return ask({
    topic: 'decimalMark',
    message: `${spellPlace(example)} reads two ways. Does the ${name} separate thousands, or is it the decimal mark?`,
    example,
    options: [
      {
        label: `Thousands: ${whole}`,
        answer: { decimalMark: otherMark(mark) },
      },
      {
        label: `Decimals: about ${(whole / 1000).toFixed(1)}`,
        answer: { decimalMark: mark },
      },
    ],
  });
};

/** What the way that a file is written suggests, short of proof. */
export interface MarkHints {
  commasGroup?: boolean;
  pointsDivide?: boolean;
}

/**
 * Gives each doubtful figure its value, by its own line if that shows the
 * decimal mark, then by the table, then by the user's answer.
 */
export function* settleDecimalMark(
  lines: readonly Figures[],
  hints: MarkHints,
  answers: Answers,
): Steps<void> {
  const proved = lines.flatMap(line => line.proved);
  const ofTable =
    onlyMark(proved.length > 0 ? proved : lines.flatMap(impliedMarks)) ??
    answers.decimalMark;
  const isHabitual = (line: Figures, mark: DecimalMark) =>
    proved.length === 0 &&
    (mark === ','
      ? hints.commasGroup
      : hints.pointsDivide && !line.hasSmallWhole && line.units.length === 0);

  for (const line of lines.filter(({ ambiguous }) => ambiguous.length > 0)) {
    // A stray cell does not outweigh the rest of the table.
    const own = line.proofCount >= line.ambiguous.length ? line.proved : [];
    const decimalMark =
      onlyMark(line.proofCount > 0 ? own : impliedMarks(line)) ?? ofTable;
    line.ambiguous.forEach(({ at, mark }) => {
      if (!decimalMark && !isHabitual(line, mark)) {
        throw askForMark(line, at, mark);
      }
      if (mark === (decimalMark ?? '.')) {
        line.values[at] /= 1000;
      }
    });
    yield 0;
  }
}
