// The workbook library lays out every cell up to the last of its row, and every
// repeat of a cell, in one call that cannot be stopped. A few kilobytes of XML
// can ask for gigabytes that way, so sheets are measured before it sees them.
import { utils } from '@e965/xlsx';
import { unescape } from 'es-toolkit';
import { checkRowWidth, type Quotas } from '../limits';
import { quote } from '../wording';
import { baseName } from './packed';

interface RowSize {
  sheet: string;
  number: number;
  /** Up to the last cell that holds something. */
  width: number;
  repeats?: number;
}

/** Refuses a row that is too wide, or one too many. */
export type RowCounter = (row: RowSize) => void;

export const rowCounterOf =
  (file: string, quotas: Quotas): RowCounter =>
  ({ sheet, number, width, repeats = 1 }) => {
    checkRowWidth(
      width,
      () => `Row ${number} of sheet ${quote(sheet)} in ${quote(file)}`,
    );
    if (width > 0) {
      quotas.rows.take(repeats);
      quotas.workbookCells.take(width * repeats);
    }
  };

/** Visits the start of each element with one of `names`, in any namespace. */
const visitElements = (
  xml: string,
  names: string[],
  visit: (name: string, attributes: string, isEmpty: boolean) => void,
): void => {
  const start = new RegExp(
    `<(?:\\w+:)?(${names.join('|')})([\\s/][^<>]*)?>(\\s*</)?`,
    'g',
  );
  for (let match = start.exec(xml); match; match = start.exec(xml)) {
    const attributes = match[2] ?? '';
    visit(match[1], attributes, Boolean(match[3]) || attributes.endsWith('/'));
  }
};

const attribute = (name: string) => {
  const pattern = new RegExp(`[\\s:]${name}\\s*=\\s*(["'])(.*?)\\1`);
  return (attributes: string): string => pattern.exec(attributes)?.[2] ?? '';
};

const nameOf = attribute('name');
const idOf = attribute('[Ii]d');
const targetOf = attribute('Target');
const referenceOf = attribute('r');
const repeatsOf = attribute('number-(?:rows|columns)-repeated');

/** The name of each sheet of an .xlsx, by the file name of its part. */
export const xlsxSheetNames = (
  workbookXml: string,
  relationshipsXml: string,
): Map<string, string> => {
  const namesById = new Map<string, string>();
  const names = new Map<string, string>();
  visitElements(workbookXml, ['sheet'], (_, sheet) =>
    namesById.set(idOf(sheet), unescape(nameOf(sheet))),
  );
  visitElements(relationshipsXml, ['Relationship'], (_, link) =>
    names.set(baseName(targetOf(link)), namesById.get(idOf(link)) ?? ''),
  );
  return names;
};

export const measureXlsxSheet = (
  xml: string,
  sheet: string,
  countRow: RowCounter,
): void => {
  let row = { sheet, number: 0, width: 0 };
  let column = 0;
  visitElements(xml, ['row', 'c'], (name, attributes, isEmpty) => {
    // A row or cell without a reference follows the one before it.
    const reference = referenceOf(attributes);
    if (name === 'row') {
      countRow(row);
      row = { sheet, number: Number(reference) || row.number + 1, width: 0 };
      column = 0;
    } else {
      column = 1 + (reference ? utils.decode_cell(reference).c : column);
      row.width = isEmpty ? row.width : Math.max(row.width, column);
    }
  });
  countRow(row);
};

const ODS_ELEMENTS = ['table', 'table-row', 'table-cell', 'covered-table-cell'];

export const measureOdsSheets = (xml: string, countRow: RowCounter): void => {
  let row = { sheet: '', number: 1, width: 0, repeats: 0 };
  let column = 0;
  visitElements(xml, ODS_ELEMENTS, (name, attributes, isEmpty) => {
    const repeats = Math.max(1, Number(repeatsOf(attributes)) || 1);
    if (name.endsWith('cell')) {
      column += repeats;
      const isFilled = !isEmpty || attributes.includes('value-type');
      row.width = isFilled ? column : row.width;
      return;
    }
    countRow(row);
    column = 0;
    row =
      name === 'table'
        ? {
            sheet: unescape(nameOf(attributes)),
            number: 1,
            width: 0,
            repeats: 0,
          }
        : { ...row, number: row.number + row.repeats, width: 0, repeats };
  });
  countRow(row);
};
