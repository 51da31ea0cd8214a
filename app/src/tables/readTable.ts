import { withProgress, type Steps } from '@monthcast/domain';
import { sumBy } from 'es-toolkit';
import type { Sheet } from './cells/cell';
import { isExportHeader } from './exportFormat';
import { outcomeOf, refuse } from './halt';
import { checkSeriesCount } from './limits';
import { bestOf, countOf } from './lists';
import { readSheet, type SheetReading } from './readSheet';
import { buildSeries } from './series/build';
import { joinStretches } from './series/join';
import { readOwnExport } from './shapes/ownExport';
import { splitText } from './source/delimited';
import type { SourceFile, TableSource } from './source/open';
import type { Answers, Found, Reading, Refused } from './types';
import { quote } from './wording';

const MOST_NOTES = 8;

/** The part of the progress bar that splitting text into cells takes. */
const SPLITTING_SHARE = 0.25;

/** A cell of figures is visited twice: to parse it, and to place it. */
const PASSES = 2;

/**
 * The reader's steps each yield the number of cells or characters that they
 * handled. This adds them up, out of about `expected`, to a place on the bar.
 */
const progressBetween = (from: number, to: number, expected: number) => {
  let done = 0;
  return (count: number): number => {
    done += count;
    return Math.min(to, from + ((to - from) * done) / Math.max(1, expected));
  };
};

const charactersIn = (file: SourceFile): number =>
  'text' in file ? file.text.length : 0;

/** Dashes without a label are a ruled line, and not a row of zeros. */
const withoutRules = (sheet: Sheet): Sheet => ({
  ...sheet,
  rows: sheet.rows.filter(row => row.cells.some(cell => cell && cell !== '-')),
});

/** A sheet that cannot be read is noted, and blocks none of the others. */
function* readSheets(sheets: Sheet[], answers: Answers): Steps<SheetReading> {
  const readings: SheetReading[] = [];
  const refusals: Refused[] = [];
  for (const sheet of sheets) {
    try {
      readings.push(yield* readSheet(sheet, answers));
    } catch (error) {
      const outcome = outcomeOf(error);
      if (
        sheets.length === 1 ||
        outcome.status === 'ask' ||
        outcome.code === 'tooManySeries'
      ) {
        throw error;
      }
      const message = `Sheet ${quote(sheet.name)} can’t be read. ${outcome.message}`;
      refusals.push({ ...outcome, message });
    }
  }
  const telling = bestOf(refusals, ({ code }) => [code !== 'noDates']);
  if (telling && readings.length === 0) {
    throw refuse(telling.code, telling.message);
  }
  return {
    lines: yield* joinStretches(
      readings.flatMap(({ lines }) => lines),
      'file',
    ),
    notes: [
      ...refusals.map(({ message }) => message),
      ...readings.flatMap(({ notes }) => notes),
    ],
    splits: readings.flatMap(({ splits }) => splits),
  };
}

const fewNotes = (notes: string[]): string[] => {
  const different = [...new Set(notes)];
  const more = different.length - MOST_NOTES;
  return more > 1
    ? [
        ...different.slice(0, MOST_NOTES),
        `There are ${more} more notes like these.`,
      ]
    : different;
};

function* findSeries(
  sheets: Sheet[],
  sourceName: string,
  answers: Answers,
): Steps<Found> {
  if (sheets.length === 0) {
    throw refuse('empty', 'The table is empty. Export or copy it again.');
  }
  const { lines, notes, splits } =
    sheets.length === 1 && isExportHeader(sheets[0].rows[0].cells)
      ? {
          lines: yield* readOwnExport(sheets[0], answers),
          notes: [],
          splits: [],
        }
      : yield* readSheets(sheets, answers);
  checkSeriesCount(countOf(lines, line => line.total === 'none'));
  const built = yield* buildSeries(lines, sourceName);
  return {
    status: 'found',
    series: built.series,
    notes: fewNotes([...notes, ...built.notes]),
    splits: [...new Set(splits)],
  };
}

/**
 * Finds the monthly series in a file or in pasted cells. Bad input ends in a
 * refusal or a question, never in an exception. Questions come one at a time:
 * read the same source again with all the answers so far. It yields the share
 * that is done, from 0 to 1.
 */
export function* readTable(
  source: TableSource,
  answers: Answers = {},
): Steps<Reading> {
  if (source.status === 'refused') {
    return source;
  }
  try {
    const all: Sheet[] = [];
    const characters = sumBy(source.files, charactersIn);
    const splitting = progressBetween(0, SPLITTING_SHARE, characters);
    for (const file of source.files) {
      all.push(
        ...('text' in file
          ? [yield* withProgress(splitText(file.text), splitting)]
          : file.sheets),
      );
    }
    const name = source.files[0].name.replace(/\.\w{1,7}$/, '');
    const sheets = all.map(withoutRules).filter(sheet => sheet.rows.length > 0);
    const cellCount = sheets
      .flatMap(sheet => sheet.rows)
      .reduce((sum, row) => sum + row.cells.length, 0);
    return yield* withProgress(
      findSeries(sheets, name, answers),
      progressBetween(SPLITTING_SHARE, 1, cellCount * PASSES),
    );
  } catch (error) {
    return outcomeOf(error);
  }
}
