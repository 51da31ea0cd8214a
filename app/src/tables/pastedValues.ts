import { LIMITS, runToEnd } from '@monthcast/domain';
import { isText } from './cells/amount';
import { refused } from './halt';
import { readFigures, settleDecimalMark } from './lines/figures';
import { withLineFeeds } from './source/delimited';
import type { DecimalMark, Refused } from './types';
import { quote, spellCount } from './wording';

interface PastedValues {
  status: 'found';
  /** One a month, from the cell pasted into. Null is an empty cell. */
  values: (number | null)[];
}

const refuseValue = (
  value: number,
  text: string,
  position: number,
): Refused => {
  const cell = `Value ${position}, ${quote(text)},`;
  if (isText(text)) {
    return refused(
      'notANumber',
      `${cell} is not a number. Copy the figures only.`,
    );
  }
  return value < 0
    ? refused(
        'negativeMonth',
        `${cell} is negative. Values must be zero or more.`,
      )
    : refused(
        'valueTooLarge',
        `${cell} is too large. Give it in thousands or millions.`,
      );
};

/**
 * Reads a column or row of figures copied from a spreadsheet; a heading before
 * them is skipped. `deviceMark` settles "1,234" where no other figure does.
 */
export const readPastedValues = (
  text: string,
  deviceMark: DecimalMark,
): PastedValues | Refused => {
  const lines = withLineFeeds(text).trimEnd().split('\n');
  const cells = (lines.length === 1 ? lines[0].split(/[\t;]/) : lines).map(
    cell => cell.trim(),
  );
  if (cells.some(cell => cell.includes('\t'))) {
    return refused(
      'brokenRow',
      'That is more than one column. Copy only the figures, or use Import for a whole table.',
    );
  }
  if (cells.length > 1 && isText(cells[0]) && /^[^\d#]{3}/.test(cells[0])) {
    cells.shift();
  }
  if (cells.length > LIMITS.monthsPerSeries) {
    return refused(
      'tooManyMonths',
      `A series holds at most ${spellCount(LIMITS.monthsPerSeries)} months. Copy fewer figures.`,
    );
  }
  const figures = runToEnd(
    readFigures(
      cells.length,
      at => cells[at],
      at => at + 1,
    ),
  );
  runToEnd(settleDecimalMark([figures], {}, { decimalMark: deviceMark }));
  const { values } = figures;
  const badAt = values.findIndex(value => value < 0 || value > LIMITS.value);
  if (badAt >= 0) {
    return refuseValue(values[badAt], cells[badAt], badAt + 1);
  }
  return values.every(Number.isNaN)
    ? refused('empty', 'There are no figures to paste. Copy them again.')
    : {
        status: 'found',
        values: values.map(value =>
          Number.isNaN(value) ? null : Math.abs(value),
        ),
      };
};
