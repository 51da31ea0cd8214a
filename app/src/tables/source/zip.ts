// Lists a .zip from its directory, as laid out in PKWARE's APPNOTE.TXT. Neither
// of fflate's readers will do: `unzipSync` silently cuts an entry off at its
// stated size, and `Unzip` can take the parts of a workbook inside an archive
// for the archive's own entries.
import { sumBy } from 'es-toolkit';
import { ensureString } from 'ensure-string';
import type { Packed } from './packed';
import { refuseFile } from './unreadable';

const ENTRY_SIGNATURE = 0x02014b50;
const END_SIGNATURE = 0x06054b50;
const END_BYTES = 22;
const LONGEST_COMMENT = 0xffff;
/** A size or offset with this value is given in a ZIP64 record instead. */
const IN_ZIP64 = 0xffffffff;
const ZIP64_FIELD = 1;

const METHODS: Partial<Record<number, Packed['method']>> = {
  0: 'stored',
  8: 'deflate',
};

const readDirectory = (name: string, bytes: Uint8Array): Packed[] => {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const uint16 = (at: number) => view.getUint16(at, true);
  const uint32 = (at: number) => view.getUint32(at, true);

  /** An entry's size, packed size and offset. Each fits in 32 bits here. */
  const extentAt = (at: number, extraAt: number): number[] => {
    const values = [24, 20, 42].map(field => uint32(at + field));
    let field = extraAt;
    while (values.includes(IN_ZIP64) && uint16(field) !== ZIP64_FIELD) {
      field += 4 + uint16(field + 2);
    }
    let taken = 0;
    return values.map(value =>
      value === IN_ZIP64 ? uint32(field + 4 + 8 * taken++) : value,
    );
  };

  const entryAt = (at: number): Packed => {
    if (uint32(at) !== ENTRY_SIGNATURE) {
      throw refuseFile(name, 'damaged');
    }
    const isEncrypted = uint16(at + 8) % 2 === 1;
    const method = METHODS[uint16(at + 10)];
    if (isEncrypted || !method) {
      throw refuseFile(name, isEncrypted ? 'password' : 'compression');
    }
    const extraAt = at + 46 + uint16(at + 28);
    const [size, packedSize, header] = extentAt(at, extraAt);
    const start = header + 30 + uint16(header + 26) + uint16(header + 28);
    return {
      container: name,
      path: ensureString(bytes.subarray(at + 46, extraAt)).replace(/\\/g, '/'),
      method,
      bytes: bytes.subarray(start, start + packedSize),
      crc: view.getInt32(at + 16, true),
      size,
    };
  };

  let end = bytes.length - END_BYTES;
  while (uint32(end) !== END_SIGNATURE) {
    if (--end < bytes.length - END_BYTES - LONGEST_COMMENT) {
      throw refuseFile(name, 'damaged');
    }
  }
  const isZip64 = uint32(end + 16) === IN_ZIP64 || uint16(end + 10) === 0xffff;
  const length = isZip64 ? uint32(uint32(end - 12) + 32) : uint16(end + 10);
  let next = uint32(isZip64 ? uint32(end - 12) + 48 : end + 16);
  const entries: Packed[] = [];
  while (entries.length < length) {
    entries.push(entryAt(next));
    next += 46 + uint16(next + 28) + uint16(next + 30) + uint16(next + 32);
  }
  // Entries that overlap would have the same bytes read again and again.
  if (sumBy(entries, entry => entry.bytes.length) > bytes.length) {
    throw refuseFile(name, 'damaged');
  }
  return entries;
};

/** Inflates nothing. */
export const zipEntries = (name: string, bytes: Uint8Array): Packed[] => {
  try {
    return readDirectory(name, bytes);
  } catch (error) {
    // A `DataView` throws this for an offset outside the file.
    throw error instanceof RangeError ? refuseFile(name, 'damaged') : error;
  }
};
