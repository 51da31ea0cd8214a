import { ensureString } from 'ensure-string';
import type { Sheet } from '../cells/cell';
import { checkFileSize } from '../limits';
import type { Refused } from '../types';

/**
 * What `readTable` takes; keep it to read again with answers. `name` is for a
 * series that the table itself does not name.
 */
export type TableSource =
  | { status: 'text'; name: string; text: string }
  | { status: 'workbook'; name: string; sheets: Sheet[] }
  | Refused;

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
// The container of .xls files, and of an .xlsx that has a password.
const COMPOUND_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];

const startsWith = (bytes: Uint8Array, signature: number[]): boolean =>
  signature.every((byte, at) => bytes[at] === byte);

export const openText = (text: string, name = 'Pasted figures'): TableSource =>
  checkFileSize(text.length) ?? { status: 'text', name, text };

/** The bytes decide the format, since pickers and exports misname files. */
export const openFile = async (
  fileName: string,
  bytes: Uint8Array,
): Promise<TableSource> => {
  const tooLarge = checkFileSize(bytes.length);
  if (tooLarge) {
    return tooLarge;
  }
  const name = fileName.replace(/\.\w{1,7}$/, '');
  const zipped = startsWith(bytes, ZIP_SIGNATURE);
  if (!zipped && !startsWith(bytes, COMPOUND_SIGNATURE)) {
    return openText(ensureString(bytes), name);
  }
  const { readWorkbook } = await import('./workbook');
  const sheets = readWorkbook(bytes, zipped);
  return Array.isArray(sheets) ? { status: 'workbook', name, sheets } : sheets;
};
