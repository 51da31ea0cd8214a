import { LIMITS } from '@monthcast/domain';
import { isFigure, isText } from './cells/amount';
import { figuresWith } from './guess/decimalMark';
import { refused } from './halt';
import type { DecimalMark } from './mapping';
import { withLineFeeds } from './source/delimited';
import type { Refused } from './types';
import { quote, spellCount } from './wording';

export interface Paste {
  text: string;
  /** The text came through a one-line field, so a space may be a line break. */
  flattened: boolean;
  /** Settles "1,234" where no other figure does. */
  deviceMark: DecimalMark;
  /** The year of the month pasted into. */
  year: number;
}

/** Something that the text leaves open, and how it was read. */
export interface Guess {
  id: string;
  topic: 'thousands' | 'gaps' | 'heading' | 'decimals' | 'wordsAsZero';
  /** The part of the text that is in doubt. */
  example: string;
  taken: boolean;
}

/** The user's corrections, by the id of the guess. */
export type Corrections = Readonly<Record<string, boolean>>;

interface PastedCells {
  status: 'found';
  /** One a month, from the cell pasted into. Null is an empty cell or a word. */
  values: (number | null)[];
  /** What each value was read from. */
  cells: string[];
}

export type PastedValues = (PastedCells | Refused) & { guesses: Guess[] };

/** Notes a guess, and tells whether to take it. */
type Decide = (
  topic: Guess['topic'],
  example: string,
  likely: boolean,
) => boolean;

const DIGIT_GROUPS = /(^|[^\d.,])([1-9]\d{0,2}(?: \d{3})+)(?!\d)/g;
/** Words that stand for a month without a figure, and so are no heading. */
const IDLE_MONTH =
  /^(#|(closed|shut|off|holidays?|vacation|missing|unknown|nil|no data)$)/i;
const YEAR = /^(19|20)\d\d$/;
const MOST_HEADINGS = 3;

const isWord = (cell: string) => isText(cell) && !/\d/.test(cell);
const isUnit = (word: string) => isWord(word) && isFigure(`1 ${word}`);

/** "1 234" and "12 050" look like one number, and "820 910 760" like three. */
const looksGrouped = (run: string): boolean => {
  const [head, next] = run.split(' ').map(Number);
  return run.includes(' 0') || (head < 100 && head * 5 < next);
};

/** Accounting formats put spaces around every figure. */
const looksPadded = (words: readonly string[]): boolean =>
  !words.some((word, at) => word && words[at + 1]) &&
  (words.at(-1) === '' ||
    (words[0] === '' && words.filter(Boolean).length > 1));

const splitAtSpaces = (line: string, flattened: boolean, decide: Decide) => {
  const runs: string[] = [];
  const joined = line.replace(DIGIT_GROUPS, (_, before, run: string) => {
    runs.push(run);
    return before + run.replace(/ /g, '\u00A0');
  });
  const grouped =
    runs.length > 0 && decide('thousands', runs[0], runs.every(looksGrouped));
  const words = (grouped ? joined : line)
    .split(' ')
    .filter(word => !isUnit(word));
  const untilLast = words.join(' ').trimEnd().split(' ');
  return flattened &&
    untilLast.includes('') &&
    decide('gaps', '', !looksPadded(words))
    ? untilLast
    : words.filter(Boolean);
};

const splitIntoCells = (paste: Paste, decide: Decide): string[] => {
  const text = withLineFeeds(paste.text);
  const filled = text.trimEnd();
  const separator = [/\n/, /[\t;]/].find(one => one.test(filled));
  if (separator) {
    return filled.split(separator);
  }
  // The spaces of "-$ 1,200" divide nothing.
  return !paste.flattened && isFigure(filled) && !/\d \d/.test(filled)
    ? [filled]
    : splitAtSpaces(text.replace(/[\t\n]/g, ''), paste.flattened, decide);
};

/** A figure can look like a year, but is then far from it or like the next one. */
const looksLikeHeading = (
  [first, ...rest]: readonly string[],
  year: number,
): boolean => {
  if (!YEAR.test(first)) {
    return !IDLE_MONTH.test(first) && !rest.includes(first);
  }
  const likeNext = Math.abs(Number(rest[0]) / Number(first) - 1) < 0.25;
  const yearsOff = Math.abs(Number(first) - year);
  return yearsOff === 0 || (yearsOff <= 10 && !likeNext);
};

const withoutHeadings = (cells: string[], year: number, decide: Decide) => {
  const first = cells.findIndex(
    (cell, at) =>
      at === Math.min(MOST_HEADINGS, cells.length - 1) ||
      !(isText(cell) || YEAR.test(cell)) ||
      !decide('heading', cell, looksLikeHeading(cells.slice(at), year)),
  );
  return cells.slice(first);
};

/** Three decimals are rare, so they are in doubt if only the device says so. */
const figuresOf = (cells: string[], mark: DecimalMark, decide: Decide) => {
  const figures = figuresWith(cells, mark);
  const others = figuresWith(cells, mark === '.' ? ',' : '.');
  const doubtful = cells.find((_, at) => figures[at] < others[at]);
  return !doubtful || decide('decimals', doubtful, true) ? figures : others;
};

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

const readCells = (paste: Paste, decide: Decide): PastedCells | Refused => {
  if (!/\d/.test(paste.text.normalize('NFKC'))) {
    return refused('empty', 'There are no figures to paste. Copy them again.');
  }
  const all = splitIntoCells(paste, decide).map(cell => cell.trim());
  if (all.some(cell => cell.includes('\t'))) {
    return refused(
      'brokenRow',
      'That is more than one column. Copy only the figures, or use Import for a whole table.',
    );
  }
  const cells = withoutHeadings(all, paste.year, decide);
  if (cells.length > LIMITS.monthsPerSeries) {
    return refused(
      'tooManyMonths',
      `A series holds at most ${spellCount(LIMITS.monthsPerSeries)} months. Copy fewer figures.`,
    );
  }
  const word = cells.find(isWord);
  const inPlaceOfWord = word && decide('wordsAsZero', word, false) ? '0' : '';
  const figures = figuresOf(
    cells.map(cell => (isWord(cell) ? inPlaceOfWord : cell)),
    paste.deviceMark,
    decide,
  );
  const badAt = figures.findIndex(value => value < 0 || value > LIMITS.value);
  if (badAt >= 0) {
    return refuseValue(figures[badAt], cells[badAt], badAt + 1);
  }
  const values = figures.map(value =>
    Number.isNaN(value) ? null : Math.abs(value),
  );
  return { status: 'found', values, cells };
};

/** Reads a column or row of figures, and lists each guess that this took. */
export const readPastedValues = (
  paste: Paste,
  corrections: Corrections = {},
): PastedValues => {
  const guesses: Guess[] = [];
  const reading = readCells(paste, (topic, example, likely) => {
    const id = `${topic}${guesses.filter(guess => guess.topic === topic).length}`;
    const taken = corrections[id] ?? likely;
    guesses.push({ id, topic, example, taken });
    return taken;
  });
  return { ...reading, guesses };
};
