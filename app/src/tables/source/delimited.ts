import { inBatches, withProgress, type Steps } from '@monthcast/domain';
import { dropRightWhile } from 'es-toolkit';
import Papa from 'papaparse';
import type { Row, Sheet } from '../cells/cell';
import { refuse } from '../halt';
import {
  checkRowWidth,
  createQuotas,
  LONGEST_ROW_CHARACTERS,
  MOST_COLUMNS,
} from '../limits';
import { spellCount } from '../wording';
import { isBinary } from './format';
import { chooseSeparator } from './separator';

const CHUNK_CHARACTERS = 32 * 1024;

/** Makes every line end in LF. A CR before it goes when cells are trimmed. */
export const withLineFeeds = (text: string): string => {
  let at = text.indexOf('\r');
  while (at >= 0 && text[at + 1] === '\n') {
    at = text.indexOf('\r', at + 1);
  }
  return at < 0 ? text : text.replace(/\r\n?/g, '\n');
};

const LINES_A_STEP = 10_000;

/** Papa Parse starts an unfinished row again with each chunk: quadratic time. */
function* checkLineLengths(text: string): Steps<void> {
  let start = 0;
  const checkLine = (at: number): boolean => {
    const next = text.indexOf('\n', start) + 1 || text.length;
    if (next - start > LONGEST_ROW_CHARACTERS) {
      throw refuse(
        'fileTooLarge',
        `Row ${at + 1} is too long: a row holds at most ${spellCount(MOST_COLUMNS)} columns and ${spellCount(LONGEST_ROW_CHARACTERS)} characters. Export the table again as CSV, with each row on a line of its own.`,
      );
    }
    start = next;
    return start === text.length;
  };
  yield* withProgress(inBatches(text.length, checkLine, LINES_A_STEP), () => 0);
}

/** As opposed to a cell that only quotes a word without doubling the marks. */
const hasRunOn = (cell: string): boolean =>
  cell.includes('\n') || cell.split('"').length % 2 === 0;

const refuseOpenQuote = (number: number) =>
  refuse(
    'brokenRow',
    `Row ${number}: a cell opens with a quotation mark and doesn’t end with one. Remove the mark, or save the file again from your spreadsheet.`,
  );

/** Splits text into cells. Its unit of work is the character. */
export function* splitText(written: string): Steps<Sheet> {
  if (isBinary(written)) {
    throw refuse(
      'unreadableFile',
      'This file is neither text nor a workbook. Save or export the table as CSV (UTF-8) or .xlsx.',
    );
  }
  const text = withLineFeeds(written);
  yield 0;
  yield* checkLineLengths(text);
  const { delimiter, prepare } = chooseSeparator(text);
  yield 0;
  const rows: Row[] = [];
  const paused: Papa.Parser[] = [];
  const quotas = createQuotas();
  let number = 0;
  let chunkStart = 0;
  const place = () => `Row ${number}`;

  const takeRow = (all: string[]) => {
    for (let at = 0; at < all.length; at++) {
      all[at] = all[at].trim();
    }
    number++;
    if (all[0] || all.some(Boolean)) {
      // A spreadsheet may pad each row out to its own last column.
      const cells =
        all.length > MOST_COLUMNS ? dropRightWhile(all, cell => !cell) : all;
      checkRowWidth(cells.length, place);
      quotas.rows.take(1);
      quotas.textCells.take(cells.length);
      rows.push({ number, cells });
    }
  };

  const takeChunk = (
    { data, errors, meta }: Papa.ParseResult<string[]>,
    parser: Papa.Parser,
  ) => {
    // A row that the chunk cut short is parsed again with the next one.
    const broken = errors.find(
      ({ code, row = 0 }) =>
        row < data.length &&
        (code === 'MissingQuotes' || data[row].some(hasRunOn)),
    );
    if (broken) {
      throw refuseOpenQuote(number + (broken.row ?? 0) + 1);
    }
    data.forEach(takeRow);
    // No line is this long, so the unfinished row is inside quotation marks.
    if (chunkStart - meta.cursor > LONGEST_ROW_CHARACTERS) {
      throw refuseOpenQuote(number + 1);
    }
    chunkStart += CHUNK_CHARACTERS;
    parser.pause();
    paused.push(parser);
  };

  // Papa Parse takes `chunk` for a string too; its types list it for files only.
  const config = {
    delimiter,
    newline: '\n' as const,
    chunkSize: CHUNK_CHARACTERS,
    chunk: takeChunk,
  };
  Papa.parse<string[]>(prepare(text), config);
  while (paused.length > 0) {
    yield CHUNK_CHARACTERS;
    paused.pop()?.resume();
  }
  return { name: '', rows, commaSeparated: delimiter === ',' };
}
