import { indexToMonth, LIMITS, type Month } from '@monthcast/domain';
import { UNREADABLE } from '../columns/figures';
import { trimmed } from '../monthlyValues';
import type { MonthlyValues, Warning } from '../types';
import { quote, spellMonth, spellPlace } from '../wording';
import type { Line } from './line';

/** Why the month at this place cannot be stored. */
const faultAt = (line: Line, at: number): Warning => {
  const value = line.months[at];
  const index = line.start + at;
  const month = `${spellMonth(index)} (${indexToMonth(index)})`;
  const cell = line.worstCellOf(index, value < 0 ? -1 : 1);
  if (value === UNREADABLE) {
    return {
      code: 'notANumber',
      message: `${spellPlace(cell)} is not a number. Write it in plain digits, or empty the cell.`,
    };
  }
  return value > 0
    ? {
        code: 'valueTooLarge',
        message: `${spellPlace(cell)} makes ${month} too large to store. Give the figures in thousands or millions.`,
      }
    : {
        code: 'negativeMonth',
        message: `The total for ${month} is negative, through ${quote(cell.text)} in row ${cell.row}, and a series holds zero or more. If that is a refund, move it to the month of its sale.`,
      };
};

const ALL_NEGATIVE: Warning = {
  code: 'allNegative',
  message:
    'Its monthly totals are negative, and a series holds zero or more. It can come in without the minus sign.',
};

interface Verdict {
  warning: Warning | null;
  /** Null when no value can be stored. */
  kept: MonthlyValues | null;
  leftOut: Month[];
  /** −1 if its minus signs are dropped. */
  sign: 1 | -1;
}

export const judge = (line: Line): Verdict => {
  const { start, months, cellUnits } = line;
  const isNegative =
    !months.some(value => value > 0) && months.some(value => value < 0);
  const sign = isNegative ? -1 : 1;
  const faulty: number[] = [];
  const values = months.map((written, at) => {
    const value = sign * written;
    if (value >= 0 && value <= LIMITS.value) {
      // Adding zero turns the -0 of "-0.00" into 0.
      return value + 0;
    }
    if (!Number.isNaN(value)) {
      faulty.push(at);
    }
    return null;
  });
  const mixed: Warning | null =
    new Set(cellUnits.map(unit => unit.toLowerCase())).size > 1
      ? {
          code: 'mixedUnits',
          message: `Mixes ${cellUnits[0]} and ${cellUnits[1]}. Nothing is converted.`,
        }
      : null;
  return {
    warning:
      mixed ??
      (isNegative ? ALL_NEGATIVE : null) ??
      (faulty.length > 0 ? faultAt(line, faulty[0]) : null),
    kept: trimmed({ start: indexToMonth(start), values }),
    leftOut: faulty.map(at => indexToMonth(start + at)),
    sign,
  };
};
