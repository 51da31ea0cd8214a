import { ensureString } from 'ensure-string';
import type { Sheet } from '../cells/cell';
import type { Quotas } from '../limits';
import { withLineFeeds } from './delimited';
import { formatOf } from './format';
import { headOf, type Packed } from './packed';
import type { NotATable } from './unreadable';
import { zipEntries } from './zip';

/** `name` has its extension and no folders, as in "orders.csv". */
export type SourceFile = { name: string } & (
  { text: string } | { sheets: Sheet[] }
);

/** Workbooks and documents are .zip files too, known by their parts. */
const kindOfZip = (entries: Packed[]): 'workbook' | NotATable => {
  const part = (path: RegExp) => entries.find(entry => path.test(entry.path));
  if (part(/^xl\/.+\.(xml|bin)$/i)) {
    return 'workbook';
  }
  if (part(/^content\.xml$/) && part(/^META-INF\/manifest\.xml$/)) {
    const type = part(/^mimetype$/);
    return !type || ensureString(headOf(type)).includes('spreadsheet')
      ? 'workbook'
      : 'document';
  }
  if (part(/^([^/]+\.numbers\/)?Index(\.zip|\/Document\.iwa)$/)) {
    return 'apple';
  }
  return part(/^\[Content_Types\]\.xml$/) ? 'document' : 'archive';
};

const openTextFile = (name: string, bytes: Uint8Array, quotas: Quotas) => {
  const text = ensureString(bytes);
  // Texts are split one at a time, so their rows are added up here.
  const lines = withLineFeeds(text);
  for (let at = 0; at >= 0; at = lines.indexOf('\n', at + 1)) {
    quotas.rows.take(1);
  }
  return { name, text };
};

/** Opens text or a workbook, or says what else the file is. */
export const openTable = async (
  name: string,
  bytes: Uint8Array,
  quotas: Quotas,
): Promise<SourceFile | NotATable> => {
  const format = formatOf(bytes);
  if (format === 'zip') {
    const entries = zipEntries(name, bytes);
    const kind = kindOfZip(entries);
    if (kind !== 'workbook') {
      return kind;
    }
    const { readZippedWorkbook } = await import('./workbook');
    return { name, sheets: readZippedWorkbook(name, entries, quotas) };
  }
  if (format === 'compound') {
    const { readCompoundFile } = await import('./workbook');
    const sheets = readCompoundFile(name, bytes, quotas);
    return Array.isArray(sheets) ? { name, sheets } : sheets;
  }
  return format === 'text' ? openTextFile(name, bytes, quotas) : 'binary';
};
