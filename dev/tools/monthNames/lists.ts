import { difference, range, uniq } from 'es-toolkit';
import { fold } from '../../../app/src/tables/cells/cell';
import { monthNamesIn, weekdayNamesIn } from './cldr';

/**
 * In these a name may be cut short anywhere, as in "Sept". Allowing that in
 * every language would turn many ordinary words into months.
 */
const CUT_SHORT =
  'en de de-AT fr es es-PE it pt nl sv da nb pl fi cs ro hu'.split(' ');

/**
 * Croatian is left out: its "listopad", "lip" and "srp" come a month before the
 * same names in Polish and Czech. So is Malay, whose March is "Mac".
 */
export const LOCALES = [
  ...CUT_SHORT,
  ...'ca sk sl sr sr-Latn bg ru uk el tr'.split(' '),
  ...'ar ar-DZ ar-MA ar-SY he fa ur sw'.split(' '),
  ...'hi bn mr gu pa ta te kn ml'.split(' '),
  ...'th vi id fil zh ja ko'.split(' '),
];

/** Spellings that CLDR lacks, month by month. Most are Excel's abbreviations. */
const OTHER_MONTH_NAMES = [
  ['яну'],
  ['feber', 'фев'],
  ['maerz', 'maer', 'mae', 'mrz'],
  ['кві'],
  ['тра'],
  ['июн', 'чер'],
  ['июл'],
  ['agt', 'сер'],
  ['сен'],
  ['жов'],
  ['ноя', 'ное', 'лис'],
  ['гру'],
];
const OTHER_WEEKDAY_NAMES = 'tues weds thur thurs die mit don sam'.split(' ');

/** Abbreviations that are far more often a heading, a product or a code. */
const ORDINARY_WORDS = ['ag', 'avg', 'dis', 'hun', 'mac', 'sub'];

const MONTH_NUMBERS = range(1, 13);
const SHORTEST = 3;

const startsOf = (name: string): string[] =>
  range(SHORTEST, name.length).map(length => name.slice(0, length));

/** Each month's names. Throws if a name means two months. */
export const listMonthNames = (locales: string[]): string[][] => {
  const months = new Map<string, number>();
  for (const month of MONTH_NUMBERS) {
    const names = locales.flatMap(locale => monthNamesIn(locale, month));
    for (const name of [...names, ...OTHER_MONTH_NAMES[month - 1].map(fold)]) {
      const other = months.get(name) ?? month;
      if (other !== month) {
        throw new Error(
          `“${name}” names months ${other} and ${month}. Leave one of its languages out.`,
        );
      }
      months.set(name, month);
    }
  }
  // A whole name wins over one cut short, and an earlier language over a later.
  for (const locale of CUT_SHORT) {
    for (const month of MONTH_NUMBERS) {
      for (const start of monthNamesIn(locale, month).flatMap(startsOf)) {
        months.set(start, months.get(start) ?? month);
      }
    }
  }
  const all = difference([...months.keys()], ORDINARY_WORDS).sort();
  return MONTH_NUMBERS.map(month =>
    all.filter(name => months.get(name) === month),
  );
};

export const listWeekdayNames = (locales: string[]): string[] =>
  uniq([...locales.flatMap(weekdayNamesIn), ...OTHER_WEEKDAY_NAMES]).sort();
