import type { Guess } from '../../tables';
import { countOf, formatCount, formatExact } from '../../utils/formatNumber';
import { isChange, isReplacement, type PastedMonth } from './pastedMonths';

const LONGEST_QUOTE = 24;

const quoted = (text: string) =>
  `“${text.slice(0, LONGEST_QUOTE)}${text.length > LONGEST_QUOTE ? '…' : ''}”`;

interface GuessWording {
  label: (example: string) => string;
  on: string;
  off: string;
}

const GUESSES: Record<Guess['topic'], GuessWording> = {
  thousands: {
    label: example => `${example} is one number`,
    on: 'A space before three digits sets off thousands.',
    off: 'Each space starts another month.',
  },
  gaps: {
    label: () => 'Extra spaces are empty months',
    on: 'Each extra space skips a month.',
    off: 'The figures fill consecutive months.',
  },
  heading: {
    label: example => `${example} is a heading`,
    on: 'It is left out.',
    off: 'It takes a month.',
  },
  decimals: {
    label: example => `${example} has decimals`,
    on: 'The mark is read as the decimal mark.',
    off: 'The mark sets off thousands.',
  },
  wordsAsZero: {
    label: example => `${example} means 0`,
    on: 'Each month with a word gets 0.',
    off: 'Each month with a word is skipped.',
  },
};

export const wordGuess = ({ topic, example, taken }: Guess) => {
  const { label, on, off } = GUESSES[topic];
  return { label: label(quoted(example)), caption: taken ? on : off };
};

const wordEffect = ({ value, stored, cell }: PastedMonth): string => {
  if (value === null) {
    return `Skipped: ${cell === '' ? 'empty' : quoted(cell)}`;
  }
  if (stored === null) {
    return 'New';
  }
  return value === stored ? 'Unchanged' : `Was ${formatExact(stored)}`;
};

/** What the month will hold, over what the paste does to it. */
export const wordMonth = (pasted: PastedMonth) => {
  const after = pasted.value ?? pasted.stored;
  return {
    value: after === null ? 'No data' : formatExact(after),
    caption: wordEffect(pasted),
  };
};

export const wordApplying = (months: readonly PastedMonth[]): string => {
  const changedCount = months.filter(isChange).length;
  const replacedCount = months.filter(isReplacement).length;
  if (changedCount === 0) {
    return 'Nothing to change';
  }
  const pasting = `Paste ${countOf(changedCount, 'value')}`;
  return replacedCount > 0
    ? `${pasting}, replacing ${formatCount(replacedCount)}`
    : pasting;
};
