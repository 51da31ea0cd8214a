import Papa from 'papaparse';
import { isFigure, isText } from '../cells/amount';
import { readPeriod } from '../cells/period';
import { isExportHeader } from '../exportFormat';
import { refuse } from '../halt';
import { bestOf, countOf } from '../lists';
import { quote } from '../wording';

/** One way in which text can be a table. */
interface Separator {
  delimiter: string;
  /** Makes the text regular CSV with that delimiter. */
  prepare: (text: string) => string;
}

/** CSV wants a quote straight after the delimiter, but people type a space. */
const delimitedBy = (delimiter: string): Separator => {
  const quoted = new RegExp(
    `(^|[\\n${delimiter}]) *("[^"]*(?:""[^"]*)*")`,
    'g',
  );
  return {
    delimiter,
    prepare: text =>
      text.includes(' "') ? text.replace(quoted, '$1$2') : text,
  };
};

/** "Jan 2024: 1,200", as people type it in a note. */
const splitAfterDate = (line: string): string => {
  const words = line.split(' ');
  for (let count = Math.min(3, words.length - 1); count > 0; count--) {
    const date = words.slice(0, count).join(' ');
    if (readPeriod(date)) {
      const rest = words
        .slice(count)
        .join(' ')
        .replace(/^[:=] /, '');
      if (/^[\d ]+ \d{3}$/.test(rest) && isFigure(rest)) {
        throw refuse(
          'brokenRow',
          `In ${quote(line)}, the spaces could separate thousands or columns. Put a semicolon or a tab between the columns.`,
        );
      }
      return `${date}\t${isFigure(rest) ? rest : rest.replace(/ /g, '\t')}`;
    }
  }
  return words.join('\t');
};

const splitAtSpaces = (line: string): string =>
  line.includes('  ') ? line.replace(/ {2,}/g, '\t') : splitAfterDate(line);

const DELIMITED = ['\t', ';', ',', '|'].map(delimitedBy);

const SPACED: Separator = {
  delimiter: '\t',
  prepare: text => text.replace(/.+/g, line => splitAtSpaces(line.trim())),
};

const WORDS: Separator = {
  delimiter: '\t',
  prepare: text => text.replace(/^ +/gm, '').replace(/ +/g, '\t'),
};

const SAMPLE_CHARACTERS = 200_000;
const SAMPLE_ROWS = 40;
const SAMPLE_ROW_LENGTH = 500;

const tryOn = (sample: string[], separator: Separator) => {
  const { delimiter, prepare } = separator;
  const rows = sample
    .flatMap(
      line =>
        Papa.parse<string[]>(prepare(line), { delimiter, newline: '\n' }).data,
    )
    .filter(cells => cells.length > 1)
    .map(cells =>
      cells.map(cell => cell.trim()).filter(cell => !cell.includes('\t')),
    );
  const dates = rows.map(cells =>
    cells.filter(cell => isText(cell) && readPeriod(cell)),
  );
  return {
    separator,
    isExport: rows.some(isExportHeader),
    splitRows: rows.length,
    datedRows: countOf(dates, ({ length }) => length),
    wholeCharacters: [...dates.flat(), ...rows.flat().filter(isFigure)].join('')
      .length,
  };
};

/**
 * Counting delimiters is misled by titles, decimal commas and commas in names.
 * The right one is the one that leaves dates and figures whole. Spaces occur
 * inside both, so they separate only where no delimiter sets a date apart.
 */
export const chooseSeparator = (text: string): Separator => {
  const sample = text
    .slice(0, SAMPLE_CHARACTERS)
    .split(/\n+/, SAMPLE_ROWS)
    .map(line => line.slice(0, SAMPLE_ROW_LENGTH));
  const trials = DELIMITED.map(separator => tryOn(sample, separator));
  const best =
    bestOf(trials, trial => [
      trial.isExport,
      trial.wholeCharacters,
      trial.splitRows,
    ]) ?? trials[0];
  if (best.datedRows > 0) {
    return best.separator;
  }
  const spaced = tryOn(sample, SPACED);
  const isSpaced =
    spaced.datedRows > (best.wholeCharacters > 0 ? 1 : 0) &&
    spaced.wholeCharacters > best.wholeCharacters * 1.5;
  if (isSpaced) {
    return SPACED;
  }
  const wordCounts = new Set(
    sample
      .filter(line => line.trim())
      .map(line => line.trim().split(/ +/).length),
  );
  return best.splitRows === 0 && wordCounts.size === 1 ? WORDS : best.separator;
};
