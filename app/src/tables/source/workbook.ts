import { CFB, read } from '@e965/xlsx';
import { ensureString } from 'ensure-string';
import { strToU8, zipSync } from 'fflate';
import type { Sheet } from '../cells/cell';
import { Halt } from '../halt';
import { createQuotas, type Quotas } from '../limits';
import { baseName, unpack, type Packed } from './packed';
import { sheetsOf } from './sheets';
import {
  measureOdsSheets,
  measureXlsxSheet,
  rowCounterOf,
  xlsxSheetNames,
} from './sheetSize';
import { refuseFile, type NotATable } from './unreadable';

/** Turns an error of the workbook library into a refusal. */
const orRefuse = <Result>(name: string, parse: () => Result): Result => {
  try {
    return parse();
  } catch (error) {
    const hasPassword = /password|encrypt/i.test(String(error));
    throw error instanceof Halt
      ? error
      : refuseFile(name, hasPassword ? 'password' : 'damaged');
  }
};

const readSheets = (name: string, bytes: Uint8Array, quotas: Quotas) =>
  sheetsOf(
    read(bytes, {
      dense: true,
      cellNF: true,
      cellText: false,
      cellHTML: false,
      cellFormula: false,
    }),
    rowCounterOf(name, quotas),
  );

const WORKBOOK_STREAMS = ['/Workbook', '/Book', '/EncryptedPackage'];

/** Reads an .xls. Word and other programs use the same container. */
export const readCompoundFile = (
  name: string,
  bytes: Uint8Array,
  quotas: Quotas,
): Sheet[] | NotATable =>
  orRefuse(name, () => {
    const container = CFB.read(bytes, { type: 'array' });
    return WORKBOOK_STREAMS.some(stream => CFB.find(container, stream))
      ? readSheets(name, bytes, quotas)
      : 'document';
  });

/** Parts such as pictures and fonts hold no cells, and stay packed. */
const DATA_PART = /\.(xml|rels|bin|vml)$/i;
const SHEET_PART = /sheet.*\.xml$/i;
// The library makes a cell for each one under a link, even for a whole sheet.
const HYPERLINK = /<(?:\w+:)?hyperlink\s[^<>]*>/g;

/** The workbook without compression, once its real size is within the limits. */
const checkedCopy = (name: string, entries: Packed[], quotas: Quotas) => {
  const parts = Object.fromEntries(
    entries
      .filter(({ path }) => DATA_PART.test(path))
      .map(entry => [entry.path, unpack(entry, quotas.workbookBytes)]),
  );
  const xmlAt = (path: string) => ensureString(parts[path] ?? '');
  const sheetNames = xlsxSheetNames(
    xmlAt('xl/workbook.xml'),
    xmlAt('xl/_rels/workbook.xml.rels'),
  );
  // The import's own quotas are used up later, by the rows that are kept.
  const countRow = rowCounterOf(name, createQuotas());
  measureOdsSheets(xmlAt('content.xml'), countRow);
  for (const path of Object.keys(parts)) {
    if (SHEET_PART.test(path)) {
      const xml = xmlAt(path);
      measureXlsxSheet(xml, sheetNames.get(baseName(path)) ?? path, countRow);
      const unlinked = xml.replace(HYPERLINK, '');
      parts[path] = unlinked === xml ? parts[path] : strToU8(unlinked);
    }
  }
  return zipSync(parts, { level: 0 });
};

/** Reads an .xlsx or .ods from the entries of its archive. */
export const readZippedWorkbook = (
  name: string,
  entries: Packed[],
  quotas: Quotas,
): Sheet[] =>
  orRefuse(name, () =>
    readSheets(name, checkedCopy(name, entries, quotas), quotas),
  );
