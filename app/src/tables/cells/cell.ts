import { toPlainText } from '@monthcast/domain';
import type { Place } from '../types';

/** A workbook's number, with the unit that its format shows. */
interface NumberCell {
  value: number;
  unit: string;
}

/** Text is trimmed. A workbook's date arrives as `YYYY-MM-DD`. */
export type Cell = string | NumberCell;

export interface Row {
  /** As a spreadsheet numbers it. */
  number: number;
  cells: Cell[];
}

export interface Sheet {
  name: string;
  /** Without the empty ones. */
  rows: Row[];
  commaSeparated: boolean;
}

export const cellAt = (row: Row | undefined, column: number): Cell =>
  row?.cells[column] ?? '';

export const textOf = (cell: Cell): string =>
  typeof cell === 'string' ? cell : String(cell.value);

export const textAt = (row: Row | undefined, column: number): string =>
  textOf(cellAt(row, column));

export const placeAt = (row: Row, column: number): Place => ({
  row: row.number,
  text: textAt(row, column),
});

export const filledTexts = (row: Row): string[] =>
  row.cells.filter(Boolean).map(textOf);

export const widthOf = (rows: readonly Row[]): number =>
  rows.reduce((width, row) => Math.max(width, row.cells.length), 0);

/** The text of each row that holds one cell only: titles and sections. */
export const loneTexts = (rows: readonly Row[]): string[] =>
  rows.map(filledTexts).flatMap(texts => (texts.length === 1 ? texts : []));

// Normalising leaves the JavaScript engine on a phone, so ASCII skips it.
const BEYOND_ASCII = /[^ -~]/;

/** One spelling for text that looks the same, to name a series with. */
export const tidy = (text: string): string =>
  (BEYOND_ASCII.test(text) ? toPlainText(text).normalize('NFC') : text).replace(
    /\s+/g,
    ' ',
  );

/** Lower case without accents, to compare words by. */
export const fold = (text: string): string =>
  (BEYOND_ASCII.test(text)
    ? text.normalize('NFKD').replace(/[\u0300-\u036f\u200b-\u200f]/g, '')
    : text
  ).toLowerCase();

/** What two spellings of one name have in common. Accents still count. */
export const sameName = (text: string): string =>
  (BEYOND_ASCII.test(text) ? text.normalize('NFKC') : text)
    .toLowerCase()
    .replace(/\.$/, '');
