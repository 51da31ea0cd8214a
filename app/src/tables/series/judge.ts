import { indexToMonth, LIMITS, type Month } from '@monthcast/domain';
import { monthOf } from '../cells/packedDate';
import { bestOf, upTo } from '../lists';
import { trimmed } from '../monthlyValues';
import type { Choice, Method, Place, SetAsideReason } from '../types';
import { quote, spellMonth, spellPlace } from '../wording';
import type { Caution, Line } from './line';
import type { Tally } from './tally';

const CAUTIONS: Record<Caution, string> = {
  unitPrice: 'Looks like an amount per unit, and not a monthly sum.',
  rate: 'Looks like a rate or an average, and not a monthly sum.',
  level:
    'Looks like a running level, such as a balance, and not a monthly sum.',
};

/** For each reason to set a series aside, the methods to suggest first. */
const SUGGESTIONS: Partial<Record<SetAsideReason['code'], Method[]>> = {
  unitPrice: ['timesQuantity', 'average'],
  rate: ['average'],
  level: ['last'],
  allNegative: ['negatives'],
};

export const notANumber = (place: Place): string =>
  `${spellPlace(place)} is not a number. Write it in plain digits, or empty the cell.`;

/** The cell that does most to put a month out of range. */
const worstCellOf = ({ dates, figures }: Line, month: number, sign: 1 | -1) =>
  figures.placeOf(
    bestOf(
      upTo(dates.length).filter(at => monthOf(dates[at]) === month),
      at => [sign * figures.values[at] || 0],
    ) ?? 0,
  );

const reasonOf = (line: Line, tally: Tally): SetAsideReason | null => {
  const { firstText, units } = line.figures;
  if (firstText) {
    return {
      code: 'notANumber',
      message: notANumber(firstText),
    };
  }
  if (new Set(units.map(unit => unit.toLowerCase())).size > 1) {
    return {
      code: 'mixedUnits',
      message: `Mixes ${units[0]} and ${units[1]}. Nothing is converted.`,
    };
  }
  const caution = line.summed && units[0] === '%' ? 'rate' : line.caution;
  if (caution) {
    return { code: caution, message: CAUTIONS[caution] };
  }
  const at = tally.plain.findIndex(value => value < 0 || value > LIMITS.value);
  if (at < 0) {
    return null;
  }
  const index = tally.firstMonth + at;
  const month = `${spellMonth(index)} (${indexToMonth(index)})`;
  if (tally.plain[at] > 0) {
    return {
      code: 'valueTooLarge',
      message: `${spellPlace(worstCellOf(line, index, 1))} makes ${month} too large to store. Give the figures in thousands or millions.`,
    };
  }
  if (!tally.plain.some(value => value > 0)) {
    return {
      code: 'allNegative',
      message:
        'Its monthly totals are negative, and a series holds zero or more. It can come in without the minus sign.',
    };
  }
  const { row, text } = worstCellOf(line, index, -1);
  return {
    code: 'negativeMonth',
    message: `The total for ${month} is negative, through ${quote(text)} in row ${row}, and a series holds zero or more. If that is a refund, move it to the month of its sale.`,
  };
};

const choiceOf = (
  method: Method,
  firstMonth: number,
  tallied: readonly number[],
): Choice | null => {
  const leftOut: Month[] = [];
  const values = tallied.map((value, at) => {
    if (value >= 0 && value <= LIMITS.value) {
      // Adding zero turns the -0 of "-0.00" into 0.
      return value + 0;
    }
    if (!Number.isNaN(value)) {
      leftOut.push(indexToMonth(firstMonth + at));
    }
    return null;
  });
  const kept = trimmed({ start: indexToMonth(firstMonth), values });
  return kept && { ...kept, method, leftOut };
};

interface Verdict {
  reason: SetAsideReason | null;
  /** Empty when no reading leaves a value that can be stored. */
  choices: Choice[];
}

export const judge = (line: Line, tally: Tally): Verdict => {
  const reason = reasonOf(line, tally);
  const readings: Tally['others'] = {
    [line.summed ? 'sum' : 'asWritten']: tally.plain,
    ...tally.others,
  };
  const methods = new Set([
    ...((reason && SUGGESTIONS[reason.code]) ?? []),
    ...(Object.keys(readings) as Method[]),
  ]);
  if (!readings.positives?.some(Boolean)) {
    methods.delete('positives');
  }
  const choices = [...methods].flatMap(method => {
    const tallied = readings[method];
    return (tallied && choiceOf(method, tally.firstMonth, tallied)) ?? [];
  });
  return { reason, choices };
};
