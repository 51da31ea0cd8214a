import type { Steps } from '@monthcast/domain';
import Papa from 'papaparse';
import type { Row, Sheet } from '../cells/cell';
import { refuse } from '../halt';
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

// A stray control character can be text, but a PDF or a picture has many.
const isBinary = (text: string): boolean => {
  const head = text.slice(0, 1000);
  const controls = head.replace(/[\s -\uffff]/g, '').length;
  return head.startsWith('%PDF') || controls > 8 + head.length / 25;
};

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
  const { delimiter, prepare } = chooseSeparator(text);
  yield 0;
  const rows: Row[] = [];
  const paused: Papa.Parser[] = [];
  let number = 0;

  const takeChunk = (
    { data, errors }: Papa.ParseResult<string[]>,
    parser: Papa.Parser,
  ) => {
    // A row that the chunk cut short is parsed again with the next one.
    const broken = errors.find(({ row = 0 }) => row < data.length);
    if (broken) {
      throw refuse(
        'brokenRow',
        `Row ${number + (broken.row ?? 0) + 1}: a cell opens with a quotation mark and doesn’t end with one. Remove the mark, or save the file again from your spreadsheet.`,
      );
    }
    data.forEach(padded => {
      const cells = padded.map(cell => cell.trim());
      number++;
      if (cells.some(Boolean)) {
        rows.push({ number, cells });
      }
    });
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
