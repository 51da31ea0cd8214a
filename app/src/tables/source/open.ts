import { sumBy } from 'es-toolkit';
import { refusalOf, refused } from '../halt';
import { checkFileSize, createQuotas, type Quotas } from '../limits';
import type { Refused } from '../types';
import { formatOf } from './format';
import { baseName, gzipContent, headOf, unpack, type Packed } from './packed';
import { openTable, type SourceFile } from './table';
import { refuseFile, type NotATable } from './unreadable';
import { zipEntries } from './zip';

interface Opened {
  /** At least one. */
  files: SourceFile[];
  /** Entries of an archive that are not tables, by name. */
  skipped: string[];
}

/** What `readTable` takes; keep it to read again with answers. */
export type TableSource = ({ status: 'open' } & Opened) | Refused;

export const openText = (text: string, name = 'Pasted figures'): TableSource =>
  checkFileSize(text.length) ?? {
    status: 'open',
    files: [{ name, text }],
    skipped: [],
  };

/** Unpacks only what may be a table, to judge by its first bytes. */
const openPacked = async (
  packed: Packed,
  quotas: Quotas,
): Promise<SourceFile | NotATable> => {
  const format = formatOf(headOf(packed));
  if (format === 'other' || (format === 'gzip' && packed.method === 'gzip')) {
    return 'binary';
  }
  const name = baseName(packed.path);
  const bytes = unpack(
    packed,
    format === 'text' ? quotas.textBytes : quotas.workbookBytes,
  );
  return format === 'gzip'
    ? openPacked(gzipContent(name, bytes), quotas)
    : openTable(name, bytes, quotas);
};

/** Folders, dot files and what macOS adds to an archive. */
const HIDDEN = /\/$|(^|\/)(__MACOSX\/|\.[^./])/;

const openArchive = async (
  name: string,
  bytes: Uint8Array,
  quotas: Quotas,
): Promise<Opened> => {
  const entries = zipEntries(name, bytes).filter(
    ({ path }) => !HIDDEN.test(path),
  );
  // The entries count in place of the archive.
  quotas.files.take(entries.length - 1);
  const opened: Opened = { files: [], skipped: [] };
  for (const entry of entries) {
    const file = await openPacked(entry, quotas);
    if (typeof file === 'string') {
      opened.skipped.push(baseName(entry.path));
    } else {
      opened.files.push(file);
    }
  }
  if (opened.files.length === 0) {
    throw refuseFile(name, 'archive');
  }
  return opened;
};

const openPicked = async (
  name: string,
  bytes: Uint8Array,
  quotas: Quotas,
): Promise<Opened> => {
  const format = formatOf(bytes);
  if (format === 'text') {
    quotas.textBytes.take(bytes.length);
  }
  const file = await (format === 'gzip'
    ? openPacked(gzipContent(name, bytes), quotas)
    : openTable(name, bytes, quotas));
  if (file === 'archive' && format === 'zip') {
    return openArchive(name, bytes, quotas);
  }
  if (typeof file === 'string') {
    throw refuseFile(name, file);
  }
  return { files: [file], skipped: [] };
};

/**
 * Opens text files, workbooks, .gz files and archives of them, in order. A table
 * that cannot be opened refuses them all, or its figures would be missed.
 */
export const openFiles = async (
  files: readonly { name: string; bytes: Uint8Array }[],
): Promise<TableSource> => {
  if (files.length === 0) {
    return refused('empty', 'No file was chosen. Choose at least one.');
  }
  const tooLarge = checkFileSize(sumBy(files, ({ bytes }) => bytes.length));
  if (tooLarge) {
    return tooLarge;
  }
  const quotas = createQuotas();
  const all: Opened[] = [];
  try {
    quotas.files.take(files.length);
    for (const { name, bytes } of files) {
      all.push(await openPicked(baseName(name), bytes, quotas));
    }
  } catch (error) {
    return refusalOf(error);
  }
  return {
    status: 'open',
    files: all.flatMap(opened => opened.files),
    skipped: all.flatMap(opened => opened.skipped),
  };
};
